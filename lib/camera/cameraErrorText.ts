import type { CameraErrorCode } from "./CameraError";
import { type CameraSource, getCameraLogin } from "./CameraSource";

export interface CameraErrorText {
  title: string;
  cause: string;
}

const CAUSE_BY_CODE: Record<CameraErrorCode, string> = {
  unreachable: "Can’t reach the camera. Check its address and power.",
  stalled: "The camera stopped sending pictures.",
  interrupted: "The connection to the camera dropped.",
  cameraBusy: "The camera is busy. Another viewer may be using it.",
  loginFailed: "Check the username and password.",
  loginUnsupported: "The camera asks for a kind of login that isn’t supported. Set it to Digest or Basic.",
  certificateRejected:
    "This phone doesn’t trust the camera’s certificate. Install a trusted one, or turn off HTTPS on the camera.",
  redirectRefused: "The camera points to another address. Enter that address instead.",
  requestRefused: "The camera has no picture at this address.",
  notAnImage: "The camera did not send a picture. Check the login and the address.",
  formatUnsupported: "This video format isn’t supported. Use the camera’s MJPEG or JPEG address.",
  frameTooLarge: "The picture is larger than 16 MB. Lower the camera’s resolution.",
};

export function describeCameraError(code: CameraErrorCode, source: CameraSource): CameraErrorText {
  const title = code === "loginFailed" ? "Camera login failed" : "No video";
  if (code === "loginFailed" && getCameraLogin(source) === null) {
    return { title, cause: "This camera needs a username and password." };
  }
  // Some Reolink firmware rejects percent escapes in a query login.
  const hasEscapedPassword = source.loginParameterNames !== null && /[^a-z\d]/i.test(source.password ?? "");
  const suggestsPlainPassword = hasEscapedPassword && (code === "loginFailed" || code === "notAnImage");
  const advice = suggestsPlainPassword ? " Some cameras need a password of only letters and digits." : "";
  return { title, cause: CAUSE_BY_CODE[code] + advice };
}
