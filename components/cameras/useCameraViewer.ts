import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { type CameraErrorText, describeCameraError } from "@/lib/camera/cameraErrorText";
import { FrameDisplay } from "@/lib/camera/FrameDisplay";
import type { Camera } from "@/lib/domain/camera";
import { useAppStores, useServices } from "@/lib/stores/hooks";

export interface CameraFailure extends CameraErrorText {
  isLoginFailure: boolean;
}

interface CameraViewer {
  display: FrameDisplay;
  /** Null until a frame is on screen. */
  ageLabel: string | null;
  failure: CameraFailure | null;
}

/** Watches `camera` while it is visible on the focused screen. A new frame does not render the caller. */
export function useCameraViewer(camera: Camera, isVisible: boolean, minIntervalMs: number): CameraViewer {
  const { encodeBase64 } = useServices();
  const feed = useAppStores().cameraFeeds.getFeed(camera);
  const display = useMemo(
    () => new FrameDisplay(feed, encodeBase64, minIntervalMs),
    [feed, encodeBase64, minIntervalMs],
  );
  useFocusEffect(useCallback(() => (isVisible ? display.start() : undefined), [display, isVisible]));

  const ageLabel = useStore(display.store, (state) => state.ageLabel);
  const isUndecodable = useStore(display.store, (state) => state.isUndecodable);
  const feedErrorCode = useStore(feed.store, (state) => state.error?.code);
  const errorCode = feedErrorCode ?? (isUndecodable ? "formatUnsupported" : null);
  const failure = errorCode && {
    ...describeCameraError(errorCode, camera),
    isLoginFailure: errorCode === "loginFailed",
  };
  return { display, ageLabel, failure };
}
