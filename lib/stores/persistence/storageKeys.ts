// Identifiers contain only letters, digits, "-" and "_", so "." separates the parts of a key.

export const SETTINGS_KEY = "settings";
export const PROFILE_PREFIX = "profile.";
export const CAMERA_PREFIX = "camera.";

/** The secure store cannot list its entries, so each has an empty marker of the same key in the key-value storage. */
export const SECRET_PREFIX = "secret.";

/** Marks a controller as deleted until all of its data has been removed. */
export const TOMBSTONE_PREFIX = "deleted.";

export function getProfileKey(profileId: string): string {
  return PROFILE_PREFIX + profileId;
}

export function getCameraKey(controllerId: string, cameraId: string): string {
  return `${CAMERA_PREFIX}${controllerId}.${cameraId}`;
}

/** Returns the controller's identifier in a profile, camera or tombstone key. */
export function getControllerId(key: string): string {
  return key.split(".")[1] ?? "";
}

export function getSecretKey(recordKey: string, revision: string): string {
  return `${SECRET_PREFIX}${recordKey}.${revision}`;
}

export function getOwnerRecordKey(secretKey: string): string {
  return secretKey.slice(SECRET_PREFIX.length, secretKey.lastIndexOf("."));
}
