import type { Favorite } from "./profile";

export type ControllerFavorite = Exclude<Favorite, { objectType: "camera" }>;

export function getFavoriteKey(favorite: Favorite): string {
  return `${favorite.objectType}:${favorite.objectType === "camera" ? favorite.cameraId : favorite.number}`;
}

export function removeFavorite(favorites: Favorite[], favorite: Favorite): Favorite[] {
  return favorites.filter((other) => getFavoriteKey(other) !== getFavoriteKey(favorite));
}

/** Puts `favorite` at `index`, whether or not `favorites` already has it. */
export function insertFavorite(
  favorites: Favorite[],
  favorite: Favorite,
  index = favorites.length,
): Favorite[] {
  const others = removeFavorite(favorites, favorite);
  return [...others.slice(0, index), favorite, ...others.slice(index)];
}

/** Splits `favorites` into rows of at most `columnCount`, in order. A camera has a row of its own. */
export function groupFavoritesIntoRows(favorites: Favorite[], columnCount: number): Favorite[][] {
  const rows: Favorite[][] = [];
  for (const favorite of favorites) {
    const lastRow = rows.at(-1);
    const fitsLastRow =
      lastRow !== undefined &&
      lastRow.length < columnCount &&
      [...lastRow, favorite].every(({ objectType }) => objectType !== "camera");
    if (fitsLastRow) lastRow.push(favorite);
    else rows.push([favorite]);
  }
  return rows;
}
