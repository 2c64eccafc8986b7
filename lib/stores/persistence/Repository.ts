import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";
import { attemptAsync } from "es-toolkit/util/attemptAsync";
import pLimit from "p-limit";
import type { ZodType } from "zod";
import type { Camera } from "@/lib/domain/camera";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Settings } from "@/lib/domain/settings";
import type { Services } from "@/services/Services";
import { cameraSchema, profileSchema, settingsSchema } from "./recordSchemas";
import { type ReadFailure, RecordStorage, type StoredRecord } from "./RecordStorage";
import {
  CAMERA_PREFIX,
  filterByPrefix,
  getCameraKey,
  getProfileKey,
  isRecordDeleted,
  parseCameraKey,
  PROFILE_PREFIX,
  SECRET_PREFIX,
  SETTINGS_KEY,
  TOMBSTONE_PREFIX,
} from "./storageKeys";

export type StorageServices = Pick<Services, "keyValueStorage" | "secureStorage" | "snapshotStorage">;

export interface UnreadableRecord {
  /** Null when the storage could not list its keys. */
  key: string | null;
  failure: ReadFailure;
}

export interface StoredData {
  profiles: ControllerProfile[];
  cameras: Camera[];
  settings: Settings | "absent" | "unreadable";
  unreadableRecords: UnreadableRecord[];
}

/** Maps profiles, cameras and settings to records. Stores call it inside `runExclusive`. */
export class Repository {
  /** Runs one operation at a time, so that each starts from the result of the previous one. */
  readonly runExclusive = pLimit(1);
  private readonly records: RecordStorage;

  constructor(private readonly services: StorageServices) {
    this.records = new RecordStorage(services.keyValueStorage, services.secureStorage);
  }

  async readAll(): Promise<StoredData> {
    const [, listing] = await attemptAsync(() => this.listKeys());
    const keys = listing?.liveKeys ?? [];
    const unreadableRecords: UnreadableRecord[] =
      listing === null ? [{ key: null, failure: "unavailable" }] : [];

    const readRecords = async <Data>(
      recordKeys: string[],
      schema: ZodType<Data>,
    ): Promise<StoredRecord<Data>[]> => {
      const records: StoredRecord<Data>[] = [];
      await Promise.all(
        recordKeys.map(async (key) => {
          const result = await this.records.readRecord(key, schema);
          if (result.status === "read") records.push(result.record);
          else if (result.status !== "absent") unreadableRecords.push({ key, failure: result.status });
        }),
      );
      return sortBy(records, ["sortIndex"]);
    };
    const [profiles, cameras, [settings]] = await Promise.all([
      readRecords(filterByPrefix(keys, PROFILE_PREFIX), profileSchema),
      readRecords(filterByPrefix(keys, CAMERA_PREFIX), cameraSchema),
      readRecords([SETTINGS_KEY], settingsSchema),
    ]);

    const areSettingsUnreadable = unreadableRecords.some(({ key }) => key === SETTINGS_KEY);
    return {
      profiles: profiles.map(({ data, secret }) => ({
        ...data,
        keyHex: secret,
        // Deleting a camera does not rewrite its profile, so a stored favorite can outlive the camera.
        favorites: data.favorites.filter(
          (favorite) =>
            favorite.objectType !== "camera" || keys.includes(getCameraKey(data.id, favorite.cameraId)),
        ),
      })),
      cameras: cameras.map(({ data, secret }) => ({ ...data, password: secret })),
      settings: settings?.data ?? (areSettingsUnreadable ? "unreadable" : "absent"),
      unreadableRecords,
    };
  }

  writeProfile(profile: ControllerProfile): Promise<void> {
    return this.commit(
      this.records.writeRecord(getProfileKey(profile.id), profileSchema, profile, profile.keyHex),
    );
  }

  writeCamera(camera: Camera): Promise<void> {
    const key = getCameraKey(camera.controllerId, camera.id);
    return this.commit(this.records.writeRecord(key, cameraSchema, camera, camera.password));
  }

  writeSettings(settings: Settings): Promise<void> {
    return this.records.writeRecord(SETTINGS_KEY, settingsSchema, settings, null);
  }

  /** Deletes a profile or camera, and all that belongs to it, with the single write of a tombstone. */
  deleteRecord(recordKey: string): Promise<void> {
    return this.commit(this.services.keyValueStorage.setItem(TOMBSTONE_PREFIX + recordKey, ""));
  }

  /** Never rejects: the tombstones and markers of whatever remains make the next call remove it. */
  async collectGarbage(): Promise<void> {
    const [, listing] = await attemptAsync(() => this.listKeys());
    if (listing === null) return;
    const { liveKeys, deletedKeys } = listing;
    await attemptAsync(() =>
      this.records.removeUnreferencedSecrets(filterByPrefix(liveKeys, SECRET_PREFIX), new Set(liveKeys)),
    );
    await attemptAsync(() =>
      this.removeDeletedRecords(deletedKeys, filterByPrefix(liveKeys, TOMBSTONE_PREFIX)),
    );
  }

  private commit(write: Promise<void>): Promise<void> {
    return write.finally(() => this.collectGarbage());
  }

  private async listKeys(): Promise<{ liveKeys: string[]; deletedKeys: string[] }> {
    const keys = await this.services.keyValueStorage.getAllKeys();
    const keySet = new Set(keys);
    const [deletedKeys, liveKeys] = partition(keys, (key) => isRecordDeleted(key, keySet));
    return { liveKeys, deletedKeys };
  }

  private async removeDeletedRecords(recordKeys: string[], tombstoneKeys: string[]): Promise<void> {
    for (const key of filterByPrefix(recordKeys, CAMERA_PREFIX)) {
      await this.services.snapshotStorage.deleteCameraSnapshots(parseCameraKey(key).cameraId);
    }
    for (const key of [...recordKeys, ...tombstoneKeys]) await this.records.removeRecord(key);
  }
}
