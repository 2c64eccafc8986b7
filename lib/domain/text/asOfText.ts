import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

/** Dates a status that is no longer current. Both times are in epoch milliseconds. */
export function getAsOfText(lastContactAt: number | null, nowMs: number): string {
  if (lastContactAt === null) return "Not up to date";
  return `As of ${format(lastContactAt, isSameDay(lastContactAt, nowMs) ? "h:mm a" : "MMM d, h:mm a")}`;
}
