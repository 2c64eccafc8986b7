import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { createNodeCipher } from "@/dev/node/nodeCipher";
import { deriveSessionKey } from "./encryption";
import vectors from "./fixtures/vectors.json";
import { decodeMessage } from "./message";
import { encodePacket, getNextSequenceNumber, PacketDecoder } from "./packet";

const PACKET_VECTORS = [...vectors.handshake, ...vectors.session_termination, ...vectors.messages];

function createVectorCipher(vector = {}) {
  return createNodeCipher(hexToBytes(vector.session_key ?? vectors.session.session_key));
}

function createPacket(vector) {
  return {
    sequenceNumber: vector.sequence_number,
    type: vector.packet_type,
    payload: hexToBytes(vector.plaintext),
  };
}

function decodeChunks(chunks, cipher = createVectorCipher()) {
  const decoder = new PacketDecoder();
  const packets = [];
  for (const chunk of chunks) {
    decoder.append(chunk);
    for (let packet; (packet = decoder.readPacket(cipher));) packets.push(packet);
  }
  return packets;
}

test.each(vectors.session_key_derivation)("derives the session key $session_key", (vector) => {
  const sessionKey = deriveSessionKey(hexToBytes(vector.private_key), hexToBytes(vector.session_id));

  expect(bytesToHex(sessionKey)).toBe(vector.session_key);
});

test.each(PACKET_VECTORS)("encodes $name", (vector) => {
  expect(bytesToHex(encodePacket(createPacket(vector), createVectorCipher(vector)))).toBe(vector.packet);
});

test.each(PACKET_VECTORS)("decodes $name", (vector) => {
  expect(decodeChunks([hexToBytes(vector.packet)], createVectorCipher(vector))).toEqual([
    createPacket(vector),
  ]);
});

test("decodes the stream vector at every split offset", () => {
  const stream = hexToBytes(vectors.stream.bytes);
  const expectedPackets = vectors.stream.expected_packet_names.map((name) =>
    createPacket(PACKET_VECTORS.find((vector) => vector.name === name)),
  );

  for (let offset = 0; offset <= stream.length; offset++) {
    expect(decodeChunks([stream.slice(0, offset), stream.slice(offset)])).toEqual(expectedPackets);
  }
});

test.each(vectors.invalid_packets)("rejects $name", (vector) => {
  const expectedMessage = { crc_mismatch: /CRC/, invalid_start_byte: /startByte/ }[vector.expected_error];

  expect(() => decodeMessage(decodeChunks([hexToBytes(vector.packet)])[0].payload)).toThrow(expectedMessage);
});

test.each([0, 8, 31, 33])("rejects packet type %i", (type) => {
  expect(() => decodeChunks([Uint8Array.of(0, 1, type, 0)])).toThrow(`packetType=${type}`);
});

test("rejects an encrypted packet before the session key is known", () => {
  expect(() => decodeChunks([hexToBytes(vectors.messages[0].packet)], null)).toThrow(
    "requires a session key",
  );
});

test.each([
  [0, 1],
  [1, 2],
  [65534, 65535],
  [65535, 1],
])("sequence number %i is followed by %i", (sequenceNumber, expectedNumber) => {
  expect(getNextSequenceNumber(sequenceNumber)).toBe(expectedNumber);
});
