import { union } from "es-toolkit/array/union";
import { without } from "es-toolkit/array/without";
import { useUpdateFavorites } from "@/components/favorites/useUpdateFavorites";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import type { ControllableUnitKind } from "@/lib/domain/lights/unit";
import { getFavoriteKey, insertFavorite, removeFavorite } from "@/lib/domain/profile/favorites";
import type { ControllerProfile, Favorite } from "@/lib/domain/profile/profile";
import { useAppStores, useShowToast } from "@/lib/stores/hooks";
import type { ProfileChanges } from "@/lib/stores/profileStore";

interface UnitPreferenceControls {
  isHidden: boolean;
  isFavorite: boolean;
  setKind(kind: ControllableUnitKind): void;
  setHidden(isHidden: boolean): void;
  setFavorite(isFavorite: boolean): void;
}

/** What the profile stores about one unit. A failed save shows a toast. */
export function useUnitPreferences(unitNumber: number): UnitPreferenceControls {
  const profile = useCurrentProfile();
  const { profiles } = useAppStores();
  const showToast = useShowToast();
  const updateFavorites = useUpdateFavorites();
  const favorite: Favorite = { objectType: "unit", number: unitNumber };

  function saveChanges(getChanges: (profile: ControllerProfile) => ProfileChanges): void {
    profiles
      .getState()
      .updateProfile(profile.id, getChanges)
      .catch(() => showToast("error", "Couldn’t save that change. Try again."));
  }

  return {
    isHidden: profile.hiddenUnitNumbers.includes(unitNumber),
    isFavorite: profile.favorites.map(getFavoriteKey).includes(getFavoriteKey(favorite)),
    setKind: (kind) =>
      saveChanges(({ unitKindOverrides }) => ({
        unitKindOverrides: { ...unitKindOverrides, [unitNumber]: kind },
      })),
    setHidden: (isHidden) =>
      saveChanges(({ hiddenUnitNumbers }) => ({
        hiddenUnitNumbers: isHidden
          ? union(hiddenUnitNumbers, [unitNumber])
          : without(hiddenUnitNumbers, unitNumber),
      })),
    setFavorite: (isFavorite) =>
      void updateFavorites((favorites) =>
        isFavorite ? insertFavorite(favorites, favorite) : removeFavorite(favorites, favorite),
      ),
  };
}
