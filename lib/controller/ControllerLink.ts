import type { EventRecord } from "@/lib/domain/events/eventRecord";
import type { ControllerAddress } from "@/lib/domain/profile/profile";
import type {
  ObjectType,
  PropertiesByType,
  StatusByType,
  StatusObjectType,
} from "@/lib/domain/system/controllerObjects";
import type { ClockTime, SystemInformation, Trouble } from "@/lib/domain/system/system";
import type { ControllerCommand } from "./ControllerCommand";
import type { ControllerError } from "./ControllerError";

export const CONNECT_TIMEOUT_MS = 10_000;
export const REPLY_TIMEOUT_MS = 10_000;

export type StatusUpdate = {
  [Type in StatusObjectType]: { objectType: Type; statuses: StatusByType[Type][]; isUnsolicited: boolean };
}[StatusObjectType];

export interface ControllerLinkListener {
  /**
   * Receives every status, whether from a notification, a status reply or a properties reply.
   * It is called synchronously in arrival order, before the request's promise settles. A promise
   * continuation could run after a later notification, so this is the only source to store.
   */
  onStatus(update: StatusUpdate): void;
  /** The controller announced that a trouble began or ended. */
  onTroublesChanged(): void;
  /** Called at most once, after a successful login, and never after `close`. */
  onDisconnect(error: ControllerError): void;
}

export interface ControllerLinkOptions extends ControllerAddress {
  keyHex: string;
  listener: ControllerLinkListener;
}

/** "newest" needs no record number. "older" and "newer" are the neighbors of `eventNumber`. */
export type EventCursor = { direction: "newest" } | { direction: "older" | "newer"; eventNumber: number };

export interface AudioMetadataField {
  /** Changes when the metadata changes. */
  revision: number;
  /** 1 to 6. */
  position: number;
  text: string;
}

/**
 * One session with one controller; it is not reused after it ends.
 *
 * After `login`, each method costs one round trip unless it says otherwise. Requests are written
 * in call order, one at a time. A request without a reply after `REPLY_TIMEOUT_MS` ends the session.
 * No promise resolves after the session has ended, even if its reply arrived just before.
 * Promises reject with `ControllerError`, or with `RangeError` for an invalid argument, which is never sent.
 */
export interface ControllerLink {
  /** Connects, completes the handshake and reads the system information within `CONNECT_TIMEOUT_MS`. */
  login(): Promise<SystemInformation>;
  enableNotifications(): Promise<void>;

  /** The highest object number of the model. Sends a request only for an unknown model, and only once. */
  getCapacity(objectType: "area" | "zone" | "unit" | "thermostat"): Promise<number>;
  /** Null when no such object exists. */
  requestProperties<Type extends ObjectType>(
    objectType: Type,
    number: number,
  ): Promise<PropertiesByType[Type] | null>;
  /** The first named object above `afterNumber` (0 to start), or null when there is none. */
  requestNextNamedProperties<Type extends ObjectType>(
    objectType: Type,
    afterNumber: number,
  ): Promise<PropertiesByType[Type] | null>;

  /** The largest range that one `requestStatus` call covers. */
  getStatusRangeSize(objectType: StatusObjectType): number;
  /**
   * Requests `firstNumber` to `lastNumber` inclusive, or as long a prefix as one reply holds, and resolves
   * with the last number covered.
   */
  requestStatus(objectType: StatusObjectType, firstNumber: number, lastNumber: number): Promise<number>;

  /** The burglary and 24-hour zones that are not secure, named or not, ascending. */
  requestNotReadyZoneNumbers(): Promise<number[]>;
  /** Each active trouble once. */
  requestTroubles(): Promise<Trouble[]>;
  /** Null when the clock was never set. */
  requestClock(): Promise<ClockTime | null>;
  /** One record of the event log, or null past either end. */
  requestEventRecord(cursor: EventCursor): Promise<EventRecord | null>;
  /** The field that follows `position` (0 to start), or null when there is none. Can cost two round trips. */
  requestAudioMetadata(sourceNumber: number, position: number): Promise<AudioMetadataField | null>;

  /** Resolves with the code number for a `SecurityCommand`, or null when the controller rejects the 4 digits. */
  validateUserCode(areaNumber: number, userCode: string, signal: AbortSignal): Promise<number | null>;
  /** Resolves on acknowledgement. If `signal` aborts before the command is written, it is never written. */
  sendCommand(command: ControllerCommand, signal: AbortSignal): Promise<void>;

  /** Ends the session or the login at once, and rejects every unsettled promise. Safe to call again. */
  close(): void;
}

export type ControllerLinkFactory = (options: ControllerLinkOptions) => ControllerLink;
