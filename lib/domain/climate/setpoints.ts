import { clamp } from "es-toolkit/math/clamp";
import { convertToCelsius, convertToDisplayTemperature, type TemperatureUnit } from "./temperature";

/** The limits of a lower and an upper setpoint. Every value in this module is a displayed value. */
export interface SetpointScale {
  minimum: number;
  maximum: number;
  step: number;
  /** The least distance from the lower setpoint to the upper one. */
  gap: number;
  /** The values at which a setpoint that has none starts. */
  initialValues: Record<SetpointSide, number>;
  names: Record<SetpointSide, string>;
  symbol: string;
  convertFromStored(storedValue: number): number;
  convertToStored(value: number): number;
}

/** Heat and humidify are "lower"; cool and dehumidify are "upper". */
export type SetpointSide = "lower" | "upper";

export interface SetpointRange {
  minimum: number;
  maximum: number;
}

const TEMPERATURE_LIMITS_BY_UNIT = {
  F: { minimum: 40, maximum: 95, step: 1, initialValues: { lower: 68, upper: 76 } },
  C: { minimum: 4, maximum: 35, step: 0.5, initialValues: { lower: 20, upper: 24 } },
};

export function getTemperatureScale(unit: TemperatureUnit): SetpointScale {
  return {
    ...TEMPERATURE_LIMITS_BY_UNIT[unit],
    gap: 2,
    names: { lower: "Heat", upper: "Cool" },
    symbol: "°",
    convertFromStored: (celsius) => convertToDisplayTemperature(celsius, unit),
    convertToStored: (value) => convertToCelsius(value, unit),
  };
}

export const HUMIDITY_SCALE: SetpointScale = {
  minimum: 20,
  maximum: 80,
  step: 1,
  gap: 1,
  initialValues: { lower: 35, upper: 60 },
  names: { lower: "Humidify", upper: "Dehumidify" },
  symbol: "%",
  convertFromStored: (percent) => percent,
  convertToStored: (percent) => percent,
};

export interface Setpoint {
  scale: SetpointScale;
  side: SetpointSide;
  /** The setpoint on the other side. Null when it is disabled or unsupported. */
  otherValue: number | null;
  /** A pending command would move `otherValue` further away. */
  isOtherChanging?: boolean;
}

/** Of the values that the other setpoint may end at, the one that limits `side` most. */
export function getLimitingValue(side: SetpointSide, otherValues: (number | null)[]): number | null {
  const values = otherValues.filter((value) => value !== null);
  if (values.length === 0) return null;
  return side === "lower" ? Math.min(...values) : Math.max(...values);
}

/** The values that can be sent. Null when `otherValue` leaves none. */
export function getSetpointRange({ scale, side, otherValue }: Setpoint): SetpointRange | null {
  let { minimum, maximum } = scale;
  if (otherValue !== null && side === "lower") maximum = Math.min(maximum, otherValue - scale.gap);
  if (otherValue !== null && side === "upper") minimum = Math.max(minimum, otherValue + scale.gap);
  return minimum <= maximum ? { minimum, maximum } : null;
}

/** The valid value nearest to the scale's initial one. Null when there is no valid value. */
export function getInitialSetpoint(setpoint: Setpoint): number | null {
  const range = getSetpointRange(setpoint);
  return range && clamp(setpoint.scale.initialValues[setpoint.side], range.minimum, range.maximum);
}

export function describeSetpointGap({ scale, side, isOtherChanging }: Setpoint): string {
  const { lower, upper } = scale.names;
  if (isOtherChanging) return `${side === "lower" ? upper : lower} is still changing. Try again in a moment.`;
  const distance = `at least ${scale.gap}${scale.symbol}`;
  return side === "lower"
    ? `${lower} must stay ${distance} below ${upper}. Raise ${upper} first.`
    : `${upper} must stay ${distance} above ${lower}. Lower ${lower} first.`;
}

/** Says why a step from `value` in `direction` leaves `getSetpointRange`. */
export function describeBlockedStep(setpoint: Setpoint, value: number, direction: 1 | -1): string {
  const { minimum, maximum, names, symbol } = setpoint.scale;
  const name = names[setpoint.side];
  if (direction === 1 && value >= maximum) return `${name} can’t be set above ${maximum}${symbol}.`;
  if (direction === -1 && value <= minimum) return `${name} can’t be set below ${minimum}${symbol}.`;
  return describeSetpointGap(setpoint);
}
