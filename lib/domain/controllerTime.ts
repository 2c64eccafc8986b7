import type { ControllerTime } from "./system";

const DAY_MS = 86_400_000;

// A clock correction can put an older record slightly after a newer one.
const CLOCK_CORRECTION_TOLERANCE_MS = 7 * DAY_MS;

export interface ControllerClock {
  /** Null when the controller's clock was never set. */
  time: ControllerTime | null;
  /** In epoch milliseconds. */
  readAt: number;
}

/** Wall-clock arithmetic uses UTC, which has no daylight saving gap in which a controller time could fall. */
export function convertToWallClockMs({ year, month, day, hour, minute }: ControllerTime): number {
  return Date.UTC(year, month - 1, day, hour, minute);
}

function convertFromWallClockMs(wallClockMs: number): ControllerTime {
  const date = new Date(wallClockMs);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** The controller's time at `nowMs`, or the phone's when the controller's is unknown. */
export function getControllerNow(clock: ControllerClock | null, nowMs: number): ControllerTime {
  if (clock?.time) return convertFromWallClockMs(convertToWallClockMs(clock.time) + nowMs - clock.readAt);
  return convertFromWallClockMs(nowMs - new Date(nowMs).getTimezoneOffset() * 60_000);
}

/** Gives `time` the latest year that does not put it after `newerTime`. A gap above a year is undetectable. */
export function inferYear(time: Omit<ControllerTime, "year">, newerTime: ControllerTime): ControllerTime {
  const latestMs = convertToWallClockMs(newerTime) + CLOCK_CORRECTION_TOLERANCE_MS;
  const candidateYears = [newerTime.year + 1, newerTime.year];
  const year = candidateYears.find(
    (candidate) => convertToWallClockMs({ ...time, year: candidate }) <= latestMs,
  );
  return { ...time, year: year ?? newerTime.year - 1 };
}
