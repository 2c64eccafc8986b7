import { createStore, type StoreApi } from "zustand/vanilla";
import type { Repository, StoredData, UnreadableRecord } from "./persistence/Repository";
import { SETTINGS_KEY } from "./persistence/storageKeys";
import type { SettingsState } from "./settingsStore";

export interface StoredDataState {
  isLoaded: boolean;
  unreadableRecords: UnreadableRecord[];
  /** Never rejects: whatever cannot be read is listed in `unreadableRecords`. */
  loadStoredData(): Promise<void>;
  /** For the user's explicit choice. Keeps the records that a retry or a newer app could read. */
  discardDamagedRecords(): Promise<void>;
}

export function createStoredDataStore(
  repository: Repository,
  settingsStore: StoreApi<SettingsState>,
  onLoaded: (data: StoredData) => void,
): StoreApi<StoredDataState> {
  return createStore<StoredDataState>((set, get) => ({
    isLoaded: false,
    unreadableRecords: [],

    loadStoredData: () =>
      repository.runExclusive(async () => {
        const data = await repository.readAll();
        onLoaded(data);
        set({ isLoaded: true, unreadableRecords: data.unreadableRecords });
        await repository.collectGarbage();
      }),

    discardDamagedRecords: async () => {
      await repository.runExclusive(async () => {
        for (const { key, failure } of get().unreadableRecords) {
          if (key === null || failure !== "damaged") continue;
          // The settings in effect replace the damaged ones, because the defaults would turn the lock off.
          if (key === SETTINGS_KEY) await repository.writeSettings(settingsStore.getState().settings);
          else await repository.deleteRecord(key);
        }
      });
      await get().loadStoredData();
    },
  }));
}
