import { createFakeCameraServices } from "@/dev/cameras/fakeCameraServices";
import { createFakeDeviceServices } from "@/dev/fakes/createFakeDeviceServices";
import { seedStorage, type StorageSeed } from "@/dev/fakes/seedStorage";
import { createAppStores } from "@/lib/stores/appStores";

export const HOUSE = {
  id: "house",
  name: "Maple Street",
  host: "127.0.0.1",
  port: 4369,
  keyHex: "a1".repeat(16),
};
export const CABIN = {
  id: "cabin",
  name: "Lake Cabin",
  host: "127.0.0.2",
  port: 4370,
  keyHex: "b2".repeat(16),
};

export const DRIVEWAY = {
  id: "driveway",
  controllerId: "house",
  name: "Driveway",
  streamUrl: "http://127.0.0.1:8080/snapshot.jpg",
  mode: "snapshot",
  username: "viewer",
  password: "driveway-password",
  loginParameterNames: null,
  refreshSec: 2,
} as const;
export const DOCK = {
  ...DRIVEWAY,
  id: "dock",
  controllerId: "cabin",
  name: "Dock",
  password: "dock-password",
};

export async function createSeededServices(seed: StorageSeed = {}) {
  const services = {
    ...createFakeCameraServices(),
    ...createFakeDeviceServices(),
    createControllerLink: jest.fn(),
  };
  await seedStorage(services, seed);
  return services;
}

/** Equivalent to a launch of the app on the phone that `services` describes. */
export async function startStores(services) {
  const stores = createAppStores(services);
  await stores.storedData.getState().loadStoredData();
  return stores;
}

export function getUserData(stores) {
  return {
    profiles: stores.profiles.getState().profiles,
    cameras: stores.cameras.getState().cameras,
    settings: stores.settings.getState().settings,
  };
}
