import { partition } from "es-toolkit/array/partition";
import { uniq } from "es-toolkit/array/uniq";
import type { EntityType, StatusObjectType } from "@/lib/domain/system/controllerObjects";

export type VisibleScreen =
  "dashboard" | "lights" | "scenes" | "climate" | "security" | "cameras" | "audio" | "events" | "details";

export type SummaryObjectType = "area" | "zone" | "thermostat" | "unit";

export type ObjectTaskName =
  | `refresh:${StatusObjectType}`
  | `summary:${SummaryObjectType}`
  | `identify:${StatusObjectType}`
  | `names:${EntityType}`;

export type TaskName =
  | ObjectTaskName
  | "notifications"
  | "recheckAreas"
  | "recheckObjects"
  | "troubles"
  | "favorites"
  | "clock"
  | "events"
  | "nowPlaying";

export const REFRESH_TASKS: readonly TaskName[] = [
  "refresh:area",
  "refresh:zone",
  "refresh:accessPoint",
  "refresh:thermostat",
  "refresh:unit",
  "refresh:audioZone",
  "refresh:sensor",
];

/** Each one sends no request once it has succeeded. */
export const LOAD_TASKS: readonly TaskName[] = [
  "summary:area",
  "summary:zone",
  "summary:thermostat",
  "summary:unit",
  "names:accessPoint",
  "names:thermostat",
  "names:sensor",
  "names:area",
  "names:zone",
  "names:unit",
  "names:scene",
  "names:audioZone",
  "names:audioSource",
];

const TASKS_BY_SCREEN: Record<VisibleScreen, readonly TaskName[]> = {
  dashboard: [],
  // Enumerating the units can take minutes, which the open zones must not wait for.
  lights: ["refresh:unit", "summary:zone", "names:unit"],
  scenes: ["names:scene"],
  climate: ["refresh:thermostat", "summary:thermostat", "names:thermostat", "names:sensor"],
  security: ["summary:zone", "names:accessPoint", "names:zone"],
  cameras: [],
  audio: ["refresh:audioZone", "names:audioZone", "names:audioSource", "nowPlaying"],
  events: ["events"],
  details: ["clock"],
};

/**
 * The arming state, then the statuses already shown, then what the visible screen lacks, then the
 * Dashboard, then the remaining names. Loading can take minutes, so no refresh waits for it.
 */
export function getTaskOrder(visibleScreen: VisibleScreen): TaskName[] {
  const [screenRefreshTasks, screenLoadTasks] = partition(TASKS_BY_SCREEN[visibleScreen], (name) =>
    REFRESH_TASKS.includes(name),
  );
  return uniq<TaskName>([
    "refresh:area",
    "summary:area",
    "notifications",
    "identify:area",
    "identify:zone",
    "recheckObjects",
    ...screenRefreshTasks,
    ...REFRESH_TASKS,
    // This second read finds a change between the first area status and the start of notifications.
    "recheckAreas",
    "troubles",
    ...screenLoadTasks,
    "summary:zone",
    "favorites",
    "summary:thermostat",
    "summary:unit",
    "identify:unit",
    "identify:thermostat",
    ...LOAD_TASKS,
  ]);
}
