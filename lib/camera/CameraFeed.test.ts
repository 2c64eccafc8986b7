import { delay } from "es-toolkit/promise";
import type { RequestHandler } from "@/dev/cameras/SimulatedCamera";
import { createSyntheticJpeg } from "@/dev/cameras/syntheticJpeg";
import { createCamera, TEST_SOURCE, watchCamera } from "@/tests/support/cameraFeeds";
import { testCameraFeed } from "./testCameraFeed";

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ["snapshot", undefined],
  ["mjpeg", undefined],
  ["mjpeg", "noBoundaries"],
  ["mjpeg", "truncatedFrames"],
] as const)("detects the mode %s (fault %s)", async (mode, fault) => {
  const { feed } = watchCamera(createCamera({ mode, fault }));
  await advanceTime(500);
  expect(feed.store.getState()).toMatchObject({ mode, error: null });
});

test.each([
  ["C11", "stall", "stalled"],
  ["C11", "noBody", "stalled"],
  ["C10", "loginPage", "notAnImage"],
  ["fault", "noResponse", "unreachable"],
  ["fault", "notFound", "requestRefused"],
  ["fault", "serverError", "cameraBusy"],
  ["fault", "oversizedFrame", "frameTooLarge"],
] as const)("%s: %s is reported as %s within 10 s", async (_, fault, errorCode) => {
  const { getErrorCode } = watchCamera(createCamera({ mode: "mjpeg", fault }));
  await advanceTime(9_000);
  expect(getErrorCode()).toBe(errorCode);
});

function createSlowResponse(contentType: string, chunks: Uint8Array[]) {
  const handleRequest: RequestHandler = async ({ signal }) => {
    async function* generateChunks() {
      for (const chunk of chunks) {
        yield chunk;
        await delay(3_000, { signal });
      }
    }
    return { status: 200, headers: { "Content-Type": contentType }, chunks: generateChunks() };
  };
  return { handleRequest };
}

test("C11: a stream of padding counts as stalled", async () => {
  const { getErrorCode } = watchCamera(
    createSlowResponse("multipart/x-mixed-replace", Array(9).fill(Buffer.from("\r\n"))),
  );
  await advanceTime(8_500);
  expect(getErrorCode()).toBe("stalled");
});

test("waits for a frame that arrives slowly", async () => {
  const jpeg = createSyntheticJpeg({ seed: 1 });
  const chunks = [0, 60, 120, 180, 240].map((offset) => jpeg.subarray(offset, offset + 60));
  const { frames } = watchCamera(createSlowResponse("image/jpeg", chunks));
  await advanceTime(12_000);
  expect(frames).toEqual([jpeg]);
});

test("names an unsupported format", async () => {
  const { getErrorCode } = watchCamera(createSlowResponse("video/mp4", []));
  await advanceTime(0);
  expect(getErrorCode()).toBe("formatUnsupported");
});

test("shows a JPEG that has the Content-Type of another image format", async () => {
  const jpeg = createSyntheticJpeg({ seed: 1 });
  const { frames } = watchCamera(createSlowResponse("image/png", [jpeg]));
  await advanceTime(0);
  expect(frames).toEqual([jpeg]);
});

test("names an unsupported image format", async () => {
  const { getErrorCode } = watchCamera(createSlowResponse("image/png", [Buffer.from("PNG")]));
  await advanceTime(3_000);
  expect(getErrorCode()).toBe("formatUnsupported");
});

test("ignores a preview that is appended to a snapshot", async () => {
  const chunks = [1, 2].map((seed) => createSyntheticJpeg({ seed }));
  const headers = { "Content-Type": "image/jpeg", "Content-Length": String(Buffer.concat(chunks).length) };
  const { feed, frames } = watchCamera({ handleRequest: async () => ({ status: 200, headers, chunks }) });
  await advanceTime(0);
  expect([frames, feed.store.getState().mode]).toEqual([[chunks[0]], "snapshot"]);
});

test("reconnects without an error after the camera ends its stream", async () => {
  const { frames, getErrorCode } = watchCamera(createCamera({ mode: "mjpeg", fault: "disconnect" }));
  await advanceTime(1_000);
  expect(getErrorCode()).toBeNull();
  await advanceTime(1_000);
  expect(frames).toHaveLength(6);
});

test("recovers from a transient error without a user action", async () => {
  const camera = createCamera({ fault: "serverError" });
  const { getErrorCode } = watchCamera(camera);
  await advanceTime(60_000);
  camera.options.fault = undefined;
  await advanceTime(15_000);
  expect(getErrorCode()).toBeNull();
});

test("C13: each refresh requests the unchanged URL past caches and yields a new frame", async () => {
  const { fetchCamera, frames } = watchCamera(createCamera(), { refreshSec: 2 });
  await advanceTime(5_900);
  expect(frames).toEqual([1, 2, 3].map((seed) => createSyntheticJpeg({ seed })));
  expect(fetchCamera.mock.calls.map(([url, { headers }]) => [url, headers["Cache-Control"]])).toEqual(
    Array(3).fill([TEST_SOURCE.streamUrl, "no-cache, no-store"]),
  );
});

describe("C12", () => {
  test("a viewer that replaces another keeps the stream", async () => {
    const camera = createCamera({ mode: "mjpeg" });
    const { registry, removeViewer } = watchCamera(camera);
    await advanceTime(500);
    removeViewer();
    await advanceTime(100);
    registry.getFeed({ ...TEST_SOURCE }).addViewer();
    await advanceTime(5_000);
    expect([camera.requestCount, camera.openStreamCount]).toEqual([1, 1]);
  });

  test("the stream closes after its last viewer", async () => {
    const camera = createCamera({ mode: "mjpeg" });
    const { removeViewer } = watchCamera(camera);
    await advanceTime(500);
    removeViewer();
    await advanceTime(500);
    expect(camera.openStreamCount).toBe(0);
  });

  test("suspension closes the stream without waiting for a timer", async () => {
    const camera = createCamera({ mode: "mjpeg" });
    const { registry } = watchCamera(camera);
    await advanceTime(500);
    registry.setSuspended(true);
    await advanceTime(0);
    expect(camera.openStreamCount).toBe(0);
  });

  test("a test of edited settings opens after the old stream has closed", async () => {
    const camera = createCamera({ mode: "mjpeg", fault: "singleStream" });
    const { registry, removeViewer } = watchCamera(camera);
    await advanceTime(500);
    removeViewer();
    const onResult = jest.fn();
    testCameraFeed(registry.getFeed({ ...TEST_SOURCE, password: "edited" }), onResult);
    await advanceTime(1_000);
    expect(onResult.mock.calls).toEqual([[expect.objectContaining({ mode: "mjpeg" })]]);
  });
});

test("a repeated test does not wait for the refresh interval", async () => {
  const { feed, removeViewer } = watchCamera(createCamera(), { refreshSec: 30 });
  await advanceTime(0);
  removeViewer();
  const onResult = jest.fn();
  testCameraFeed(feed, onResult);
  await advanceTime(500);
  expect(onResult.mock.calls[0][0].frame.jpeg).toEqual(createSyntheticJpeg({ seed: 2 }));
});

test("the registry forgets the feed of a deleted camera", async () => {
  const { feed, registry, removeViewer } = watchCamera(createCamera());
  await advanceTime(0);
  removeViewer();
  registry.removeUnusedFeeds([]);
  await advanceTime(500);
  expect(registry.getFeed(TEST_SOURCE)).not.toBe(feed);
});
