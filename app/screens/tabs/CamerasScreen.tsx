import type { ReactNode } from "react";
import { CameraGrid } from "@/components/cameras/CameraGrid";
import { useAppNavigation } from "@/components/navigation/routes";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { Button } from "@/components/ui/controls/Button";
import { ListItem } from "@/components/ui/ListItem";
import { MessageTile } from "@/components/ui/MessageTile";
import { ScreenScrollView } from "@/components/ui/screen/ScreenScrollView";
import { useCameras } from "@/lib/stores/hooks";

export function CamerasScreen(): ReactNode {
  const navigation = useAppNavigation();
  const controllerId = useCurrentProfile().id;
  const cameraIds = useCameras(controllerId).map(({ id }) => id);
  const addCamera = (): void => navigation.navigate("CameraForm", { controllerId });

  if (cameraIds.length === 0) {
    return (
      <PropertyFrame title="Cameras" needsController={false}>
        <ScreenScrollView>
          <MessageTile
            icon="cctv"
            title="No cameras yet"
            message="Choose your camera’s brand and type its address, or paste its URL."
          >
            <Button label="Add camera" icon="plus" onPress={addCamera} />
          </MessageTile>
        </ScreenScrollView>
      </PropertyFrame>
    );
  }
  return (
    <PropertyFrame
      title="Cameras"
      needsController={false}
      action={{ label: "Add camera", icon: "plus", onPress: addCamera }}
    >
      <CameraGrid
        cameraIds={cameraIds}
        footer={
          <ListItem
            icon="image-multiple-outline"
            title="Saved snapshots"
            hasChevron
            onPress={() => navigation.navigate("Snapshots", { controllerId })}
          />
        }
      />
    </PropertyFrame>
  );
}
