import { chunk } from "es-toolkit/array/chunk";
import { getFavoriteKey, groupFavoritesIntoRows } from "@/lib/domain/profile/favorites";
import type { Favorite } from "@/lib/domain/profile/profile";

// More thermostats would push the favorites several screens down.
const COLLAPSED_THERMOSTAT_COUNT = 6;

export type DashboardListItem = { key: string } & (
  | { kind: "climateTitle" | "climateRefused" | "climateToggle" | "favoritesTitle" | "noFavorites" }
  /** A null number is a thermostat that may still be found. */
  | { kind: "thermostats"; numbers: (number | null)[] }
  | { kind: "favorites"; favorites: Favorite[] }
);

export interface ClimateContent {
  numbers: number[];
  isLoading: boolean;
  isRefused: boolean;
}

export function createClimateRows(
  { numbers, isLoading, isRefused }: ClimateContent,
  { columnCount, isExpanded }: { columnCount: number; isExpanded: boolean },
): DashboardListItem[] {
  const shownNumbers: (number | null)[] = numbers.slice(
    0,
    isExpanded ? undefined : COLLAPSED_THERMOSTAT_COUNT,
  );
  while (isLoading && (shownNumbers.length === 0 || shownNumbers.length % columnCount !== 0)) {
    shownNumbers.push(null);
  }

  const rows = chunk(shownNumbers, columnCount).map((rowNumbers, index): DashboardListItem => ({
    key: `thermostats:${index}`,
    kind: "thermostats",
    numbers: rowNumbers,
  }));
  if (numbers.length > COLLAPSED_THERMOSTAT_COUNT) rows.push({ key: "climateToggle", kind: "climateToggle" });
  // A controller without thermostats may refuse the first request, so only a later refusal is an error.
  if (isRefused && numbers.length > 0) rows.push({ key: "climateRefused", kind: "climateRefused" });
  return rows.length === 0 ? [] : [{ key: "climateTitle", kind: "climateTitle" }, ...rows];
}

export function createFavoriteRows(favorites: Favorite[], columnCount: number): DashboardListItem[] {
  const rows = groupFavoritesIntoRows(favorites, columnCount).map((rowFavorites): DashboardListItem => ({
    key: rowFavorites.map(getFavoriteKey).join(),
    kind: "favorites",
    favorites: rowFavorites,
  }));
  if (rows.length === 0) rows.push({ key: "noFavorites", kind: "noFavorites" });
  return [{ key: "favoritesTitle", kind: "favoritesTitle" }, ...rows];
}
