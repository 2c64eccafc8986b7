import { millisecondsInDay } from "date-fns/constants";
import { range } from "es-toolkit/math/range";
import type { ClockTime, ControllerTime } from "./system";

const LEAP_YEAR_INTERVAL = 4;

// A clock correction can put an older record slightly after a newer one.
const CLOCK_CORRECTION_TOLERANCE_MS = 7 * millisecondsInDay;

export interface ControllerClock {
  /** Null when the controller's clock was never set, or the request was refused. */
  time: ClockTime | null;
  /** In epoch milliseconds. */
  readAt: number;
  isRefused: boolean;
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

export function getPhoneTime(nowMs: number): ControllerTime {
  return convertFromWallClockMs(nowMs - new Date(nowMs).getTimezoneOffset() * 60_000);
}

/** The controller's time at `nowMs`, or null when its clock is unread or not set. */
export function getControllerNow(clock: ControllerClock | null, nowMs: number): ControllerTime | null {
  if (!clock?.time) return null;
  const elapsedMs = Math.max(0, nowMs - clock.readAt);
  return convertFromWallClockMs(convertToWallClockMs(clock.time) + clock.time.second * 1_000 + elapsedMs);
}

/**
 * Gives `time` the latest year that has its date and does not put it after `newerTime`.
 * A gap above a year is undetectable.
 */
export function inferYear(time: Omit<ControllerTime, "year">, newerTime: ControllerTime): ControllerTime {
  const latestMs = convertToWallClockMs(newerTime) + CLOCK_CORRECTION_TOLERANCE_MS;
  const year = range(newerTime.year + 1, newerTime.year - LEAP_YEAR_INTERVAL - 1, -1).find((candidate) => {
    const wallClockMs = convertToWallClockMs({ ...time, year: candidate });
    return wallClockMs <= latestMs && convertFromWallClockMs(wallClockMs).day === time.day;
  });
  return { ...time, year: year ?? newerTime.year };
}

/** Counts calendar days since 1970-01-01. */
export function getDayIndex(time: ControllerTime): number {
  return Math.floor(convertToWallClockMs(time) / millisecondsInDay);
}
