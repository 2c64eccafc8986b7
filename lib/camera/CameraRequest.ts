import { CameraError } from "./CameraError";
import type { CameraResponse, CameraTransport } from "./CameraTransport";

export const CAMERA_TIMEOUT_MS = 8_000;

// iOS localizes its message, Android names the Java exception, and Node puts the reason in `cause`.
const CERTIFICATE_ERROR_PATTERN = /[cz]ertifi[ck]|\bssl|\btls\b|trust anchor|not verified/i;

export interface OpenResponse {
  response: CameraResponse;
  /** Closes the connection, which rejects a pending read of the body. */
  close(): void;
}

interface CameraRequest {
  url: URL;
  authorization: string | null;
  /** Whether the request carries a login that the camera has not accepted yet. */
  isLoginAttempt: boolean;
  signal: AbortSignal;
}

/**
 * Sends one GET request. `signal` does not abort a login attempt before its response header: an unseen
 * rejection would be repeated by the next request and count toward the camera's lockout.
 */
export async function sendCameraRequest(
  transport: CameraTransport,
  { url, authorization, isLoginAttempt, signal }: CameraRequest,
): Promise<OpenResponse> {
  if (signal.aborted) throw new CameraError("interrupted", "signal aborted before the request");

  // Cancelling the body's reader leaves iOS downloading; only an abort closes the connection.
  const controller = new AbortController();
  function close(): void {
    signal.removeEventListener("abort", close);
    controller.abort();
  }
  if (!isLoginAttempt) signal.addEventListener("abort", close);
  const timeout = setTimeout(close, CAMERA_TIMEOUT_MS);

  try {
    const response = await transport.fetchCamera(url.href, {
      headers: {
        "Cache-Control": "no-cache, no-store",
        ...(authorization && { Authorization: authorization }),
      },
      signal: controller.signal,
      redirect: "manual",
      credentials: "omit",
    });
    if (signal.aborted) close();
    else if (isLoginAttempt) signal.addEventListener("abort", close);
    return { response, close };
  } catch (error) {
    close();
    throw convertToConnectionError(error, url);
  } finally {
    clearTimeout(timeout);
  }
}

function convertToConnectionError(error: unknown, url: URL): CameraError {
  const description = `${String(error)} ${String((error as Error | null)?.cause)}`;
  return url.protocol === "https:" && CERTIFICATE_ERROR_PATTERN.test(description)
    ? new CameraError("certificateRejected", "TLS handshake failed")
    : new CameraError("unreachable", "connection failed or timed out");
}
