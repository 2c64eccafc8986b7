import { formatThermostatTarget } from "./thermostatRules";

test.each([
  ["autoHeatCool", "auto", "68° – 77°"],
  ["heatCool", "heat", "Heat to 68°"],
  ["heatCool", "emergencyHeat", "Heat to 68°"],
  ["heatCool", "cool", "Cool to 77°"],
  ["heatOnly", "auto", "Heat to 68°"],
  ["heatCool", "off", "Off"],
  ["heatCool", "unknown", "Mode unknown"],
])("the target of a %s thermostat in mode %s is %s", (type, mode, expectedText) => {
  expect(formatThermostatTarget({ type, mode, heatSetpoint: 20, coolSetpoint: 25 }, "F")).toBe(expectedText);
});
