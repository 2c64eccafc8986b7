import { concatBytes } from "@noble/hashes/utils.js";
import * as fc from "fast-check";
import { createNodeCipher } from "@/dev/node/nodeCipher";
import { ControllerError } from "@/lib/controller/ControllerError";
import { getPropertyOptions } from "@/tests/support/propertyOptions";
import { createLoggedInLink } from "@/tests/support/scriptedController";
import { createEventRecordQuery } from "./eventLog";
import { decodeMessage, encodeMessage, MAX_DATA_SIZE, MessageType } from "./message";
import { encodePacket, PacketDecoder, PacketType } from "./packet";
import { createCapacityQuery, createPropertiesQuery } from "./properties";
import { createStatusQuery, decodeStatusNotification } from "./status";
import {
  CLOCK_QUERY,
  isTroubleNotification,
  NOT_READY_ZONES_QUERY,
  SYSTEM_INFORMATION_QUERY,
  TROUBLES_QUERY,
} from "./system";
import { createCodeValidationQuery } from "./userCode";

const MAX_PACKET_SIZE = 276;
const cipher = createNodeCipher(new Uint8Array(16));

const byteArbitrary = fc.integer({ min: 0, max: 255 });
const messageArbitrary = fc.record({
  type: byteArbitrary,
  data: fc.uint8Array({ maxLength: MAX_DATA_SIZE, size: "max" }),
});
const packetArbitrary = fc.record({
  sequenceNumber: fc.integer({ min: 0, max: 0xffff }),
  type: fc.constant(PacketType.message),
  payload: messageArbitrary.map(encodeMessage),
});
const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });
// Random bytes rarely pass the header check, so valid packets and valid headers are mixed in.
const streamArbitrary = fc
  .array(
    fc.oneof(
      packetArbitrary.map((packet) => encodePacket(packet, cipher)),
      fc.constantFrom(...Object.values(PacketType)).map((type) => Uint8Array.of(0, 1, type, 0)),
      fc.uint8Array({ maxLength: 40 }),
    ),
  )
  .map((parts) => concatBytes(...parts));

function decodeStream(stream, chunkSizes) {
  const decoder = new PacketDecoder();
  const packets = [];
  try {
    for (let offset = 0, index = 0; offset < stream.length; index++) {
      const chunk = stream.subarray(offset, offset + chunkSizes[index % chunkSizes.length]);
      offset += chunk.length;
      decoder.append(chunk);
      for (let packet; (packet = decoder.readPacket(cipher));) packets.push(packet);
    }
    return { packets, error: null };
  } catch (error) {
    if (!(error instanceof ControllerError)) throw error;
    return { packets, error: error.message };
  }
}

function isValueOrTypedError(decode) {
  try {
    decode();
    return true;
  } catch (error) {
    return error instanceof ControllerError;
  }
}

test("valid packets survive any chunking", () => {
  const property = fc.property(fc.array(packetArbitrary), chunkSizesArbitrary, (packets, chunkSizes) => {
    const stream = concatBytes(...packets.map((packet) => encodePacket(packet, cipher)));
    expect(decodeStream(stream, chunkSizes)).toEqual({ packets, error: null });
  });
  fc.assert(property, getPropertyOptions());
});

test("arbitrary bytes give the same packets or typed error under any chunking", () => {
  const property = fc.property(streamArbitrary, chunkSizesArbitrary, (stream, chunkSizes) => {
    expect(decodeStream(stream, chunkSizes)).toEqual(decodeStream(stream, [stream.length]));
  });
  fc.assert(property, getPropertyOptions());
});

test("the decoder never holds a whole packet's worth of undecoded bytes", () => {
  const property = fc.property(streamArbitrary, (stream) => {
    const { packets, error } = decodeStream(stream, [stream.length]);
    const decodedSize = packets.reduce((sum, packet) => sum + encodePacket(packet, cipher).length, 0);
    return error !== null || stream.length - decodedSize < MAX_PACKET_SIZE;
  });
  fc.assert(property, getPropertyOptions());
});

test("arbitrary bytes decode as a message or a typed error", () => {
  const frameArbitrary = fc.tuple(fc.constantFrom(0x21, 0), fc.uint8Array({ maxLength: 300, size: "max" }));
  const property = fc.property(frameArbitrary, ([startByte, bytes]) =>
    isValueOrTypedError(() => decodeMessage(Uint8Array.of(startByte, ...bytes))),
  );
  fc.assert(property, getPropertyOptions());
});

test("a flipped bit in the type, data or CRC of a frame is detected", () => {
  const property = fc.property(messageArbitrary, fc.nat(), fc.nat(7), (message, index, bit) => {
    const frame = encodeMessage(message);
    frame[2 + (index % (frame.length - 2))] ^= 1 << bit;
    expect(() => decodeMessage(frame)).toThrow("CRC");
  });
  fc.assert(property, getPropertyOptions());
});

describe.each(["omni", "lumina"])("arbitrary message data on %s", (family) => {
  const statusTypes = ["area", "zone", "unit", "thermostat", "sensor", "accessPoint", "audioZone"];
  const queries = [
    ...statusTypes.map((type) => createStatusQuery(type, 1, 0xffff, family)),
    ...[...statusTypes, "audioSource", "scene", "user", "message"].map((type) =>
      createPropertiesQuery(type, "nextNamed", 0, family),
    ),
    createCapacityQuery("zone"),
    createEventRecordQuery({ direction: "newest" }, family),
    createCodeValidationQuery(1, "1234"),
    CLOCK_QUERY,
    NOT_READY_ZONES_QUERY,
    SYSTEM_INFORMATION_QUERY,
    TROUBLES_QUERY,
  ];
  // The first two bytes are often an object type and a record size, so they are kept small.
  const dataArbitrary = fc
    .tuple(fc.uint8Array({ maxLength: 2, max: 16 }), fc.uint8Array({ maxLength: 40, size: "max" }))
    .map((parts) => concatBytes(...parts));

  test("decodes as a reply or a typed error", () => {
    const property = fc.property(dataArbitrary, (data) =>
      // Each reply type is its request type plus 1.
      queries.every(({ request, decodeReply }) =>
        isValueOrTypedError(() => decodeReply({ type: request.type + 1, data })),
      ),
    );
    fc.assert(property, getPropertyOptions(1000));
  });

  test("decodes as a notification or a typed error", () => {
    const typeArbitrary = fc.constantFrom(
      MessageType.basicStatus,
      MessageType.extendedStatus,
      MessageType.otherEvents,
    );
    const property = fc.property(fc.record({ type: typeArbitrary, data: dataArbitrary }), (message) =>
      isValueOrTypedError(() => decodeStatusNotification(message, family) ?? isTroubleNotification(message)),
    );
    fc.assert(property, getPropertyOptions(1000));
  });
});

test("arbitrary bytes on a live link never throw, and disconnect at most once", async () => {
  const property = fc.asyncProperty(streamArbitrary, async (stream) => {
    const { controller, listener } = await createLoggedInLink();
    controller.sendBytes(stream);
    expect(listener.onDisconnect).toHaveBeenCalledTimes(controller.isSocketClosed ? 1 : 0);
  });
  await fc.assert(property, getPropertyOptions());
});
