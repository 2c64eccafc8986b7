import { chunk } from "es-toolkit/array/chunk";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { FlatList, View, type ViewToken } from "react-native";
import { useColumnCount } from "@/components/ui/hooks/useIsCompactLayout";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { TILE_GAP } from "@/components/ui/theme/metrics";
import { CameraTile } from "./CameraTile";

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 0 };
/** These rows fit on every phone, so they connect before the list has measured itself. */
const INITIAL_VISIBLE_ROW_INDEXES = [0, 1];

interface CameraGridProps {
  cameraIds: string[];
  footer: ReactElement;
}

/** The first camera at full width, and the others in pairs where they fit. */
export function CameraGrid({ cameraIds, footer }: CameraGridProps): ReactNode {
  const contentStyle = useScreenContentStyle();
  const columnCount = useColumnCount();
  const [visibleRowIndexes, setVisibleRowIndexes] = useState<(number | null)[]>(INITIAL_VISIBLE_ROW_INDEXES);
  // FlatList rejects a changed callback.
  const updateVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleRowIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  return (
    <FlatList
      data={[cameraIds.slice(0, 1), ...chunk(cameraIds.slice(1), columnCount)]}
      keyExtractor={(_, index) => String(index)}
      extraData={visibleRowIndexes}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleRows}
      contentContainerStyle={[contentStyle, { gap: TILE_GAP }]}
      ListFooterComponent={footer}
      renderItem={({ item: rowCameraIds, index }) => (
        <View className="flex-row gap-2.5">
          {rowCameraIds.map((cameraId) => (
            <CameraTile
              key={cameraId}
              cameraId={cameraId}
              isVisible={visibleRowIndexes.includes(index)}
              size={rowCameraIds.length === 1 ? "wide" : "half"}
              className="flex-1"
            />
          ))}
        </View>
      )}
    />
  );
}
