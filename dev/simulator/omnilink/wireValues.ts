import type { FanMode, ThermostatMode } from "@/lib/domain/climate/thermostat";
import type { ObjectType } from "@/lib/domain/system/controllerObjects";

// The simulator shares no record layout or value table with the client, so that each checks the other.

export const OBJECT_TYPE_NUMBERS: Record<ObjectType, number> = {
  zone: 1,
  unit: 2,
  scene: 3,
  user: 4,
  area: 5,
  thermostat: 6,
  message: 7,
  sensor: 8,
  audioSource: 9,
  audioZone: 10,
  accessPoint: 14,
};

/** The status of an access point is that of its lock, which is an object type of its own. */
export const STATUS_TYPE_NUMBERS = { ...OBJECT_TYPE_NUMBERS, accessPoint: 15 };

export const NAME_TYPE_NUMBERS: Partial<Record<ObjectType, number>> = {
  zone: 1,
  unit: 2,
  scene: 3,
  user: 4,
  area: 5,
  thermostat: 6,
  message: 7,
  accessPoint: 9,
};

/** The messages that the app never uses but other clients do. */
export const OtherMessageType = {
  readName: 0x0d,
  name: 0x0e,
  requestFeatures: 0x1c,
  features: 0x1d,
  requestFormats: 0x28,
  formats: 0x29,
} as const;

/** The index is the wire value. */
export const THERMOSTAT_MODES: ThermostatMode[] = ["off", "heat", "cool", "auto"];
export const FAN_MODES: FanMode[] = ["auto", "on"];

/** Stands for the value "unknown" of a one-byte field: the protocol defines it for none of them. */
export const UNDEFINED_VALUE = 99;

/** Null, "no reading", is 0. */
export function encodeTemperature(celsius: number | null): number {
  return celsius === null ? 0 : Math.round((celsius + 40) * 2);
}

export function decodeTemperature(raw: number): number {
  return raw / 2 - 40;
}

export function encodeHumidity(percent: number | null): number {
  return percent === null ? 0 : Math.floor(((percent + 40) * 20 + 9) / 18);
}

export function decodeHumidity(raw: number): number {
  return Math.floor((9 * raw - 395) / 10);
}

export function encodeBits<Flag>(flagsInBitOrder: readonly Flag[], activeFlags: Flag[]): number {
  return activeFlags.reduce((bits, flag) => bits | (1 << flagsInBitOrder.indexOf(flag)), 0);
}

/** Zero-terminated ASCII, filled to `fieldSize` with `paddingByte`. */
export function encodeText(text: string, fieldSize = text.length + 1, paddingByte = 0): number[] {
  if (text.length >= fieldSize) throw new RangeError(`text=${text}; expected under ${fieldSize} characters`);
  const padding = new Array<number>(fieldSize - text.length - 1).fill(paddingByte);
  return [...Array.from(text, (character) => character.charCodeAt(0)), 0, ...padding];
}
