import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/Services";

import { type ActivityState, createActivityStore } from "./activityStore";
import { type CameraState, createCameraStore } from "./cameraStore";
import { Repository } from "./persistence/Repository";
import { createProfileStore, type ProfileState } from "./profileStore";
import { createSettingsStore, resolveSettings, type SettingsState } from "./settingsStore";
import { createStoredDataStore, type StoredDataState } from "./storedDataStore";
import { createToastStore, type ToastState } from "./toastStore";

export interface AppStores {
  profiles: StoreApi<ProfileState>;
  cameras: StoreApi<CameraState>;
  settings: StoreApi<SettingsState>;
  storedData: StoreApi<StoredDataState>;
  activity: StoreApi<ActivityState>;
  toast: StoreApi<ToastState>;
}

/** The stores stay empty and inactive until `storedData`'s `loadStoredData` has run. */
export function createAppStores(services: Services): AppStores {
  const repository = new Repository(services);
  const localeUnit = services.getLocaleTemperatureUnit();

  const toast = createToastStore();
  const activity = createActivityStore();
  const settings = createSettingsStore(repository, localeUnit);
  const profiles = createProfileStore(repository, (profileId) =>
    cameras.setState((state) => ({
      cameras: state.cameras.filter((camera) => camera.controllerId !== profileId),
    })),
  );
  const cameras: StoreApi<CameraState> = createCameraStore(repository, profiles);
  const storedData = createStoredDataStore(repository, (data) => {
    profiles.setState({ profiles: data.profiles });
    cameras.setState({ cameras: data.cameras });
    settings.setState(resolveSettings(data.settings, localeUnit));
    activity.getState().setUnlocked(!settings.getState().settings.appLock);
  });

  return { profiles, cameras, settings, storedData, activity, toast };
}
