import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { randomInt } from "es-toolkit/math";
import { createNobleCipher } from "@/dev/bridge/nobleCipher";
import type { ClientConnection } from "@/dev/simulator/ClientConnection";
import type { Installation } from "@/dev/simulator/Installation";
import type { ControllerReply, ControllerRequest } from "@/dev/simulator/messages";
import { deriveSessionKey, SESSION_ID_SIZE } from "@/lib/omnilink/encryption";
import { decodeMessage, encodeMessage, type Message } from "@/lib/omnilink/message";
import {
  encodePacket,
  getNextSequenceNumber,
  NOTIFICATION_SEQUENCE_NUMBER,
  type Packet,
  PacketDecoder,
  PacketType,
} from "@/lib/omnilink/packet";
import type { BlockCipher } from "@/lib/omnilink/transport";
import { decodeRequest } from "./decodeRequest";
import { encodeNotification, encodeReply } from "./encodeMessages";

const PROTOCOL_VERSION = [0, 1];
const NO_PAYLOAD = new Uint8Array(0);

export interface PacketTransport {
  writePacket(bytes: Uint8Array): void;
  /** Closes the connection after the packets already written. */
  close(): void;
}

/** The controller's side of one Omni-Link II connection: bytes in, packets out. */
export class OmniLinkFrontEnd {
  private readonly connection: ClientConnection | null;
  private decoder = new PacketDecoder();
  private cipher: BlockCipher | null = null;
  private lastSequenceNumber = 0;

  constructor(
    private readonly installation: Installation,
    private readonly transport: PacketTransport,
    private readonly sessionId: Uint8Array = Uint8Array.from({ length: SESSION_ID_SIZE }, () =>
      randomInt(256),
    ),
  ) {
    this.connection = installation.acceptConnection({
      sendNotification: (notification) =>
        this.sendMessage(NOTIFICATION_SEQUENCE_NUMBER, encodeNotification(installation.state, notification)),
      disconnect: (isAnnounced) => {
        if (isAnnounced)
          this.sendPacket(NOTIFICATION_SEQUENCE_NUMBER, PacketType.controllerSessionTerminated);
        transport.close();
      },
    });
  }

  /** False when the installation is stopped. */
  get isAccepted(): boolean {
    return this.connection !== null;
  }

  receive(chunk: Uint8Array): void {
    this.decoder.append(chunk);
    for (let packet = this.readPacket(); packet !== null; packet = this.readPacket())
      this.handlePacket(packet);
  }

  /** The client closed the transport. */
  release(): void {
    this.connection?.release();
  }

  /** Discards the buffered bytes when they are not a packet. */
  private readPacket(): Packet | null {
    try {
      return this.decoder.readPacket(this.cipher);
    } catch (error) {
      this.installation.violations.push(String(error));
      this.decoder = new PacketDecoder();
      if (this.cipher === null) this.connection?.disconnect(true);
      return null;
    }
  }

  private handlePacket({ sequenceNumber, type, payload }: Packet): void {
    const { violations, state } = this.installation;
    const expectedNumber = getNextSequenceNumber(this.lastSequenceNumber);
    if (sequenceNumber !== expectedNumber) {
      violations.push(`sequenceNumber=${sequenceNumber}; expected ${expectedNumber}`);
    }
    this.lastSequenceNumber = sequenceNumber;

    switch (type) {
      case PacketType.requestNewSession:
        return this.forwardRequest(sequenceNumber, { type: "openSession" });
      case PacketType.requestSecureConnection: {
        const isKeyCorrect = bytesToHex(payload) === bytesToHex(this.sessionId);
        const keyHex = isKeyCorrect ? state.options.keyHex : null;
        return this.forwardRequest(sequenceNumber, { type: "login", keyHex });
      }
      case PacketType.clientSessionTerminated:
        this.connection?.endSession();
        return this.sendPacket(sequenceNumber, PacketType.controllerSessionTerminated);
      case PacketType.message:
        return this.handleMessage(sequenceNumber, payload);
      default:
        violations.push(`packetType=${type}; expected 1, 3, 5 or 32 from a client`);
    }
  }

  private handleMessage(sequenceNumber: number, frame: Uint8Array): void {
    try {
      const message = decodeMessage(frame);
      this.forwardRequest(sequenceNumber, decodeRequest(this.installation.state, message), message.type);
    } catch (error) {
      this.forwardRequest(sequenceNumber, { type: "malformed", description: String(error) });
    }
  }

  private forwardRequest(sequenceNumber: number, request: ControllerRequest, messageType = 0): void {
    this.connection?.receiveRequest(request, (reply) => this.sendReply(sequenceNumber, reply, messageType));
  }

  private sendReply(sequenceNumber: number, reply: ControllerReply, requestType: number): void {
    const { state } = this.installation;
    switch (reply.type) {
      case "sessionOpened": {
        this.cipher = createNobleCipher(deriveSessionKey(hexToBytes(state.options.keyHex), this.sessionId));
        const payload = Uint8Array.of(...PROTOCOL_VERSION, ...this.sessionId);
        return this.sendPacket(sequenceNumber, PacketType.acknowledgeNewSession, payload);
      }
      case "loggedIn":
        return this.sendPacket(sequenceNumber, PacketType.acknowledgeSecureConnection, this.sessionId);
      case "busy":
        return this.sendPacket(sequenceNumber, PacketType.cannotStartNewSession);
      case "sessionTerminated":
        return this.sendPacket(sequenceNumber, PacketType.controllerSessionTerminated);
      default:
        return this.sendMessage(sequenceNumber, encodeReply(state, reply, requestType));
    }
  }

  private sendMessage(sequenceNumber: number, message: Message): void {
    this.sendPacket(sequenceNumber, PacketType.message, encodeMessage(message));
  }

  private sendPacket(sequenceNumber: number, type: number, payload: Uint8Array = NO_PAYLOAD): void {
    this.transport.writePacket(encodePacket({ sequenceNumber, type, payload }, this.cipher));
  }
}
