import { screen } from "@testing-library/react-native";
import { FakeAuthenticator } from "@/dev/fakes/FakeAuthenticator";
import { openSettings } from "@/tests/support/navigation";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";
import { setAppState } from "@/tests/support/setAppState";

beforeEach(() => jest.useFakeTimers());

async function renderWithLock(result, services = {}) {
  const authenticator = Object.assign(new FakeAuthenticator(), { result });
  const app = await renderApp({
    profiles: [TEST_PROFILE],
    settings: { appLock: true },
    services: { authenticator, ...services },
  });
  authenticator.result = "cancelled";
  return { ...app, authenticator };
}

async function advanceTimeInAppState(status, durationMs) {
  await setAppState(status);
  await advanceTime(durationMs);
  await setAppState("active");
}

const queryLockScreen = () => screen.queryByRole("heading", { name: "Porchlight is locked" });

test("a locked launch mounts no screen and connects to nothing", async () => {
  const createControllerLink = jest.fn();
  await renderWithLock("cancelled", { createControllerLink });

  await advanceTime(60_000);

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByText("Controllers", { includeHiddenElements: true })).toBeNull();
  expect(createControllerLink).not.toHaveBeenCalled();
});

test("Unlock opens the app after a cancelled prompt", async () => {
  const { user, authenticator } = await renderWithLock("cancelled");
  authenticator.result = "authenticated";

  await user.press(screen.getByRole("button", { name: "Unlock" }));

  expect(screen.getByRole("heading", { name: "Controllers" })).toBeOnTheScreen();
});

test("a failed prompt says so and stays locked", async () => {
  await renderWithLock("failed");

  expect(screen.getByText("Couldn’t confirm it’s you. Try again.")).toBeOnTheScreen();
  expect(queryLockScreen()).toBeOnTheScreen();
});

test("a phone without a screen lock opens and is told that the lock is off", async () => {
  await renderWithLock("noScreenLock");

  expect(screen.getByRole("heading", { name: "Controllers" })).toBeOnTheScreen();
  expect(screen.getByText("App lock is off because this phone has no screen lock.")).toBeOnTheScreen();
});

test.each([
  ["background", 30_000, true],
  ["background", 29_000, false],
  ["inactive", 60_000, false],
])("%s for %i ms gives isLocked=%s", async (status, durationMs, expected) => {
  await renderWithLock("authenticated");

  await advanceTimeInAppState(status, durationMs);

  expect(queryLockScreen() !== null).toBe(expected);
});

test("unlocking returns to the screen that was open", async () => {
  const { user, authenticator } = await renderWithLock("authenticated");
  await openSettings(user);
  await advanceTimeInAppState("background", 30_000);
  expect(screen.queryByRole("heading", { name: "Settings" })).toBeNull();

  authenticator.result = "authenticated";
  await user.press(screen.getByRole("button", { name: "Unlock" }));

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
