import { uniq } from "es-toolkit/array";

import type { EntityType, StatusObjectType } from "@/lib/domain/controllerObjects";

export type VisibleScreen =
  "dashboard" | "lights" | "scenes" | "climate" | "security" | "cameras" | "audio" | "events" | "details";

export type ObjectTaskName =
  `refresh:${StatusObjectType}` | `identify:${StatusObjectType}` | `names:${EntityType}`;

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
  "troubles",
  "refresh:thermostat",
  "refresh:unit",
  "refresh:accessPoint",
  "refresh:audioZone",
  "refresh:sensor",
];

export const NAME_TASKS: readonly TaskName[] = [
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
  // Enumerating the units can take a minute, which the security state must not wait for.
  lights: ["refresh:zone", "troubles", "names:unit", "refresh:unit"],
  scenes: ["names:scene"],
  climate: ["refresh:thermostat", "names:thermostat", "refresh:sensor", "names:sensor"],
  security: ["refresh:zone", "troubles", "refresh:accessPoint", "names:accessPoint", "names:zone"],
  cameras: [],
  audio: ["refresh:audioZone", "names:audioZone", "names:audioSource", "nowPlaying"],
  events: ["events"],
  details: ["clock", "troubles"],
};

/** The arming state, then the visible screen, then the Dashboard, then the remaining names. */
export function getTaskOrder(visibleScreen: VisibleScreen, isReconnect: boolean): TaskName[] {
  // A change between the first area status and the start of notifications is found by a second read.
  // After a reconnect that read yields to the types that are still marked as outdated.
  const earlyRecheck: TaskName[] = isReconnect ? [] : ["recheckAreas"];
  // Outdated rows are disabled, so after a reconnect they precede the rows that are still missing.
  const outdatedRows: TaskName[] = isReconnect && visibleScreen === "lights" ? ["refresh:unit"] : [];
  return uniq<TaskName>([
    "refresh:area",
    "notifications",
    ...earlyRecheck,
    "identify:area",
    "identify:zone",
    "recheckObjects",
    ...outdatedRows,
    ...TASKS_BY_SCREEN[visibleScreen],
    "refresh:zone",
    "troubles",
    "favorites",
    ...REFRESH_TASKS,
    "recheckAreas",
    "identify:unit",
    "identify:thermostat",
    ...NAME_TASKS,
  ]);
}
