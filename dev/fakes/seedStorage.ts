import { createMemorySnapshotStorage } from "@/dev/cameras/memorySnapshotStorage";
import type { Camera } from "@/lib/domain/camera";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Settings } from "@/lib/domain/settings";
import { Repository, type StorageServices } from "@/lib/stores/persistence/Repository";
import { buildProfile } from "@/lib/stores/profileStore";
import { getDefaultSettings } from "@/lib/stores/settingsStore";

export type ProfileSeed = Pick<ControllerProfile, "id" | "name" | "host" | "port" | "keyHex"> &
  Partial<ControllerProfile>;

/** Identifiers may contain only letters, digits, "-" and "_". */
export interface StorageSeed {
  profiles?: ProfileSeed[];
  cameras?: Camera[];
  settings?: Partial<Settings>;
}

/** Writes `seed` through the production persistence code. */
export async function seedStorage(
  services: Omit<StorageServices, "snapshotStorage">,
  seed: StorageSeed,
): Promise<void> {
  const repository = new Repository({ snapshotStorage: createMemorySnapshotStorage(), ...services });
  for (const profile of seed.profiles ?? []) {
    await repository.writeProfile(buildProfile(profile.id, { homeAddress: null, ...profile }));
  }
  for (const camera of seed.cameras ?? []) await repository.writeCamera(camera);
  if (seed.settings !== undefined)
    await repository.writeSettings({ ...getDefaultSettings("F"), ...seed.settings });
}
