import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { formatDuration } from "@/lib/domain/text/formatDuration";
import type { ControllableUnitKind, Unit, UnitKind } from "./unit";

export type UnitPreferences = Pick<ControllerProfile, "hiddenUnitNumbers" | "unitKindOverrides">;

export function isControllableKind(kind: UnitKind): kind is ControllableUnitKind {
  return kind === "dimmer" || kind === "switch" || kind === "load";
}

export function isLightKind(kind: UnitKind): boolean {
  return kind === "dimmer" || kind === "switch";
}

/** The user's override, or the controller's default. A room or a flag cannot be overridden. */
export function getUnitKind(unit: Unit, { unitKindOverrides }: UnitPreferences): UnitKind {
  return isControllableKind(unit.kind) ? (unitKindOverrides[unit.number] ?? unit.kind) : unit.kind;
}

/** The dimmers and switches that are not hidden. */
export function listLights(units: Unit[], preferences: UnitPreferences): Unit[] {
  const hiddenNumbers = new Set(preferences.hiddenUnitNumbers);
  return units.filter(
    (unit) => isLightKind(getUnitKind(unit, preferences)) && !hiddenNumbers.has(unit.number),
  );
}

export function listLightsOn(units: Unit[], preferences: UnitPreferences): Unit[] {
  return listLights(units, preferences).filter((unit) => unit.isOn === true);
}

/** `kind` is the result of `getUnitKind`. A positive `remainingSeconds` is appended: "On for 12 min". */
export function formatUnitStatus(unit: Unit, kind: UnitKind, remainingSeconds = 0): string {
  const stateText = formatUnitState(unit, kind);
  return remainingSeconds > 0 ? `${stateText} for ${formatDuration(remainingSeconds)}` : stateText;
}

function formatUnitState(unit: Unit, kind: UnitKind): string {
  if (kind === "flag" && unit.flagValue > 1) return `Value ${unit.flagValue}`;
  if (unit.isOn === null) return "State unknown";
  if (!unit.isOn) return "Off";
  if (unit.sceneLetter !== null) return `Scene ${unit.sceneLetter}`;
  return kind === "dimmer" && unit.level !== null ? `${unit.level}%` : "On";
}
