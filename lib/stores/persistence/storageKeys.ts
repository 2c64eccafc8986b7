// Identifiers contain only letters, digits, "-" and "_", so "." separates the parts of a key.

export const SETTINGS_KEY = "settings";
export const PROFILE_PREFIX = "profile.";
export const CAMERA_PREFIX = "camera.";

/** The secure store cannot list its entries, so each has an empty marker of the same key in the key-value storage. */
export const SECRET_PREFIX = "secret.";

/** Followed by a profile or camera key. Marks that record as deleted until all of its data has been removed. */
export const TOMBSTONE_PREFIX = "deleted.";

export function getProfileKey(profileId: string): string {
  return PROFILE_PREFIX + profileId;
}

export function getCameraKey(controllerId: string, cameraId: string): string {
  return `${CAMERA_PREFIX}${controllerId}.${cameraId}`;
}

export function parseCameraKey(cameraKey: string): { controllerId: string; cameraId: string } {
  const [controllerId = "", cameraId = ""] = cameraKey.slice(CAMERA_PREFIX.length).split(".");
  return { controllerId, cameraId };
}

export function getSecretKey(recordKey: string, revision: string): string {
  return `${SECRET_PREFIX}${recordKey}.${revision}`;
}

export function getOwnerRecordKey(secretKey: string): string {
  return secretKey.slice(SECRET_PREFIX.length, secretKey.lastIndexOf("."));
}

export function filterByPrefix(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix));
}

/** A profile's tombstone also deletes its cameras. */
export function isRecordDeleted(recordKey: string, allKeys: ReadonlySet<string>): boolean {
  if (allKeys.has(TOMBSTONE_PREFIX + recordKey)) return true;
  if (!recordKey.startsWith(CAMERA_PREFIX)) return false;
  return allKeys.has(TOMBSTONE_PREFIX + getProfileKey(parseCameraKey(recordKey).controllerId));
}
