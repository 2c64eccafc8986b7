import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { MessageTile } from "@/components/ui/MessageTile";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { TILE_GAP } from "@/components/ui/theme/metrics";
import { useLoadState, useSessionState } from "@/lib/stores/sessionHooks";
import { SensorList } from "./SensorList";
import { ThermostatCard, ThermostatCardSkeleton } from "./ThermostatCard";

export function ThermostatList(): ReactNode {
  const contentStyle = useScreenContentStyle();
  const loadState = useLoadState("thermostat");
  // A card appears only with its humidity and unnamed neighbors, which would otherwise move the controls.
  const thermostatNumbers = useSessionState(({ collections: { thermostat } }) =>
    thermostat.isSummaryKnown || thermostat.loadState !== "loading" ? thermostat.numbers : null,
  );
  return (
    <FlatList
      data={thermostatNumbers}
      keyExtractor={String}
      renderItem={({ item }) => <ThermostatCard thermostatNumber={item} />}
      ListEmptyComponent={
        loadState === "loading" ? (
          <ThermostatCardSkeleton />
        ) : (
          <MessageTile
            icon="thermometer-off"
            title="No thermostats"
            message={
              loadState === "refused"
                ? "This controller does not list any thermostats."
                : "Thermostats appear here once your installer connects them to the controller."
            }
          />
        )
      }
      ListFooterComponent={thermostatNumbers && <SensorList />}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={[contentStyle, { gap: TILE_GAP }]}
    />
  );
}
