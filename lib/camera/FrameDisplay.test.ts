import { nodeCameraTransport } from "@/dev/cameras/nodeCameraTransport";
import type { SimulatedCameraOptions } from "@/dev/cameras/SimulatedCamera";
import { createSyntheticJpeg } from "@/dev/cameras/syntheticJpeg";
import { createCamera, watchCamera } from "@/tests/support/cameraFeeds";
import { FrameDisplay } from "./FrameDisplay";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** `decodeFrame` stands for the image view: its result for the nth source, or undefined for no answer. */
function startDisplay(
  options: Partial<SimulatedCameraOptions>,
  decodeFrame: (sourceCount: number) => boolean | undefined = () => true,
) {
  const { feed, registry } = watchCamera(createCamera({ mode: "mjpeg", ...options }));
  const display = new FrameDisplay(feed, nodeCameraTransport.encodeBase64, 0);
  let sourceCount = 0;
  display.store.subscribe(({ uri }, previous) => {
    const isLoaded = uri === previous.uri ? undefined : decodeFrame((sourceCount += 1));
    if (isLoaded !== undefined) setTimeout(() => display.handleLoadEnd(isLoaded), 10);
  });
  display.start();
  return { registry, getState: display.store.getState };
}

test("a stream of identical frames stays live", async () => {
  const { getState } = startDisplay({ renderFrame: async () => createSyntheticJpeg({ seed: 1 }) });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getState().ageLabel).toBe("Live");
});

test("C11: a stalled stream shows the age of its last frame", async () => {
  const { getState } = startDisplay({ fault: "stall" });
  await jest.advanceTimersByTimeAsync(4_000);
  expect(getState().ageLabel).toBe("3 s ago");
});

test.each([false, undefined])(
  "frames with the decoding result %s do not keep an old one live",
  async (result) => {
    const { getState } = startDisplay({}, (sourceCount) => sourceCount === 1 || result);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(getState().ageLabel).toBe("5 s ago");
  },
);

test("reports a camera whose frames never decode", async () => {
  const { getState } = startDisplay({}, () => false);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getState()).toMatchObject({ isUndecodable: true, ageLabel: null });
});

test("the frame from before a suspension is not live afterwards", async () => {
  const { registry, getState } = startDisplay({});
  await jest.advanceTimersByTimeAsync(1_000);
  registry.setSuspended(true);
  expect(getState().ageLabel).toBe("Paused");

  jest.setSystemTime(Date.now() + 150_000);
  registry.setSuspended(false);
  expect(getState().ageLabel).toBe("2 min ago");
});
