import { once } from "es-toolkit/function/once";
import { CameraError } from "./CameraError";

type LoginRequest<Result> = (acceptLogin: () => void) => Promise<Result>;

/**
 * One login at one origin. The channels of a recorder share an account, so opening their tiles must
 * not cost one failed login each.
 */
export class SharedLogin {
  private state: "unknown" | "accepted" | "rejected" = "unknown";
  /** The request that is trying the login. Resolves with its error if the origin was unreachable. */
  private runningAttempt: Promise<CameraError | null> | null = null;

  /**
   * Runs `sendLogin`, one at a time until one calls `acceptLogin`, and never after one has thrown a
   * login rejection.
   */
  async runRequest<Result>(sendLogin: LoginRequest<Result>): Promise<Result> {
    while (this.runningAttempt !== null) {
      // Otherwise the channels of a silent recorder would time out one after another.
      const connectionError = await this.runningAttempt;
      if (connectionError !== null) throw connectionError;
    }
    if (this.state === "rejected") throw new CameraError("loginFailed", "login was rejected for another URL");

    const endAttempt = this.state === "unknown" ? this.startAttempt() : null;
    const acceptLogin = once(() => {
      this.state = "accepted";
      endAttempt?.(null);
    });
    try {
      return await sendLogin(acceptLogin);
    } catch (error) {
      if (error instanceof CameraError && error.isLoginRejection) this.state = "rejected";
      if (error instanceof CameraError && error.code === "unreachable") endAttempt?.(error);
      throw error;
    } finally {
      endAttempt?.(null);
    }
  }

  /** Permits one more attempt. */
  clearRejection(): void {
    if (this.state === "rejected") this.state = "unknown";
  }

  /** Returns the function that ends the attempt. Only its first call has an effect. */
  private startAttempt(): (connectionError: CameraError | null) => void {
    let resolveAttempt: (connectionError: CameraError | null) => void;
    this.runningAttempt = new Promise((resolve) => (resolveAttempt = resolve));
    return once((connectionError: CameraError | null) => {
      this.runningAttempt = null;
      resolveAttempt(connectionError);
    });
  }
}
