import type { ReactNode } from "react";
import { SnapshotGrid, SnapshotGridSkeleton } from "@/components/cameras/SnapshotGrid";
import { useSavedSnapshots } from "@/components/cameras/useSavedSnapshots";
import type { RootScreenProps } from "@/components/navigation/routes";
import { Button } from "@/components/ui/controls/Button";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { useProfile } from "@/lib/stores/hooks";

export function SnapshotsScreen({ route }: RootScreenProps<"Snapshots">): ReactNode {
  const { controllerId } = route.params;
  const { snapshots, reload } = useSavedSnapshots(controllerId);
  const propertyName = useProfile(controllerId)?.name;

  return (
    <ScreenFrame navigationButton="back" title="Snapshots" subtitle={propertyName}>
      {Array.isArray(snapshots) && snapshots.length > 0 ? (
        <SnapshotGrid snapshots={snapshots} />
      ) : (
        <ScreenScrollView>
          {snapshots === "loading" && <SnapshotGridSkeleton />}
          {snapshots === "failed" && (
            <MessageTile
              icon="image-broken-variant"
              tone="error"
              title="Couldn’t load the snapshots"
              message="This phone’s storage did not answer."
            >
              <Button label="Try again" onPress={reload} />
            </MessageTile>
          )}
          {Array.isArray(snapshots) && (
            <MessageTile
              icon="image-multiple-outline"
              title="No snapshots yet"
              message="Open a camera and tap the round button. Snapshots stay on this phone until you share them."
            />
          )}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
