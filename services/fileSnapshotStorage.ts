import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SnapshotStorage } from "@/lib/camera/SnapshotStorage";

// Paths hold generated ids and timestamps only, never text that a user typed.
const FILE_NAME_PATTERN = /^snapshot-(\d+)\.jpg$/;

function getCameraDirectory(cameraId: string): Directory {
  return new Directory(Paths.document, "snapshots", cameraId);
}

export const fileSnapshotStorage: SnapshotStorage = {
  async saveSnapshot(cameraId, capturedAt, jpeg) {
    const directory = getCameraDirectory(cameraId);
    directory.create({ intermediates: true, idempotent: true });
    new File(directory, `snapshot-${capturedAt}.jpg`).write(jpeg);
  },

  async listSnapshots(cameraId) {
    const directory = getCameraDirectory(cameraId);
    if (!directory.exists) return [];
    return directory.list().flatMap(({ name, uri }) => {
      const match = FILE_NAME_PATTERN.exec(name);
      return match === null ? [] : [{ cameraId, capturedAt: Number(match[1]), uri }];
    });
  },

  async deleteSnapshot({ uri }) {
    new File(uri).delete();
  },

  async deleteCameraSnapshots(cameraId) {
    const directory = getCameraDirectory(cameraId);
    if (directory.exists) directory.delete();
  },

  shareSnapshot: ({ uri }) => shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" }),
};
