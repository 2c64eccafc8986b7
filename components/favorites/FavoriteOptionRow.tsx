import { isEqual } from "es-toolkit/predicate";
import { memo, type ReactNode } from "react";
import { Pressable } from "react-native";

import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/Icon";
import { ListItem, type GroupPosition } from "@/components/ui/ListItem";
import { insertFavorite, removeFavorite } from "@/lib/domain/favorites";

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
    <ListItem
      icon={icon}
      tone={isPinned ? "accent" : "neutral"}
      title={name}
      position={position}
      trailing={
        <StarToggle
          label={`${name}, ${category}`}
          isOn={isPinned}
          onPress={() => void updateFavorites((favorites) => changeFavorites(favorites, favorite))}
        />
      }
    />
  );
}, isEqual);

/** Not a switch, which would read as the power of the light beside it. */
function StarToggle({ label, isOn, onPress }: { label: string; isOn: boolean; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon name={isOn ? "star" : "star-outline"} size={26} color={isOn ? "accent" : "muted"} />
    </Pressable>
  );
}
