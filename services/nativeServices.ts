import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { createSentryCrashReporter } from "./createSentryCrashReporter";
import { nativeAuthenticator } from "./nativeAuthenticator";
import { nativeCameraServices } from "./nativeCameraServices";
import { createNativeControllerLink } from "./nativeControllerLink";
import { nativeScreenPrivacy } from "./nativeScreenPrivacy";
import { nativeKeyValueStorage, nativeSecureStorage } from "./nativeStorage";
import type { Services } from "./Services";

export const nativeServices: Services = {
  ...nativeCameraServices,
  createControllerLink: createNativeControllerLink,
  keyValueStorage: nativeKeyValueStorage,
  secureStorage: nativeSecureStorage,
  authenticator: nativeAuthenticator,
  screenPrivacy: nativeScreenPrivacy,
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  appVersion: Constants.expoConfig?.version ?? "Unknown",
  getLocaleTemperatureUnit: () => (getLocales()[0].temperatureUnit === "fahrenheit" ? "F" : "C"),
};
