import { listEntities, type SessionState } from "@/lib/controller/sessionState";
import { getAreaLabel, isAreaUrgent } from "@/lib/domain/security/areaSummary";
import type { Zone } from "@/lib/domain/security/zone";
import type { ZoneCoverage } from "@/lib/domain/security/zoneSummary";
import type { SystemInformation } from "@/lib/domain/system/system";

export function selectAreaZones(state: SessionState, areaNumber: number): Zone[] {
  return listEntities(state.collections.zone).filter((zone) => zone.areaNumber === areaNumber);
}

/** Empty while the zones are outdated. */
export function selectCurrentAreaZones(state: SessionState, areaNumber: number): Zone[] {
  return state.collections.zone.isCurrent ? selectAreaZones(state, areaNumber) : [];
}

export function selectZoneCoverage(state: SessionState): ZoneCoverage {
  const { loadState, isSummaryKnown, isCurrent } = state.collections.zone;
  if (loadState === "refused") return "refused";
  if (!isCurrent || !isSummaryKnown) return "none";
  return loadState === "complete" ? "all" : "openZones";
}

/** The names of the zones that set off the area's alarm, or "" while none is known. */
export function selectTrippedZoneNames(state: SessionState, areaNumber: number): string {
  return selectCurrentAreaZones(state, areaNumber)
    .filter((zone) => zone.latchedAlarm === "tripped")
    .map((zone) => zone.name)
    .join(", ");
}

/** Each current alarm and entry delay, such as "House: Fire alarm", or "" without any. */
export function selectUrgentAreaText({ collections }: SessionState): string {
  if (!collections.area.isCurrent) return "";
  return listEntities(collections.area)
    .filter(isAreaUrgent)
    .map((area) => `${area.name}: ${getAreaLabel(area)}`)
    .join(". ");
}

export function selectFamily(state: SessionState): SystemInformation["family"] {
  return state.systemInformation?.family ?? "omni";
}
