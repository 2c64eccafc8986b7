import { compact } from "es-toolkit/array/compact";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import type { OptionItemProps } from "@/components/ui/sheet/OptionItem";
import { OptionSheet } from "@/components/ui/sheet/OptionSheet";
import { insertFavorite, removeFavorite } from "@/lib/domain/profile/favorites";
import type { Favorite } from "@/lib/domain/profile/profile";
import { getObjectName } from "@/lib/domain/system/objectNames";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { getAbsenceText } from "./absenceText";
import type { FavoriteOption } from "./useFavoriteOptions";
import { useUpdateFavorites } from "./useUpdateFavorites";

interface PinnedFavoriteRowProps {
  favorite: Favorite;
  /** Undefined while the favorite's object is unknown. */
  option: FavoriteOption | undefined;
  index: number;
  favoriteCount: number;
}

/** Its handle drags it. A tap opens a menu, which moves it without a gesture. */
export function PinnedFavoriteRow({
  favorite,
  option,
  index,
  favoriteCount,
}: PinnedFavoriteRowProps): ReactNode {
  const updateFavorites = useUpdateFavorites();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCamera = favorite.objectType === "camera";
  const absenceText = useSessionState((state) =>
    isCamera ? "Deleted" : getAbsenceText(state, favorite.objectType),
  );
  const name =
    option?.name ?? (isCamera ? "Camera" : getObjectName(favorite.objectType, favorite.number, undefined));

  const moveTo = (newIndex: number): void =>
    void updateFavorites((favorites) => insertFavorite(favorites, favorite, newIndex));
  const menuOptions = compact<OptionItemProps | false>([
    index > 1 && { icon: "arrow-collapse-up", label: "Move to top", onPress: () => moveTo(0) },
    index > 0 && { icon: "arrow-up", label: "Move up", onPress: () => moveTo(index - 1) },
    index < favoriteCount - 1 && { icon: "arrow-down", label: "Move down", onPress: () => moveTo(index + 1) },
    {
      icon: "star-off-outline",
      label: "Remove from favorites",
      isDestructive: true,
      onPress: () => void updateFavorites((favorites) => removeFavorite(favorites, favorite)),
    },
  ]);

  return (
    <>
      <ListItem
        icon={option?.icon ?? "help-circle-outline"}
        tone={option ? "accent" : "neutral"}
        title={name}
        subtitle={option?.category ?? absenceText ?? "Loading…"}
        accessibilityHint="Moves or removes this favorite"
        onPress={() => setIsMenuOpen(true)}
        trailing={
          <Sortable.Handle>
            <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
              <Icon name="drag-horizontal-variant" size={24} />
            </View>
          </Sortable.Handle>
        }
      />
      <OptionSheet
        isOpen={isMenuOpen}
        title={name}
        subtitle={`Position ${index + 1} of ${favoriteCount}`}
        options={menuOptions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
