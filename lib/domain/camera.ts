export type CameraMode = "mjpeg" | "snapshot";

/** The query parameter names under which a camera takes its login, such as "usr" and "pwd". */
export interface LoginParameterNames {
  username: string;
  password: string;
}

export interface Camera {
  id: string;
  controllerId: string;
  name: string;
  /** Never contains a login. */
  streamUrl: string;
  mode: CameraMode;
  username: string | null;
  password: string | null;
  /** Null when the camera uses HTTP authentication or has no login. */
  loginParameterNames: LoginParameterNames | null;
  /** 1 to 30. */
  refreshSec: number;
}
