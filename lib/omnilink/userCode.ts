import { createProtocolViolation, readUint8 } from "./bytes";
import { MessageType } from "./message";
import { createMessage, createQuery, type Query } from "./query";
import { isInRange, requireInteger } from "./range";

const MAX_AREA_NUMBER = 8;
const DURESS_CODE_NUMBER = 251;

export function isUserNumber(codeNumber: number): boolean {
  return Number.isInteger(codeNumber) && isInRange(codeNumber, 1, 99);
}

export function isValidCodeNumber(codeNumber: number): boolean {
  return isUserNumber(codeNumber) || codeNumber === DURESS_CODE_NUMBER;
}

function decodeCodeNumber(data: Uint8Array): number | null {
  const codeNumber = readUint8(data, 0);
  const authority = readUint8(data, 1);
  if (codeNumber === 0 || authority === 0) return null;
  if (!isValidCodeNumber(codeNumber)) throw createProtocolViolation(`codeNumber=${codeNumber} is undefined`);
  return codeNumber;
}

export function createCodeValidationQuery(areaNumber: number, userCode: string): Query<number | null> {
  requireInteger("areaNumber", areaNumber, 1, MAX_AREA_NUMBER);
  if (!/^\d{4}$/.test(userCode)) throw new RangeError("userCode is invalid; expected 4 decimal digits");
  const request = createMessage(
    MessageType.requestCodeValidation,
    areaNumber,
    ...Array.from(userCode, Number),
  );
  return createQuery(request, MessageType.codeValidation, decodeCodeNumber);
}
