import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { LiveView } from "@/components/cameras/LiveView";
import type { RootScreenProps } from "@/components/navigation/routes";
import { useCamera } from "@/lib/stores/hooks";

export function CameraViewScreen({ route, navigation }: RootScreenProps<"CameraView">): ReactNode {
  const camera = useCamera(route.params.cameraId);
  const isDeleted = camera === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
  return camera && <LiveView camera={camera} />;
}
