import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import pLimit from "p-limit";
import { Platform } from "react-native";
import type { ScreenPrivacy } from "./Services";

const MAXIMUM_BLUR_INTENSITY = 1;
const runExclusive = pLimit(1);

async function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  // Each enabling call adds notification observers, so the earlier ones are removed first.
  await disableAppSwitcherProtectionAsync();
  if (isEnabled) await enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY);
}

/** FLAG_SECURE blanks the app switcher's preview, and also blocks screenshots. */
async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // The library skips a repeated prevent call, although a recreated activity has lost the flag.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}

export const nativeScreenPrivacy: ScreenPrivacy = {
  setEnabled: (isEnabled) =>
    runExclusive(Platform.OS === "ios" ? setAppSwitcherBlur : setSecureWindowFlag, isEnabled),
};
