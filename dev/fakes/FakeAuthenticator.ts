import type { AuthenticationResult, DeviceAuthenticator } from "@/services/Services";

export class FakeAuthenticator implements DeviceAuthenticator {
  /** The outcome of each prompt. */
  result: AuthenticationResult = "authenticated";
  promptCount = 0;

  async authenticate(): Promise<AuthenticationResult> {
    this.promptCount += 1;
    return this.result;
  }
}
