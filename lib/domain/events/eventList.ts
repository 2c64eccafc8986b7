import { getDayIndex } from "@/lib/domain/system/controllerTime";
import { matchesSearch } from "@/lib/domain/text/search";
import type { EventType } from "./describeEvent";
import type { LogEvent } from "./logEvent";

export type EventFilter = "all" | Exclude<EventType, "other">;

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  security: "Security",
  access: "Access",
  arm: "Arm/disarm",
  other: "Other",
};

export function filterEvents(events: LogEvent[], filter: EventFilter, searchText: string): LogEvent[] {
  return events.filter(
    (event) => (filter === "all" || event.type === filter) && matchesSearch(event.text, searchText),
  );
}

/** Splits `events` wherever the day changes, keeping their order. Records without a time group together. */
export function groupEventsByDay(events: LogEvent[]): LogEvent[][] {
  const groups: LogEvent[][] = [];
  let previousDayIndex: number | null | undefined;
  for (const event of events) {
    const dayIndex = event.timestamp && getDayIndex(event.timestamp);
    if (dayIndex !== previousDayIndex) groups.push([]);
    groups.at(-1)?.push(event);
    previousDayIndex = dayIndex;
  }
  return groups;
}
