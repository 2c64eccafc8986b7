import { useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { SearchField } from "@/components/ui/form/SearchField";
import { getGroupPosition, isFirstInGroup, isLastInGroup } from "@/components/ui/groupPosition";
import { ListItem } from "@/components/ui/ListItem";
import { MessageTile } from "@/components/ui/MessageTile";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { ScreenToolbar } from "@/components/ui/screen/ScreenToolbar";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { SkeletonTile } from "@/components/ui/Skeleton";
import { getFavoriteKey } from "@/lib/domain/profile/favorites";
import { matchesSearch } from "@/lib/domain/text/search";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { FavoriteOptionRow } from "./FavoriteOptionRow";
import { FAVORITE_CATEGORIES, useFavoriteOptions } from "./useFavoriteOptions";

/** Everything that can be pinned, by category. */
export function FavoritePicker(): ReactNode {
  const contentStyle = useScreenContentStyle();
  const { favorites, hiddenUnitNumbers } = useCurrentProfile();
  const [searchText, setSearchText] = useState("");
  const pinnedKeys = new Set(favorites.map(getFavoriteKey));
  const hiddenKeys = new Set(
    hiddenUnitNumbers.map((number) => getFavoriteKey({ objectType: "unit", number })),
  );
  const matches = useFavoriteOptions().filter(
    ({ key, name, category }) => !hiddenKeys.has(key) && matchesSearch(`${name} ${category}s`, searchText),
  );
  const items = FAVORITE_CATEGORIES.flatMap((category) =>
    matches
      .filter((option) => option.category === category)
      .map((option, index, group) => ({
        key: option.key,
        option,
        position: getGroupPosition(index, group.length),
      })),
  );

  return (
    <>
      <ScreenToolbar>
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      </ScreenToolbar>
      <FlatList
        data={items}
        renderItem={({ item: { option, position } }) => (
          <View className={isLastInGroup(position) ? "pb-3" : undefined}>
            {isFirstInGroup(position) && (
              <View className="pb-2">
                <SectionTitle title={`${option.category}s`} />
              </View>
            )}
            <FavoriteOptionRow option={option} position={position} isPinned={pinnedKeys.has(option.key)} />
          </View>
        )}
        ListFooterComponent={<PickerStatus isEmpty={items.length === 0} isSearching={searchText !== ""} />}
        initialNumToRender={14}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

function PickerStatus({ isEmpty, isSearching }: { isEmpty: boolean; isSearching: boolean }): ReactNode {
  const loadState = useSessionState(
    ({ collections: { accessPoint, unit, scene, audioZone }, connection }) => {
      const loadStates = [accessPoint, unit, scene, audioZone].map((collection) => collection.loadState);
      if (loadStates.includes("loading")) return connection.errorCode === null ? "loading" : "offline";
      return loadStates.includes("refused") ? "refused" : "complete";
    },
  );

  if (loadState === "loading") return <SkeletonTile label="Loading more" rowCount={2} />;
  if (loadState !== "complete") {
    const reason =
      loadState === "offline" ? "The controller is offline." : "The controller refused a request.";
    return <ListItem icon="alert-outline" tone="warning" title="This list is incomplete" subtitle={reason} />;
  }
  if (!isEmpty) return null;
  return isSearching ? (
    <MessageTile icon="text-search" tone="neutral" title="No matches" message="Try another name." />
  ) : (
    <MessageTile
      icon="star-outline"
      title="Nothing to pin yet"
      message="Add a camera, or ask your installer to name your lights, scenes and doors."
    />
  );
}
