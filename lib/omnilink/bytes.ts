import { ControllerError } from "@/lib/controller/ControllerError";

export function createProtocolViolation(message: string): ControllerError {
  return new ControllerError("protocolViolation", message);
}

/** Throws a protocol violation when `bytes` ends before `offset`. */
export function readUint8(bytes: Uint8Array, offset: number): number {
  const value = bytes[offset];
  if (value === undefined) {
    throw createProtocolViolation(`byteCount=${bytes.length}; expected at least ${offset + 1}`);
  }
  return value;
}

/** Big-endian. */
export function readUint16(bytes: Uint8Array, offset: number): number {
  return (readUint8(bytes, offset) << 8) | readUint8(bytes, offset + 1);
}

/** Big-endian. */
export function encodeUint16(value: number): [highByte: number, lowByte: number] {
  return [value >> 8, value & 0xff];
}

/** ASCII up to the first zero byte. Controllers leave arbitrary bytes after it. */
export function decodeText(field: Uint8Array): string {
  const terminatorOffset = field.indexOf(0);
  return String.fromCharCode(...(terminatorOffset === -1 ? field : field.subarray(0, terminatorOffset)));
}

/** The values of `valuesByBit` whose bit is set in `byte`. Index 0 is the least significant bit. */
export function decodeBitFlags<Value>(byte: number, valuesByBit: readonly (Value | null)[]): Value[] {
  return valuesByBit.filter((value, bit): value is Value => value !== null && (byte & (1 << bit)) !== 0);
}
