import { useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { useColumnCount } from "@/components/ui/hooks/useIsCompactLayout";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import type { SessionState } from "@/lib/controller/sessionState";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { DashboardRowContent } from "./DashboardRowContent";
import { createClimateRows, createFavoriteRows, type ClimateContent } from "./dashboardRows";
import { DashboardSummary } from "./DashboardSummary";
import type { PositionListeners } from "./FavoriteCamera";

function selectClimateContent({ collections: { thermostat }, connection }: SessionState): ClimateContent {
  const isRefused = thermostat.loadState === "refused";
  const isLoading = !thermostat.isSummaryKnown && !isRefused && connection.errorCode === null;
  return { numbers: thermostat.numbers, isLoading, isRefused };
}

export function DashboardList(): ReactNode {
  const contentStyle = useScreenContentStyle();
  const columnCount = useColumnCount();
  const { favorites } = useCurrentProfile();
  const climate = useSessionState(useShallow(selectClimateContent));
  const [isExpanded, setIsExpanded] = useState(false);
  const [positionListeners] = useState<PositionListeners>(() => new Set());
  const notifyPositionListeners = (): void => positionListeners.forEach((listener) => listener());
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
            positionListeners={positionListeners}
            climateToggle={climateToggle}
          />
        </View>
      )}
      onScroll={notifyPositionListeners}
      onContentSizeChange={notifyPositionListeners}
      onLayout={notifyPositionListeners}
      windowSize={7}
      contentContainerStyle={contentStyle}
    />
  );
}
