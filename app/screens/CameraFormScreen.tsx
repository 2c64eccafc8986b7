import type { ReactNode } from "react";
import { CameraForm } from "@/components/cameras/CameraForm";
import type { RootScreenProps } from "@/components/navigation/routes";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { useCamera, useProfile } from "@/lib/stores/hooks";

export function CameraFormScreen({ route }: RootScreenProps<"CameraForm">): ReactNode {
  const { controllerId, cameraId } = route.params;
  const camera = useCamera(cameraId);
  const propertyName = useProfile(controllerId)?.name;
  return (
    <ScreenFrame
      navigationButton="back"
      title={cameraId === undefined ? "Add camera" : "Edit camera"}
      subtitle={propertyName}
    >
      <CameraForm controllerId={controllerId} camera={camera} />
    </ScreenFrame>
  );
}
