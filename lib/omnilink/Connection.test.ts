import { hexToBytes } from "@noble/hashes/utils.js";
import {
  ACKNOWLEDGE,
  createFrame,
  createLoggedInLink,
  encodeFramePacket,
  getVectorFrame,
} from "@/tests/support/scriptedController";
import vectors from "./fixtures/vectors.json";
import { MessageType } from "./message";
import { PacketType } from "./packet";

const ZONE_NOTIFICATION = encodeFramePacket(0, getVectorFrame("zone_notification_extended"));

afterEach(() => jest.restoreAllMocks());

test("close terminates the session once, before it closes the socket", async () => {
  const { link, controller } = await createLoggedInLink();

  link.close();
  link.close();

  expect(controller.packets).toMatchObject([{ type: PacketType.clientSessionTerminated, sequenceNumber: 4 }]);
  expect(controller.isSocketClosed).toBe(true);
});

test("close rejects unsettled and later requests without reporting a disconnect", async () => {
  const { link, listener } = await createLoggedInLink();
  const requests = [link.requestClock(), link.requestTroubles()];

  link.close();
  const results = await Promise.allSettled([...requests, link.requestClock()]);

  expect(results.map(({ reason }) => reason.code)).toEqual(Array(3).fill("connectionLost"));
  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test.each([
  ["the controller ends the session", (controller) => controller.sendVector("controller_session_terminated")],
  ["the socket closes", (controller) => controller.socketListener.onClose("No route to host")],
])("reports connectionLost and writes nothing when %s", async (_, endConnection) => {
  const { link, controller, listener } = await createLoggedInLink();

  endConnection(controller);
  link.close();

  expect(listener.onDisconnect.mock.calls).toMatchObject([[{ code: "connectionLost" }]]);
  expect(controller.writes).toEqual([]);
});

test.each([
  ...vectors.invalid_packets.map(({ name, packet }) => [name, hexToBytes(packet)]),
  ["an unknown packet type", Uint8Array.of(0, 4, 9, 0)],
  ["a handshake packet as the reply", Uint8Array.of(0, 4, 1, 0)],
  ["a reply of another message type", encodeFramePacket(4, createFrame(MessageType.troubles))],
  ["a truncated notification", encodeFramePacket(0, createFrame(MessageType.basicStatus, 1, 0, 3))],
])("ends the session with protocolViolation after %s", async (_, bytes) => {
  const { link, controller, listener } = await createLoggedInLink();
  const request = link.enableNotifications();

  controller.sendBytes(bytes, ZONE_NOTIFICATION);

  await expect(request).rejects.toMatchObject({ code: "protocolViolation" });
  expect(listener.onDisconnect.mock.calls).toMatchObject([[{ code: "protocolViolation" }]]);
  expect(listener.onStatus).not.toHaveBeenCalled();
});

test("reports a reply and the notification behind it in arrival order, before the promise settles", async () => {
  const { link, controller, listener } = await createLoggedInLink();
  const request = link.requestStatus("zone", 3, 3);

  controller.sendBytes(
    controller.encodeReply(createFrame(MessageType.extendedStatus, 1, 4, 0, 3, 0, 0)),
    ZONE_NOTIFICATION,
  );

  expect(listener.onStatus.mock.calls).toMatchObject([
    [{ isUnsolicited: false, statuses: [{ status: "secure" }] }],
    [{ isUnsolicited: true, statuses: [{ status: "notReady" }] }],
  ]);
  await request;
});

test("a listener exception is reported and the rest of the chunk is handled", async () => {
  const { link, controller, listener } = await createLoggedInLink();
  const exception = new Error("listener failure");
  listener.onStatus.mockImplementationOnce(() => {
    throw exception;
  });
  const reject = jest.spyOn(Promise, "reject").mockResolvedValue(undefined);
  const request = link.enableNotifications();

  controller.sendBytes(ZONE_NOTIFICATION, ZONE_NOTIFICATION, controller.encodeReply(ACKNOWLEDGE));

  await expect(request).resolves.toBeUndefined();
  expect(listener.onStatus).toHaveBeenCalledTimes(2);
  expect(reject.mock.calls).toEqual([[exception]]);
});

test("a listener that closes the link receives nothing more", async () => {
  const { link, controller, listener } = await createLoggedInLink();
  listener.onStatus.mockImplementation(() => link.close());

  controller.sendBytes(ZONE_NOTIFICATION, ZONE_NOTIFICATION);

  expect(listener.onStatus).toHaveBeenCalledTimes(1);
});

test("rejects a request whose reply arrives together with the end of the session", async () => {
  const { link, controller } = await createLoggedInLink();
  const request = link.requestTroubles();

  controller.sendBytes(
    controller.encodeReply(createFrame(MessageType.troubles)),
    Uint8Array.of(0, 0, PacketType.controllerSessionTerminated, 0),
  );

  await expect(request).rejects.toMatchObject({ code: "connectionLost" });
});
