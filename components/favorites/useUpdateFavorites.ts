import { useCallback } from "react";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import type { Favorite } from "@/lib/domain/profile/profile";
import { useAppStores } from "@/lib/stores/hooks";

/** Resolves with whether the result of `getUpdated` was saved. A toast reports a failure. */
export type UpdateFavorites = (getUpdated: (favorites: Favorite[]) => Favorite[]) => Promise<boolean>;

export function useUpdateFavorites(): UpdateFavorites {
  const { profiles, toast } = useAppStores();
  const profileId = useCurrentProfile().id;
  return useCallback(
    async (getUpdated) => {
      try {
        await profiles
          .getState()
          .updateProfile(profileId, ({ favorites }) => ({ favorites: getUpdated(favorites) }));
        return true;
      } catch {
        toast.getState().showToast("error", "Couldn’t save your favorites. Try again.");
        return false;
      }
    },
    [profiles, toast, profileId],
  );
}
