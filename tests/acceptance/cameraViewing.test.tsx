import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { createSimulatedFetch } from "@/dev/cameras/simulatedFetch";
import { getSyntheticUri, loadPicture, openCameras, TEST_CAMERA } from "@/tests/support/cameraApp";
import { createCamera, DIGEST_LOGIN } from "@/tests/support/cameraFeeds";
import { openProperty, openTab } from "@/tests/support/navigation";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";
import { setAppState } from "@/tests/support/setAppState";

beforeEach(() => jest.useFakeTimers());

test("C2: a rejected login is not repeated by tab switches or backgrounding", async () => {
  const camera = createCamera({ login: { ...DIGEST_LOGIN, password: "changed" } });
  const { user } = await openCameras(camera);
  await openTab(user, "Lights");
  await openTab(user, "Cameras");
  await setAppState("background");
  await setAppState("active");
  await advanceTime(30_000);

  expect(screen.getByText("Camera login failed")).toBeOnTheScreen();
  expect(camera.failedLoginCount).toBe(1);
});

test("a failure shows No video with its cause, and Retry recovers", async () => {
  const camera = createCamera({ fault: "notFound" });
  const { pressButton } = await openCameras(camera);
  expect(screen.getByText("No video")).toBeOnTheScreen();
  expect(screen.getByText("The camera has no picture at this address.")).toBeOnTheScreen();

  camera.options.fault = undefined;
  await pressButton("Retry Porch");

  expect(loadPicture()).toBe(getSyntheticUri(1));
});

test("C11: a stalled tile stops reading Live, then shows No video", async () => {
  await openCameras(createCamera({ mode: "mjpeg", fault: "stall" }));
  loadPicture();
  expect(screen.getByText("Live")).toBeOnTheScreen();

  await advanceTime(4_000);
  expect(screen.getByText(/^\d s ago$/)).toBeOnTheScreen();
  await advanceTime(4_500);
  expect(screen.getByText("No video")).toBeOnTheScreen();
});

test("C12: the grid and the full-screen view share one stream, which the background closes", async () => {
  const camera = createCamera({ mode: "mjpeg", fault: "singleStream" });
  const { pressButton } = await openCameras(camera);
  await pressButton(/^Porch,/);
  await advanceTime(1_000);
  loadPicture();
  expect(screen.getByText("Live")).toBeOnTheScreen();

  await setAppState("background");
  expect([camera.requestCount, camera.openStreamCount]).toEqual([1, 0]);
});

test("another tab closes the stream", async () => {
  const camera = createCamera({ mode: "mjpeg" });
  const { user } = await openCameras(camera);
  await openTab(user, "Lights");

  expect([camera.maxOpenStreamCount, camera.openStreamCount]).toEqual([1, 0]);
});

test("a tile that scrolls out of view closes its stream", async () => {
  const camera = createCamera({ mode: "mjpeg" });
  await openCameras(camera);
  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), "viewableItemsChanged", { viewableItems: [] });
  await advanceTime(1_000);

  expect([camera.maxOpenStreamCount, camera.openStreamCount]).toEqual([1, 0]);
});

test("an unreachable controller offers its cameras", async () => {
  const services = { fetchCamera: createSimulatedFetch(createCamera().handleRequest) };
  const { user } = await renderApp({ profiles: [TEST_PROFILE], cameras: [TEST_CAMERA], services });
  await openProperty(user, TEST_PROFILE.name, 11_000);
  await user.press(screen.getByRole("button", { name: "View cameras" }));
  await advanceTime(300);

  expect(loadPicture()).toBe(getSyntheticUri(1));
});

test.each([
  [true, [[true], [false]]],
  [false, []],
])(
  "with keepAwake=%s, a visit to the full-screen view calls setKeepAwake with %j",
  async (keepAwake, calls) => {
    const setKeepAwake = jest.fn(async () => {});
    const { pressButton } = await openCameras(createCamera(), {
      settings: { keepAwake },
      services: { setKeepAwake },
    });
    await pressButton(/^Porch,/);
    await pressButton("Back");

    expect(setKeepAwake.mock.calls).toEqual(calls);
  },
);

test("only the full-screen view rotates", async () => {
  const setScreenRotation = jest.fn(async () => {});
  const { pressButton } = await openCameras(createCamera(), { services: { setScreenRotation } });
  await pressButton(/^Porch,/);
  await pressButton("Edit camera");

  expect(setScreenRotation.mock.calls).toEqual([[true], [false]]);
});

describe("snapshots", () => {
  async function openLiveView() {
    const app = await openCameras(createCamera({ mode: "mjpeg" }));
    await app.pressButton(/^Porch,/);
    return { ...app, storage: app.services.snapshotStorage, shownUri: loadPicture() };
  }

  async function openSavedSnapshot() {
    const app = await openLiveView();
    await app.pressButton("Save snapshot");
    await app.pressButton("Saved snapshots");
    await app.pressButton(/^Porch/);
    return app;
  }

  test("the button saves the frame on screen, not a newer one", async () => {
    const { pressButton, storage, shownUri } = await openLiveView();
    await advanceTime(500);
    await pressButton("Save snapshot");

    expect(await storage.listSnapshots(TEST_CAMERA.id)).toMatchObject([{ uri: shownUri }]);
  });

  test("a failed save is reported", async () => {
    const { pressButton, storage } = await openLiveView();
    jest.spyOn(storage, "saveSnapshot").mockRejectedValue(new Error("disk full"));
    await pressButton("Save snapshot");

    expect(screen.getByText(/snapshot wasn’t saved/)).toBeOnTheScreen();
  });

  test("a list that cannot be read is not shown as empty", async () => {
    const { pressButton, storage } = await openLiveView();
    jest.spyOn(storage, "listSnapshots").mockRejectedValue(new Error("read failed"));
    await pressButton("Saved snapshots");

    expect(screen.getByText("Couldn’t load the snapshots")).toBeOnTheScreen();
  });

  test("Share hands the snapshot to the share sheet", async () => {
    const { pressButton, storage, shownUri } = await openSavedSnapshot();
    const shareSnapshot = jest.spyOn(storage, "shareSnapshot");
    await pressButton("Share snapshot");

    expect(shareSnapshot.mock.calls).toMatchObject([[{ uri: shownUri }]]);
  });

  test("a deleted snapshot leaves the list", async () => {
    const { pressButton } = await openSavedSnapshot();
    await pressButton("Delete snapshot");
    await pressButton("Delete");

    expect(screen.getByText("No snapshots yet")).toBeOnTheScreen();
  });
});
