import type { TemperatureUnit } from "@/lib/domain/climate/temperature";
import { FakeAuthenticator } from "./FakeAuthenticator";
import { FakeCrashReporter } from "./FakeCrashReporter";
import { FakeScreenPrivacy } from "./FakeScreenPrivacy";
import { MemoryStorage } from "./MemoryStorage";

export interface FakeDeviceServices {
  keyValueStorage: MemoryStorage;
  secureStorage: MemoryStorage;
  authenticator: FakeAuthenticator;
  screenPrivacy: FakeScreenPrivacy;
  crashReporter: FakeCrashReporter;
  appVersion: string;
  getLocaleTemperatureUnit(): TemperatureUnit;
}

/** Creates the stored data and device members of `Services`. */
export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    keyValueStorage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    authenticator: new FakeAuthenticator(),
    screenPrivacy: new FakeScreenPrivacy(),
    crashReporter: new FakeCrashReporter(),
    appVersion: "1.0.0",
    getLocaleTemperatureUnit: () => "F",
  };
}
