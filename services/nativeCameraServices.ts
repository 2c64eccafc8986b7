import { fetch } from "expo/fetch";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { fromByteArray } from "react-native-quick-base64";
import { fileSnapshotStorage } from "./fileSnapshotStorage";
import type { CameraServices } from "./Services";

const KEEP_AWAKE_TAG = "camera";

export const nativeCameraServices: CameraServices = {
  fetchCamera: fetch,
  encodeBase64: fromByteArray,
  snapshotStorage: fileSnapshotStorage,
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  setScreenRotation: (isEnabled) =>
    lockAsync(isEnabled ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
};
