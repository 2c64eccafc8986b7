import { nodeCameraTransport } from "@/dev/cameras/nodeCameraTransport";
import { CAMERA_LOGIN } from "@/dev/cameras/sampleCameras";
import {
  SimulatedCamera,
  type RequestHandler,
  type SimulatedCameraOptions,
} from "@/dev/cameras/SimulatedCamera";
import { createSimulatedFetch } from "@/dev/cameras/simulatedFetch";
import { createSyntheticRenderer } from "@/dev/cameras/syntheticJpeg";
import { CameraFeedRegistry } from "@/lib/camera/CameraFeedRegistry";
import type { CameraSource } from "@/lib/camera/CameraSource";

export const TEST_SOURCE: CameraSource = {
  streamUrl: "http://127.0.0.1/cgi-bin/snapshot.cgi?channel=1",
  ...CAMERA_LOGIN,
  loginParameterNames: null,
  refreshSec: 1,
};

export const DIGEST_LOGIN = { scheme: "digestMd5", ...CAMERA_LOGIN } as const;

export function createCamera(options: Partial<SimulatedCameraOptions> = {}) {
  return new SimulatedCamera({ mode: "snapshot", renderFrame: createSyntheticRenderer(), ...options });
}

/** Adds a viewer to a new feed, and records the feed's requests and frames. */
export function watchCamera(
  { handleRequest }: { handleRequest: RequestHandler },
  source: Partial<CameraSource> = {},
) {
  const fetchCamera = jest.fn(createSimulatedFetch(handleRequest));
  const registry = new CameraFeedRegistry({ ...nodeCameraTransport, fetchCamera });
  const feed = registry.getFeed({ ...TEST_SOURCE, ...source });
  const frames: Uint8Array[] = [];
  feed.store.subscribe(({ frame }, previous) => frame && frame !== previous.frame && frames.push(frame.jpeg));
  const removeViewer = feed.addViewer();
  const getErrorCode = () => feed.store.getState().error?.code ?? null;
  return { registry, feed, frames, fetchCamera, removeViewer, getErrorCode };
}
