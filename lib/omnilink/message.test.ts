import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import calculateCrc16 from "crc/calculators/crc16";
import vectors from "./fixtures/vectors.json";
import { decodeMessage, encodeMessage } from "./message";

test("the CRC is CRC-16/ARC", () => {
  expect(calculateCrc16(hexToBytes(vectors.crc_check.crc_input)).toString(16)).toBe(vectors.crc_check.crc);
});

test.each(vectors.fixed_messages)("encodes $name", (vector) => {
  const type = hexToBytes(vector.crc_input)[1];

  expect(bytesToHex(encodeMessage({ type, data: new Uint8Array(0) }))).toBe(vector.message);
});

test.each([
  ...vectors.hardware_captures,
  ...vectors.messages.map((vector) => ({ ...vector, message: vector.plaintext })),
])("decodes and re-encodes $name", (vector) => {
  const message = decodeMessage(hexToBytes(vector.message));

  expect(message.type).toBe(vector.fields.message_type);
  expect(bytesToHex(encodeMessage(message))).toBe(vector.message);
});

test("rejects a length of 0", () => {
  expect(() => decodeMessage(Uint8Array.of(0x21, 0, 0, 0))).toThrow("length=0");
});

test("refuses data that does not fit the length byte", () => {
  expect(() => encodeMessage({ type: 1, data: new Uint8Array(255) })).toThrow(RangeError);
});
