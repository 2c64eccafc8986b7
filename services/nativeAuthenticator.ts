import { authenticateAsync, type LocalAuthenticationError } from "expo-local-authentication";
import { Platform } from "react-native";
import type { DeviceAuthenticator } from "./Services";

// getEnrolledLevelAsync cannot replace this: on iOS it also reports NONE for unrelated errors, which would
// open the app. "not_enrolled" means no screen lock on Android, but only no biometrics on iOS.
const NO_SCREEN_LOCK_ERROR: LocalAuthenticationError =
  Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled";
const CANCELLATION_ERRORS: LocalAuthenticationError[] = ["user_cancel", "system_cancel", "app_cancel"];

export const nativeAuthenticator: DeviceAuthenticator = {
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return "authenticated";
    if (result.error === NO_SCREEN_LOCK_ERROR) return "noScreenLock";
    return CANCELLATION_ERRORS.includes(result.error) ? "cancelled" : "failed";
  },
};
