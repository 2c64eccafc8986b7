import { clamp } from "es-toolkit/math/clamp";
import { useCurrentTime } from "./useCurrentTime";

const TICK_INTERVAL_MS = 500;

/** Counts down from the controller's `reportedSeconds`. Returns 0 while `countdownEndsAt` is null. */
export function useRemainingSeconds(countdownEndsAt: number | null, reportedSeconds: number): number {
  const nowMs = useCurrentTime(countdownEndsAt === null ? null : TICK_INTERVAL_MS);
  if (countdownEndsAt === null) return 0;
  return clamp(Math.ceil((countdownEndsAt - nowMs) / 1_000), 0, reportedSeconds);
}
