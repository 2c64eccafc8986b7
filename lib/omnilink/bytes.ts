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
