import type { CameraTransport } from "./CameraTransport";

export function createFrameUri(jpeg: Uint8Array, encodeBase64: CameraTransport["encodeBase64"]): string {
  return `data:image/jpeg;base64,${encodeBase64(jpeg)}`;
}
