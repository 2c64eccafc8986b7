export interface SavedSnapshot {
  cameraId: string;
  /** When the frame was received, in milliseconds since the epoch. Unique for one camera. */
  capturedAt: number;
  /** An image source. */
  uri: string;
}

export interface SnapshotStorage {
  saveSnapshot(cameraId: string, capturedAt: number, jpeg: Uint8Array): Promise<void>;
  /** In no particular order. */
  listSnapshots(cameraId: string): Promise<SavedSnapshot[]>;
  deleteSnapshot(snapshot: SavedSnapshot): Promise<void>;
  /** Resolves also when the camera has no snapshots. */
  deleteCameraSnapshots(cameraId: string): Promise<void>;
  /** Opens the share sheet. */
  shareSnapshot(snapshot: SavedSnapshot): Promise<void>;
}
