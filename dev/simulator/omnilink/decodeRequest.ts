import { findKey } from "es-toolkit/object";
import type { InstallationState } from "@/dev/simulator/InstallationState";
import type { ControllerRequest, Direction } from "@/dev/simulator/messages";
import { isStatusObjectType } from "@/dev/simulator/objects";
import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import { readUint16, readUint8 } from "@/lib/omnilink/bytes";
import { MAX_DATA_SIZE, type Message, MessageType } from "@/lib/omnilink/message";
import { decodeCommand, requireItem } from "./decodeCommand";
import { encodeStatusRecord } from "./encodeObjects";
import { NAME_TYPE_NUMBERS, OBJECT_TYPE_NUMBERS, OtherMessageType, STATUS_TYPE_NUMBERS } from "./wireValues";

const NAME_FILTERS = ["any", "named", "unnamed"] as const;

function decodeObjectType(typeNumbers: Partial<Record<ObjectType, number>>, data: Uint8Array): ObjectType {
  const objectType = findKey(typeNumbers, (typeNumber) => typeNumber === readUint8(data, 0));
  if (objectType === undefined) throw new RangeError(`objectType=${data[0]} is not supported`);
  return objectType;
}

function decodeDirection(byte: number): Direction {
  return byte === 0xff ? -1 : requireItem<Direction>([0, 1], byte, "direction");
}

function decodePropertiesRequest(data: Uint8Array): ControllerRequest {
  const areaFilter = readUint8(data, 5);
  if ((areaFilter !== 0 && areaFilter !== 0xff) || readUint8(data, 6) !== 0) {
    throw new RangeError("The area and room filters of a properties request are not supported");
  }
  return {
    type: "requestProperties",
    objectType: decodeObjectType(OBJECT_TYPE_NUMBERS, data),
    number: readUint16(data, 1),
    direction: decodeDirection(readUint8(data, 3)),
    nameFilter: requireItem(NAME_FILTERS, readUint8(data, 4), "nameFilter"),
  };
}

function decodeStatusRequest(
  state: InstallationState,
  data: Uint8Array,
  isExtended: boolean,
): ControllerRequest {
  const objectType = decodeObjectType(STATUS_TYPE_NUMBERS, data);
  if (!isStatusObjectType(objectType)) throw new RangeError(`objectType=${objectType} has no status`);
  const headerSize = isExtended ? 2 : 1;
  const recordSize = encodeStatusRecord(state, objectType, 1, isExtended).length;
  return {
    type: "requestStatus",
    objectType,
    firstNumber: readUint16(data, 1),
    lastNumber: readUint16(data, 3),
    recordLimit: Math.floor((MAX_DATA_SIZE - headerSize) / recordSize),
  };
}

function decodeCodeValidation(data: Uint8Array): ControllerRequest {
  const areaNumber = readUint8(data, 0);
  const userCode = data.slice(1).join("");
  if (areaNumber < 1 || areaNumber > 8 || data.length !== 5 || userCode.length !== 4) {
    throw new RangeError("A code validation needs an area from 1 to 8 and 4 bytes from 0 to 9");
  }
  return { type: "validateUserCode", areaNumber, userCode };
}

/** Throws for a message that is malformed or that the simulator does not support. */
export function decodeRequest(state: InstallationState, { type, data }: Message): ControllerRequest {
  switch (type) {
    case MessageType.enableNotifications:
      return { type: "enableNotifications", isEnabled: readUint8(data, 0) !== 0 };
    case MessageType.requestSystemInformation:
      return { type: "requestSystemInformation" };
    case MessageType.requestSystemStatus:
      return { type: "requestClock" };
    case MessageType.requestTroubles:
      return { type: "requestTroubles" };
    case MessageType.requestZoneReadyStatus:
      return { type: "requestNotReadyZones" };
    case OtherMessageType.requestFeatures:
      return { type: "requestFeatures" };
    case OtherMessageType.requestFormats:
      return { type: "requestFormats" };
    case MessageType.requestCapacity:
      return { type: "requestCapacity", objectType: decodeObjectType(OBJECT_TYPE_NUMBERS, data) };
    case MessageType.requestProperties:
      return decodePropertiesRequest(data);
    case OtherMessageType.readName: {
      const objectType = decodeObjectType(NAME_TYPE_NUMBERS, data);
      return {
        type: "requestProperties",
        objectType,
        number: readUint16(data, 1),
        direction: 1,
        nameFilter: "named",
      };
    }
    case MessageType.requestBasicStatus:
    case MessageType.requestExtendedStatus:
      return decodeStatusRequest(state, data, type === MessageType.requestExtendedStatus);
    case MessageType.requestEventRecord: {
      const direction = decodeDirection(readUint8(data, 2));
      return { type: "eventLogPage", eventNumber: readUint16(data, 0), direction };
    }
    case MessageType.requestAudioMetadata:
      return {
        type: "requestAudioMetadata",
        sourceNumber: readUint16(data, 0),
        position: readUint8(data, 2),
      };
    case MessageType.requestCodeValidation:
      return decodeCodeValidation(data);
    case MessageType.command: {
      const { family } = state.model;
      const command = decodeCommand(family, readUint8(data, 0), readUint8(data, 1), readUint16(data, 2));
      return { type: "command", command };
    }
    default:
      throw new RangeError(`messageType=${type} is not supported`);
  }
}
