import pLimit from "p-limit";

import { CameraError } from "./CameraError";

/**
 * One login at one origin. The channels of a recorder share an account, so opening their tiles must
 * not cost one failed login each.
 */
export class SharedLogin {
  private state: "unknown" | "accepted" | "rejected" = "unknown";
  private readonly runExclusive = pLimit(1);

  /**
   * Runs `sendLogin`, one at a time until the login is accepted, and never after it was rejected.
   * `sendLogin` throws "loginFailed" for a rejection, and resolves with null for an expired nonce.
   */
  async runRequest<Result>(sendLogin: () => Promise<Result | null>): Promise<Result | null> {
    const attempt = await this.runExclusive(async () =>
      this.state === "accepted" ? null : { result: await this.recordOutcome(sendLogin) },
    );
    return attempt === null ? this.recordOutcome(sendLogin) : attempt.result;
  }

  /** Permits one more attempt. */
  clearRejection(): void {
    if (this.state === "rejected") this.state = "unknown";
  }

  private async recordOutcome<Result>(sendLogin: () => Promise<Result | null>): Promise<Result | null> {
    if (this.state === "rejected") throw new CameraError("loginFailed", "login was rejected for another URL");
    try {
      const result = await sendLogin();
      if (result !== null) this.state = "accepted";
      return result;
    } catch (error) {
      if (error instanceof CameraError && error.code === "loginFailed") this.state = "rejected";
      throw error;
    }
  }
}
