import { screen } from "@testing-library/react-native";
import { openSettings } from "@/tests/support/navigation";
import { advanceTime, renderApp } from "@/tests/support/renderApp";
import { setAppState } from "@/tests/support/setAppState";

jest.mock("@/app/screens/SettingsScreen", () => ({
  SettingsScreen: () => {
    throw new TypeError("render failed");
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

async function renderCrashedApp(options) {
  const app = await renderApp(options);
  await openSettings(app.user);
  return app;
}

test("a render error shows the recovery screen and is reported", async () => {
  const { services } = await renderCrashedApp();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(services.crashReporter.reportedErrors).toEqual([new TypeError("render failed")]);
});

test("Restart opens the controller list", async () => {
  const { user } = await renderCrashedApp();

  await user.press(screen.getByRole("button", { name: "Restart Porchlight" }));

  expect(screen.getByRole("heading", { name: "No controllers yet" })).toBeOnTheScreen();
});

test("the recovery screen is no way past the app lock", async () => {
  const { services } = await renderCrashedApp({ settings: { appLock: true } });
  services.authenticator.result = "cancelled";

  await setAppState("background");
  await advanceTime(30_000);
  await setAppState("active");

  expect(screen.getByRole("heading", { name: "Porchlight is locked" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Restart Porchlight" })).toBeNull();
});
