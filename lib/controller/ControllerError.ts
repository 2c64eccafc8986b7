export type ControllerErrorCode =
  /** The TCP connection or the handshake failed or timed out. */
  | "unreachable"
  /** As "unreachable", with a socket error that suggests a denied local network permission. */
  | "localNetworkDenied"
  | "keyRejected"
  | "controllerBusy"
  | "firmwareUnsupported"
  /** After login: the socket closed or the controller ended the session. */
  | "connectionLost"
  /** After login: a request got no reply, which ends the session. */
  | "replyTimeout"
  /** The controller sent data that violates the protocol. */
  | "protocolViolation"
  /** The controller answered a request with a negative acknowledgement. */
  | "requestRefused"
  /** The request's signal aborted before it was written. */
  | "requestAborted";

/** `message` can reach a crash report, so it never contains a host, key, user code or name. */
export class ControllerError extends Error {
  override readonly name = "ControllerError";

  constructor(
    readonly code: ControllerErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ControllerErrorCode): boolean {
  return error instanceof ControllerError && error.code === code;
}

/** Only the user can correct these failures, so they are never retried automatically. */
export function isPermanentError(code: ControllerErrorCode | null): boolean {
  return code === "keyRejected" || code === "firmwareUnsupported";
}

/** A rejection handler that turns a refused request into null. */
export function ignoreRefusal(error: unknown): null {
  if (hasErrorCode(error, "requestRefused")) return null;
  throw error;
}
