import { groupBy } from "es-toolkit/array/groupBy";
import { partition } from "es-toolkit/array/partition";
import { getGroupPosition, type GroupPosition } from "@/components/ui/groupPosition";
import { listEntities, type SessionState } from "@/lib/controller/sessionState";
import { isAreaUrgent } from "@/lib/domain/security/areaSummary";
import { sortZonesByUrgency } from "@/lib/domain/security/zoneSummary";
import { getZoneDetailText, getZoneStatusLabel } from "@/lib/domain/security/zoneText";
import { getObjectName } from "@/lib/domain/system/objectNames";
import { matchesSearch } from "@/lib/domain/text/search";

const MAX_EXPANDED_AREA_COUNT = 2;

export type SecurityNotice = "loadingDoors" | "loadingZones" | "zonesRefused" | "noZones" | "noMatches";

/** Holds no status, so the list changes only when an item is added, removed or moved. */
export type SecurityListItem =
  | { kind: "areaPlaceholder" | "troubles" | "doorsTitle" }
  | { kind: "area"; number: number; isCompact: boolean }
  | { kind: "zonesTitle"; number: number; title: string }
  | { kind: "door" | "zone"; number: number; position: GroupPosition }
  | { kind: SecurityNotice };

export function getItemKey(item: SecurityListItem): string {
  return "number" in item ? `${item.kind}:${item.number}` : item.kind;
}

function createRows(kind: "door" | "zone", objects: { number: number }[]): SecurityListItem[] {
  return objects.map(({ number }, index) => ({
    kind,
    number,
    position: getGroupPosition(index, objects.length),
  }));
}

function listAreaItems(state: SessionState, isSearching: boolean): SecurityListItem[] {
  const areas = listEntities(state.collections.area);
  const [urgentAreas, otherAreas] = partition(areas, isAreaUrgent);
  const isCompact = areas.length > MAX_EXPANDED_AREA_COUNT;
  const items = [...urgentAreas, ...(isSearching ? [] : otherAreas)].map(({ number }): SecurityListItem => ({
    kind: "area",
    number,
    isCompact,
  }));
  if (isSearching) return items;
  if (areas.length === 0) items.push({ kind: "areaPlaceholder" });
  if (state.troubles?.length) items.push({ kind: "troubles" });
  return items;
}

function listDoorItems(state: SessionState, searchText: string): SecurityListItem[] {
  const { accessPoint } = state.collections;
  const doors = listEntities(accessPoint).filter((door) => matchesSearch(door.name, searchText));
  // A property may have no doors, so the section appears with its first one.
  if (doors.length === 0) return [];
  const items: SecurityListItem[] = [{ kind: "doorsTitle" }, ...createRows("door", doors)];
  return accessPoint.loadState === "loading" ? [...items, { kind: "loadingDoors" }] : items;
}

function listZoneItems(state: SessionState, searchText: string): SecurityListItem[] {
  const zones = listEntities(state.collections.zone).filter(
    (zone) =>
      searchText === "" ||
      matchesSearch(`${zone.name} ${getZoneDetailText(zone)} ${getZoneStatusLabel(zone)}`, searchText),
  );
  const { byNumber: areasByNumber, numbers: areaNumbers } = state.collections.area;
  const zonesByAreaNumber = Object.entries(groupBy(zones, (zone) => zone.areaNumber));

  return zonesByAreaNumber.flatMap(([key, areaZones]): SecurityListItem[] => {
    const number = Number(key);
    const area = areasByNumber[number];
    const isOnlyArea = area !== undefined && areaNumbers.length === 1;
    const title = isOnlyArea ? "Zones" : `${getObjectName("area", number, area?.name)} zones`;
    return [{ kind: "zonesTitle", number, title }, ...createRows("zone", sortZonesByUrgency(areaZones))];
  });
}

function getClosingNotice(
  state: SessionState,
  isSearching: boolean,
  hasRows: boolean,
): SecurityNotice | null {
  const { loadState, numbers } = state.collections.zone;
  if (loadState === "loading") return "loadingZones";
  if (loadState === "refused") return "zonesRefused";
  if (isSearching) return hasRows ? null : "noMatches";
  return numbers.length === 0 ? "noZones" : null;
}

/** A search covers doors and zones, and keeps only the areas that need the user at once. */
export function selectSecurityListItems(state: SessionState, searchText: string): SecurityListItem[] {
  const isSearching = searchText.trim() !== "";
  const rows = [...listDoorItems(state, searchText), ...listZoneItems(state, searchText)];
  const notice = getClosingNotice(state, isSearching, rows.length > 0);
  return [...listAreaItems(state, isSearching), ...rows, ...(notice === null ? [] : [{ kind: notice }])];
}
