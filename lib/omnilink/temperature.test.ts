import { convertToCelsius, convertToDisplayTemperature } from "@/lib/domain/climate/temperature";
import vectors from "./fixtures/vectors.json";
import { decodeHumidity, decodeTemperature, encodeHumidity, encodeSetpoint } from "./temperature";

const READINGS = vectors.temperature_table.filter(({ raw }) => raw > 0);
const WHOLE_VALUES = vectors.fahrenheit_or_humidity_to_raw;

test("decodes every temperature byte to °C", () => {
  expect(READINGS.map(({ raw }) => decodeTemperature(raw))).toEqual(READINGS.map((row) => row.celsius));
});

test("every temperature byte displays as the tabulated whole °F", () => {
  const displayed = READINGS.map(({ raw }) => convertToDisplayTemperature(decodeTemperature(raw), "F"));

  expect(displayed).toEqual(READINGS.map((row) => row.fahrenheit_rounded));
});

test("byte 0 is no reading, not -40°", () => {
  expect(decodeTemperature(0)).toBeNull();
});

test("encodes every whole °F setpoint", () => {
  expect(WHOLE_VALUES.map(({ value }) => encodeSetpoint(convertToCelsius(value, "F")))).toEqual(
    WHOLE_VALUES.map(({ raw }) => raw),
  );
});

test("encodes every humidity percentage", () => {
  expect(WHOLE_VALUES.map(({ value }) => encodeHumidity(value))).toEqual(WHOLE_VALUES.map(({ raw }) => raw));
});

test("decodes every humidity percentage", () => {
  expect(WHOLE_VALUES.map(({ raw }) => decodeHumidity(raw))).toEqual(WHOLE_VALUES.map(({ value }) => value));
});

test.each([0, 43, 157, 255])("humidity byte %i is no reading", (byte) => {
  expect(decodeHumidity(byte)).toBeNull();
});
