import type { CameraTransport } from "@/lib/camera/CameraTransport";
import type { SnapshotStorage } from "@/lib/camera/SnapshotStorage";
import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import type { TemperatureUnit } from "@/lib/domain/temperature";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CameraServices extends CameraTransport {
  snapshotStorage: SnapshotStorage;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** The app is locked to portrait while `isEnabled` is false. */
  setScreenRotation(isEnabled: boolean): Promise<void>;
}

/** Everything that the app needs from the platform. An entry point supplies it to `App`. */
export interface Services extends CameraServices {
  // Controllers
  createControllerLink: ControllerLinkFactory;

  // Stored data
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;

  // Device
  getLocaleTemperatureUnit(): TemperatureUnit;
}
