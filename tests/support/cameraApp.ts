import { fireEvent, screen } from "@testing-library/react-native";
import type { SimulatedCamera } from "@/dev/cameras/SimulatedCamera";
import { createSimulatedFetch } from "@/dev/cameras/simulatedFetch";
import { createSyntheticJpeg } from "@/dev/cameras/syntheticJpeg";
import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import type { Camera } from "@/lib/domain/camera";
import { TEST_SOURCE } from "./cameraFeeds";
import { pressButton } from "./gestures";
import { openProperty, openTab } from "./navigation";
import { renderApp, TEST_PROFILE } from "./renderApp";

export const TEST_CAMERA: Camera = {
  ...TEST_SOURCE,
  id: "porch",
  controllerId: TEST_PROFILE.id,
  name: "Porch",
  mode: "snapshot",
};

/** Opens the Cameras tab with TEST_CAMERA saved. `camera` answers every camera request. Needs fake timers. */
export async function openCameras(
  camera: SimulatedCamera,
  { services, ...options }: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    installation: new Installation(SMALL_FIXTURE),
    cameras: [TEST_CAMERA],
    services: { fetchCamera: createSimulatedFetch(camera.handleRequest), ...services },
    ...options,
  });
  await openProperty(app.user);
  await openTab(app.user, "Cameras", 300);
  return { ...app, pressButton: (name: string | RegExp) => pressButton(app.user, name, 300) };
}

/** Reports the picture on screen as decoded, as the native image view does, and returns its source. */
export function loadPicture(): string {
  const picture = screen.getByTestId("camera-picture");
  const { uri } = picture.props.source[0];
  fireEvent(picture, "load", { nativeEvent: { source: { width: 640, height: 360 } } });
  return uri;
}

export function getSyntheticUri(seed: number) {
  return `data:image/jpeg;base64,${Buffer.from(createSyntheticJpeg({ seed })).toString("base64")}`;
}
