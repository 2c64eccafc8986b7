import { hexToBytes } from "@noble/hashes/utils.js";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import { ControllerError } from "@/lib/controller/ControllerError";
import {
  type AudioMetadataField,
  CONNECT_TIMEOUT_MS,
  type ControllerLink,
  type ControllerLinkListener,
  type ControllerLinkOptions,
  type EventCursor,
} from "@/lib/controller/ControllerLink";
import type { EventRecord } from "@/lib/domain/events/eventRecord";
import type { ObjectType, PropertiesByType, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { ClockTime, SystemInformation, Trouble } from "@/lib/domain/system/system";
import { requestNextMetadataField } from "./audioMetadata";
import { createCommandQuery } from "./command";
import { Connection } from "./Connection";
import { createEventRecordQuery } from "./eventLog";
import { convertToLoginError } from "./loginErrors";
import type { Message } from "./message";
import type { CapacityObjectType, Model } from "./models";
import { createCapacityQuery, createPropertiesQuery, type PropertiesSelector } from "./properties";
import { mapQueryResult, type Query } from "./query";
import { MAX_UINT16, requireInteger, requireObjectNumber } from "./range";
import { createStatusQuery, decodeStatusNotification, getMaxRecordCount } from "./status";
import {
  CLOCK_QUERY,
  ENABLE_NOTIFICATIONS_QUERY,
  isTroubleNotification,
  NOT_READY_ZONES_QUERY,
  SYSTEM_INFORMATION_QUERY,
  TROUBLES_QUERY,
} from "./system";
import type { Transport } from "./transport";
import { createCodeValidationQuery } from "./userCode";

export class OmniLink implements ControllerLink {
  private readonly connection: Connection;
  /** Null after `close`. */
  private listener: ControllerLinkListener | null;
  private hasStartedLogin = false;
  /** Null until the login succeeds. */
  private model: Model | null = null;
  private readonly requestedCapacities = new Map<CapacityObjectType, Promise<number>>();

  constructor(
    transport: Transport,
    private readonly options: ControllerLinkOptions,
  ) {
    this.listener = options.listener;
    this.connection = new Connection(transport, {
      onNotification: (message) => this.handleNotification(message),
      onEnd: (error) => {
        if (this.model !== null) this.notify((listener) => listener.onDisconnect(error));
      },
    });
  }

  async login(): Promise<SystemInformation> {
    const { host, port, keyHex } = this.options;
    if (!/^[0-9a-f]{32}$/i.test(keyHex))
      throw new RangeError("keyHex is invalid; expected 32 hexadecimal digits");
    if (this.hasStartedLogin) throw new ControllerError("connectionLost", "A link supports only one login");
    this.hasStartedLogin = true;

    const timeout = setTimeout(() => {
      this.connection.end(new ControllerError("unreachable", `No login within ${CONNECT_TIMEOUT_MS} ms`));
    }, CONNECT_TIMEOUT_MS);
    try {
      await this.connection.open({ host, port }, hexToBytes(keyHex));
      const { model, firmware } = await this.connection.send(SYSTEM_INFORMATION_QUERY);
      this.connection.throwIfEnded();
      this.model = model;
      return { modelName: model.name, family: model.family, firmware };
    } catch (error) {
      const loginError = convertToLoginError(error);
      this.connection.end(loginError);
      throw loginError;
    } finally {
      clearTimeout(timeout);
    }
  }

  enableNotifications(): Promise<void> {
    return this.send(() => ENABLE_NOTIFICATIONS_QUERY);
  }

  async getCapacity(objectType: CapacityObjectType): Promise<number> {
    const knownCapacity = this.model?.capacities?.[objectType] ?? this.requestedCapacities.get(objectType);
    if (knownCapacity !== undefined) return knownCapacity;
    const capacity = this.send(() => createCapacityQuery(objectType));
    this.requestedCapacities.set(objectType, capacity);
    capacity.catch(() => this.requestedCapacities.delete(objectType));
    return capacity;
  }

  async requestProperties<Type extends ObjectType>(
    objectType: Type,
    number: number,
  ): Promise<PropertiesByType[Type] | null> {
    return this.sendPropertiesQuery(objectType, "exact", requireObjectNumber("number", number));
  }

  async requestNextNamedProperties<Type extends ObjectType>(
    objectType: Type,
    afterNumber: number,
  ): Promise<PropertiesByType[Type] | null> {
    return this.sendPropertiesQuery(
      objectType,
      "nextNamed",
      requireInteger("afterNumber", afterNumber, 0, MAX_UINT16),
    );
  }

  getStatusRangeSize(objectType: StatusObjectType): number {
    return getMaxRecordCount(objectType);
  }

  async requestStatus(
    objectType: StatusObjectType,
    firstNumber: number,
    lastNumber: number,
  ): Promise<number> {
    requireObjectNumber("firstNumber", firstNumber);
    requireInteger("lastNumber", lastNumber, firstNumber, MAX_UINT16);
    const objectCount = Math.min(lastNumber - firstNumber + 1, this.getStatusRangeSize(objectType));
    return this.send(({ family }) =>
      mapQueryResult(
        createStatusQuery(objectType, firstNumber, firstNumber + objectCount - 1, family),
        (update) => {
          this.notify((listener) => listener.onStatus(update));
          return Math.max(...update.statuses.map(({ number }) => number));
        },
      ),
    );
  }

  requestNotReadyZoneNumbers(): Promise<number[]> {
    return this.send(() => NOT_READY_ZONES_QUERY);
  }

  requestTroubles(): Promise<Trouble[]> {
    return this.send(() => TROUBLES_QUERY);
  }

  requestClock(): Promise<ClockTime | null> {
    return this.send(() => CLOCK_QUERY);
  }

  requestEventRecord(cursor: EventCursor): Promise<EventRecord | null> {
    return this.send(({ family }) => createEventRecordQuery(cursor, family));
  }

  requestAudioMetadata(sourceNumber: number, position: number): Promise<AudioMetadataField | null> {
    return requestNextMetadataField(sourceNumber, position, (query) => this.send(() => query));
  }

  validateUserCode(areaNumber: number, userCode: string, signal: AbortSignal): Promise<number | null> {
    return this.send(() => createCodeValidationQuery(areaNumber, userCode), signal);
  }

  sendCommand(command: ControllerCommand, signal: AbortSignal): Promise<void> {
    return this.send(({ family }) => createCommandQuery(command, family), signal);
  }

  close(): void {
    this.listener = null;
    this.connection.end(new ControllerError("connectionLost", "The link was closed"));
  }

  /** An exception of `createQuery`, such as a `RangeError`, becomes the rejection. */
  private async send<Result>(
    createQuery: (model: Model) => Query<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    if (this.model === null) throw new ControllerError("connectionLost", "The link is not logged in");
    // One chunk can hold the reply and the end of the session, which the caller has then already handled.
    return this.connection
      .send(createQuery(this.model), signal)
      .finally(() => this.connection.throwIfEnded());
  }

  private sendPropertiesQuery<Type extends ObjectType>(
    objectType: Type,
    selector: PropertiesSelector,
    number: number,
  ): Promise<PropertiesByType[Type] | null> {
    return this.send(({ family }) =>
      mapQueryResult(createPropertiesQuery(objectType, selector, number, family), (reply) => {
        const update = reply?.update;
        if (update) this.notify((listener) => listener.onStatus(update));
        return reply?.properties ?? null;
      }),
    );
  }

  private handleNotification(message: Message): void {
    if (this.model === null) return;
    const update = decodeStatusNotification(message, this.model.family);
    if (update !== null) this.notify((listener) => listener.onStatus(update));
    if (isTroubleNotification(message)) this.notify((listener) => listener.onTroublesChanged());
  }

  private notify(callListener: (listener: ControllerLinkListener) => void): void {
    try {
      if (this.listener !== null) callListener(this.listener);
    } catch (error) {
      // As an unhandled rejection, the exception reaches crash reporting without interrupting the stream.
      void Promise.reject(error);
    }
  }
}
