import { useCallback, useState, type ReactNode } from "react";
import { FlatList, View, type ViewToken } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { useScreenContentStyle } from "@/components/ui/ScreenScrollView";
import { useIsCompactLayout } from "@/components/ui/useIsCompactLayout";
import type { SessionState } from "@/lib/controller/sessionState";
import { useSessionState } from "@/lib/stores/sessionHooks";

import { DashboardRowContent } from "./DashboardRowContent";
import { createClimateRows, createFavoriteRows, type ClimateContent } from "./dashboardRows";
import { DashboardSummary } from "./DashboardSummary";

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 0 };

function selectClimateContent({ collections: { thermostat }, connection }: SessionState): ClimateContent {
  const isRefused = thermostat.loadState === "refused";
  const isLoading = !thermostat.isSummaryKnown && !isRefused && connection.errorCode === null;
  return { numbers: thermostat.numbers, isLoading, isRefused };
}

export function DashboardList(): ReactNode {
  const contentStyle = useScreenContentStyle();
  const columnCount = useIsCompactLayout() ? 1 : 2;
  const { favorites } = useCurrentProfile();
  const climate = useSessionState(useShallow(selectClimateContent));
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleRowKeys, setVisibleRowKeys] = useState<string[]>([]);
  // FlatList rejects a changed callback.
  const updateVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleRowKeys(viewableItems.map(({ key }) => key)),
    [],
  );
  const climateToggle = {
    label: isExpanded ? "Show fewer thermostats" : `Show all ${climate.numbers.length} thermostats`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <FlatList
      testID="dashboard-list"
      data={[
        ...createClimateRows(climate, { columnCount, isExpanded }),
        ...createFavoriteRows(favorites, columnCount),
      ]}
      ListHeaderComponent={<DashboardSummary />}
      renderItem={({ item: row }) => (
        <View className="pb-2.5">
          <DashboardRowContent
            row={row}
            isVisible={visibleRowKeys.includes(row.key)}
            climateToggle={climateToggle}
          />
        </View>
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleRows}
      windowSize={7}
      contentContainerStyle={contentStyle}
    />
  );
}
