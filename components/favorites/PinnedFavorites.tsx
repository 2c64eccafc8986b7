import { keyBy } from "es-toolkit/array/keyBy";
import { useState, type ReactNode } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridDragEndParams } from "react-native-sortables";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenScrollView, useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { TILE_GAP } from "@/components/ui/theme/metrics";
import { getFavoriteKey } from "@/lib/domain/profile/favorites";
import type { Favorite } from "@/lib/domain/profile/profile";
import { PinnedFavoriteRow } from "./PinnedFavoriteRow";
import { useFavoriteOptions } from "./useFavoriteOptions";
import { useUpdateFavorites } from "./useUpdateFavorites";

/** The favorites in Dashboard order. */
export function PinnedFavorites({ onAdd }: { onAdd(): void }): ReactNode {
  const contentStyle = useScreenContentStyle();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { favorites } = useCurrentProfile();
  const optionsByKey = keyBy(useFavoriteOptions(), ({ key }) => key);
  const updateFavorites = useUpdateFavorites();
  // The grid keeps the dragged order by itself, so only a new grid shows the stored order after a failed save.
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  async function saveOrder({ data }: SortableGridDragEndParams<Favorite>): Promise<void> {
    const isSaved = await updateFavorites(() => data);
    if (!isSaved) setFailedSaveCount((count) => count + 1);
  }

  if (favorites.length === 0) {
    return (
      <ScreenScrollView>
        <MessageTile
          icon="star-outline"
          title="No favorites yet"
          message="What you pin appears on Home, in your order."
        >
          <Button label="Choose favorites" onPress={onAdd} />
        </MessageTile>
      </ScreenScrollView>
    );
  }
  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
      <Sortable.Grid
        key={failedSaveCount}
        data={favorites}
        keyExtractor={getFavoriteKey}
        renderItem={({ item, index }) => (
          <PinnedFavoriteRow
            favorite={item}
            option={optionsByKey[getFavoriteKey(item)]}
            index={index}
            favoriteCount={favorites.length}
          />
        )}
        onDragEnd={(result) => void saveOrder(result)}
        scrollableRef={scrollViewRef}
        rowGap={TILE_GAP}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        activeItemScale={1.03}
        hapticsEnabled
      />
      <AppText variant="caption" color="onFill" className="px-4 pt-4 text-center">
        Drag a handle to change the order. Tap a favorite to move or remove it.
      </AppText>
    </Animated.ScrollView>
  );
}
