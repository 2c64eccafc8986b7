import { authenticateAsync } from "expo-local-authentication";
import { Platform } from "react-native";
import { nativeAuthenticator } from "./nativeAuthenticator";

jest.mock("expo-local-authentication", () => ({ authenticateAsync: jest.fn() }));

test("accepts a successful prompt, with the device passcode allowed", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await nativeAuthenticator.authenticate("Unlock")).toBe("authenticated");
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock" });
});

test.each([
  ["passcode_not_set", Platform.select({ ios: "noScreenLock", android: "failed" })],
  ["not_enrolled", Platform.select({ ios: "failed", android: "noScreenLock" })],
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["not_available", "failed"],
  ["lockout", "failed"],
  ["unknown: -1004, User interaction required", "failed"],
])("maps the error %s to %s", async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await nativeAuthenticator.authenticate("Unlock")).toBe(expected);
});
