import { act, screen } from "@testing-library/react-native";
import { pressControl } from "@/tests/support/gestures";
import { advanceTime } from "@/tests/support/renderApp";
import { renderTab } from "@/tests/support/renderTab";

beforeEach(() => jest.useFakeTimers());

async function renderUnitSheet(name, setup = {}) {
  const app = await renderTab("Lights", setup);
  await pressControl(app.user, "button", `Options for ${name}`);
  return app;
}

test("a dimmer marked as a load loses its slider and leaves the count", async () => {
  const { user } = await renderUnitSheet("Kitchen");

  await pressControl(user, "radio", "Load");
  await pressControl(user, "button", "Close");

  expect(screen.queryByRole("adjustable", { name: "Kitchen level" })).toBeNull();
  expect(screen.getByText("2 on")).toBeOnTheScreen();
});

test("a hidden unit leaves the list", async () => {
  const { user } = await renderUnitSheet("Garage");
  await pressControl(user, "button", /^Hide/);
  expect(screen.queryByText("Garage")).toBeNull();
});

test("a hidden unit can be shown again", async () => {
  const { user } = await renderTab("Lights", { profile: { hiddenUnitNumbers: [4] } });

  await pressControl(user, "button", "Expand hidden");
  await pressControl(user, "button", "Options for Garage");
  await pressControl(user, "button", "Show again");

  expect(screen.getByText("Garage")).toBeOnTheScreen();
  expect(screen.queryByText("Hidden")).toBeNull();
});

test.each([
  ["Add to favorites", [], "Remove from favorites"],
  ["Remove from favorites", [{ objectType: "unit", number: 4 }], "Add to favorites"],
])("%s changes the stored favorites", async (label, favorites, expectedLabel) => {
  const { user } = await renderUnitSheet("Garage", { profile: { favorites } });
  await pressControl(user, "button", label);
  expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
});

test("a failed save shows a toast and keeps the type", async () => {
  const { user, services } = await renderUnitSheet("Kitchen");
  jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("disk full"));

  await pressControl(user, "radio", "Load");

  expect(screen.getByText("Couldn’t save that change. Try again.")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Dimmer" })).toBeChecked();
});

test("a timer shows its remaining time", async () => {
  const { user } = await renderUnitSheet("Pool Pump");

  await pressControl(user, "button", "Turn on for 5 min");
  await pressControl(user, "button", "Close", 61_000);

  expect(screen.getByText("On for 4 min")).toBeOnTheScreen();
});

test("an off timer sends its duration", async () => {
  const { user, installation } = await renderUnitSheet("Water Heater", { usesProductionLink: true });

  await pressControl(user, "radio", "Off for");
  await pressControl(user, "button", "Turn off for 8 h");

  expect(installation.commands).toEqual([
    { type: "setUnitPower", number: 6, value: false, durationSeconds: 28_800 },
  ]);
});

test("Stop timer keeps the unit in its present state", async () => {
  const { user, installation } = await renderUnitSheet("Pool Pump");
  await pressControl(user, "button", "Turn on for 5 min");

  await pressControl(user, "button", "Stop timer");

  expect(installation.getObject("unit", 7)).toMatchObject({ state: 1, timerEndsAt: null });
});

test("offline, the remaining time is not shown", async () => {
  const { user, installation } = await renderUnitSheet("Pool Pump");
  await pressControl(user, "button", "Turn on for 5 min");

  await act(async () => installation.stop());
  await advanceTime(500);

  expect(screen.getByText("Last known: On")).toBeOnTheScreen();
});
