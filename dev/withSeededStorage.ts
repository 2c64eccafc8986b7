import type { ListableStorage, Services } from "@/services/Services";
import { seedStorage, type StorageSeed } from "./fakes/seedStorage";

/**
 * Writes `seed` if the app has no stored data. A phone requires the root component to be registered
 * synchronously, so the returned storage delays the app's calls until the write has finished.
 */
export function withSeededStorage(services: Services, seed: StorageSeed): Services {
  const storage = services.keyValueStorage;
  const seeding = storage.getAllKeys().then(async (keys) => {
    // The settings record keeps the storage non-empty after every controller has been deleted.
    if (keys.length === 0) await seedStorage(services, { settings: {}, ...seed });
  });
  const keyValueStorage: ListableStorage = {
    getAllKeys: () => seeding.then(() => storage.getAllKeys()),
    getItem: (key) => seeding.then(() => storage.getItem(key)),
    setItem: (key, value) => seeding.then(() => storage.setItem(key, value)),
    removeItem: (key) => seeding.then(() => storage.removeItem(key)),
  };
  return { ...services, keyValueStorage };
}
