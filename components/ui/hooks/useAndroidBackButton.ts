import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over the back button while the caller is mounted. The caller that mounted last has priority. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
