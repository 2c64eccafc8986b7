import type { LogEvent } from "@/lib/domain/events/logEvent";
import type { EntityByType, EntityType } from "@/lib/domain/system/controllerObjects";
import type { ControllerClock } from "@/lib/domain/system/controllerTime";
import type { SystemInformation, Trouble } from "@/lib/domain/system/system";
import type { ControllerCommand } from "./ControllerCommand";
import type { ControllerErrorCode } from "./ControllerError";

export interface Connection {
  /** "closed" is deliberate: the app is in the background, locked or on another property. */
  status: "closed" | "connecting" | "connected" | "failed";
  /** The last failure. It stays set during a retry, until a login succeeds. */
  errorCode: ControllerErrorCode | null;
  /** Epoch milliseconds. Null unless an automatic retry is scheduled. */
  nextRetryAt: number | null;
}

export interface Collection<Entity> {
  /** An entity keeps its identity until its content changes. */
  byNumber: Partial<Record<number, Entity>>;
  /** Ascending. Keeps its identity until an entity is added. */
  numbers: number[];
  /** Totals and empty states are true only once this is no longer "loading". */
  loadState: "loading" | "complete" | "refused";
  /** Named objects that are still to be loaded all have a higher number. */
  enumeratedThroughNumber: number;
  /**
   * The Dashboard's share is loaded: every area, every zone that is not ready,
   * every thermostat with a temperature, every unit that is on.
   */
  isSummaryKnown: boolean;
  /** False while the statuses date from an earlier connection, or the controller refuses to refresh them. */
  isCurrent: boolean;
  /** While not `isCurrent`, the time of the statuses in epoch milliseconds. Null when it is unknown. */
  lastCurrentAt: number | null;
}

export type Collections = { [Type in EntityType]: Collection<EntityByType[Type]> };

export interface EventLog {
  /** Newest first, in the controller's order. */
  events: LogEvent[];
  /** The oldest record has been read. */
  isComplete: boolean;
  isLoading: boolean;
  /** The controller refused the last read. */
  isRefused: boolean;
}

export interface SessionState {
  connection: Connection;
  /** Null until the first successful login. */
  systemInformation: SystemInformation | null;
  collections: Collections;
  /** Null until read on the current connection. */
  troubles: Trouble[] | null;
  /** Null until read. */
  clock: ControllerClock | null;
  eventLog: EventLog;
  /** Read only while the Audio tab is visible. */
  nowPlayingBySourceNumber: Partial<Record<number, string>>;
  /** Commands that await confirmation, by `getControlKey`. */
  pendingCommands: Partial<Record<string, ControllerCommand>>;
}

export function createEmptyCollection<Entity>(): Collection<Entity> {
  return {
    byNumber: {},
    numbers: [],
    loadState: "loading",
    enumeratedThroughNumber: 0,
    isSummaryKnown: false,
    isCurrent: false,
    lastCurrentAt: null,
  };
}

export function createInitialSessionState(collections: Collections): SessionState {
  return {
    connection: { status: "closed", errorCode: null, nextRetryAt: null },
    systemInformation: null,
    collections,
    troubles: null,
    clock: null,
    eventLog: { events: [], isComplete: false, isLoading: false, isRefused: false },
    nowPlayingBySourceNumber: {},
    pendingCommands: {},
  };
}

/** Omits the numbers that a name still to be loaded could precede, so that a list only grows at its end. */
export function listEnumeratedNumbers({
  numbers,
  loadState,
  enumeratedThroughNumber,
}: Collection<unknown>): number[] {
  return loadState === "loading" ? numbers.filter((number) => number <= enumeratedThroughNumber) : numbers;
}

export function listEntities<Entity>(collection: Collection<Entity>): Entity[] {
  return collection.numbers
    .map((number) => collection.byNumber[number])
    .filter((entity) => entity !== undefined);
}

export function selectIsConnected(state: SessionState): boolean {
  return state.connection.status === "connected";
}
