import { ICON_BY_ALARM_TYPE } from "@/components/security/areaAppearance";
import type { GlyphName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/theme/tones";
import type { EventDetails } from "@/lib/domain/events/eventRecord";

interface EventAppearance {
  icon: GlyphName;
  tone: Tone;
}

const APPEARANCE_BY_KIND: Record<EventDetails["kind"], EventAppearance> = {
  areaModeSet: { icon: "shield-lock", tone: "success" },
  zoneBypassed: { icon: "debug-step-over", tone: "warning" },
  zoneAutoBypassed: { icon: "debug-step-over", tone: "warning" },
  zoneRestored: { icon: "restore", tone: "accent" },
  allZonesRestored: { icon: "restore", tone: "accent" },
  zoneTripped: { icon: "alert-octagon-outline", tone: "error" },
  zoneTrouble: { icon: "alert-outline", tone: "warning" },
  zoneTroubleCleared: { icon: "check", tone: "success" },
  zoneShutDown: { icon: "power-plug-off-outline", tone: "warning" },
  alarmActivated: { icon: "alarm-light", tone: "error" },
  alarmReset: { icon: "alarm-light-off-outline", tone: "neutral" },
  accessGranted: { icon: "door-open", tone: "accent" },
  accessDenied: { icon: "cancel", tone: "error" },
  remotePhoneAccess: { icon: "phone-outline", tone: "neutral" },
  remotePhoneLockout: { icon: "phone-lock", tone: "warning" },
  pcAccessLogin: { icon: "monitor", tone: "neutral" },
  messageLogged: { icon: "message-text-outline", tone: "neutral" },
  systemReset: { icon: "restart", tone: "neutral" },
  undisclosed: { icon: "information-outline", tone: "neutral" },
  unknown: { icon: "information-outline", tone: "neutral" },
};

export function getEventAppearance(details: EventDetails, isLumina: boolean): EventAppearance {
  if (details.kind === "areaModeSet" && isLumina) return { icon: "home-automation", tone: "accent" };
  if (details.kind === "areaModeSet" && details.mode === "off")
    return { icon: "shield-off-outline", tone: "neutral" };
  if (details.kind === "alarmActivated" && details.alarmType !== "unknown")
    return { icon: ICON_BY_ALARM_TYPE[details.alarmType], tone: "error" };
  return APPEARANCE_BY_KIND[details.kind];
}
