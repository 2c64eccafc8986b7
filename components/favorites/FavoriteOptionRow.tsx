import { isEqual } from "es-toolkit/predicate/isEqual";
import { memo, type ReactNode } from "react";
import { Pressable } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { GroupPosition } from "@/components/ui/groupPosition";
import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItemFrame } from "@/components/ui/ListItem";
import { insertFavorite, removeFavorite } from "@/lib/domain/profile/favorites";
import type { FavoriteOption } from "./useFavoriteOptions";
import { useUpdateFavorites } from "./useUpdateFavorites";

interface FavoriteOptionRowProps {
  option: FavoriteOption;
  position: GroupPosition;
  isPinned: boolean;
}

// Each loaded name creates every option anew, so props are compared by value.
export const FavoriteOptionRow = memo(function FavoriteOptionRow({
  option: { favorite, name, category, icon },
  position,
  isPinned,
}: FavoriteOptionRowProps): ReactNode {
  const updateFavorites = useUpdateFavorites();
  const changeFavorites = isPinned ? removeFavorite : insertFavorite;
  return (
    <ListItemFrame position={position}>
      <Pressable
        role="checkbox"
        aria-label={`${name}, ${category}`}
        aria-checked={isPinned}
        onPress={() => {
          playHaptic("selection");
          void updateFavorites((favorites) => changeFavorites(favorites, favorite));
        }}
        className="min-h-[60px] flex-row items-center gap-3 py-2.5 pr-1 active:opacity-60"
      >
        <IconBadge icon={icon} tone={isPinned ? "accent" : "neutral"} size="small" />
        <AppText className="flex-1">{name}</AppText>
        <Icon name={isPinned ? "star" : "star-outline"} size={26} color={isPinned ? "accent" : "muted"} />
      </Pressable>
    </ListItemFrame>
  );
}, isEqual);
