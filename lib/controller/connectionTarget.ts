import type { ControllerAddress, ControllerProfile } from "@/lib/domain/profile/profile";

export interface ConnectionTarget {
  address: ControllerAddress;
  /** Tried at the same time as `address`. */
  homeAddress: ControllerAddress | null;
  keyHex: string;
}

export function findProfileWithSameKey(
  { id, keyHex }: { id: string | undefined; keyHex: string | null },
  profiles: readonly ControllerProfile[],
): ControllerProfile | undefined {
  return keyHex === null ? undefined : profiles.find((other) => other.id !== id && other.keyHex === keyHex);
}

/**
 * Null when the profile has no key. Two properties can have the same private address, so the key
 * is a controller's only identity there: a profile that shares its key has no usable home address.
 */
export function getConnectionTarget(
  profile: Pick<ControllerProfile, "host" | "port" | "keyHex" | "homeAddress"> & { id: string | undefined },
  profiles: readonly ControllerProfile[],
): ConnectionTarget | null {
  if (profile.keyHex === null) return null;
  return {
    address: { host: profile.host, port: profile.port },
    homeAddress: findProfileWithSameKey(profile, profiles) ? null : profile.homeAddress,
    keyHex: profile.keyHex,
  };
}
