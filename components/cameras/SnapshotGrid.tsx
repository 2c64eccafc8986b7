import { chunk } from "es-toolkit/array/chunk";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { AppText } from "@/components/ui/AppText";
import { useColumnCount } from "@/components/ui/hooks/useIsCompactLayout";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { Skeleton } from "@/components/ui/Skeleton";
import { TILE_GAP } from "@/components/ui/theme/metrics";
import { TileSurface } from "@/components/ui/TileSurface";
import type { SavedSnapshot } from "@/lib/camera/SnapshotStorage";
import { useCamera } from "@/lib/stores/hooks";
import { formatSnapshotTime } from "./snapshotTime";

const PICTURE_ASPECT_RATIO = 3 / 2;

export function SnapshotGrid({ snapshots }: { snapshots: SavedSnapshot[] }): ReactNode {
  const contentStyle = useScreenContentStyle();
  const columnCount = useColumnCount();
  return (
    <FlatList
      data={chunk(snapshots, columnCount)}
      keyExtractor={(_, index) => String(index)}
      contentContainerStyle={[contentStyle, { gap: TILE_GAP }]}
      renderItem={({ item: row }) => (
        <View className="flex-row gap-2.5">
          {row.map((snapshot) => (
            <SnapshotTile key={`${snapshot.cameraId}/${snapshot.capturedAt}`} snapshot={snapshot} />
          ))}
          {row.length < columnCount && <View className="flex-1" />}
        </View>
      )}
    />
  );
}

function SnapshotTile({ snapshot }: { snapshot: SavedSnapshot }): ReactNode {
  const navigation = useAppNavigation();
  const cameraName = useCamera(snapshot.cameraId)?.name;
  return (
    <TileSurface
      padding="none"
      className="flex-1 overflow-hidden"
      onPress={() => navigation.navigate("SnapshotView", snapshot)}
    >
      <Image
        accessibilityLabel=""
        source={{ uri: snapshot.uri }}
        cachePolicy="memory"
        style={{ width: "100%", aspectRatio: PICTURE_ASPECT_RATIO }}
      />
      <View className="px-3 pb-2.5 pt-2">
        <AppText variant="label" numberOfLines={1}>
          {cameraName}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatSnapshotTime(snapshot.capturedAt)}
        </AppText>
      </View>
    </TileSurface>
  );
}

/** Has the size of the grid's first row. */
export function SnapshotGridSkeleton(): ReactNode {
  const columnCount = useColumnCount();
  return (
    <View accessible role="progressbar" aria-label="Loading snapshots" className="flex-row gap-2.5">
      {Array.from({ length: columnCount }, (_, index) => (
        <TileSurface key={index} padding="none" className="flex-1 overflow-hidden">
          <View className="bg-divider" style={{ aspectRatio: PICTURE_ASPECT_RATIO }} />
          <View className="h-14 justify-center gap-2 px-3">
            <Skeleton width="50%" />
            <Skeleton width="75%" height={10} />
          </View>
        </TileSurface>
      ))}
    </View>
  );
}
