import { createStore, type StoreApi } from "zustand/vanilla";

import type { Repository, StoredData, UnreadableRecord } from "./persistence/Repository";

export interface StoredDataState {
  isLoaded: boolean;
  unreadableRecords: UnreadableRecord[];
  /** Never rejects: whatever cannot be read is listed in `unreadableRecords`. */
  loadStoredData(): Promise<void>;
}

export function createStoredDataStore(
  repository: Repository,
  onLoaded: (data: StoredData) => void,
): StoreApi<StoredDataState> {
  return createStore<StoredDataState>((set) => ({
    isLoaded: false,
    unreadableRecords: [],

    loadStoredData: () =>
      repository.runExclusive(async () => {
        const data = await repository.readAll();
        onLoaded(data);
        set({ isLoaded: true, unreadableRecords: data.unreadableRecords });
        await repository.collectGarbage();
      }),
  }));
}
