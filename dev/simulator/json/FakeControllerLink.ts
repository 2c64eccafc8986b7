import type { InstallationsByAddress } from "@/dev/simulator/Installation";
import type { ControllerRequest } from "@/dev/simulator/messages";
import { type Model, MODEL_BY_NAME, type ModelName } from "@/dev/simulator/models";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import { ControllerError } from "@/lib/controller/ControllerError";
import {
  type AudioMetadataField,
  CONNECT_TIMEOUT_MS,
  type ControllerLink,
  type ControllerLinkFactory,
  type ControllerLinkOptions,
  type EventCursor,
} from "@/lib/controller/ControllerLink";
import type { EventRecord } from "@/lib/domain/events/eventRecord";
import type { ObjectType, PropertiesByType, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { ClockTime, SystemInformation, Trouble } from "@/lib/domain/system/system";
import { createCommandQuery } from "@/lib/omnilink/command";
import { getMaxRecordCount } from "@/lib/omnilink/status";
import { createCodeValidationQuery } from "@/lib/omnilink/userCode";
import type { JsonReply } from "./jsonFrontEnd";
import { JsonSession } from "./JsonSession";

type ReplyOfType<Type> = Extract<JsonReply, { type: Type }>;

/**
 * `ControllerLink` over the JSON equivalents of the controller's messages. It takes its argument checks and
 * range sizes from the production link, so that both reject the same calls and need as many requests.
 */
class FakeControllerLink implements ControllerLink {
  private readonly session: JsonSession;
  private family: SystemInformation["family"] = "omni";
  private capacities: Partial<Model["capacities"]> = {};

  constructor(
    private readonly options: ControllerLinkOptions,
    private readonly installations: InstallationsByAddress,
  ) {
    this.session = new JsonSession(options.listener);
  }

  async login(): Promise<SystemInformation> {
    const { session, options } = this;
    const timer = setTimeout(
      () => session.fail(`No login within ${CONNECT_TIMEOUT_MS} ms`),
      CONNECT_TIMEOUT_MS,
    );
    try {
      session.connect(this.installations[`${options.host}:${options.port}`]);
      if ((await session.send({ type: "openSession" })).type === "busy") {
        throw new ControllerError("controllerBusy", "The controller has no free session");
      }
      if ((await session.send({ type: "login", keyHex: options.keyHex })).type !== "loggedIn") {
        throw new ControllerError("keyRejected", "The controller rejected the key");
      }
      const { information } = await this.request<"systemInformation">({ type: "requestSystemInformation" });
      const modelName = information.modelName as ModelName;
      if (modelName !== "Model 99") this.capacities = { ...MODEL_BY_NAME[modelName].capacities };
      this.family = information.family;
      session.isLoggedIn = true;
      return information;
    } catch (error) {
      this.close();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  async enableNotifications(): Promise<void> {
    await this.session.send({ type: "enableNotifications", isEnabled: true });
  }

  async getCapacity(objectType: ObjectType): Promise<number> {
    this.capacities[objectType] ??= (
      await this.request<"capacity">({ type: "requestCapacity", objectType })
    ).capacity;
    return this.capacities[objectType];
  }

  requestProperties<Type extends ObjectType>(
    objectType: Type,
    number: number,
  ): Promise<PropertiesByType[Type] | null> {
    return this.findProperties({
      type: "requestProperties",
      objectType,
      number,
      direction: 0,
      nameFilter: "any",
    });
  }

  requestNextNamedProperties<Type extends ObjectType>(
    objectType: Type,
    number: number,
  ): Promise<PropertiesByType[Type] | null> {
    return this.findProperties({
      type: "requestProperties",
      objectType,
      number,
      direction: 1,
      nameFilter: "named",
    });
  }

  getStatusRangeSize(objectType: StatusObjectType): number {
    return getMaxRecordCount(objectType);
  }

  async requestStatus(
    objectType: StatusObjectType,
    firstNumber: number,
    lastNumber: number,
  ): Promise<number> {
    const objectCount = Math.min(lastNumber - firstNumber + 1, this.getStatusRangeSize(objectType));
    const { statuses } = await this.request<"status">({
      type: "requestStatus",
      objectType,
      firstNumber,
      lastNumber: firstNumber + objectCount - 1,
      recordLimit: getMaxRecordCount(objectType),
    });
    return firstNumber + statuses.length - 1;
  }

  async requestNotReadyZoneNumbers(): Promise<number[]> {
    return (await this.request<"notReadyZones">({ type: "requestNotReadyZones" })).zoneNumbers;
  }

  async requestTroubles(): Promise<Trouble[]> {
    return (await this.request<"troubles">({ type: "requestTroubles" })).troubles;
  }

  async requestClock(): Promise<ClockTime | null> {
    return (await this.request<"clock">({ type: "requestClock" })).time;
  }

  async requestEventRecord(cursor: EventCursor): Promise<EventRecord | null> {
    const eventNumber = cursor.direction === "newest" ? 0 : cursor.eventNumber;
    const direction = cursor.direction === "newer" ? 1 : -1;
    const reply = await this.session.send({ type: "eventLogPage", eventNumber, direction });
    return reply.type === "eventRecord" ? reply.record : null;
  }

  async requestAudioMetadata(sourceNumber: number, position: number): Promise<AudioMetadataField | null> {
    for (const requestedPosition of [position, position + 1]) {
      const request = { type: "requestAudioMetadata", sourceNumber, position: requestedPosition } as const;
      const reply = await this.session.send(request);
      if (reply.type !== "audioMetadata") return null;
      if (reply.field.position > position) return reply.field;
    }
    return null;
  }

  async validateUserCode(areaNumber: number, userCode: string, signal: AbortSignal): Promise<number | null> {
    createCodeValidationQuery(areaNumber, userCode);
    const request = { type: "validateUserCode", areaNumber, userCode } as const;
    return (await this.request<"codeValidation">(request, signal)).codeNumber;
  }

  async sendCommand(command: ControllerCommand, signal: AbortSignal): Promise<void> {
    createCommandQuery(command, this.family);
    await this.session.send({ type: "command", command }, signal);
  }

  close(): void {
    this.session.end(new ControllerError("connectionLost", "The link was closed"));
  }

  private request<Type>(request: ControllerRequest, signal?: AbortSignal): Promise<ReplyOfType<Type>> {
    return this.session.send(request, signal) as Promise<ReplyOfType<Type>>;
  }

  private async findProperties<Properties>(request: ControllerRequest): Promise<Properties | null> {
    const reply = await this.session.send(request);
    return reply.type === "properties" ? (reply.properties as Properties) : null;
  }
}

/** `installations` is read at each login. An address without an installation never answers. */
export function createFakeLinkFactory(installations: InstallationsByAddress): ControllerLinkFactory {
  return (options) => new FakeControllerLink(options, installations);
}
