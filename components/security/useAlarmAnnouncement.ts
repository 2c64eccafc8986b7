import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { playHaptic } from "@/components/ui/haptics";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { selectUrgentAreaText } from "./securitySelectors";

/** Announces each alarm and entry delay to screen readers, and vibrates. The caller must be outside the tabs. */
export function useAlarmAnnouncement(): void {
  const announcement = useSessionState(selectUrgentAreaText);
  useEffect(() => {
    if (announcement === "") return;
    AccessibilityInfo.announceForAccessibility(announcement);
    playHaptic("warning");
  }, [announcement]);
}
