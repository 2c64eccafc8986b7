import type { CameraMode } from "@/lib/domain/camera";
import type { CameraError } from "./CameraError";
import type { CameraFeed, CameraFrame } from "./CameraFeed";

export type CameraTestResult = { frame: CameraFrame; mode: CameraMode } | { error: CameraError };

/** Reports the feed's next frame with its mode, or its next error. Returns the function that cancels. */
export function testCameraFeed(feed: CameraFeed, onResult: (result: CameraTestResult) => void): () => void {
  // A feed that is about to close may be waiting out a long refresh interval.
  feed.closeIfUnwatched();
  feed.retry();
  const previousFrame = feed.store.getState().frame;
  const removeViewer = feed.addViewer();
  let isRunning = true;

  const unsubscribe = feed.store.subscribe(({ frame, mode, error }) => {
    if (error !== null) finishTest({ error });
    else if (frame !== null && frame !== previousFrame && mode !== null) finishTest({ frame, mode });
  });

  function stopTest(): void {
    if (!isRunning) return;
    isRunning = false;
    unsubscribe();
    removeViewer();
  }

  function finishTest(result: CameraTestResult): void {
    stopTest();
    onResult(result);
  }

  return stopTest;
}
