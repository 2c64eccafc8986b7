import type { ScreenPrivacy } from "@/services/Services";

export class FakeScreenPrivacy implements ScreenPrivacy {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
