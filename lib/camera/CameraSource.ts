import type { Camera } from "@/lib/domain/camera";

/** The fields of a camera that determine its requests. */
export type CameraSource = Pick<
  Camera,
  "streamUrl" | "username" | "password" | "loginParameterNames" | "refreshSec"
>;

export interface CameraLogin {
  username: string;
  password: string;
}

export function getCameraLogin({ username, password }: CameraSource): CameraLogin | null {
  if (username === null && password === null) return null;
  return { username: username ?? "", password: password ?? "" };
}

/** Equal for two sources that make the same requests. Contains the password. */
export function getSourceKey(source: CameraSource): string {
  const { streamUrl, username, password, loginParameterNames: names, refreshSec } = source;
  return JSON.stringify([streamUrl, username, password, names?.username, names?.password, refreshSec]);
}
