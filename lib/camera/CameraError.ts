export type CameraErrorCode =
  /** The connection failed, or no response header arrived in time. */
  | "unreachable"
  /** The response stayed open without delivering a frame. */
  | "stalled"
  /** The response failed or ended where another frame was expected. */
  | "interrupted"
  /** Status 429 or 5xx. */
  | "cameraBusy"
  | "loginFailed"
  | "loginUnsupported"
  | "certificateRejected"
  /** A redirect loop, or a redirect to an origin that needs the login and must not receive it. */
  | "redirectRefused"
  /** Any other status outside 2xx. */
  | "requestRefused"
  /** A 2xx response without a JPEG, which is how some cameras reject a login. */
  | "notAnImage"
  | "formatUnsupported"
  | "frameTooLarge";

const TRANSIENT_CODES: CameraErrorCode[] = ["unreachable", "stalled", "interrupted", "cameraBusy"];

/** Never contains a URL, a login or the platform's error message, which can quote the URL. */
export class CameraError extends Error {
  override readonly name = "CameraError";

  constructor(
    readonly code: CameraErrorCode,
    message: string,
    readonly isLoginRejection = code === "loginFailed",
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}
