import { Platform } from "react-native";
import { nativeScreenPrivacy } from "./nativeScreenPrivacy";

const mockProtection = { isBlurred: false, isSecure: false };
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: async () => (mockProtection.isBlurred = true),
  disableAppSwitcherProtectionAsync: async () => (mockProtection.isBlurred = false),
  preventScreenCaptureAsync: async () => (mockProtection.isSecure = true),
  allowScreenCaptureAsync: async () => (mockProtection.isSecure = false),
}));

test("blurs the app switcher on iOS and sets the secure flag on Android", async () => {
  await nativeScreenPrivacy.setEnabled(true);

  expect(mockProtection).toEqual({ isBlurred: Platform.OS === "ios", isSecure: Platform.OS === "android" });
});

test("applies the last of two concurrent changes", async () => {
  await Promise.all([nativeScreenPrivacy.setEnabled(true), nativeScreenPrivacy.setEnabled(false)]);

  expect(mockProtection).toEqual({ isBlurred: false, isSecure: false });
});
