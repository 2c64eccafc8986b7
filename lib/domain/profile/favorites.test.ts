import { groupFavoritesIntoRows, insertFavorite, removeFavorite } from "./favorites";
import type { Favorite } from "./profile";

const LIGHT: Favorite = { objectType: "unit", number: 1 };
const SCENE: Favorite = { objectType: "scene", number: 1 };
const DOOR: Favorite = { objectType: "accessPoint", number: 1 };
const CAMERA: Favorite = { objectType: "camera", cameraId: "porch" };

test("removes only the favorite of the same type and number", () => {
  expect(removeFavorite([LIGHT, SCENE], { ...SCENE })).toEqual([LIGHT]);
});

test("pinning twice keeps one favorite", () => {
  expect(insertFavorite([LIGHT, SCENE], { ...SCENE })).toEqual([LIGHT, SCENE]);
});

test.each([
  [0, [SCENE, LIGHT, DOOR]],
  [2, [LIGHT, DOOR, SCENE]],
])("moves a favorite to index %i", (index, expectedFavorites) => {
  expect(insertFavorite([LIGHT, SCENE, DOOR], SCENE, index)).toEqual(expectedFavorites);
});

test("a camera has a row of its own, and the order is kept", () => {
  expect(groupFavoritesIntoRows([LIGHT, CAMERA, SCENE, DOOR], 2)).toEqual([[LIGHT], [CAMERA], [SCENE, DOOR]]);
});
