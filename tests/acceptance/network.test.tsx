import { screen } from "@testing-library/react-native";
import { createSimulatedFetch } from "@/dev/cameras/simulatedFetch";
import { createFakeLinkFactory, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { loadPicture, TEST_CAMERA } from "@/tests/support/cameraApp";
import { createCamera, DIGEST_LOGIN } from "@/tests/support/cameraFeeds";
import { pressControl } from "@/tests/support/gestures";
import { getPropertyRow, openProperty, openTab, openSettings } from "@/tests/support/navigation";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";

const CONTROLLER_ADDRESS = `${TEST_PROFILE.host}:${TEST_PROFILE.port}`;

// Installed for the whole file, which has a global object of its own.
const globalClients = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
Object.assign(globalThis, globalClients);

beforeEach(() => jest.useFakeTimers());

test("a whole run of the app contacts only the configured controller and camera", async () => {
  const installation = new Installation(SMALL_FIXTURE);
  const createControllerLink = jest.fn(createFakeLinkFactory({ [CONTROLLER_ADDRESS]: installation }));
  const fetchCamera = jest.fn(createSimulatedFetch(createCamera({ login: DIGEST_LOGIN }).handleRequest));
  const { user, services } = await renderApp({
    profiles: [{ ...TEST_PROFILE, lastState: "ok", lastConnectedAt: new Date().toISOString() }],
    cameras: [TEST_CAMERA],
    services: { createControllerLink, fetchCamera },
  });

  await advanceTime(1_000);
  expect(getPropertyRow()).toHaveAccessibleName(/Disarmed/);
  await openProperty(user);
  for (const tab of ["Climate", "Security", "Audio", "Events", "Lights"] as const) await openTab(user, tab);
  await pressControl(user, "switch", "Water Heater");
  expect(installation.commands).toHaveLength(1);
  await openTab(user, "Cameras");
  await pressControl(user, "button", /^Porch,/);
  loadPicture();
  await pressControl(user, "button", "Save snapshot");
  expect(await services.snapshotStorage.listSnapshots(TEST_CAMERA.id)).toHaveLength(1);
  await pressControl(user, "button", "Back");
  await openSettings(user);
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  await advanceTime(60_000);

  const linkAddresses = createControllerLink.mock.calls.map(([{ host, port }]) => `${host}:${port}`);
  expect(new Set(linkAddresses)).toEqual(new Set([CONTROLLER_ADDRESS]));
  expect(new Set(fetchCamera.mock.calls.map(([url]) => url))).toEqual(new Set([TEST_CAMERA.streamUrl]));
  expect(globalClients.fetch).not.toHaveBeenCalled();
  expect(globalClients.XMLHttpRequest).not.toHaveBeenCalled();
  expect(globalClients.WebSocket).not.toHaveBeenCalled();
});
