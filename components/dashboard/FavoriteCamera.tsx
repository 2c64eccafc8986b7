import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { CameraTile } from "@/components/cameras/CameraTile";

/** The list calls each listener when it scrolls or its content changes size. */
export type PositionListeners = Set<() => void>;

interface FavoriteCameraProps {
  cameraId: string;
  positionListeners: PositionListeners;
}

/**
 * Streams only while it is inside the window. It measures its own position, because the rows above it
 * appear and grow while the property loads.
 */
export function FavoriteCamera({ cameraId, positionListeners }: FavoriteCameraProps): ReactNode {
  const viewRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [isVisible, setIsVisible] = useState(false);
  const updateVisibility = useCallback(() => {
    viewRef.current?.measureInWindow((_x, y, _width, height) =>
      setIsVisible(y < windowHeight && y + height > 0),
    );
  }, [windowHeight]);

  useEffect(() => {
    positionListeners.add(updateVisibility);
    return () => void positionListeners.delete(updateVisibility);
  }, [positionListeners, updateVisibility]);

  // Every render of the list can have reordered the rows without changing its size.
  useEffect(() => updateVisibility());

  return (
    <View ref={viewRef} collapsable={false} onLayout={updateVisibility} className="flex-1">
      <CameraTile cameraId={cameraId} isVisible={isVisible} />
    </View>
  );
}
