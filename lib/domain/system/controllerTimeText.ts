import { millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { formatDuration } from "@/lib/domain/text/formatDuration";
import { convertToWallClockMs, getDayIndex } from "./controllerTime";
import type { ControllerTime } from "./system";

// Both clocks are compared in whole minutes, which can differ by this much at the same instant.
const CLOCK_ROUNDING_MINUTES = 1;

/** The formatter reads the wall clock as UTC, so the phone's time zone never applies. */
function createFormatter(options: Intl.DateTimeFormatOptions): (time: ControllerTime) => string {
  const dateTimeFormat = new Intl.DateTimeFormat("en-US", { ...options, timeZone: "UTC" });
  return (time) => dateTimeFormat.format(convertToWallClockMs(time));
}

export const formatTimeOfDay = createFormatter({ hour: "numeric", minute: "2-digit" });
export const formatMonthAndDay = createFormatter({ month: "long", day: "numeric" });
export const formatDateWithYear = createFormatter({ month: "long", day: "numeric", year: "numeric" });
const formatWeekdayAndDate = createFormatter({ weekday: "long", month: "long", day: "numeric" });

/** `controllerNow` is null when the controller's date is unknown, and with it "today", the year and the weekday. */
export function formatDay(time: ControllerTime, controllerNow: ControllerTime | null): string {
  if (controllerNow === null) return formatMonthAndDay(time);
  const ageDays = getDayIndex(controllerNow) - getDayIndex(time);
  if (ageDays === 0) return "Today";
  if (ageDays === 1) return "Yesterday";
  return time.year === controllerNow.year ? formatWeekdayAndDate(time) : formatDateWithYear(time);
}

function formatOffset(minuteCount: number): string {
  const dayCount = minuteCount / minutesInDay;
  return dayCount >= 2 ? `${Math.round(dayCount)} days` : formatDuration(minuteCount * 60);
}

export function describeClockOffset(controllerTime: ControllerTime, phoneTime: ControllerTime): string {
  const offsetMinutes =
    (convertToWallClockMs(controllerTime) - convertToWallClockMs(phoneTime)) / millisecondsInMinute;
  if (Math.abs(offsetMinutes) <= CLOCK_ROUNDING_MINUTES) return "Same as this phone";
  return `${formatOffset(Math.abs(offsetMinutes))} ${offsetMinutes > 0 ? "ahead of" : "behind"} this phone`;
}
