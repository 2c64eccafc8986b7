import { convertToCelsius, convertToDisplayTemperature } from "./temperature";

test("every whole Fahrenheit setpoint survives conversion to Celsius and back", () => {
  const setpoints = Array.from({ length: 56 }, (_, index) => 40 + index);

  const converted = setpoints.map((value) => convertToDisplayTemperature(convertToCelsius(value, "F"), "F"));

  expect(converted).toEqual(setpoints);
});

test("rounds an exact half degree Fahrenheit up", () => {
  expect(convertToDisplayTemperature(22.5, "F")).toBe(73);
});

test("keeps half degrees in Celsius", () => {
  expect(convertToDisplayTemperature(22.5, "C")).toBe(22.5);
});
