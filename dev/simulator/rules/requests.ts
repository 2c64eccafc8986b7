import { range } from "es-toolkit/math";
import type { InstallationState } from "@/dev/simulator/InstallationState";
import type { ControllerReply, ControllerRequest } from "@/dev/simulator/messages";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import { executeDeviceCommand } from "./devices";
import { executeSecurityCommand, findCodeNumber, isZoneNotReady } from "./security";

type RequestOfType<Type> = Extract<ControllerRequest, { type: Type }>;
type DataRequest = Exclude<ControllerRequest, { type: "openSession" | "login" | "enableNotifications" }>;

/** False is a refusal. */
export function executeCommand(state: InstallationState, command: ControllerCommand): boolean {
  return command.type === "setAreaMode" || command.type === "setZoneBypass"
    ? executeSecurityCommand(state, command)
    : executeDeviceCommand(state, command);
}

function findProperties(
  state: InstallationState,
  request: RequestOfType<"requestProperties">,
): ControllerReply {
  const { objectType, direction, nameFilter } = request;
  for (let number = request.number + direction; state.hasObject(objectType, number); number += direction) {
    const isNamed = state.getObject(objectType, number).name !== "";
    if (nameFilter === "any" || isNamed === (nameFilter === "named")) {
      return { type: "properties", objectType, number };
    }
    if (direction === 0) break;
  }
  return { type: "endOfData" };
}

function selectStatusRange(
  state: InstallationState,
  request: RequestOfType<"requestStatus">,
): ControllerReply {
  const { objectType, firstNumber, lastNumber } = request;
  if (!state.hasObject(objectType, firstNumber) || lastNumber < firstNumber) return { type: "refused" };
  const rangeSize = Math.min(request.recordLimit, state.options.maximumStatusRangeSize);
  const lastCovered = Math.min(lastNumber, firstNumber + rangeSize - 1, state.model.capacities[objectType]);
  if (lastCovered < lastNumber && state.options.oversizedRange === "refuse") return { type: "refused" };
  return { type: "status", objectType, numbers: range(firstNumber, lastCovered + 1) };
}

function findEventRecord(
  { events }: InstallationState,
  request: RequestOfType<"eventLogPage">,
): ControllerReply {
  const { eventNumber, direction } = request;
  const index = events.findIndex(({ number }) => number === eventNumber);
  if (index === -1 && eventNumber !== 0) return { type: "endOfData" };
  const startIndex = eventNumber === 0 && direction === -1 ? events.length : index;
  const record = events[startIndex + direction];
  return record === undefined ? { type: "endOfData" } : { type: "eventRecord", record };
}

function findAudioMetadata(
  state: InstallationState,
  request: RequestOfType<"requestAudioMetadata">,
): ControllerReply {
  const { sourceNumber } = request;
  const { metadata, metadataRevision } = state.getObject("audioSource", sourceNumber);
  const position =
    state.options.audioMetadataPosition === "previous" ? request.position + 1 : Math.max(request.position, 1);
  const text = metadata[position - 1];
  if (text === undefined) return { type: "endOfData" };
  return { type: "audioMetadata", sourceNumber, field: { revision: metadataRevision, position, text } };
}

/** Answers a request of a logged-in session. Null is no reply. */
export function answerRequest(state: InstallationState, request: DataRequest): ControllerReply | null {
  const { options } = state;
  if ("objectType" in request && options.ignoredObjectTypes.includes(request.objectType)) return null;
  if ("objectType" in request && options.refusedObjectTypes.includes(request.objectType)) {
    return { type: "refused" };
  }
  switch (request.type) {
    case "requestSystemInformation":
      return { type: "systemInformation" };
    case "requestClock":
      return { type: "clock" };
    case "requestFeatures":
      return { type: "features" };
    case "requestFormats":
      return { type: "formats" };
    case "requestTroubles":
      return { type: "troubles", troubles: state.troubles };
    case "requestNotReadyZones": {
      const zones = state.getObjects("zone").filter(isZoneNotReady);
      return { type: "notReadyZones", zoneNumbers: zones.map(({ number }) => number) };
    }
    case "requestCapacity": {
      const { objectType } = request;
      return { type: "capacity", objectType, capacity: state.model.capacities[objectType] };
    }
    case "requestProperties":
      return findProperties(state, request);
    case "requestStatus":
      return selectStatusRange(state, request);
    case "eventLogPage":
      return findEventRecord(state, request);
    case "requestAudioMetadata":
      return findAudioMetadata(state, request);
    case "validateUserCode":
      return {
        type: "codeValidation",
        codeNumber: findCodeNumber(state, request.areaNumber, request.userCode),
      };
    case "command": {
      if (options.ignoresCommands) return null;
      const isAccepted = !options.executesCommands || executeCommand(state, request.command);
      return { type: isAccepted ? "acknowledged" : "refused" };
    }
    case "malformed":
      return options.malformedMessage === "refuse" ? { type: "refused" } : null;
  }
}
