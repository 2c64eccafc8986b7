import { concatBytes } from "@noble/hashes/utils.js";
import { createProtocolViolation, encodeUint16, readUint16, readUint8 } from "./bytes";
import { BLOCK_SIZE, decryptPayload, encryptPayload, getPaddedSize, SESSION_ID_SIZE } from "./encryption";
import { readFrameSize } from "./message";
import type { BlockCipher } from "./transport";

export const PacketType = {
  requestNewSession: 1,
  acknowledgeNewSession: 2,
  requestSecureConnection: 3,
  acknowledgeSecureConnection: 4,
  clientSessionTerminated: 5,
  controllerSessionTerminated: 6,
  cannotStartNewSession: 7,
  message: 32,
} as const;

export interface Packet {
  sequenceNumber: number;
  type: number;
  /** Plaintext without padding: a session ID for types 3 and 4, a message frame for type 32. */
  payload: Uint8Array;
}

export const NOTIFICATION_SEQUENCE_NUMBER = 0;
const MAX_SEQUENCE_NUMBER = 0xffff;
const HEADER_SIZE = 4;

// The header has no length field. A message packet takes its size from its first block.
const PAYLOAD_SIZE_BY_TYPE: Partial<Record<number, number>> = {
  [PacketType.requestNewSession]: 0,
  [PacketType.acknowledgeNewSession]: 2 + SESSION_ID_SIZE,
  [PacketType.requestSecureConnection]: SESSION_ID_SIZE,
  [PacketType.acknowledgeSecureConnection]: SESSION_ID_SIZE,
  [PacketType.clientSessionTerminated]: 0,
  [PacketType.controllerSessionTerminated]: 0,
  [PacketType.cannotStartNewSession]: 0,
};

const ENCRYPTED_TYPES: number[] = [
  PacketType.requestSecureConnection,
  PacketType.acknowledgeSecureConnection,
  PacketType.message,
];

/** 1 to 65535, then 1 again. */
export function getNextSequenceNumber(sequenceNumber: number): number {
  return (sequenceNumber % MAX_SEQUENCE_NUMBER) + 1;
}

// Null for a packet type that is sent as plaintext.
function selectCipher(packetType: number, sessionCipher: BlockCipher | null): BlockCipher | null {
  if (!ENCRYPTED_TYPES.includes(packetType)) return null;
  if (sessionCipher === null)
    throw createProtocolViolation(`packetType=${packetType} requires a session key`);
  return sessionCipher;
}

/** `sessionCipher` is null until the session key is known. */
export function encodePacket(packet: Packet, sessionCipher: BlockCipher | null): Uint8Array {
  const { sequenceNumber, type, payload } = packet;
  const cipher = selectCipher(type, sessionCipher);
  const header = Uint8Array.of(...encodeUint16(sequenceNumber), type, 0);
  return concatBytes(header, cipher === null ? payload : encryptPayload(payload, sequenceNumber, cipher));
}

/** Splits one direction of a TCP stream into packets. After each `append`, call `readPacket` until it returns null. */
export class PacketDecoder {
  private buffer: Uint8Array = new Uint8Array(0);

  append(chunk: Uint8Array): void {
    this.buffer = concatBytes(this.buffer, chunk);
  }

  /**
   * The next packet, or null while it is incomplete. `sessionCipher` is a parameter because one packet can
   * change the key of the next. After a protocol violation the stream cannot be resynchronized.
   */
  readPacket(sessionCipher: BlockCipher | null): Packet | null {
    if (this.buffer.length < HEADER_SIZE) return null;
    const sequenceNumber = readUint16(this.buffer, 0);
    const type = readUint8(this.buffer, 2);
    const body = this.buffer.subarray(HEADER_SIZE);
    const cipher = selectCipher(type, sessionCipher);

    let payloadSize = PAYLOAD_SIZE_BY_TYPE[type];
    if (type === PacketType.message && cipher !== null) {
      if (body.length < BLOCK_SIZE) return null;
      payloadSize = readFrameSize(decryptPayload(body.subarray(0, BLOCK_SIZE), sequenceNumber, cipher));
    }
    if (payloadSize === undefined) throw createProtocolViolation(`packetType=${type}; expected 1 to 7 or 32`);

    const bodySize = cipher === null ? payloadSize : getPaddedSize(payloadSize);
    if (body.length < bodySize) return null;
    this.buffer = body.subarray(bodySize);
    const plaintext =
      cipher === null ? body : decryptPayload(body.subarray(0, bodySize), sequenceNumber, cipher);
    return { sequenceNumber, type, payload: plaintext.slice(0, payloadSize) };
  }
}
