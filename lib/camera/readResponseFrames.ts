import type { CameraMode } from "@/lib/domain/camera";
import { CameraError } from "./CameraError";
import { CAMERA_TIMEOUT_MS, type OpenResponse } from "./CameraRequest";
import { JpegFrameExtractor } from "./JpegFrameExtractor";

/** How long a response that is not multipart may stay open after one frame and still become a stream. */
const SECOND_FRAME_TIMEOUT_MS = 2_000;
const UNSUPPORTED_VIDEO_TYPE_PATTERN = /^video\/(?!.*jpe?g)|mpegurl/i;
const UNSUPPORTED_IMAGE_TYPE_PATTERN = /^image\/(png|gif|webp|bmp)/i;
/** How Reolink (JSON) and Foscam (XML) reject a login with status 200. */
const LOGIN_REJECTION_PATTERN = /login (required|failed|first)|password wrong|invalid user|<result>-2</i;
const MAX_REJECTION_BYTE_COUNT = 1_024;

export type FrameListener = (jpeg: Uint8Array, mode: CameraMode | null) => void;

/**
 * Passes each frame to `onFrame`, and closes the response. Resolves after a single snapshot; a stream
 * always ends with a CameraError. `mode` is null for a frame that may be either: iOS can report a
 * stream's first part as the response, so "image/jpeg" does not prove a snapshot.
 */
export async function readResponseFrames(
  { response, close }: OpenResponse,
  onFrame: FrameListener,
): Promise<void> {
  const contentType = response.headers.get("Content-Type") ?? "";
  const isMultipart = /^multipart\//i.test(contentType);
  const contentLength = Number(response.headers.get("Content-Length"));
  const extractor = new JpegFrameExtractor();
  let bodyStart: Uint8Array | undefined;
  let receivedByteCount = 0;
  let frameCount = 0;
  let maxPendingByteCount = 0;
  let ending: "complete" | "failed" | "timedOut" = "complete";
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const isStream = (): boolean => isMultipart || frameCount > 1;

  function restartTimeout(): void {
    clearTimeout(timeout);
    const timeoutMs = frameCount === 1 && !isStream() ? SECOND_FRAME_TIMEOUT_MS : CAMERA_TIMEOUT_MS;
    timeout = setTimeout(() => {
      ending = "timedOut";
      close();
    }, timeoutMs);
  }

  function handleChunk(chunk: Uint8Array): void {
    bodyStart ??= chunk.slice(0, MAX_REJECTION_BYTE_COUNT);
    receivedByteCount += chunk.length;
    const frames = extractor.extractFrames(chunk);
    for (const jpeg of frames) {
      // A JPEG file can end with further images, such as a preview (CIPA DC-007).
      const isAppendedImage = frameCount === 1 && !isMultipart && receivedByteCount <= contentLength;
      if (isAppendedImage) continue;
      frameCount += 1;
      onFrame(jpeg, isStream() ? "mjpeg" : null);
    }
    // A large frame on a slow link is progress; padding and repeated truncated frames are not.
    if (frames.length > 0 || extractor.pendingByteCount > maxPendingByteCount) {
      maxPendingByteCount = extractor.pendingByteCount;
      restartTimeout();
    }
  }

  function handleReadFailure(): { value?: undefined } {
    if (ending === "complete") ending = "failed";
    return {};
  }

  function assertSnapshotReceived(): void {
    if (frameCount === 1 && !(isMultipart && ending !== "complete")) return;
    if (ending === "timedOut") throw new CameraError("stalled", `no frame in ${CAMERA_TIMEOUT_MS} ms`);
    if (ending === "complete" && UNSUPPORTED_IMAGE_TYPE_PATTERN.test(contentType)) throw createFormatError();
    if (ending === "failed" || isStream() || extractor.pendingByteCount > 0) {
      throw new CameraError("interrupted", `response ended at frameCount=${frameCount}`);
    }
    const isLoginRejection = LOGIN_REJECTION_PATTERN.test(new TextDecoder().decode(bodyStart));
    throw new CameraError("notAnImage", "response holds no JPEG", isLoginRejection);
  }

  try {
    if (UNSUPPORTED_VIDEO_TYPE_PATTERN.test(contentType)) throw createFormatError();
    restartTimeout();
    const reader = response.body?.getReader();
    while (reader !== undefined) {
      const { value: chunk } = await reader.read().catch(handleReadFailure);
      if (chunk === undefined) break;
      handleChunk(chunk);
    }
    assertSnapshotReceived();
  } finally {
    clearTimeout(timeout);
    close();
  }
}

function createFormatError(): CameraError {
  return new CameraError("formatUnsupported", "Content-Type is neither JPEG nor MJPEG");
}
