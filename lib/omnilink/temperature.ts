import { convertToCelsius, convertToDisplayTemperature } from "@/lib/domain/climate/temperature";
import { isInRange, requireInteger } from "./range";

// A temperature byte counts steps of 0.5 °C from -40 °C. A humidity byte is the percentage read as °F.
const MIN_CELSIUS = -40;
const MAX_SETPOINT_CELSIUS = 50;
const MIN_HUMIDITY_BYTE = 44;
const MAX_HUMIDITY_BYTE = 156;

function convertByteToCelsius(byte: number): number {
  return byte / 2 + MIN_CELSIUS;
}

/** In °C. Null for byte 0, which is "no reading". */
export function decodeTemperature(byte: number): number | null {
  return byte === 0 ? null : convertByteToCelsius(byte);
}

/** In whole percents. Null outside 0 to 100 percent, which includes "no reading" and "disabled". */
export function decodeHumidity(byte: number): number | null {
  if (!isInRange(byte, MIN_HUMIDITY_BYTE, MAX_HUMIDITY_BYTE)) return null;
  return convertToDisplayTemperature(convertByteToCelsius(byte), "F");
}

/** Rounds to the nearest step. Bytes above the accepted range select a user setting instead of a temperature. */
export function encodeSetpoint(celsius: number): number {
  if (!Number.isFinite(celsius) || !isInRange(celsius, MIN_CELSIUS, MAX_SETPOINT_CELSIUS)) {
    throw new RangeError(`celsius=${celsius}; expected ${MIN_CELSIUS} to ${MAX_SETPOINT_CELSIUS}`);
  }
  return Math.round((celsius - MIN_CELSIUS) * 2);
}

export function encodeHumidity(percent: number): number {
  return encodeSetpoint(convertToCelsius(requireInteger("percent", percent, 0, 100), "F"));
}
