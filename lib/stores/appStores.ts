import type { StoreApi } from "zustand/vanilla";
import { CameraFeedRegistry } from "@/lib/camera/CameraFeedRegistry";
import type { Services } from "@/services/Services";
import { type ActivityState, createActivityStore } from "./activityStore";
import { type AppLockState, createAppLockStore } from "./appLockStore";
import { type CameraState, createCameraStore } from "./cameraStore";
import { Overview } from "./Overview";
import { Repository } from "./persistence/Repository";
import { createProfileStore, type ProfileState } from "./profileStore";
import { SessionRegistry } from "./SessionRegistry";
import { createSettingsStore, resolveSettings, type SettingsState } from "./settingsStore";
import { createStoredDataStore, type StoredDataState } from "./storedDataStore";
import { subscribeToPrivacySettings } from "./subscribeToPrivacySettings";
import { createToastStore, type ToastState } from "./toastStore";

export interface AppStores {
  profiles: StoreApi<ProfileState>;
  cameras: StoreApi<CameraState>;
  settings: StoreApi<SettingsState>;
  storedData: StoreApi<StoredDataState>;
  activity: StoreApi<ActivityState>;
  appLock: StoreApi<AppLockState>;
  toast: StoreApi<ToastState>;
  sessions: SessionRegistry;
  overview: Overview;
  cameraFeeds: CameraFeedRegistry;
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
  const appLock = createAppLockStore({ authenticator: services.authenticator, activity, settings, toast });
  const storedData = createStoredDataStore(repository, settings, (data) => {
    profiles.setState({ profiles: data.profiles });
    cameras.setState({ cameras: data.cameras });
    settings.setState(resolveSettings(data.settings, localeUnit));
    appLock.getState().applyLoadedSettings();
  });

  subscribeToPrivacySettings(settings, services);
  // The iOS keychain refuses reads while the phone is locked, as when the system launches the app in advance.
  activity.subscribe((state, previous) => {
    const { unreadableRecords, loadStoredData } = storedData.getState();
    const canRetry = unreadableRecords.some(({ failure }) => failure === "unavailable");
    if (canRetry && state.isInForeground && !previous.isInForeground) void loadStoredData();
  });

  const sessions = new SessionRegistry(services, profiles, activity);
  const overview = new Overview(services, profiles, activity, sessions.store);

  const cameraFeeds = new CameraFeedRegistry(services);
  cameraFeeds.setSuspended(!activity.getState().isActive);
  activity.subscribe(({ isActive }) => cameraFeeds.setSuspended(!isActive));
  cameras.subscribe((state) => cameraFeeds.removeUnusedFeeds(state.cameras));

  return {
    sessions,
    overview,
    cameraFeeds,
    profiles,
    cameras,
    settings,
    storedData,
    activity,
    appLock,
    toast,
  };
}
