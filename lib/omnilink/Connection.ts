import { ControllerError } from "@/lib/controller/ControllerError";
import { REPLY_TIMEOUT_MS } from "@/lib/controller/ControllerLink";
import type { ControllerAddress } from "@/lib/domain/profile/profile";
import { createProtocolViolation } from "./bytes";
import { deriveSessionKey, SESSION_ID_SIZE } from "./encryption";
import { createConnectFailure } from "./loginErrors";
import { decodeMessage, encodeMessage, type Message } from "./message";
import {
  encodePacket,
  getNextSequenceNumber,
  NOTIFICATION_SEQUENCE_NUMBER,
  type Packet,
  PacketDecoder,
  PacketType,
} from "./packet";
import { type Query, requireReplyField } from "./query";
import { type OutgoingPacket, RequestQueue } from "./RequestQueue";
import type { BlockCipher, TcpSocket, Transport } from "./transport";

interface ConnectionListener {
  onNotification(message: Message): void;
  /** Called once, whatever ended the connection. */
  onEnd(error: ControllerError): void;
}

const EMPTY_PAYLOAD = new Uint8Array(0);

/** One TCP connection and its encrypted session. It carries messages without interpreting them. */
export class Connection {
  private readonly decoder = new PacketDecoder();
  private readonly queue = new RequestQueue({
    writePacket: (packet) => this.writePacket(packet),
    onReplyTimeout: () =>
      this.end(new ControllerError("replyTimeout", `No reply within ${REPLY_TIMEOUT_MS} ms`)),
  });
  private socket: TcpSocket | null = null;
  private sessionCipher: BlockCipher | null = null;
  private sequenceNumber = 0;
  /** True from the TCP connection until the controller ends the session or the socket closes. */
  private isPeerListening = false;
  private rejectConnect: ((error: ControllerError) => void) | null = null;
  private endError: ControllerError | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly listener: ConnectionListener,
  ) {}

  /** Connects and completes the handshake. The caller limits its duration with `end`. */
  async open(address: ControllerAddress, privateKey: Uint8Array): Promise<void> {
    await this.connectSocket(address);

    const newSessionRequest = { type: PacketType.requestNewSession, payload: EMPTY_PAYLOAD };
    const sessionId = await this.exchangePackets(
      newSessionRequest,
      PacketType.acknowledgeNewSession,
      (payload) => payload.slice(-SESSION_ID_SIZE),
    );
    this.sessionCipher = this.transport.createCipher(deriveSessionKey(privateKey, sessionId));

    const secureRequest = { type: PacketType.requestSecureConnection, payload: sessionId };
    await this.exchangePackets(secureRequest, PacketType.acknowledgeSecureConnection, (payload) => {
      if (payload.some((byte, offset) => byte !== sessionId[offset])) {
        throw new ControllerError("keyRejected", "The controller returned another session ID");
      }
    });
  }

  send<Result>({ request, decodeReply }: Query<Result>, signal?: AbortSignal): Promise<Result> {
    const packet = { type: PacketType.message, payload: encodeMessage(request) };
    return this.exchangePackets(
      packet,
      PacketType.message,
      (frame) => decodeReply(decodeMessage(frame)),
      signal,
    );
  }

  /** Rejects every unsettled and later request with `error`. Only the first call has an effect. */
  end(error: ControllerError): void {
    if (this.endError !== null) return;
    this.endError = error;
    // A controller has few sessions, and holds an abandoned one for 5 minutes.
    if (this.isPeerListening)
      this.writePacket({ type: PacketType.clientSessionTerminated, payload: EMPTY_PAYLOAD });
    this.socket?.close();
    this.rejectConnect?.(error);
    this.queue.rejectAll(error);
    this.listener.onEnd(error);
  }

  throwIfEnded(): void {
    if (this.endError !== null) throw this.endError;
  }

  private connectSocket(address: ControllerAddress): Promise<void> {
    return new Promise((resolve, reject) => {
      this.throwIfEnded();
      this.rejectConnect = reject;
      this.socket = this.transport.connectSocket(address, {
        onConnect: () => {
          this.isPeerListening = true;
          resolve();
        },
        onData: (chunk) => this.handleChunk(chunk),
        onClose: (errorText) =>
          this.endByPeer(
            this.isPeerListening
              ? new ControllerError("connectionLost", "The socket closed")
              : createConnectFailure(address.host, errorText),
          ),
      });
    });
  }

  private exchangePackets<Result>(
    packet: OutgoingPacket,
    replyType: number,
    decodePayload: (payload: Uint8Array) => Result,
    signal?: AbortSignal,
  ): Promise<Result> {
    if (this.endError !== null) return Promise.reject(this.endError);
    const decodeReply = (reply: Packet): Result => {
      requireReplyField("packetType", reply.type, replyType);
      return decodePayload(reply.payload);
    };
    return this.queue.enqueue(packet, decodeReply, signal);
  }

  private writePacket(packet: OutgoingPacket): number {
    this.sequenceNumber = getNextSequenceNumber(this.sequenceNumber);
    this.socket?.write(encodePacket({ ...packet, sequenceNumber: this.sequenceNumber }, this.sessionCipher));
    return this.sequenceNumber;
  }

  private handleChunk(chunk: Uint8Array): void {
    this.decoder.append(chunk);
    try {
      while (this.endError === null) {
        const packet = this.decoder.readPacket(this.sessionCipher);
        if (packet === null) return;
        this.handlePacket(packet);
      }
    } catch (error) {
      this.end(
        error instanceof ControllerError ? error : createProtocolViolation("A packet could not be decoded"),
      );
    }
  }

  private handlePacket(packet: Packet): void {
    if (
      packet.type === PacketType.controllerSessionTerminated ||
      packet.type === PacketType.cannotStartNewSession
    ) {
      this.endByPeer(this.createTerminationError(packet.type));
    } else if (packet.type === PacketType.message && packet.sequenceNumber === NOTIFICATION_SEQUENCE_NUMBER) {
      this.listener.onNotification(decodeMessage(packet.payload));
    } else {
      this.queue.handleReply(packet);
    }
  }

  // The sequence number of a termination is unspecified, so the request in flight determines its meaning.
  private createTerminationError(packetType: number): ControllerError {
    if (packetType === PacketType.cannotStartNewSession) {
      return new ControllerError("controllerBusy", "The controller has no free session");
    }
    return this.queue.inFlightPacketType === PacketType.requestSecureConnection
      ? new ControllerError("keyRejected", "The controller refused the secure connection")
      : new ControllerError("connectionLost", "The controller ended the session");
  }

  private endByPeer(error: ControllerError): void {
    this.isPeerListening = false;
    this.end(error);
  }
}
