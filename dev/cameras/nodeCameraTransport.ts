import type { CameraTransport } from "@/lib/camera/CameraTransport";

export const nodeCameraTransport: CameraTransport = {
  fetchCamera: (url, init) => fetch(url, init),
  encodeBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString("base64"),
};
