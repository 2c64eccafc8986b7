import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { FrameDisplay } from "@/lib/camera/FrameDisplay";

interface CameraPictureProps {
  display: FrameDisplay;
  contentFit: ImageContentFit;
  /** A hidden picture keeps loading frames, so that it can report a recovery. */
  isHidden: boolean;
  onLoad?(size: { width: number; height: number }): void;
}

/** Fills its parent with the frames of `display`. The previous frame stays until the next has loaded. */
export function CameraPicture({ display, contentFit, isHidden, onLoad }: CameraPictureProps): ReactNode {
  const uri = useStore(display.store, (state) => state.uri);
  if (uri === null) return null;
  return (
    <Image
      testID="camera-picture"
      accessibilityLabel=""
      source={{ uri }}
      cachePolicy="none"
      contentFit={contentFit}
      // Zooming needs the full resolution; a tile does not.
      allowDownscaling={contentFit === "cover"}
      style={[StyleSheet.absoluteFill, isHidden && { opacity: 0 }]}
      onLoad={({ source }) => {
        onLoad?.(source);
        display.handleLoadEnd(true);
      }}
      onError={() => display.handleLoadEnd(false)}
    />
  );
}
