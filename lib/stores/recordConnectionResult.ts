import { noop } from "es-toolkit/function/noop";
import type { StoreApi } from "zustand/vanilla";
import type { SystemInformation } from "@/lib/domain/system/system";
import type { ProfileChanges, ProfileState } from "./profileStore";

/** Stores a profile's last connection state. `systemInformation` is null for a failed login. Never rejects. */
export async function recordConnectionResult(
  profiles: StoreApi<ProfileState>,
  profileId: string,
  systemInformation: SystemInformation | null,
): Promise<void> {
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
  await profiles.getState().updateProfile(profileId, changes).catch(noop);
}
