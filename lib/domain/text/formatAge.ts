import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { formatCount } from "./formatCount";

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < millisecondsInMinute) return "just now";
  if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
  if (ageMs < millisecondsInDay) return `${Math.floor(ageMs / millisecondsInHour)} h ago`;
  return `${formatCount(Math.floor(ageMs / millisecondsInDay), "day")} ago`;
}
