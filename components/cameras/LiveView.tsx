import { clsx } from "clsx";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, ActivityIndicator, Pressable, ScrollView, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { Button } from "@/components/ui/controls/Button";
import { playHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/Icon";
import { MessageTile } from "@/components/ui/MessageTile";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { Camera } from "@/lib/domain/camera";
import { useServices, useSettings, useShowToast } from "@/lib/stores/hooks";
import { CameraPicture } from "./CameraPicture";
import { FullScreenViewer, ViewerButton } from "./FullScreenViewer";
import { useCameraViewer } from "./useCameraViewer";
import { useDeviceMode } from "./useDeviceMode";
import { useZoom } from "./useZoom";
import { FrameAgeLabel, VideoLabel } from "./VideoLabel";

const SAVED_TEXT = "Snapshot saved";
const SAVED_NOTICE_DURATION_MS = 2_500;

export function LiveView({ camera }: { camera: Camera }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const showToast = useShowToast();
  const { snapshotStorage, setKeepAwake } = useServices();
  const { display, ageLabel, failure } = useCameraViewer(camera, true, 0);
  const zoom = useZoom();
  useDeviceMode(
    setKeepAwake,
    useSettings((settings) => settings.keepAwake),
  );
  const { id: cameraId, controllerId } = camera;
  const hasPicture = ageLabel !== null && failure === null;
  const openForm = (): void => navigation.navigate("CameraForm", { controllerId, cameraId });

  // A toast would cover the snapshot button.
  const [savedAt, setSavedAt] = useState<number | null>(null);
  useEffect(() => {
    if (savedAt === null) return undefined;
    const timeout = setTimeout(() => setSavedAt(null), SAVED_NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [savedAt]);

  async function saveSnapshot(): Promise<void> {
    const frame = display.loadedFrame;
    if (frame === null) return;
    playHaptic("impact");
    try {
      await snapshotStorage.saveSnapshot(cameraId, frame.receivedAt, frame.jpeg);
      setSavedAt(Date.now());
      AccessibilityInfo.announceForAccessibility(SAVED_TEXT);
    } catch {
      showToast("error", "The snapshot wasn’t saved. Check the free space on this phone.");
    }
  }

  return (
    <FullScreenViewer
      title={camera.name}
      status={
        failure === null &&
        (ageLabel === null ? <VideoLabel text="Connecting" /> : <FrameAgeLabel text={ageLabel} />)
      }
      zoom={zoom}
      picture={
        <CameraPicture
          display={display}
          contentFit="contain"
          isHidden={failure !== null}
          onLoad={zoom.setPictureSize}
        />
      }
      message={
        failure === null ? (
          !hasPicture && <ActivityIndicator aria-hidden size="large" color={colors.onFill} />
        ) : (
          <ScrollView className="grow-0">
            <MessageTile
              icon={failure.isLoginFailure ? "account-lock" : "video-off"}
              tone="neutral"
              title={failure.title}
              message={failure.cause}
            >
              {failure.isLoginFailure && <Button label="Edit login" isCompact onPress={openForm} />}
              <Button label="Retry" variant="tonal" isCompact onPress={() => display.retry()} />
            </MessageTile>
          </ScrollView>
        )
      }
      notice={
        savedAt !== null && (
          <VideoLabel text={SAVED_TEXT}>
            <Icon name="check-circle" size={16} color="online" />
          </VideoLabel>
        )
      }
      controls={
        <>
          <ViewerButton
            icon="image-multiple-outline"
            label="Saved snapshots"
            onPress={() => navigation.navigate("Snapshots", { controllerId })}
          />
          <ShutterButton isDisabled={!hasPicture} onPress={() => void saveSnapshot()} />
          <ViewerButton icon="pencil-outline" label="Edit camera" onPress={openForm} />
        </>
      }
    />
  );
}

function ShutterButton({ isDisabled, onPress }: { isDisabled: boolean; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Save snapshot"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "h-[72px] w-[72px] rounded-full border-[3px] border-onFill bg-videoOverlay p-1 active:opacity-60",
        isDisabled && "opacity-40",
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-onFill">
        <Icon name="camera" size={26} color="fill" />
      </View>
    </Pressable>
  );
}
