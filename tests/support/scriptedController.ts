import { concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import { createNodeCipher } from "@/dev/node/nodeCipher";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import vectors from "@/lib/omnilink/fixtures/vectors.json";
import { decodeMessage, encodeMessage, MessageType } from "@/lib/omnilink/message";
import { encodePacket, PacketDecoder, PacketType } from "@/lib/omnilink/packet";

const sessionCipher = createNodeCipher(hexToBytes(vectors.session.session_key));

export const NEVER_ABORTED = new AbortController().signal;

export function findVector(name) {
  return [...vectors.handshake, ...vectors.session_termination, ...vectors.messages].find(
    (vector) => vector.name === name,
  );
}

export function getVectorFrame(name) {
  return hexToBytes(findVector(name).plaintext);
}

export function getCaptureFrame(name) {
  return hexToBytes(vectors.hardware_captures.find((capture) => capture.name === name).message);
}

export function createFrame(type, ...data) {
  return encodeMessage({ type, data: Uint8Array.from(data) });
}

export const ACKNOWLEDGE = createFrame(MessageType.acknowledge);
export const NEGATIVE_ACKNOWLEDGE = createFrame(MessageType.negativeAcknowledge);
export const END_OF_DATA = createFrame(MessageType.endOfData);

export function encodeFramePacket(sequenceNumber, frame) {
  return encodePacket({ sequenceNumber, type: PacketType.message, payload: frame }, sessionCipher);
}

/** Lets pending promise continuations run. It works under fake timers. */
export async function flushPromises() {
  for (let index = 0; index < 20; index++) await Promise.resolve();
}

/** A production link on an in-memory socket. The test plays the controller, with the session of the vectors. */
export function createScriptedLink({ host = "127.0.0.1", keyHex = vectors.session.private_key } = {}) {
  const listener = { onStatus: jest.fn(), onTroublesChanged: jest.fn(), onDisconnect: jest.fn() };
  const decoder = new PacketDecoder();
  const controller = {
    socketListener: null,
    isSocketClosed: false,
    writes: [],
    packets: [],
    sendBytes: (...chunks) => controller.socketListener.onData(concatBytes(...chunks)),
    sendVector: (name) => controller.sendBytes(hexToBytes(findVector(name).packet)),
    notify: (frame) => controller.sendBytes(encodeFramePacket(0, frame)),
    encodeReply: (frame) => encodeFramePacket(controller.packets.at(-1).sequenceNumber, frame),
    reply: (frame) => controller.sendBytes(controller.encodeReply(frame)),
    /** The type and data of the last request. */
    getLastRequest: () => {
      const { type, data } = decodeMessage(controller.packets.at(-1).payload);
      return [type, ...data];
    },
  };
  const socket = {
    write: (bytes) => {
      if (controller.isSocketClosed) throw new Error("write() was called after close()");
      controller.writes.push(bytes);
      decoder.append(bytes);
      controller.packets.push(decoder.readPacket(sessionCipher));
    },
    close: () => (controller.isSocketClosed = true),
  };
  const connectSocket = (_address, socketListener) => {
    controller.socketListener = socketListener;
    return socket;
  };
  const createLink = createOmniLinkFactory({ connectSocket, createCipher: createNodeCipher });
  return { link: createLink({ host, port: 4369, keyHex, listener }), listener, controller };
}

/** Accepts the TCP connection, then answers each request of the link with the next named vector. */
export async function playHandshake(
  controller,
  vectorNames = ["acknowledge_new_session", "acknowledge_secure_connection"],
) {
  controller.socketListener.onConnect();
  await flushPromises();
  for (const name of vectorNames) {
    controller.sendVector(name);
    await flushPromises();
  }
}

/** After this, `controller.writes` and `controller.packets` are empty and the next sequence number is 4. */
export async function createLoggedInLink({
  model = 16,
  informationFrame = createFrame(MessageType.systemInformation, model, 4, 0, 0),
} = {}) {
  const scripted = createScriptedLink();
  const login = scripted.link.login();
  await playHandshake(scripted.controller);
  scripted.controller.reply(informationFrame);
  const information = await login;
  scripted.controller.writes.length = 0;
  scripted.controller.packets.length = 0;
  return { ...scripted, information };
}

/** Logs in, calls `sendRequest(link)`, and answers it with `replyFrame`. */
export async function exchangeRequest(sendRequest, replyFrame, options) {
  const scripted = await createLoggedInLink(options);
  const promise = sendRequest(scripted.link);
  const request = scripted.controller.getLastRequest();
  const requestFrame = scripted.controller.packets[0].payload;
  scripted.controller.reply(replyFrame);
  const result = await promise;
  const updates = scripted.listener.onStatus.mock.calls.map(([update]) => update);
  return { ...scripted, request, requestFrame, result, updates };
}
