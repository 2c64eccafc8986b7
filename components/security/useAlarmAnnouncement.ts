import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { playHaptic } from "@/components/ui/haptics";
import { listEntities, type SessionState } from "@/lib/controller/sessionState";
import { getAreaLabel, isAreaUrgent } from "@/lib/domain/areaSummary";
import { useSessionState } from "@/lib/stores/sessionHooks";

function selectAnnouncement({ collections }: SessionState): string {
  if (!collections.area.isCurrent) return "";
  return listEntities(collections.area)
    .filter(isAreaUrgent)
    .map((area) => `${area.name}: ${getAreaLabel(area)}`)
    .join(". ");
}

/** Announces each alarm and entry delay to screen readers, and vibrates. The caller must be outside the tabs. */
export function useAlarmAnnouncement(): void {
  const announcement = useSessionState(selectAnnouncement);
  useEffect(() => {
    if (announcement === "") return;
    AccessibilityInfo.announceForAccessibility(announcement);
    playHaptic("warning");
  }, [announcement]);
}
