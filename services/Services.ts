import type { CameraTransport } from "@/lib/camera/CameraTransport";
import type { SnapshotStorage } from "@/lib/camera/SnapshotStorage";
import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import type { TemperatureUnit } from "@/lib/domain/climate/temperature";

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

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** "noScreenLock": the phone has no passcode, pattern or biometrics to ask for. */
export type AuthenticationResult = "authenticated" | "cancelled" | "failed" | "noScreenLock";

export interface DeviceAuthenticator {
  /** Shows the system's prompt for biometrics or the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface CrashReporter {
  /** False in a build without a DSN, which never reports. */
  readonly isConfigured: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  reportError(error: unknown): void;
}

/** Everything that the app needs from the platform. An entry point supplies it to `App`. */
export interface Services extends CameraServices {
  // Controllers
  createControllerLink: ControllerLinkFactory;

  // Stored data
  keyValueStorage: ListableStorage;
  secureStorage: KeyValueStorage;

  // Device
  authenticator: DeviceAuthenticator;
  screenPrivacy: ScreenPrivacy;
  crashReporter: CrashReporter;
  appVersion: string;
  getLocaleTemperatureUnit(): TemperatureUnit;
}
