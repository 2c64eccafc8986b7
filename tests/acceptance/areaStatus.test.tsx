import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Installation } from "@/dev/simulator";
import { HARBOR_OFFICE_FIXTURE } from "@/dev/simulator/samples/harborOffice";
import { PINE_STUDIO_FIXTURE } from "@/dev/simulator/samples/pineStudio";
import { pressButton } from "@/tests/support/gestures";
import { openProperty, openTab } from "@/tests/support/navigation";
import { advanceTime, renderApp } from "@/tests/support/renderApp";
import { changeAtProperty, createArmedHouse, createHouse, openSecurity } from "@/tests/support/security";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 38) }));

async function openDashboard(installation: Installation, loadTimeMs?: number) {
  const { user } = await renderApp({ installation });
  await openProperty(user, undefined, loadTimeMs);
  return user;
}

test("O4: the banner shows a skeleton until the delayed status arrives", async () => {
  await openDashboard(createArmedHouse({ delayedReplies: { interval: 4, delayMs: 3_000 } }));
  expect(screen.getByRole("progressbar", { name: "Loading security state" })).toBeOnTheScreen();

  await advanceTime(3_000);

  expect(screen.getByText("Armed Away")).toBeOnTheScreen();
});

test("O4: after a reconnect the earlier state stays marked as past until it is read again", async () => {
  const installation = createHouse();
  await openDashboard(installation);
  await changeAtProperty(() => installation.dropSessions());
  installation.updateObject("area", 1, { mode: "away" });
  installation.configure({ latencyMs: 1_000 });

  for (let stepIndex = 0; stepIndex < 16; stepIndex += 1) {
    await advanceTime(500);
    expect(screen.queryByText("Disarmed")).toBeNull();
  }

  expect(screen.getByText("Armed Away")).toBeOnTheScreen();
});

test("O6: the entry delay says that someone has entered, counts down and offers Disarm", async () => {
  const installation = createArmedHouse();
  installation.updateObject("area", 1, { entryDelaySeconds: 30 });
  await openDashboard(installation);

  await changeAtProperty(() => installation.startEntryDelay(1));
  await advanceTime(5_000);

  expect(screen.getByText("Someone has entered")).toBeOnTheScreen();
  expect(screen.getByText("25 seconds to disarm")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Disarm" })).toBeEnabled();
});

test("an alarm in a disarmed area shows every type, the tripped zones and the mode", async () => {
  const installation = createHouse();
  installation.tripAlarm(1, "fire", 2);
  installation.tripAlarm(1, "water", 6);

  await openDashboard(installation);

  expect(screen.getByText("Fire alarm, Water alarm")).toBeOnTheScreen();
  expect(screen.getByText("Hall Smoke, Basement Sump")).toBeOnTheScreen();
  expect(screen.getByText("System is disarmed")).toBeOnTheScreen();
});

test("an alarm is announced to screen readers on another tab", async () => {
  const installation = createArmedHouse();
  await openTab(await openDashboard(installation), "Lights");

  await changeAtProperty(() => installation.tripAlarm(1, "gas"));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("House: Gas alarm");
});

test("an alarm marks the Security tab while another tab is open", async () => {
  const installation = createArmedHouse();
  await openTab(await openDashboard(installation), "Lights");

  await changeAtProperty(() => installation.tripAlarm(1, "gas"));

  expect(screen.getByRole("img", { name: "House: Gas alarm" })).toBeOnTheScreen();
});

test("the banner leads with the most urgent area and lists the other", async () => {
  const installation = new Installation(HARBOR_OFFICE_FIXTURE);
  installation.tripAlarm(2, "burglary", 5);

  await openDashboard(installation);

  expect(screen.getByRole("button", { name: "Disarm and silence, Warehouse" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Office, Disarmed · 1 zone not ready" })).toBeOnTheScreen();
});

test("the banner's sheet keeps its area when another area takes the lead", async () => {
  const installation = new Installation(HARBOR_OFFICE_FIXTURE);
  await pressButton(await openDashboard(installation), "Arm, Office");

  await changeAtProperty(() => installation.tripAlarm(2, "burglary"));

  expect(screen.getByRole("heading", { name: "Arm Office" })).toBeOnTheScreen();
});

test("an undefined mode is shown as unknown", async () => {
  const installation = createHouse();
  installation.updateObject("area", 1, { mode: "unknown" });

  await openDashboard(installation);

  expect(screen.getByText("State unknown")).toBeOnTheScreen();
});

test("refused areas are shown as unknown", async () => {
  await openSecurity(createHouse({ refusedObjectTypes: ["area"] }));

  expect(screen.getByText("Security state unknown")).toBeOnTheScreen();
});

test("offline, the banner dates the last state and disables Disarm", async () => {
  const installation = createArmedHouse();
  await openDashboard(installation);

  await changeAtProperty(() => installation.stop());

  expect(screen.getByText("Was armed")).toBeOnTheScreen();
  expect(screen.getByText("As of 9:38 AM")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Disarm" })).toBeDisabled();
});

test("a Lumina in alarm mentions neither arming nor disarming", async () => {
  const installation = new Installation(PINE_STUDIO_FIXTURE);
  installation.updateObject("area", 1, { mode: "away" });
  installation.tripAlarm(1, "water", 2);

  await openSecurity(installation);

  expect(screen.getByText("Away mode")).toBeOnTheScreen();
  expect(screen.queryByText(/\b(dis)?arm/i)).toBeNull();
});

test("a trouble appears on the Security tab in plain words", async () => {
  const installation = createHouse();
  await openSecurity(installation);

  await changeAtProperty(() => installation.setTrouble("acPower", true));

  expect(screen.getByText("Power is out")).toBeOnTheScreen();
});
