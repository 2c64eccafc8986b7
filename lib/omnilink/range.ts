export const MAX_UINT16 = 0xffff;

export function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

/** Returns `value`, or throws a `RangeError` that contains it. */
export function requireInteger(name: string, value: number, minimum: number, maximum: number): number {
  if (!Number.isInteger(value) || !isInRange(value, minimum, maximum)) {
    throw new RangeError(`${name}=${value}; expected an integer from ${minimum} to ${maximum}`);
  }
  return value;
}

/** Rejects 0, which addresses every area, door, thermostat or audio zone. */
export function requireObjectNumber(name: string, value: number): number {
  return requireInteger(name, value, 1, MAX_UINT16);
}

/** The wire value of `value`, which is its index in `valuesByCode`. */
export function requireCode<Value>(
  name: string,
  value: Value,
  valuesByCode: readonly (Value | null)[],
): number {
  const code = value === null ? -1 : valuesByCode.indexOf(value);
  if (code === -1) {
    throw new RangeError(`${name}=${value}; expected one of ${valuesByCode.filter(Boolean).join(", ")}`);
  }
  return code;
}
