import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { TileSurface } from "@/components/ui/TileSurface";
import type { Camera } from "@/lib/domain/camera";
import { useCamera } from "@/lib/stores/hooks";
import { CameraPicture } from "./CameraPicture";
import { CameraTileFailure } from "./CameraTileFailure";
import { useCameraViewer } from "./useCameraViewer";
import { FrameAgeLabel, VideoLabel } from "./VideoLabel";

const MIN_FRAME_INTERVAL_MS = 200;
const ASPECT_RATIO_BY_SIZE = { wide: 16 / 9, half: 7 / 6 };

interface CameraTileProps {
  /** False while the tile is scrolled out of view. The tile itself pauses on an unfocused screen. */
  isVisible: boolean;
  size?: keyof typeof ASPECT_RATIO_BY_SIZE;
  className?: string;
}

/** A live picture that opens the full-screen view. Renders nothing for a deleted camera. */
export function CameraTile({ cameraId, ...tileProps }: CameraTileProps & { cameraId: string }): ReactNode {
  const camera = useCamera(cameraId);
  return camera && <LiveTile camera={camera} {...tileProps} />;
}

function LiveTile({
  camera,
  isVisible,
  size = "wide",
  className,
}: CameraTileProps & { camera: Camera }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const { display, ageLabel, failure } = useCameraViewer(camera, isVisible, MIN_FRAME_INTERVAL_MS);

  function openForm(): void {
    navigation.navigate("CameraForm", { controllerId: camera.controllerId, cameraId: camera.id });
  }

  return (
    <TileSurface padding="none" className={clsx("overflow-hidden", className)}>
      <CameraPicture display={display} contentFit="cover" isHidden={failure !== null} />
      {failure !== null ? (
        <CameraTileFailure
          cameraName={camera.name}
          failure={failure}
          onRetry={() => display.retry()}
          onEdit={openForm}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={`${camera.name}, ${ageLabel ?? "Connecting"}`}
          accessibilityHint="Opens the full-screen view"
          onPress={() => navigation.navigate("CameraView", { cameraId: camera.id })}
          onLongPress={openForm}
          className={clsx("grow active:bg-scrim", ageLabel === null ? "bg-videoOverlay" : "bg-transparent")}
        >
          <View className="w-full" style={{ aspectRatio: ASPECT_RATIO_BY_SIZE[size] }} />
          <View className="absolute inset-0 items-center justify-center">
            {ageLabel === null && <ActivityIndicator aria-hidden color={colors.onFill} />}
          </View>
          <View className="absolute inset-2.5 justify-between">
            <View className="items-end">
              {ageLabel === null ? <VideoLabel text="Connecting" /> : <FrameAgeLabel text={ageLabel} />}
            </View>
            <View className="items-start">
              <VideoLabel text={camera.name} />
            </View>
          </View>
        </Pressable>
      )}
    </TileSurface>
  );
}
