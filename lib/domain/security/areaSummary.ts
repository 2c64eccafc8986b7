import { sortBy } from "es-toolkit/array/sortBy";
import type { SystemInformation } from "@/lib/domain/system/system";
import { formatCount } from "@/lib/domain/text/formatCount";
import type { Area, AreaStatus } from "./area";
import { ALARM_LABELS, AREA_MODE_LABELS } from "./securityLabels";

/** What an area is doing, most urgent first. */
const AREA_PHASES = [
  "alarm",
  "entryDelay",
  "exitDelay",
  "unknown",
  "disarmed",
  "armed",
  "houseMode",
] as const;

export type AreaPhase = (typeof AREA_PHASES)[number];

export function getAreaPhase({ armState, remainingEntrySeconds }: AreaStatus): AreaPhase {
  switch (armState) {
    case "alarm":
    case "unknown":
    case "houseMode":
      return armState;
    case "arming":
      return "exitDelay";
    case "off":
      return "disarmed";
    default:
      return remainingEntrySeconds > 0 ? "entryDelay" : "armed";
  }
}

function getModeLabel(mode: AreaStatus["mode"]): string {
  return mode === "unknown" ? "Unknown" : AREA_MODE_LABELS[mode];
}

/** The area's state in a few words: "Armed Away", "Water alarm". */
export function getAreaLabel(area: AreaStatus): string {
  switch (getAreaPhase(area)) {
    case "alarm":
      return area.alarms.map((alarm) => ALARM_LABELS[alarm]).join(", ");
    case "entryDelay":
      return "Someone has entered";
    case "exitDelay":
      return `Arming ${getModeLabel(area.mode)}`;
    case "unknown":
      return "State unknown";
    case "disarmed":
      return "Disarmed";
    case "armed":
      return `Armed ${getModeLabel(area.mode)}`;
    case "houseMode":
      return `${getModeLabel(area.mode)} mode`;
  }
}

/** The label of a status that is no longer current. */
export function getPastAreaLabel(area: AreaStatus): string {
  switch (getAreaPhase(area)) {
    case "alarm":
      return `${getAreaLabel(area)} ${area.alarms.length === 1 ? "was" : "were"} on`;
    case "entryDelay":
      return "Someone had entered";
    case "exitDelay":
      return "Was arming";
    case "unknown":
      return getAreaLabel(area);
    case "disarmed":
      return "Was disarmed";
    case "armed":
      return "Was armed";
    case "houseMode":
      return `Was in ${getAreaLabel(area)}`;
  }
}

/** The mode of an area that is in alarm, which `getAreaLabel` omits. */
export function getAlarmModeText({ mode }: AreaStatus, family: SystemInformation["family"]): string {
  if (mode === "unknown") return "Mode unknown";
  if (family === "lumina") return `${AREA_MODE_LABELS[mode]} mode`;
  return mode === "off" ? "System is disarmed" : `Armed ${AREA_MODE_LABELS[mode]}`;
}

export function getDelayText(phase: "entryDelay" | "exitDelay", remainingSeconds: number): string {
  if (remainingSeconds === 0) return "Waiting for the controller…";
  return `${formatCount(remainingSeconds, "second")} to ${phase === "exitDelay" ? "leave" : "disarm"}`;
}

/** Whether the area needs the user at once. */
export function isAreaUrgent(area: AreaStatus): boolean {
  const phase = getAreaPhase(area);
  return phase === "alarm" || phase === "entryDelay";
}

/** A disarmed area precedes an armed one, so that a headline never calls a partly armed property armed. */
export function sortAreasByUrgency(areas: readonly Area[]): Area[] {
  return sortBy(areas, [(area) => AREA_PHASES.indexOf(getAreaPhase(area)), "number"]);
}
