import { intersection } from "es-toolkit/array/intersection";
import { union } from "es-toolkit/array/union";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { useStore } from "zustand";
import { useAppNavigation } from "@/components/navigation/routes";
import { UnreadableDataNotice } from "@/components/recovery/UnreadableDataNotice";
import { Button } from "@/components/ui/controls/Button";
import { SearchField } from "@/components/ui/form/SearchField";
import { MessageTile } from "@/components/ui/MessageTile";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { ScreenToolbar } from "@/components/ui/screen/ScreenToolbar";
import { TILE_GAP } from "@/components/ui/theme/metrics";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { formatAddress } from "@/lib/domain/profile/formatAddress";
import { matchesSearch } from "@/lib/domain/text/search";
import { useAppStores, useProfileIds } from "@/lib/stores/hooks";
import { useUrgentProfileIds } from "@/lib/stores/overviewHooks";
import { ControllerTile } from "./ControllerTile";
import { useStableOrder } from "./useStableOrder";

const MIN_SEARCHABLE_PROFILE_COUNT = 7;

export function ControllerList({ onShowOptions }: { onShowOptions(profileId: string): void }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const contentStyle = useScreenContentStyle();
  const { overview, profiles } = useAppStores();
  const profileIds = useProfileIds();
  const hasConnectedProfile = useStore(profiles, (state) =>
    state.profiles.some(({ lastConnectedAt }) => lastConnectedAt !== null),
  );
  const [query, setQuery] = useState("");
  const isSearchable = profileIds.length >= MIN_SEARCHABLE_PROFILE_COUNT || query !== "";

  const urgentIds = useUrgentProfileIds();
  const latestIds = useMemo(() => union(urgentIds, profileIds), [urgentIds, profileIds]);
  const { orderedIds, isMoving, scrollProps } = useStableOrder(latestIds);
  const matchingIds = useProfileIds(
    (profile) => query === "" || matchesSearch(`${profile.name} ${formatAddress(profile)}`, query),
  );

  const openProperty = useCallback(
    (profileId: string) => navigation.navigate("Property", { profileId }),
    [navigation],
  );

  return (
    <>
      {isSearchable && (
        <ScreenToolbar>
          <SearchField label="Search controllers" value={query} onChangeText={setQuery} />
        </ScreenToolbar>
      )}
      {/* A flattened view would move the native list to another parent whenever pointerEvents changes. */}
      <View collapsable={false} className="flex-1" style={{ pointerEvents: isMoving ? "none" : "auto" }}>
        <Animated.FlatList
          {...scrollProps}
          testID="controller-list"
          data={intersection(orderedIds, matchingIds)}
          keyExtractor={(id) => id}
          renderItem={({ item }) => (
            <View style={{ paddingBottom: TILE_GAP }}>
              <ControllerTile profileId={item} onOpen={openProperty} onShowOptions={onShowOptions} />
            </View>
          )}
          itemLayoutAnimation={LinearTransition}
          // Android's default detaches a row whose animation starts outside the list's bounds.
          removeClippedSubviews={false}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
          refreshControl={
            // Each row shows its own progress, because a silent property takes 10 s.
            <RefreshControl
              refreshing={false}
              onRefresh={() => overview.refresh()}
              tintColor={colors.onFill}
              colors={[colors.fill]}
            />
          }
          ListHeaderComponent={<UnreadableDataNotice className="mb-2.5" />}
          ListEmptyComponent={
            <MessageTile icon="magnify" title="No controller matches" message="Try another name or address.">
              <Button label="Show all" variant="tonal" onPress={() => setQuery("")} />
            </MessageTile>
          }
          ListFooterComponent={
            query === "" && hasConnectedProfile ? (
              <Button
                label="Check again"
                icon="refresh"
                variant="tonal"
                isCompact
                className="mt-1.5 self-center"
                onPress={() => overview.refresh()}
              />
            ) : null
          }
        />
      </View>
    </>
  );
}
