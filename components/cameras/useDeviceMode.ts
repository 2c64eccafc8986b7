import { useFocusEffect } from "@react-navigation/native";
import { noop } from "es-toolkit/function/noop";
import { useCallback } from "react";

/** Turns a device mode, such as keep-awake, on while `isEnabled` and the caller's screen has the focus. */
export function useDeviceMode(setMode: (isEnabled: boolean) => Promise<void>, isEnabled = true): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      // The system can refuse, as in split screen; the view works without the mode.
      setMode(true).catch(noop);
      return () => void setMode(false).catch(noop);
    }, [setMode, isEnabled]),
  );
}
