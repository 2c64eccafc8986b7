import { sortBy } from "es-toolkit/array";
import { attemptAsync } from "es-toolkit/util";
import pLimit from "p-limit";
import type { ZodType } from "zod";

import type { Camera } from "@/lib/domain/camera";
import type { ControllerProfile } from "@/lib/domain/profile";
import type { Settings } from "@/lib/domain/settings";
import type { Services } from "@/services/Services";

import { cameraSchema, profileSchema, settingsSchema } from "./recordSchemas";
import { type ReadFailure, RecordStorage, type StoredRecord } from "./RecordStorage";
import {
  CAMERA_PREFIX,
  getCameraKey,
  getControllerId,
  getProfileKey,
  PROFILE_PREFIX,
  SETTINGS_KEY,
  TOMBSTONE_PREFIX,
} from "./storageKeys";

export type StorageServices = Pick<Services, "keyValueStorage" | "secureStorage">;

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
    const [, allKeys] = await attemptAsync(() => this.services.keyValueStorage.getAllKeys());
    const deletedIds = findDeletedControllerIds(allKeys ?? []);
    const keys = (allKeys ?? []).filter((key) => !deletedIds.includes(getControllerId(key)));
    const unreadableRecords: UnreadableRecord[] =
      allKeys === null ? [{ key: null, failure: "unavailable" }] : [];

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
        // Deleting a camera removes only its record, so a stored favorite can outlive it.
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

  /** The tombstone's single write deletes the controller together with its cameras. */
  deleteProfile(profileId: string): Promise<void> {
    return this.commit(this.services.keyValueStorage.setItem(TOMBSTONE_PREFIX + profileId, ""));
  }

  deleteCamera(camera: Camera): Promise<void> {
    return this.commit(this.records.removeRecord(getCameraKey(camera.controllerId, camera.id)));
  }

  /** Never rejects: the tombstones and markers of whatever remains make the next call remove it. */
  async collectGarbage(): Promise<void> {
    await attemptAsync(() => this.removeDeletedControllers());
    await attemptAsync(() => this.records.removeUnreferencedSecrets());
  }

  private commit(write: Promise<void>): Promise<void> {
    return write.finally(() => this.collectGarbage());
  }

  private async removeDeletedControllers(): Promise<void> {
    const keys = await this.services.keyValueStorage.getAllKeys();
    for (const controllerId of findDeletedControllerIds(keys)) {
      const cameraKeys = filterByPrefix(keys, getCameraKey(controllerId, ""));
      for (const key of [getProfileKey(controllerId), ...cameraKeys]) await this.records.removeRecord(key);
      await this.services.keyValueStorage.removeItem(TOMBSTONE_PREFIX + controllerId);
    }
  }
}

function filterByPrefix(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix));
}

function findDeletedControllerIds(keys: readonly string[]): string[] {
  return filterByPrefix(keys, TOMBSTONE_PREFIX).map(getControllerId);
}
