import { range } from "es-toolkit/math";
import {
  decodeHumidity,
  decodeTemperature,
  encodeHumidity,
  encodeSetpoint,
} from "@/lib/omnilink/temperature";
import {
  describeBlockedStep,
  getInitialSetpoint,
  getSetpointRange,
  getTemperatureScale,
  HUMIDITY_SCALE,
} from "./setpoints";

const FAHRENHEIT = getTemperatureScale("F");
const CELSIUS = getTemperatureScale("C");

test.each([
  ["°F", FAHRENHEIT, 56, (celsius) => decodeTemperature(encodeSetpoint(celsius))],
  ["°C", CELSIUS, 63, (celsius) => decodeTemperature(encodeSetpoint(celsius))],
  ["%", HUMIDITY_SCALE, 61, (percent) => decodeHumidity(encodeHumidity(percent))],
])("every settable value in %s reads back unchanged", (_, scale, valueCount, encodeAndDecode) => {
  const values = range(valueCount).map((index) => scale.minimum + index * scale.step);

  const readValues = values.map((value) =>
    scale.convertFromStored(encodeAndDecode(scale.convertToStored(value))),
  );

  expect(values.at(-1)).toBe(scale.maximum);
  expect(readValues).toEqual(values);
});

test.each([
  ["lower", 74, { minimum: 40, maximum: 72 }, FAHRENHEIT],
  ["upper", 70, { minimum: 72, maximum: 95 }, FAHRENHEIT],
  ["lower", 120, { minimum: 40, maximum: 95 }, FAHRENHEIT],
  ["upper", 94, null, FAHRENHEIT],
  ["lower", 23.5, { minimum: 4, maximum: 21.5 }, CELSIUS],
  ["upper", null, { minimum: 4, maximum: 35 }, CELSIUS],
  ["lower", 50, { minimum: 20, maximum: 49 }, HUMIDITY_SCALE],
  ["upper", null, { minimum: 20, maximum: 80 }, HUMIDITY_SCALE],
])("the %s setpoint opposite %p has the range %j", (side, otherValue, expectedRange, scale) => {
  expect(getSetpointRange({ scale, side, otherValue })).toEqual(expectedRange);
});

test.each([
  [null, 60],
  [70, 71],
  [80, null],
])("with humidify at %p, dehumidify starts at %p", (otherValue, expectedValue) => {
  expect(getInitialSetpoint({ scale: HUMIDITY_SCALE, side: "upper", otherValue })).toBe(expectedValue);
});

test.each([
  ["Heat can’t be set below 40°.", FAHRENHEIT, "lower", 40, -1],
  ["Cool can’t be set above 35°.", CELSIUS, "upper", 35, 1],
  ["Cool must stay at least 2° above Heat. Lower Heat first.", FAHRENHEIT, "upper", 52, -1],
  ["Dehumidify can’t be set above 80%.", HUMIDITY_SCALE, "upper", 80, 1],
])("a blocked step says: %s", (expectedText, scale, side, value, direction) => {
  expect(describeBlockedStep({ scale, side, otherValue: 50 }, value, direction)).toBe(expectedText);
});
