import { ControllerError, hasErrorCode } from "@/lib/controller/ControllerError";
import { REPLY_TIMEOUT_MS } from "@/lib/controller/ControllerLink";
import type { Packet } from "./packet";

export type OutgoingPacket = Omit<Packet, "sequenceNumber">;

interface RequestQueueOptions {
  /** Returns the sequence number that the packet was given. */
  writePacket(packet: OutgoingPacket): number;
  onReplyTimeout(): void;
}

interface PendingRequest {
  packet: OutgoingPacket;
  resolveWithReply(reply: Packet): void;
  reject(error: unknown): void;
  removeAbortListener(): void;
}

interface WrittenRequest extends PendingRequest {
  sequenceNumber: number;
  timeout: ReturnType<typeof setTimeout>;
}

function createAbortError(): ControllerError {
  return new ControllerError("requestAborted", "The signal aborted before the request was written");
}

/** Writes requests in call order, one in flight, and matches replies by sequence number. */
export class RequestQueue {
  private unwritten: PendingRequest[] = [];
  private inFlight: WrittenRequest | null = null;

  constructor(private readonly options: RequestQueueOptions) {}

  get inFlightPacketType(): number | null {
    return this.inFlight?.packet.type ?? null;
  }

  /** `decodeReply` runs synchronously when the reply arrives, before any later packet is handled. */
  enqueue<Result>(
    packet: OutgoingPacket,
    decodeReply: (reply: Packet) => Result,
    signal?: AbortSignal,
  ): Promise<Result> {
    if (signal?.aborted) return Promise.reject(createAbortError());
    return new Promise((resolve, reject) => {
      const abortRequest = (): void => {
        this.unwritten = this.unwritten.filter((other) => other !== request);
        request.removeAbortListener();
        reject(createAbortError());
      };
      const request: PendingRequest = {
        packet,
        resolveWithReply: (reply) => resolve(decodeReply(reply)),
        reject,
        removeAbortListener: () => signal?.removeEventListener("abort", abortRequest),
      };
      signal?.addEventListener("abort", abortRequest);
      this.unwritten.push(request);
      this.writeNext();
    });
  }

  /**
   * Ignores a late or duplicate reply. A refusal rejects only its request. Any other error of `decodeReply`
   * is thrown and leaves the request in flight, so nothing more is written before the caller's `rejectAll`.
   */
  handleReply(reply: Packet): void {
    const request = this.inFlight;
    if (request?.sequenceNumber !== reply.sequenceNumber) return;
    try {
      request.resolveWithReply(reply);
    } catch (error) {
      if (!hasErrorCode(error, "requestRefused")) throw error;
      request.reject(error);
    }
    clearTimeout(request.timeout);
    this.inFlight = null;
    this.writeNext();
  }

  rejectAll(error: ControllerError): void {
    const requests = this.inFlight === null ? this.unwritten : [this.inFlight, ...this.unwritten];
    clearTimeout(this.inFlight?.timeout);
    this.inFlight = null;
    this.unwritten = [];
    for (const request of requests) {
      request.removeAbortListener();
      request.reject(error);
    }
  }

  private writeNext(): void {
    const request = this.inFlight === null ? this.unwritten.shift() : undefined;
    if (request === undefined) return;
    request.removeAbortListener();
    this.inFlight = {
      ...request,
      sequenceNumber: this.options.writePacket(request.packet),
      timeout: setTimeout(this.options.onReplyTimeout, REPLY_TIMEOUT_MS),
    };
  }
}
