import type { Area, AreaStatus } from "./area";
import { ALARM_LABELS, MODE_LABELS } from "./securityLabels";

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

export function getModeLabel(mode: AreaStatus["mode"]): string {
  return mode === "unknown" ? "Unknown" : MODE_LABELS[mode];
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

/** A disarmed area precedes an armed one, so that a headline never calls a partly armed property armed. */
export function sortAreasByUrgency(areas: readonly Area[]): Area[] {
  const getRank = (area: Area): number => AREA_PHASES.indexOf(getAreaPhase(area));
  return [...areas].sort((first, second) => getRank(first) - getRank(second) || first.number - second.number);
}
