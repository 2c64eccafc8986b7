import { ControllerError } from "@/lib/controller/ControllerError";

// iOS reports a denied local network permission as "No route to host", Android as EPERM.
const DENIED_ERROR_PATTERN = /no route to host|EHOSTUNREACH|operation not permitted|EPERM/i;
const LOCAL_IPV4_PATTERN = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+$/;
const LOCAL_NAME_PATTERN = /\.local\.?$/i;

/** The error for a TCP connection that was never established. It contains neither argument. */
export function createConnectFailure(host: string, errorText: string | null): ControllerError {
  const isLocalHost = LOCAL_IPV4_PATTERN.test(host) || LOCAL_NAME_PATTERN.test(host);
  return isLocalHost && DENIED_ERROR_PATTERN.test(errorText ?? "")
    ? new ControllerError("localNetworkDenied", "The TCP connection to a local address found no route")
    : new ControllerError("unreachable", "The TCP connection failed");
}

/** Before the login completes, a lost connection or a platform exception means an unreachable controller. */
export function convertToLoginError(error: unknown): ControllerError {
  if (!(error instanceof ControllerError))
    return new ControllerError("unreachable", "The transport threw an exception");
  const isLost = error.code === "connectionLost" || error.code === "replyTimeout";
  return isLost ? new ControllerError("unreachable", error.message) : error;
}
