import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { FullScreenViewer, ViewerButton } from "@/components/cameras/FullScreenViewer";
import { formatSnapshotTime } from "@/components/cameras/snapshotTime";
import { useZoom } from "@/components/cameras/useZoom";
import { VideoLabel } from "@/components/cameras/VideoLabel";
import type { RootScreenProps } from "@/components/navigation/routes";
import { ConfirmationSheet } from "@/components/ui/sheet/ConfirmationSheet";
import { useCamera, useServices, useShowToast } from "@/lib/stores/hooks";

export function SnapshotViewScreen({ route, navigation }: RootScreenProps<"SnapshotView">): ReactNode {
  const snapshot = route.params;
  const { snapshotStorage } = useServices();
  const showToast = useShowToast();
  const zoom = useZoom();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const cameraName = useCamera(snapshot.cameraId)?.name ?? "Snapshot";
  const timeText = formatSnapshotTime(snapshot.capturedAt);

  function shareSnapshot(): void {
    snapshotStorage
      .shareSnapshot(snapshot)
      .catch(() => showToast("error", "The snapshot couldn’t be shared."));
  }

  function deleteSnapshot(): void {
    snapshotStorage.deleteSnapshot(snapshot).then(
      () => navigation.goBack(),
      () => showToast("error", "The snapshot wasn’t deleted. Try again."),
    );
  }

  return (
    <>
      <FullScreenViewer
        title={cameraName}
        notice={<VideoLabel text={timeText} />}
        zoom={zoom}
        picture={
          <Image
            accessible
            accessibilityLabel={`Snapshot of ${cameraName}`}
            source={{ uri: snapshot.uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={{ flex: 1 }}
            onLoad={({ source }) => zoom.setPictureSize(source)}
          />
        }
        controls={
          <>
            <ViewerButton icon="share-variant-outline" label="Share snapshot" onPress={shareSnapshot} />
            <ViewerButton
              icon="trash-can-outline"
              label="Delete snapshot"
              onPress={() => setIsConfirmingDelete(true)}
            />
          </>
        }
      />
      <ConfirmationSheet
        isOpen={isConfirmingDelete}
        title="Delete this snapshot?"
        subtitle={`${cameraName} · ${timeText}`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteSnapshot}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
