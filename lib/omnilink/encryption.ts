import { encodeUint16, readUint8 } from "./bytes";
import type { BlockCipher } from "./transport";

export const BLOCK_SIZE = 16;
export const SESSION_ID_SIZE = 5;

/** The 16-byte `privateKey` with its last 5 bytes XORed with `sessionId`. */
export function deriveSessionKey(privateKey: Uint8Array, sessionId: Uint8Array): Uint8Array {
  const firstOffset = BLOCK_SIZE - SESSION_ID_SIZE;
  return privateKey.map((byte, offset) =>
    offset < firstOffset ? byte : byte ^ readUint8(sessionId, offset - firstOffset),
  );
}

export function getPaddedSize(byteCount: number): number {
  return Math.ceil(byteCount / BLOCK_SIZE) * BLOCK_SIZE;
}

// XORs the first two bytes of every block with sequenceNumber. The operation is its own inverse.
function applySequenceMask(blocks: Uint8Array, sequenceNumber: number): Uint8Array {
  const mask = encodeUint16(sequenceNumber);
  return blocks.map((byte, offset) => byte ^ (mask[offset % BLOCK_SIZE] ?? 0));
}

/** Pads `plaintext` with zeros to a multiple of `BLOCK_SIZE` and encrypts it. */
export function encryptPayload(
  plaintext: Uint8Array,
  sequenceNumber: number,
  cipher: BlockCipher,
): Uint8Array {
  const blocks = new Uint8Array(getPaddedSize(plaintext.length));
  blocks.set(plaintext);
  return cipher.encrypt(applySequenceMask(blocks, sequenceNumber));
}

/** The result includes the padding. */
export function decryptPayload(blocks: Uint8Array, sequenceNumber: number, cipher: BlockCipher): Uint8Array {
  return applySequenceMask(cipher.decrypt(blocks), sequenceNumber);
}
