import type { CrashReporter } from "@/services/Services";

export class FakeCrashReporter implements CrashReporter {
  readonly isConfigured = true;
  readonly reportedErrors: unknown[] = [];
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  reportError(error: unknown): void {
    if (this.isEnabled) this.reportedErrors.push(error);
  }
}
