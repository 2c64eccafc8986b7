import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { SavedSnapshot } from "@/lib/camera/SnapshotStorage";
import { useCameras, useServices } from "@/lib/stores/hooks";

interface SavedSnapshots {
  /** Newest first. */
  snapshots: SavedSnapshot[] | "loading" | "failed";
  reload(): void;
}

/** Reads the snapshots of a controller's cameras each time the caller's screen gains the focus. */
export function useSavedSnapshots(controllerId: string): SavedSnapshots {
  const { snapshotStorage } = useServices();
  const cameras = useCameras(controllerId);
  const [snapshots, setSnapshots] = useState<SavedSnapshots["snapshots"]>("loading");

  const reload = useCallback(() => {
    Promise.all(cameras.map(({ id }) => snapshotStorage.listSnapshots(id))).then(
      (lists) => setSnapshots(lists.flat().sort((first, second) => second.capturedAt - first.capturedAt)),
      () => setSnapshots("failed"),
    );
  }, [cameras, snapshotStorage]);
  useFocusEffect(reload);

  return { snapshots, reload };
}
