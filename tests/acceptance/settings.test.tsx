import { screen } from "@testing-library/react-native";
import { FakeCrashReporter } from "@/dev/fakes/FakeCrashReporter";
import { openSettings } from "@/tests/support/navigation";
import { getSwitch } from "@/tests/support/queries";
import { renderApp } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());

async function renderSettings(options) {
  const app = await renderApp(options);
  await openSettings(app.user);
  return app;
}

test("a fresh install takes the locale's unit, with the lock off and crash reports on", async () => {
  await renderSettings({ services: { getLocaleTemperatureUnit: () => "C" } });

  expect(screen.getByRole("radio", { name: "°C" })).toBeChecked();
  expect(getSwitch("App lock")).not.toBeChecked();
  expect(getSwitch("Crash reports")).toBeChecked();
});

test("changed settings survive a restart", async () => {
  const { user, services, unmount } = await renderSettings();
  await user.press(screen.getByRole("radio", { name: "°C" }));
  await user.press(getSwitch("Keep screen awake"));
  unmount();

  await renderSettings({ services });

  expect(screen.getByRole("radio", { name: "°C" })).toBeChecked();
  expect(getSwitch("Keep screen awake")).not.toBeChecked();
});

test("a failed save is shown and leaves the setting unchanged", async () => {
  const { user, services } = await renderSettings();
  jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("The disk is full"));

  await user.press(getSwitch("Keep screen awake"));

  expect(screen.getByText("Couldn’t save that setting. Try again.")).toBeOnTheScreen();
  expect(getSwitch("Keep screen awake")).toBeChecked();
});

test("switching crash reports off stops the reporter", async () => {
  const { user, services } = await renderSettings();

  await user.press(getSwitch("Crash reports"));

  expect(services.crashReporter.isEnabled).toBe(false);
});

test("a build without a DSN has no crash report switch", async () => {
  await renderSettings({
    services: { crashReporter: Object.assign(new FakeCrashReporter(), { isConfigured: false }) },
  });

  expect(screen.queryByRole("switch", { name: "Crash reports" })).toBeNull();
});

test("the first prompt comes when the app lock is switched on", async () => {
  const { user, services } = await renderSettings();
  expect(services.authenticator.promptCount).toBe(0);

  await user.press(getSwitch("App lock"));

  expect(services.authenticator.promptCount).toBe(1);
  expect(getSwitch("App lock")).toBeChecked();
});

test.each([
  ["noScreenLock", "Set a screen lock on this phone first."],
  ["failed", "Couldn’t confirm it’s you. Try again."],
])("the app lock stays off after the result %s", async (result, message) => {
  const { user, services } = await renderSettings();
  services.authenticator.result = result;

  await user.press(getSwitch("App lock"));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSwitch("App lock")).not.toBeChecked();
});

test("shows the version", async () => {
  await renderSettings({ services: { appVersion: "2.3.4" } });

  expect(screen.getByText("2.3.4")).toBeOnTheScreen();
});

test("Setup help covers the keypad, port forwarding and the lack of alerts", async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole("button", { name: /Setup help/ }));

  for (const text of ["Open Setup on the keypad", "Forward the port", "No alerts while closed"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
