import { act, screen } from "@testing-library/react-native";
import {
  Installation,
  MAXIMUM_FIXTURE,
  MEDIUM_FIXTURE,
  SMALL_FIXTURE,
  type InstallationFixture,
  type InstallationOptions,
} from "@/dev/simulator";
import { openProperty } from "@/tests/support/navigation";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";
import { setAppState } from "@/tests/support/setAppState";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openDashboard(
  options: Partial<InstallationOptions> = {},
  fixture: InstallationFixture = SMALL_FIXTURE,
) {
  const installation = new Installation(fixture, options);
  const { user } = await renderApp({
    installation,
    profiles: [{ ...TEST_PROFILE, favorites: [{ objectType: "unit", number: 1 }] }],
    settings: { tempUnit: "F" },
  });
  await openProperty(user);
  return { installation, user };
}

test("shows the security state, the zones, the lights, the doors and each thermostat", async () => {
  await openDashboard();

  for (const text of [
    "Connected",
    "Disarmed",
    "All 6 zones secure",
    "3 lights on",
    "Doors locked",
    "68°",
    "72°",
    "Outside 41°",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("acceptance check 12: a lost connection disables the controls and starts reconnect attempts", async () => {
  const { installation } = await openDashboard();
  const connectionSpy = jest.spyOn(installation, "acceptConnection");

  await act(async () => installation.stop());

  expect(screen.getByRole("button", { name: "Arm" })).toBeDisabled();
  expect(screen.getByRole("switch", { name: "Kitchen, 80%, last known" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reconnect" })).toBeEnabled();
  await advanceTime(2_000 + 4_000 + 100);
  expect(connectionSpy).toHaveBeenCalledTimes(2);
});

test("the controls return when the controller does", async () => {
  const { installation } = await openDashboard();
  await act(async () => installation.stop());
  installation.start();

  await advanceTime(3_000);

  expect(screen.getByRole("button", { name: "Arm" })).toBeEnabled();
  expect(screen.queryByText("Connection lost")).toBeNull();
});

test("firmware 3.3 shows a notice that recommends 3.4 and blocks nothing", async () => {
  await openDashboard({ firmwareVersion: "3.3" });

  expect(screen.getByText("Firmware 3.4 recommended")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Arm" })).toBeEnabled();
});

test("a dismissed firmware notice stays away after a reconnect", async () => {
  const { installation, user } = await openDashboard({ firmwareVersion: "3.2" });

  await user.press(screen.getByRole("button", { name: "Dismiss firmware notice" }));
  await act(async () => installation.dropSessions());
  await advanceTime(3_000);

  expect(screen.queryByText("Firmware 3.4 recommended")).toBeNull();
});

test.each(["3.4", "3.10", "3.11a"])("O1: firmware %s shows no notice", async (firmwareVersion) => {
  await openDashboard({ firmwareVersion });

  expect(screen.getByText("Disarmed")).toBeOnTheScreen();
  expect(screen.queryByText("Firmware 3.4 recommended")).toBeNull();
});

test("a total appears only with its final value", async () => {
  await openDashboard({ latencyMs: 200 }, MEDIUM_FIXTURE);
  const totalPattern = /^(\d+ lights? on|Lights off|of \d+|\d+ of \d+|All \d+ zones secure)$/;
  const listTotals = () => screen.queryAllByText(totalPattern).map((text) => text.props.children);
  const shownTotals = new Set(listTotals());
  expect(shownTotals.size).toBe(0);

  for (let elapsedSeconds = 0; elapsedSeconds < 50; elapsedSeconds += 1) {
    await advanceTime(1_000);
    listTotals().forEach((total) => shownTotals.add(total));
  }

  expect(shownTotals.size).toBeGreaterThanOrEqual(3);
  expect(shownTotals).toEqual(new Set(listTotals()));
});

test("the background closes the session", async () => {
  const { installation } = await openDashboard();

  await setAppState("background");
  await advanceTime(60_000);

  expect(installation.openSessionCount).toBe(0);
});

test("the foreground marks the earlier state as past until it is read again", async () => {
  const { installation } = await openDashboard();
  await setAppState("background");
  installation.updateObject("area", 1, { mode: "away" });
  installation.configure({ latencyMs: 200 });

  await setAppState("active");

  expect(screen.getByText("Was disarmed")).toBeOnTheScreen();
  await advanceTime(1_500);
  expect(screen.getByText("Armed Away")).toBeOnTheScreen();
});

test("a property without thermostats has no Climate section", async () => {
  await openDashboard({}, { ...SMALL_FIXTURE, objects: { ...SMALL_FIXTURE.objects, thermostat: [] } });

  expect(screen.queryByRole("heading", { name: "Climate" })).toBeNull();
});

test("a controller that refuses to list thermostats has no Climate section", async () => {
  await openDashboard({ refusedObjectTypes: ["thermostat"] });

  expect(screen.queryByRole("heading", { name: "Climate" })).toBeNull();
});

test("a refusal after the first thermostat says that others may be missing", async () => {
  const { installation } = await openDashboard({ latencyMs: 200 });
  await screen.findByText("Downstairs", {}, { timeout: 10_000 });

  installation.configure({ refusedObjectTypes: ["thermostat"] });
  await advanceTime(10_000);

  expect(screen.getByText("Some thermostats may be missing")).toBeOnTheScreen();
});

test("a long list of thermostats is shortened until it is expanded", async () => {
  const { user } = await openDashboard({}, MAXIMUM_FIXTURE);
  expect(screen.queryByText("Workroom 007")).toBeNull();

  await user.press(screen.getByRole("button", { name: "Show all 64 thermostats" }));

  expect(screen.getByText("Workroom 007")).toBeOnTheScreen();
});
