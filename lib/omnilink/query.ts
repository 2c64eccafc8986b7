import { ControllerError } from "@/lib/controller/ControllerError";
import { createProtocolViolation } from "./bytes";
import { type Message, MessageType } from "./message";

/** A request message and the decoder of its reply. */
export interface Query<Result> {
  request: Message;
  /** Throws a `ControllerError` for a refusal, or for a reply that does not belong to `request`. */
  decodeReply(reply: Message): Result;
}

export function createMessage(type: number, ...data: number[]): Message {
  return { type, data: Uint8Array.from(data) };
}

export function requireReplyField(name: string, value: number, expectedValue: number): void {
  if (value !== expectedValue) throw createProtocolViolation(`${name}=${value}; expected ${expectedValue}`);
}

function isRefusal(reply: Message): boolean {
  return reply.type === MessageType.negativeAcknowledge || reply.type === MessageType.endOfData;
}

export function createQuery<Result>(
  request: Message,
  replyType: number,
  decodeData: (data: Uint8Array) => Result,
): Query<Result> {
  return {
    request,
    decodeReply: (reply) => {
      if (isRefusal(reply)) {
        throw new ControllerError("requestRefused", `The controller refused messageType=${request.type}`);
      }
      requireReplyField("messageType", reply.type, replyType);
      return decodeData(reply.data);
    },
  };
}

/** A query for an item that may not exist. "End of data" decodes as null. */
export function createOptionalQuery<Result>(
  request: Message,
  replyType: number,
  decodeData: (data: Uint8Array) => Result,
): Query<Result | null> {
  const { decodeReply } = createQuery(request, replyType, decodeData);
  return {
    request,
    decodeReply: (reply) => (reply.type === MessageType.endOfData ? null : decodeReply(reply)),
  };
}

export function createAcknowledgedQuery(request: Message): Query<void> {
  return createQuery(request, MessageType.acknowledge, () => undefined);
}

/** `mapResult` runs as part of decoding, so it precedes every later packet; a promise continuation does not. */
export function mapQueryResult<Result, Mapped>(
  { request, decodeReply }: Query<Result>,
  mapResult: (result: Result) => Mapped,
): Query<Mapped> {
  return { request, decodeReply: (reply) => mapResult(decodeReply(reply)) };
}
