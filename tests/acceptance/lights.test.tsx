import { act, fireEvent, screen } from "@testing-library/react-native";
import * as unitAppearance from "@/components/lights/unitAppearance";
import { MAXIMUM_FIXTURE } from "@/dev/simulator";
import { createDimmer } from "@/dev/simulator/fixtures/builders";
import { dragSlider, getNativeSlider, pressControl } from "@/tests/support/gestures";
import { getSwitch } from "@/tests/support/queries";
import { advanceTime } from "@/tests/support/renderApp";
import { renderTab } from "@/tests/support/renderTab";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("acceptance check 5: a dimmer set to 40 sends 40 and stays there", async () => {
  const { installation } = await renderTab("Lights");

  dragSlider("Kitchen level", 40);
  await advanceTime(6_000);

  expect(installation.commands).toEqual([{ type: "setUnitLevel", number: 1, value: 40 }]);
  expect(getNativeSlider("Kitchen level").props.value).toBe(40);
});

test("acceptance check 6: an unacknowledged switch reverts after 5 seconds with a toast", async () => {
  const { user } = await renderTab("Lights", { options: { ignoresCommands: true } });

  await pressControl(user, "switch", "Porch", 4_500);
  expect(getSwitch("Porch")).toBeChecked();
  expect(getSwitch("Porch")).toBeBusy();
  await advanceTime(500);

  expect(getSwitch("Porch")).not.toBeChecked();
  expect(screen.getByText("Porch did not respond.")).toBeOnTheScreen();
});

test("a dimmer's icon switches it", async () => {
  const { user, installation } = await renderTab("Lights");
  await pressControl(user, "switch", "Kitchen");
  expect(installation.commands).toEqual([{ type: "setUnitPower", number: 1, value: false }]);
});

test("a status change during a drag does not move the thumb", async () => {
  const { installation } = await renderTab("Lights");
  fireEvent(getNativeSlider("Kitchen level"), "slidingStart", 80);
  fireEvent(getNativeSlider("Kitchen level"), "valueChange", 55);

  await act(async () => installation.executeCommand({ type: "setUnitLevel", number: 1, value: 10 }));
  await advanceTime(500);

  expect(getNativeSlider("Kitchen level").props.value).toBe(55);
});

test("O13: flags get no slider, no percentage and no share in the count", async () => {
  const unit = [
    createDimmer(1, "Kitchen", 80),
    { number: 79, name: "Mail Count", kind: "flag", state: 49 },
    { number: 85, name: "Run Hours", kind: "flag", state: 225 },
    { number: 86, name: "Pump Cycles", kind: "flag", state: 150 },
  ];
  await renderTab("Lights", { objects: { unit }, usesProductionLink: true });

  expect(screen.getAllByText(/^Value \d+$/)).toHaveLength(3);
  expect(screen.getByText("Value 150")).toBeOnTheScreen();
  expect(screen.getAllByRole("adjustable")).toEqual([
    screen.getByRole("adjustable", { name: "Kitchen level" }),
  ]);
  expect(screen.getAllByText(/%/)).toEqual([screen.getByText("80%")]);
  expect(screen.getByText("1 on")).toBeOnTheScreen();
});

test("a dimmer that is on at an unknown level shows no percentage", async () => {
  await renderTab("Lights", { objects: { unit: [{ number: 1, name: "Den", kind: "dimmer", state: 20 }] } });
  expect(screen.getByRole("adjustable", { name: "Den level" })).toHaveAccessibilityValue({
    text: "Level unknown",
  });
});

test("a status change to one of 511 units renders that row and no other row", async () => {
  const { installation } = await renderTab("Lights", { fixture: MAXIMUM_FIXTURE });
  await advanceTime(2_000);
  // Every render of a row calls this function once.
  const getUnitIcon = jest.spyOn(unitAppearance, "getUnitIcon");

  await act(async () => installation.executeCommand({ type: "setUnitLevel", number: 4, value: 62 }));
  await advanceTime(500);

  expect(screen.getByText("62%")).toBeOnTheScreen();
  expect(getUnitIcon.mock.calls.map(([unit]) => unit.number)).toEqual([4]);
});

test("search lists only the matching units", async () => {
  await renderTab("Lights");
  fireEvent.changeText(screen.getByLabelText("Search lights"), " HEATER wat");
  expect(screen.getAllByRole("switch")).toEqual([getSwitch("Water Heater")]);
});

test("offline, every control is disabled", async () => {
  const { installation } = await renderTab("Lights");

  await act(async () => installation.stop());
  await advanceTime(500);

  expect(screen.queryAllByRole("switch", { disabled: false })).toEqual([]);
  expect(screen.queryAllByRole("adjustable", { disabled: false })).toEqual([]);
  expect(screen.getByRole("button", { name: "All off" })).toBeDisabled();
});

describe("while names are loading", () => {
  async function renderLoadingList() {
    const unit = Array.from({ length: 100 }, (_, index) => createDimmer(index + 1, `Spot ${index + 1}`));
    unit.push(createDimmer(200, "Attic", 50));
    await renderTab("Lights", { objects: { unit }, options: { latencyMs: 100 }, dashboardTimeMs: 5_000 });
  }

  test("a known unit waits for the names before it", async () => {
    await renderLoadingList();
    expect(screen.getByText("1 on")).toBeOnTheScreen();
    expect(screen.getByLabelText("Loading lights")).toBeOnTheScreen();
    expect(screen.queryByText("Attic")).toBeNull();
  });

  test("search finds that unit and says that it is still loading", async () => {
    await renderLoadingList();
    fireEvent.changeText(screen.getByLabelText("Search lights"), "attic");
    expect(getSwitch("Attic")).toBeChecked();
    expect(screen.getByText(/^Still loading names/)).toBeOnTheScreen();
  });
});

describe("empty and refused states", () => {
  test("a controller without units says so", async () => {
    await renderTab("Lights", { objects: { unit: [] } });
    expect(screen.getByText("No lights or loads")).toBeOnTheScreen();
  });

  test("a controller without loads says so", async () => {
    await renderTab("Lights", { objects: { unit: [createDimmer(1, "Kitchen")] } });
    expect(screen.getByText("No energy loads")).toBeOnTheScreen();
  });

  test("refused units are an error, not an empty list", async () => {
    await renderTab("Lights", { options: { refusedObjectTypes: ["unit"] } });
    expect(screen.getByText("Couldn’t load the lights")).toBeOnTheScreen();
  });

  test.each([
    ["has no", { objects: { scene: [] } }],
    ["refuses", { options: { refusedObjectTypes: ["scene"] } }],
  ])("a controller that %s scenes shows No scenes", async (_, setup) => {
    const { user } = await renderTab("Lights", setup);
    await pressControl(user, "button", "Scenes");
    expect(screen.getByText("No scenes")).toBeOnTheScreen();
  });
});

describe("scenes", () => {
  test("tapping a scene runs it and shows Done", async () => {
    const { user, installation } = await renderTab("Lights");
    await pressControl(user, "button", "Scenes");

    await pressControl(user, "button", "Good Night");

    expect(installation.commands).toEqual([{ type: "runScene", number: 2, value: null }]);
    expect(screen.getByText("Done")).toBeOnTheScreen();
  });

  test("an unacknowledged scene is pending and never shows Done", async () => {
    const { user } = await renderTab("Lights", { options: { ignoresCommands: true } });
    await pressControl(user, "button", "Scenes");

    await pressControl(user, "button", "Good Night");
    expect(screen.getByLabelText("Running Good Night")).toBeOnTheScreen();
    await advanceTime(5_000);

    expect(screen.getByText("Good Night did not respond.")).toBeOnTheScreen();
    expect(screen.queryByText("Done")).toBeNull();
  });
});
