import { act, screen } from "@testing-library/react-native";
import { createDimmer } from "@/dev/simulator/fixtures/builders";
import { pressControl } from "@/tests/support/gestures";
import { advanceTime } from "@/tests/support/renderApp";
import { renderTab } from "@/tests/support/renderTab";

beforeEach(() => jest.useFakeTimers());

async function renderConfirmation(tab, setup = {}) {
  const app = await renderTab(tab, setup);
  await pressControl(app.user, "button", "All off");
  return app;
}

test("the confirmation names the property, and Cancel sends nothing", async () => {
  const { user, installation } = await renderConfirmation("Lights");
  expect(screen.getByText("Maple Street")).toBeOnTheScreen();

  await pressControl(user, "button", "Cancel");

  expect(installation.commands).toEqual([]);
});

test("Lights switches only the lights that are counted as on", async () => {
  const unit = [
    createDimmer(1, "Kitchen", 80),
    createDimmer(2, "Bedroom"),
    createDimmer(3, "Hidden Lamp", 50),
    createDimmer(4, "Sump Pump", 100),
    { number: 5, name: "Water Heater", kind: "load", state: 1 },
    { number: 6, name: "Theater", kind: "room", state: 1 },
    { number: 7, name: "Guest Mode", kind: "flag", state: 1 },
    { number: 8, name: "Fault", kind: "switch", state: 60 },
    { number: 9, name: "Yard Relay", kind: "load", state: 1 },
  ];
  const profile = { hiddenUnitNumbers: [3], unitKindOverrides: { 4: "load", 9: "switch" } };
  const { user, installation } = await renderConfirmation("Lights", { objects: { unit }, profile });

  await pressControl(user, "button", "Turn off 2 lights");

  expect(installation.commands).toEqual(
    [1, 9].map((number) => ({ type: "setUnitPower", number, value: false })),
  );
});

test("Audio switches off the zones that are on", async () => {
  const { user, installation } = await renderConfirmation("Audio");
  await pressControl(user, "button", "Turn off 1 audio zone");
  expect(installation.commands).toEqual([{ type: "setAudioPower", number: 1, value: false }]);
});

test("Climate mentions the risk of freezing", async () => {
  await renderConfirmation("Climate");
  expect(screen.getByText(/pipes can freeze/)).toBeOnTheScreen();
});

test("Climate continues after a thermostat fails, and names it", async () => {
  const { user, installation } = await renderConfirmation("Climate");
  await act(async () => installation.updateObject("thermostat", 1, { isResponding: false }));

  await pressControl(user, "button", "Turn off 2 thermostats", 6_000);

  expect(installation.getObject("thermostat", 2).mode).toBe("off");
  expect(screen.getByText("1 thermostat may still be on")).toBeOnTheScreen();
  expect(screen.getByText("Downstairs")).toBeOnTheScreen();
});

test("a failure after the progress was hidden appears in a toast", async () => {
  const { user, installation } = await renderConfirmation("Climate");
  await act(async () => installation.updateObject("thermostat", 1, { isResponding: false }));
  await pressControl(user, "button", "Turn off 2 thermostats");

  await pressControl(user, "button", "Hide progress", 6_000);

  expect(screen.getByText("Downstairs may still be on.")).toBeOnTheScreen();
});

test("a lost connection stops the batch, and a reconnect does not resume it", async () => {
  const { user, installation } = await renderConfirmation("Lights");
  installation.configure({ latencyMs: 1_000 });
  await pressControl(user, "button", "Turn off 3 lights", 1_200);
  expect(screen.getByText("Turning off 2 of 3…")).toBeOnTheScreen();

  await act(async () => installation.dropSessions());
  await advanceTime(20_000);

  expect(screen.getByText(/^The connection ended before this finished/)).toBeOnTheScreen();
  expect(screen.getByText("Living Room, Garage")).toBeOnTheScreen();
  expect(installation.commands.map(({ number }) => number)).not.toContain(4);
});
