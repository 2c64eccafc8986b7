import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import type { TemperatureUnit } from "@/lib/domain/temperature";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app needs from the platform. An entry point supplies it to `App`. */
export interface Services {
  // Controllers
  createControllerLink: ControllerLinkFactory;

  // Stored data
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;

  // Device
  getLocaleTemperatureUnit(): TemperatureUnit;
}
