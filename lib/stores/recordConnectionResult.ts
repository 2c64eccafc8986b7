import { noop } from "es-toolkit/function";
import type { StoreApi } from "zustand/vanilla";

import type { SystemInformation } from "@/lib/domain/system";

import type { ProfileChanges, ProfileState } from "./profileStore";

/** Stores a profile's last connection state. `systemInformation` is null for a failed login. */
export function recordConnectionResult(
  profiles: StoreApi<ProfileState>,
  profileId: string,
  systemInformation: SystemInformation | null,
): void {
  const profile = profiles.getState().profiles.find(({ id }) => id === profileId);
  if (systemInformation === null && profile?.lastState === "failed") return;

  const changes: ProfileChanges = systemInformation
    ? {
        lastState: "ok",
        lastConnectedAt: new Date().toISOString(),
        firmwareVersion: systemInformation.firmware.version,
      }
    : { lastState: "failed" };
  // The user entered none of this, and the next connection writes it again.
  profiles.getState().updateProfile(profileId, changes).catch(noop);
}
