import { nanoid } from "nanoid/non-secure";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Camera } from "@/lib/domain/camera";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Repository } from "./persistence/Repository";
import { getCameraKey } from "./persistence/storageKeys";
import type { ProfileState } from "./profileStore";

/** Each action rejects when its write fails, and changes the state only after the write. */
export interface CameraState {
  /** The cameras of all controllers, in order of creation. */
  cameras: Camera[];
  createCamera(details: Omit<Camera, "id">): Promise<Camera>;
  /** Does nothing for a deleted camera. */
  updateCamera(cameraId: string, changes: Partial<Omit<Camera, "id" | "controllerId">>): Promise<void>;
  /** Also deletes the camera's password and snapshots, and removes it from its controller's favorites. */
  deleteCamera(cameraId: string): Promise<void>;
}

function removeCameraFavorite(profile: ControllerProfile, camera: Camera): ControllerProfile {
  if (profile.id !== camera.controllerId) return profile;
  const favorites = profile.favorites.filter(
    (favorite) => favorite.objectType !== "camera" || favorite.cameraId !== camera.id,
  );
  return { ...profile, favorites };
}

export function createCameraStore(
  repository: Repository,
  profileStore: StoreApi<ProfileState>,
): StoreApi<CameraState> {
  return createStore<CameraState>((set, get) => ({
    cameras: [],

    createCamera: (details) =>
      repository.runExclusive(async () => {
        if (!profileStore.getState().profiles.some(({ id }) => id === details.controllerId)) {
          throw new Error(`controllerId=${details.controllerId}; expected the id of a stored profile`);
        }
        const camera = { ...details, id: nanoid() };
        await repository.writeCamera(camera);
        set({ cameras: [...get().cameras, camera] });
        return camera;
      }),

    updateCamera: (cameraId, changes) =>
      repository.runExclusive(async () => {
        const current = get().cameras.find(({ id }) => id === cameraId);
        if (current === undefined) return;
        const updated = { ...current, ...changes };
        await repository.writeCamera(updated);
        set({ cameras: get().cameras.map((camera) => (camera === current ? updated : camera)) });
      }),

    deleteCamera: (cameraId) =>
      repository.runExclusive(async () => {
        const camera = get().cameras.find(({ id }) => id === cameraId);
        if (camera === undefined) return;
        await repository.deleteRecord(getCameraKey(camera.controllerId, cameraId));
        profileStore.setState(({ profiles }) => ({
          profiles: profiles.map((profile) => removeCameraFavorite(profile, camera)),
        }));
        set({ cameras: get().cameras.filter(({ id }) => id !== cameraId) });
      }),
  }));
}
