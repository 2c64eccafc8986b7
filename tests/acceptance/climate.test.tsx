import { act, screen, within } from "@testing-library/react-native";
import { MAXIMUM_FIXTURE } from "@/dev/simulator";
import { convertFromFahrenheit, createThermostat } from "@/dev/simulator/fixtures/builders";
import { encodeTemperature } from "@/dev/simulator/omnilink/wireValues";
import { pressControl } from "@/tests/support/gestures";
import { openTab } from "@/tests/support/navigation";
import { advanceTime } from "@/tests/support/renderApp";
import { renderTab } from "@/tests/support/renderTab";

beforeEach(() => jest.useFakeTimers());

/** Opens Climate on one thermostat, "Hall". `temperatures` are in °F. */
function renderThermostat(temperatures = {}, fields = {}, setup = {}) {
  const thermostat = createThermostat(
    1,
    "Hall",
    { current: 70, heat: 66, cool: 78, ...temperatures },
    fields,
  );
  return renderTab("Climate", { ...setup, objects: { thermostat: [thermostat] } });
}

async function stepSetpoint(user, direction, name, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressControl(user, "button", `${direction} Hall ${name} setpoint`, 0);
  }
  await advanceTime(1_000);
}

const getSetpoint = (name) => screen.getByRole("adjustable", { name: `Hall ${name} setpoint` });
const getOption = (group, name) =>
  within(screen.getByLabelText(`Hall ${group}`)).getByRole("radio", { name });

describe("setpoints", () => {
  test("acceptance check 9: with cool at 74 °F, heat stops at 72 °F and says why", async () => {
    const { user, installation } = await renderThermostat({ heat: 70, cool: 74 });

    await stepSetpoint(user, "Increase", "heat", 3);

    expect(getSetpoint("heat")).toHaveTextContent("72°");
    expect(screen.getByText("Heat must stay at least 2° below Cool. Raise Cool first.")).toBeOnTheScreen();
    expect(installation.commands).toEqual([
      { type: "setHeatSetpoint", number: 1, value: convertFromFahrenheit(72) },
    ]);
  });

  test("O11: two steps down from 78 °F send raw 129 and show 76 °F", async () => {
    const { user, installation } = await renderThermostat({ cool: 78 }, {}, { usesProductionLink: true });

    await stepSetpoint(user, "Decrease", "cool", 2);

    expect(installation.commands.map(({ value }) => encodeTemperature(value))).toEqual([129]);
    expect(getSetpoint("cool")).toHaveTextContent("76°");
    expect(getSetpoint("cool")).not.toBeBusy();
  });

  test("O12: a setpoint that hold reverts ends at its old value and says so", async () => {
    const setup = { options: { ignoresSetpointsOnHold: true }, usesProductionLink: true };
    const { user } = await renderThermostat({ heat: 62 }, { hold: "on" }, setup);

    await stepSetpoint(user, "Increase", "heat", 6);
    expect(getSetpoint("heat")).toHaveTextContent("68°");
    await advanceTime(4_500);

    expect(screen.getByText("Hold is on")).toBeOnTheScreen();
    expect(getSetpoint("heat")).toHaveTextContent("62°");
    expect(screen.getByText("The change to Hall did not apply.")).toBeOnTheScreen();
  });

  test("the gap applies to the other setpoint's pending value", async () => {
    const { user } = await renderThermostat(
      { heat: 70, cool: 73 },
      {},
      { options: { ignoresCommands: true } },
    );

    await stepSetpoint(user, "Decrease", "cool");
    await stepSetpoint(user, "Increase", "heat");

    expect(getSetpoint("heat")).toHaveTextContent("70°");
  });

  test("the gap applies to the other setpoint's stored value until its change is confirmed", async () => {
    const { user } = await renderThermostat(
      { heat: 70, cool: 72 },
      {},
      { options: { ignoresCommands: true } },
    );

    await stepSetpoint(user, "Increase", "cool");
    await stepSetpoint(user, "Increase", "heat");

    expect(getSetpoint("heat")).toHaveTextContent("70°");
    expect(screen.getByText("Cool is still changing. Try again in a moment.")).toBeOnTheScreen();
  });

  test.each([
    ["below the range", { heat: 35 }, "Increase", 40],
    ["inside the gap", { heat: 78, cool: 78 }, "Decrease", 76],
  ])(
    "a step from a heat setpoint %s sends the nearest valid value",
    async (_, temperatures, direction, expected) => {
      const { user, installation } = await renderThermostat(temperatures);
      await stepSetpoint(user, direction, "heat");
      expect(installation.commands.map(({ value }) => value)).toEqual([convertFromFahrenheit(expected)]);
    },
  );

  test("no step is sent when the other setpoint leaves no valid value", async () => {
    const { user, installation } = await renderThermostat({ heat: 45, cool: 41 });
    await stepSetpoint(user, "Decrease", "heat");
    expect(installation.commands).toEqual([]);
  });

  test("a step in °C is half a degree", async () => {
    const { user } = await renderThermostat({ heat: 68 }, {}, { settings: { tempUnit: "C" } });
    await stepSetpoint(user, "Increase", "heat");
    expect(getSetpoint("heat")).toHaveTextContent("20.5°");
  });

  test("a disabled humidify setpoint is enabled below the dehumidify setpoint", async () => {
    const { user } = await renderThermostat({}, { humidity: 40, dehumidifySetpoint: 30 });
    await stepSetpoint(user, "Turn on", "humidify");
    expect(getSetpoint("humidify")).toHaveTextContent("29%");
  });
});

describe("what a card offers", () => {
  test.each([
    ["autoHeatCool", 2, /^OffHeatCoolAuto$/],
    ["heatCool", 2, /^OffHeatCool$/],
    ["heatOnly", 1, /^OffHeat$/],
    ["coolOnly", 1, /^OffCool$/],
  ])("the type %s has %i setpoints and only its modes", async (type, setpointCount, modes) => {
    await renderThermostat({}, { type, mode: "off" });
    expect(screen.getAllByRole("adjustable")).toHaveLength(setpointCount);
    expect(screen.getByLabelText("Hall mode")).toHaveTextContent(modes);
  });

  test.each([
    ["mode", "Cool", { mode: "cool" }],
    ["fan", "On", { fan: "on" }],
  ])("choosing the %s %s changes the thermostat", async (group, name, expectedFields) => {
    const { user, installation } = await renderThermostat();

    await user.press(getOption(group, name));
    await advanceTime(1_000);

    expect(installation.getObject("thermostat", 1)).toMatchObject(expectedFields);
    expect(getOption(group, name)).toBeChecked();
  });

  test("the hold switch ends a hold", async () => {
    const { user, installation } = await renderThermostat({}, { hold: "vacation" });
    await pressControl(user, "switch", "Hall hold");
    expect(installation.getObject("thermostat", 1).hold).toBe("off");
  });
});

describe("reported states", () => {
  test.each([
    ["Emergency heat", { mode: "emergencyHeat" }],
    ["Fan cycle", { fan: "cycle" }],
    ["Freeze alarm", { hasFreezeAlarm: true }],
    ["Vacation hold is on", { hold: "vacation" }],
    ["Heating", { currentTemp: 10 }],
    ["Outside", { outdoorTemp: 5 }],
  ])("%s is shown", async (text, fields) => {
    await renderThermostat({}, fields);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ["raw temperature 0", { currentTemp: null }],
    ["a communications failure", { isResponding: false }],
  ])("O10: after %s, the card and the Dashboard show no temperature", async (_, changes) => {
    const { user, installation } = await renderThermostat({ current: 70 }, {}, { usesProductionLink: true });
    expect(screen.getByText("70°")).toBeOnTheScreen();

    await act(async () => installation.updateObject("thermostat", 1, changes));
    await advanceTime(500);

    expect(screen.getByText("Thermostat not responding")).toBeOnTheScreen();
    expect(screen.queryByText(/°/)).toBeNull();
    await openTab(user, "Home");
    expect(screen.getByRole("button", { name: "Hall, not responding" })).toBeOnTheScreen();
    expect(screen.queryByText(/°/)).toBeNull();
  });

  test("sensors are listed with their readings", async () => {
    const sensor = [
      { number: 16, name: "Wine Cellar", kind: "temperature", reading: convertFromFahrenheit(55) },
      { number: 17, name: "Crawl Space", kind: "humidity", reading: 58 },
      { number: 18, name: "Garden", kind: "outdoorTemperature", reading: null },
    ];
    await renderTab("Climate", { objects: { thermostat: [], sensor } });
    expect(screen.getAllByText(/^(55°|58%|No reading)$/)).toHaveLength(3);
  });
});

test("offline, every control is disabled", async () => {
  const { installation } = await renderThermostat();

  await act(async () => installation.stop());
  await advanceTime(500);

  expect(screen.queryAllByRole("radio", { disabled: false })).toEqual([]);
  expect(screen.queryAllByRole("button", { name: /setpoint|All off/, disabled: false })).toEqual([]);
});

test("of 64 thermostats, only the first cards are mounted", async () => {
  await renderTab("Climate", { fixture: MAXIMUM_FIXTURE });
  expect(screen.getByText("Workroom 001")).toBeOnTheScreen();
  expect(screen.queryByText("Workroom 064")).toBeNull();
});

test("a controller without thermostats shows No thermostats", async () => {
  await renderTab("Climate", { objects: { thermostat: [] } });
  expect(screen.getByText("No thermostats")).toBeOnTheScreen();
});

test("a controller that refuses to list thermostats gets the empty state", async () => {
  await renderTab("Climate", { options: { refusedObjectTypes: ["thermostat"] } });
  expect(screen.getByText("This controller does not list any thermostats.")).toBeOnTheScreen();
});
