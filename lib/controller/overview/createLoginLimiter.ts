import { delay } from "es-toolkit/promise/delay";
import pLimit from "p-limit";
import { ControllerError } from "@/lib/controller/ControllerError";
import { CONNECT_TIMEOUT_MS } from "@/lib/controller/ControllerLink";
import type { LoginScheduler } from "@/lib/controller/openLink";

/**
 * Runs at most `concurrency` logins at a time. A connect occupies an Android thread until its
 * timeout even after it is cancelled, so a cancelled login keeps its slot for that long.
 */
export function createLoginLimiter(concurrency: number): LoginScheduler {
  const limit = pLimit(concurrency);
  return (login, signal) =>
    new Promise((resolve, reject) => {
      void limit(async () => {
        if (signal.aborted) return reject(new ControllerError("requestAborted", "The login was cancelled"));
        const timeoutAt = performance.now() + CONNECT_TIMEOUT_MS;
        try {
          resolve(await login());
        } catch (error) {
          reject(error);
          if (signal.aborted) await delay(timeoutAt - performance.now());
        }
      });
    });
}
