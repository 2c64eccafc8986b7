import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has screen readers speak each new `message`. iOS has no live regions, and "alert" is silent on both phones. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
