import { nanoid } from "nanoid/non-secure";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Repository } from "./persistence/Repository";
import { getProfileKey } from "./persistence/storageKeys";

export type ProfileDetails = Pick<ControllerProfile, "name" | "host" | "port" | "keyHex" | "homeAddress">;
export type ProfileChanges = Partial<Omit<ControllerProfile, "id">>;

/** Each action rejects when its write fails, and changes the state only after the write. */
export interface ProfileState {
  /** In order of creation. */
  profiles: ControllerProfile[];
  createProfile(details: ProfileDetails): Promise<ControllerProfile>;
  /**
   * Pass a function when the changes depend on the profile: it receives the result of all earlier updates.
   * Does nothing for a deleted profile.
   */
  updateProfile(
    profileId: string,
    changes: ProfileChanges | ((profile: ControllerProfile) => ProfileChanges),
  ): Promise<void>;
  /** Also deletes the controller's cameras, secrets and snapshots. */
  deleteProfile(profileId: string): Promise<void>;
}

export function buildProfile(id: string, details: ProfileDetails): ControllerProfile {
  return {
    firmwareVersion: null,
    lastConnectedAt: null,
    lastState: "never",
    favorites: [],
    hiddenUnitNumbers: [],
    unitKindOverrides: {},
    ...details,
    id,
  };
}

export function createProfileStore(
  repository: Repository,
  onProfileDeleted: (profileId: string) => void,
): StoreApi<ProfileState> {
  return createStore<ProfileState>((set, get) => ({
    profiles: [],

    createProfile: (details) =>
      repository.runExclusive(async () => {
        const profile = buildProfile(nanoid(), details);
        await repository.writeProfile(profile);
        set({ profiles: [...get().profiles, profile] });
        return profile;
      }),

    updateProfile: (profileId, changes) =>
      repository.runExclusive(async () => {
        const current = get().profiles.find(({ id }) => id === profileId);
        if (current === undefined) return;
        const updated = { ...current, ...(typeof changes === "function" ? changes(current) : changes) };
        await repository.writeProfile(updated);
        set({ profiles: get().profiles.map((profile) => (profile === current ? updated : profile)) });
      }),

    deleteProfile: (profileId) =>
      repository.runExclusive(async () => {
        await repository.deleteRecord(getProfileKey(profileId));
        set({ profiles: get().profiles.filter(({ id }) => id !== profileId) });
        onProfileDeleted(profileId);
      }),
  }));
}
