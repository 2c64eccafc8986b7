import type { GlyphName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/theme/tones";
import type { Zone, ZoneCategory } from "@/lib/domain/security/zone";
import { isSecurityZone } from "@/lib/domain/security/zoneSummary";

const ICON_BY_CATEGORY: Partial<Record<ZoneCategory, GlyphName>> = {
  entry: "door",
  perimeter: "window-closed-variant",
  interior: "motion-sensor",
  panic: "alarm-light-outline",
  tamper: "tools",
  fire: "smoke-detector-variant",
  gas: "gas-cylinder",
  freeze: "snowflake",
  water: "water-outline",
  auxiliaryEmergency: "hospital-box-outline",
  trouble: "alert-outline",
  automation: "home-automation",
};

const TONE_BY_STATUS: Record<Zone["status"], Tone> = {
  secure: "success",
  notReady: "warning",
  trouble: "error",
  bypassed: "accent",
  unknown: "warning",
};

export function getZoneIcon(zone: Zone): GlyphName {
  if (zone.status === "bypassed") return "shield-remove-outline";
  return ICON_BY_CATEGORY[zone.category] ?? "shield-outline";
}

export function getZoneStatusTone(zone: Zone): Tone {
  return isSecurityZone(zone) ? TONE_BY_STATUS[zone.status] : "neutral";
}

/** Neutral unless the zone needs attention, so that problems stand out in a long list. */
export function getZoneIconTone(zone: Zone): Tone {
  if (zone.latchedAlarm === "tripped") return "error";
  if (zone.status !== "secure") return getZoneStatusTone(zone);
  return zone.hasUnacknowledgedTrouble || zone.latchedAlarm === "trippedEarlier" ? "warning" : "neutral";
}
