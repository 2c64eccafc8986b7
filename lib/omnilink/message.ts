import calculateCrc16 from "crc/calculators/crc16";
import { createProtocolViolation, readUint8 } from "./bytes";

export const MessageType = {
  acknowledge: 0x01,
  negativeAcknowledge: 0x02,
  endOfData: 0x03,
  command: 0x14,
  enableNotifications: 0x15,
  requestSystemInformation: 0x16,
  systemInformation: 0x17,
  requestSystemStatus: 0x18,
  systemStatus: 0x19,
  requestTroubles: 0x1a,
  troubles: 0x1b,
  requestCapacity: 0x1e,
  capacity: 0x1f,
  requestProperties: 0x20,
  properties: 0x21,
  requestBasicStatus: 0x22,
  basicStatus: 0x23,
  requestEventRecord: 0x24,
  eventRecord: 0x25,
  requestCodeValidation: 0x26,
  codeValidation: 0x27,
  requestAudioMetadata: 0x30,
  audioMetadata: 0x31,
  otherEvents: 0x37,
  requestZoneReadyStatus: 0x38,
  zoneReadyStatus: 0x39,
  requestExtendedStatus: 0x3a,
  extendedStatus: 0x3b,
} as const;

export interface Message {
  type: number;
  data: Uint8Array;
}

// A frame is: start byte, length (type and data), type, data, CRC low byte, CRC high byte.
export const MAX_DATA_SIZE = 254;
const START_BYTE = 0x21;
const FRAME_OVERHEAD = 4;

export function encodeMessage({ type, data }: Message): Uint8Array {
  if (data.length > MAX_DATA_SIZE) {
    throw new RangeError(`data.length=${data.length}; expected at most ${MAX_DATA_SIZE}`);
  }
  const body = Uint8Array.of(data.length + 1, type, ...data);
  const crc = calculateCrc16(body);
  return Uint8Array.of(START_BYTE, ...body, crc & 0xff, crc >> 8);
}

/** The size of the frame that begins with `frameStart`, of which 2 bytes are needed. */
export function readFrameSize(frameStart: Uint8Array): number {
  const startByte = readUint8(frameStart, 0);
  if (startByte !== START_BYTE)
    throw createProtocolViolation(`startByte=${startByte}; expected ${START_BYTE}`);
  const length = readUint8(frameStart, 1);
  if (length === 0) throw createProtocolViolation("length=0; expected 1 to 255");
  return length + FRAME_OVERHEAD;
}

/** Ignores padding after the frame. Throws a protocol violation for an invalid frame. */
export function decodeMessage(frame: Uint8Array): Message {
  const crcOffset = readFrameSize(frame) - 2;
  const receivedCrc = readUint8(frame, crcOffset) | (readUint8(frame, crcOffset + 1) << 8);
  // The CRC values stay out of the error: they are derived from data that can hold a user code.
  if (receivedCrc !== calculateCrc16(frame.subarray(1, crcOffset))) {
    throw createProtocolViolation("The received CRC differs from the calculated CRC");
  }
  return { type: readUint8(frame, 2), data: frame.slice(3, crcOffset) };
}
