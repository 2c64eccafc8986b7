import { groupBy } from "es-toolkit/array/groupBy";
import type { Unit, UnitKind } from "./unit";
import { getUnitKind, type UnitPreferences } from "./unitRules";

const UNIT_SECTIONS = ["lights", "loads", "rooms", "flags", "hidden"] as const;

export type UnitSection = (typeof UNIT_SECTIONS)[number];

/** A section's heading, or a unit number. */
export type UnitListItem = UnitSection | number;

const SECTION_BY_KIND: Record<UnitKind, UnitSection | "unlisted"> = {
  dimmer: "lights",
  switch: "lights",
  load: "loads",
  room: "rooms",
  flag: "flags",
  internal: "unlisted",
};

export interface UnitListLayout {
  /** Defaults to every section. */
  sections?: readonly UnitSection[];
  /** The sections that have a heading even without units. */
  permanentSections: readonly UnitSection[];
  showsHiddenUnits: boolean;
}

export function buildUnitList(
  units: Unit[],
  preferences: UnitPreferences,
  { sections = UNIT_SECTIONS, permanentSections, showsHiddenUnits }: UnitListLayout,
): UnitListItem[] {
  const hiddenNumbers = new Set(preferences.hiddenUnitNumbers);
  const unitsBySection: Partial<Record<UnitSection, Unit[]>> = groupBy(units, (unit) =>
    hiddenNumbers.has(unit.number) ? "hidden" : SECTION_BY_KIND[getUnitKind(unit, preferences)],
  );
  return sections.flatMap((section) => {
    const numbers = (unitsBySection[section] ?? []).map((unit) => unit.number);
    if (numbers.length === 0 && !permanentSections.includes(section)) return [];
    return section === "hidden" && !showsHiddenUnits ? [section] : [section, ...numbers];
  });
}
