import { fireEvent, screen } from "@testing-library/react-native";
import { CAMERA_LOGIN } from "@/dev/cameras/sampleCameras";
import { getSyntheticUri, loadPicture, openCameras } from "@/tests/support/cameraApp";
import { createCamera, DIGEST_LOGIN } from "@/tests/support/cameraFeeds";
import { advanceTime } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());

function pasteText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openNewCameraForm(camera = createCamera(), url = "http://127.0.0.1/snapshot.jpg") {
  const app = await openCameras(camera, { cameras: [] });
  await app.pressButton("Add camera");
  pasteText("Name", "Porch");
  pasteText("Stream URL", url);
  await advanceTime(0);
  return app;
}

test("acceptance check 10: an added snapshot camera shows its image and refreshes at the set interval", async () => {
  const { pressButton } = await openNewCameraForm();
  await pressButton("Increase refresh interval");
  await pressButton("Save");
  expect(loadPicture()).toBe(getSyntheticUri(1));

  await advanceTime(2_000);
  expect(loadPicture()).toBe(getSyntheticUri(1));
  await advanceTime(1_000);
  expect(loadPicture()).toBe(getSyntheticUri(2));
  await advanceTime(3_000);
  expect(loadPicture()).toBe(getSyntheticUri(3));
});

test("C7: a pasted login moves to the login fields", async () => {
  await openNewCameraForm(createCamera(), "http://viewer:p%23ss%40w%25rd@127.0.0.1/snap.jpg");

  expect(screen.getByLabelText("Stream URL")).toHaveDisplayValue("http://127.0.0.1/snap.jpg");
  expect(screen.getByLabelText("Username")).toHaveDisplayValue("viewer");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("p#ss@w%rd");
});

test.each([
  ["C7", "digestMd5", "http://viewer:porch2468@127.0.0.1/snap.jpg"],
  ["C8", "query", "http://127.0.0.1/cgi?usr=viewer&pwd=porch2468"],
] as const)("%s: a pasted %s password works and stays out of the plain storage", async (_, scheme, url) => {
  const { pressButton, services } = await openNewCameraForm(
    createCamera({ login: { ...CAMERA_LOGIN, scheme } }),
    url,
  );
  await pressButton("Save");

  const storage = services.keyValueStorage;
  const storedValues = await Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)));
  expect(storedValues.join()).not.toContain(CAMERA_LOGIN.password);
  expect(loadPicture()).toBe(getSyntheticUri(1));
});

test.each([
  ["mjpeg", /live video/],
  ["snapshot", /sends still pictures/],
] as const)("Test shows one frame and detects the mode %s", async (mode, message) => {
  const { pressButton } = await openNewCameraForm(createCamera({ mode }));
  await pressButton("Test");
  await advanceTime(1_000);

  expect(screen.getByLabelText("Test picture")).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("C10: Test fails for a login page", async () => {
  const { pressButton } = await openNewCameraForm(createCamera({ fault: "loginPage" }));
  await pressButton("Test");

  expect(screen.getByText(/did not send a picture. Check the login/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Test picture")).toBeNull();
});

test("C9: Test names a rejected certificate", async () => {
  const camera = createCamera({ renderFrame: () => Promise.reject(new Error("self-signed certificate")) });
  const { pressButton } = await openNewCameraForm(camera, "https://127.0.0.1/snap.jpg");
  await pressButton("Test");

  expect(screen.getByText(/doesn’t trust the camera’s certificate/)).toBeOnTheScreen();
});

test("changing the login clears the result of Test", async () => {
  const { pressButton } = await openNewCameraForm();
  await pressButton("Test");
  pasteText("Password", "another");
  await advanceTime(0);

  expect(screen.queryByText("The camera works")).toBeNull();
});

test("Test of an RTSP URL names the cause and sends nothing", async () => {
  const camera = createCamera();
  const { pressButton } = await openNewCameraForm(camera, "rtsp://127.0.0.1/live");
  await pressButton("Test");

  expect(screen.getByText(/RTSP streams aren’t supported/)).toBeOnTheScreen();
  expect(camera.requestCount).toBe(0);
});

test("a failed save keeps the form and its text", async () => {
  const { pressButton, services } = await openNewCameraForm();
  jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("disk full"));
  await pressButton("Save");

  expect(screen.getByText("The camera wasn’t saved. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Porch");
});

test("C2: correcting the login restores the picture", async () => {
  const { pressButton } = await openCameras(
    createCamera({ login: { ...DIGEST_LOGIN, password: "changed" } }),
  );
  await pressButton("Edit login of Porch");
  pasteText("Password", "changed");
  await pressButton("Save");
  await advanceTime(500);

  expect(loadPicture()).toBe(getSyntheticUri(1));
});

test("deleting a camera from its full-screen view returns to the tab", async () => {
  const { pressButton } = await openCameras(createCamera());
  await pressButton(/^Porch,/);
  await pressButton("Edit camera");
  await pressButton("Delete camera");
  await pressButton("Delete");

  expect(screen.getByText("No cameras yet")).toBeOnTheScreen();
});
