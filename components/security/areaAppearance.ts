import type { GlyphName } from "@/components/ui/Icon";
import type { PaletteName } from "@/components/ui/theme/palettes";
import type { Tone } from "@/components/ui/theme/tones";
import type { AlarmType, AreaStatus } from "@/lib/domain/security/area";
import { getAreaPhase, type AreaPhase } from "@/lib/domain/security/areaSummary";

interface Appearance {
  icon: GlyphName;
  tone: Tone;
}

export const ICON_BY_ALARM_TYPE: Record<AlarmType, GlyphName> = {
  burglary: "alarm-light",
  fire: "fire-alert",
  gas: "gas-cylinder",
  auxiliary: "hospital-box",
  freeze: "snowflake-alert",
  water: "water-alert",
  temperature: "thermometer-alert",
};

const APPEARANCE_BY_PHASE: Record<AreaPhase, Appearance> = {
  alarm: { icon: "alarm-light", tone: "error" },
  entryDelay: { icon: "shield-alert", tone: "warning" },
  exitDelay: { icon: "shield-sync", tone: "accent" },
  unknown: { icon: "help-circle-outline", tone: "warning" },
  disarmed: { icon: "shield-off-outline", tone: "neutral" },
  armed: { icon: "shield-lock", tone: "success" },
  houseMode: { icon: "home-automation", tone: "accent" },
};

export function getAreaAppearance(area: AreaStatus): Appearance {
  const [firstAlarm] = area.alarms;
  const appearance = APPEARANCE_BY_PHASE[getAreaPhase(area)];
  return firstAlarm === undefined ? appearance : { ...appearance, icon: ICON_BY_ALARM_TYPE[firstAlarm] };
}

export function getAreaPalette(area: AreaStatus, isCurrent: boolean): PaletteName {
  if (!isCurrent) return "greyed";
  return getAreaPhase(area) === "alarm" ? "alarm" : "normal";
}
