import { fromByteArray } from "base64-js";
import type { SavedSnapshot, SnapshotStorage } from "@/lib/camera/SnapshotStorage";

export function createMemorySnapshotStorage(): SnapshotStorage {
  let snapshots: SavedSnapshot[] = [];

  function removeSnapshot(cameraId: string, capturedAt: number): void {
    snapshots = snapshots.filter((saved) => saved.cameraId !== cameraId || saved.capturedAt !== capturedAt);
  }

  return {
    async saveSnapshot(cameraId, capturedAt, jpeg) {
      removeSnapshot(cameraId, capturedAt);
      snapshots.push({ cameraId, capturedAt, uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` });
    },
    listSnapshots: async (cameraId) => snapshots.filter((saved) => saved.cameraId === cameraId),
    deleteSnapshot: async ({ cameraId, capturedAt }) => removeSnapshot(cameraId, capturedAt),
    async deleteCameraSnapshots(cameraId) {
      snapshots = snapshots.filter((saved) => saved.cameraId !== cameraId);
    },
    shareSnapshot: async () => {},
  };
}
