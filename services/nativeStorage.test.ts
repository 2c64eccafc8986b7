import { setItemAsync } from "expo-secure-store";
import { nativeSecureStorage } from "./nativeStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
}));

test("writes secrets that never move to another device", async () => {
  await nativeSecureStorage.setItem("secret.profile.a.b", "value");

  expect(setItemAsync).toHaveBeenCalledWith("secret.profile.a.b", "value", {
    keychainAccessible: "thisDeviceOnly",
  });
});
