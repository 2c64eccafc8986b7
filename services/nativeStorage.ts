import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import type { KeyValueStorage, ListableStorage } from "./Services";

const SECURE_STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const nativeKeyValueStorage: ListableStorage = AsyncStorage;

export const nativeSecureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, SECURE_STORE_OPTIONS),
};
