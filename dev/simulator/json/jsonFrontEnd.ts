import type { Installation } from "@/dev/simulator/Installation";
import { convertToControllerTime, type InstallationState } from "@/dev/simulator/InstallationState";
import type { ControllerNotification, ControllerReply, ControllerRequest } from "@/dev/simulator/messages";
import { isStatusObjectType } from "@/dev/simulator/objects";
import { parseFirmwareVersion } from "@/dev/simulator/options";
import type {
  ObjectType,
  PropertiesByType,
  StatusByType,
  StatusObjectType,
} from "@/lib/domain/system/controllerObjects";
import type { ClockTime, SystemInformation } from "@/lib/domain/system/system";
import { describeProperties, describeStatus } from "./domainValues";

type Status = StatusByType[StatusObjectType];

export type JsonReply =
  | Exclude<ControllerReply, { type: "systemInformation" | "clock" | "properties" | "status" }>
  | { type: "systemInformation"; information: SystemInformation }
  | { type: "clock"; time: ClockTime | null }
  | { type: "properties"; object: ObjectType; properties: PropertiesByType[ObjectType]; statuses: Status[] }
  | { type: "status"; object: StatusObjectType; statuses: Status[] };

/** For example `{"type":"statusChanged","object":"zone","number":3,"status":"notReady", …}`. */
export type JsonNotification =
  | Exclude<ControllerNotification, { type: "statusChanged" }>
  | ({ type: "statusChanged"; object: StatusObjectType } & Status);

export interface JsonSocket {
  send(text: string): void;
  close(): void;
}

function describeReply(state: InstallationState, reply: ControllerReply): JsonReply {
  switch (reply.type) {
    case "systemInformation": {
      const { model: modelName, firmwareVersion: version } = state.options;
      const { major, minor } = parseFirmwareVersion(version);
      const information = { modelName, family: state.model.family, firmware: { major, minor, version } };
      return { type: "systemInformation", information };
    }
    case "clock": {
      const clock = state.getClock();
      return {
        type: "clock",
        time: clock && { ...convertToControllerTime(clock), second: clock.getSeconds() },
      };
    }
    case "properties": {
      const { objectType: object, number } = reply;
      const statuses = isStatusObjectType(object) ? [describeStatus(state, object, number, false)] : [];
      return { type: "properties", object, properties: describeProperties(state, object, number), statuses };
    }
    case "status": {
      const statuses = reply.numbers.map((number) => describeStatus(state, reply.objectType, number, true));
      return { type: "status", object: reply.objectType, statuses };
    }
    default:
      return reply;
  }
}

function describeNotification(
  state: InstallationState,
  notification: ControllerNotification,
): JsonNotification {
  if (notification.type !== "statusChanged") return notification;
  const { objectType: object, number } = notification;
  const isExtended = state.options.notificationFormat === "extended";
  return { type: "statusChanged", object, ...describeStatus(state, object, number, isExtended) };
}

/** Returns the installation's end of a connection to `client`, or null when the connection is refused. */
export function connectJsonClient(installation: Installation, client: JsonSocket): JsonSocket | null {
  const { state } = installation;
  const connection = installation.acceptConnection({
    sendNotification: (notification) =>
      client.send(JSON.stringify(describeNotification(state, notification))),
    disconnect: () => client.close(),
  });
  if (connection === null) return null;
  return {
    send: (text) =>
      connection.receiveRequest(JSON.parse(text) as ControllerRequest, (reply) =>
        client.send(JSON.stringify(describeReply(state, reply))),
      ),
    close: () => connection.release(),
  };
}
