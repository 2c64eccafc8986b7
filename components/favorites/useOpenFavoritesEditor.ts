import { useAppNavigation } from "@/components/navigation/routes";
import { useCurrentProfile } from "@/components/property/PropertyProvider";

export function useOpenFavoritesEditor(): () => void {
  const navigation = useAppNavigation();
  const profileId = useCurrentProfile().id;
  return () => navigation.navigate("FavoritesEditor", { profileId });
}
