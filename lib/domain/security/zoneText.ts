import { getObjectName } from "@/lib/domain/system/objectNames";
import type { Zone } from "./zone";
import { isSecurityZone } from "./zoneSummary";

const STATUS_LABELS: Record<Zone["status"], string> = {
  secure: "Secure",
  notReady: "Not ready",
  trouble: "Trouble",
  bypassed: "Bypassed",
  unknown: "Unknown",
};

const AUTOMATION_STATUS_LABELS = { ...STATUS_LABELS, secure: "Idle", notReady: "Active" };

const LATCHED_ALARM_LABELS = { none: null, tripped: "Tripped", trippedEarlier: "Tripped earlier" };

export function getZoneStatusLabel(zone: Zone): string {
  return (isSecurityZone(zone) ? STATUS_LABELS : AUTOMATION_STATUS_LABELS)[zone.status];
}

/** The zone's number and every fact that its status label omits. */
export function getZoneDetailText(zone: Zone): string {
  const hasHiddenCondition = zone.status === "bypassed" && zone.condition !== "secure";
  return [
    `Zone ${zone.number}`,
    !isSecurityZone(zone) && "Automation",
    hasHiddenCondition && STATUS_LABELS[zone.condition],
    LATCHED_ALARM_LABELS[zone.latchedAlarm],
    zone.hasUnacknowledgedTrouble && "Trouble not acknowledged",
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "Kitchen Window (zone 3)", or "Zone 3" for an unnamed zone. */
function getNumberedZoneName({ name, number }: Zone): string {
  return name === getObjectName("zone", number, undefined) ? name : `${name} (zone ${number})`;
}

export function joinZoneNames(zones: readonly Zone[]): string {
  return zones.map(getNumberedZoneName).join(", ");
}
