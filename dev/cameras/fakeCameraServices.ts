import { fromByteArray } from "base64-js";
import type { CameraServices } from "@/services/Services";
import { createMemorySnapshotStorage } from "./memorySnapshotStorage";

/** Stand-ins that run anywhere. Every camera is unreachable until the caller replaces `fetchCamera`. */
export function createFakeCameraServices(): CameraServices {
  return {
    fetchCamera: () => Promise.reject(new TypeError("fetchCamera has no network")),
    encodeBase64: fromByteArray,
    snapshotStorage: createMemorySnapshotStorage(),
    setKeepAwake: async () => {},
    setScreenRotation: async () => {},
  };
}
