import { delay } from "es-toolkit/promise";
import type { DeviceAuthenticator } from "@/services/Services";

const PROMPT_DELAY_MS = 300;

/** The browser's confirmation dialog stands in for the system prompt. */
export const browserAuthenticator: DeviceAuthenticator = {
  async authenticate(promptMessage) {
    // The dialog blocks rendering, so the lock screen gets time to appear first.
    await delay(PROMPT_DELAY_MS);
    return confirm(`${promptMessage}\n\nOK stands for a recognized face or fingerprint.`)
      ? "authenticated"
      : "cancelled";
  },
};
