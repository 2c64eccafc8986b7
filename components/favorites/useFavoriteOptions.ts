import { useMemo } from "react";
import { getUnitIcon } from "@/components/lights/unitAppearance";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import type { GlyphName } from "@/components/ui/Icon";
import { listEntities } from "@/lib/controller/sessionState";
import { getUnitKind } from "@/lib/domain/lights/unitRules";
import { getFavoriteKey, type ControllerFavorite } from "@/lib/domain/profile/favorites";
import type { Favorite } from "@/lib/domain/profile/profile";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { useCameras } from "@/lib/stores/hooks";
import { useCollection } from "@/lib/stores/sessionHooks";

export const FAVORITE_CATEGORIES = ["Camera", "Door", "Light", "Load", "Scene", "Audio zone"] as const;

export interface FavoriteOption {
  key: string;
  favorite: Favorite;
  name: string;
  category: (typeof FAVORITE_CATEGORIES)[number];
  icon: GlyphName;
}

function createOption(
  objectType: ControllerFavorite["objectType"],
  { number, name }: NamedObject,
  appearance: Pick<FavoriteOption, "category" | "icon">,
): FavoriteOption {
  const favorite = { objectType, number };
  return { key: getFavoriteKey(favorite), favorite, name, ...appearance };
}

/** Everything known so far that can be a favorite. */
export function useFavoriteOptions(): FavoriteOption[] {
  const profile = useCurrentProfile();
  const cameras = useCameras(profile.id);
  const doors = useCollection("accessPoint");
  const units = useCollection("unit");
  const scenes = useCollection("scene");
  const audioZones = useCollection("audioZone");

  return useMemo(
    () => [
      ...cameras.map(({ id, name }): FavoriteOption => {
        const favorite: Favorite = { objectType: "camera", cameraId: id };
        return { key: getFavoriteKey(favorite), favorite, name, category: "Camera", icon: "cctv" };
      }),
      ...listEntities(doors).map((door) =>
        createOption("accessPoint", door, { category: "Door", icon: "door" }),
      ),
      ...listEntities(units)
        .filter((unit) => unit.kind !== "flag")
        .map((unit) => {
          const kind = getUnitKind(unit, profile);
          return createOption("unit", unit, {
            category: kind === "load" ? "Load" : "Light",
            icon: getUnitIcon(unit, kind),
          });
        }),
      ...listEntities(scenes).map((scene) =>
        createOption("scene", scene, { category: "Scene", icon: "play" }),
      ),
      ...listEntities(audioZones).map((audioZone) =>
        createOption("audioZone", audioZone, { category: "Audio zone", icon: "speaker" }),
      ),
    ],
    [profile, cameras, doors, units, scenes, audioZones],
  );
}
