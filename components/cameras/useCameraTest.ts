import { useEffect, useState } from "react";
import { type CameraSource, getSourceKey } from "@/lib/camera/CameraSource";
import { type CameraTestResult, testCameraFeed } from "@/lib/camera/testCameraFeed";
import { useAppStores } from "@/lib/stores/hooks";

interface CameraTest {
  isRunning: boolean;
  result: CameraTestResult | null;
  startTest(source: CameraSource): void;
}

/** A test applies only while `currentSource` has the tested URL and login; a change cancels it. */
export function useCameraTest(currentSource: CameraSource | null): CameraTest {
  const { cameraFeeds } = useAppStores();
  const [test, setTest] = useState<{ source: CameraSource; result: CameraTestResult | null } | null>(null);
  const isCurrent =
    test !== null &&
    currentSource !== null &&
    getSourceKey({ ...currentSource, refreshSec: test.source.refreshSec }) === getSourceKey(test.source);
  // Without this, undoing the change would send the login again without a press of Test.
  if (test !== null && !isCurrent) setTest(null);

  useEffect(() => {
    if (test === null || test.result !== null) return undefined;
    return testCameraFeed(cameraFeeds.getFeed(test.source), (result) => setTest({ ...test, result }));
  }, [cameraFeeds, test]);

  return {
    isRunning: test?.result === null,
    result: test?.result ?? null,
    startTest: (source) => setTest({ source, result: null }),
  };
}
