import { getISODay } from "date-fns/getISODay";
import { range, sum } from "es-toolkit/math";
import { convertToControllerTime, type InstallationState } from "@/dev/simulator/InstallationState";
import type { ControllerNotification, ControllerReply, SessionReply } from "@/dev/simulator/messages";
import { ALARM_TYPES } from "@/dev/simulator/objects";
import { parseFirmwareVersion } from "@/dev/simulator/options";
import type { StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { Trouble } from "@/lib/domain/system/system";
import { encodeUint16 } from "@/lib/omnilink/bytes";
import { type Message, MessageType } from "@/lib/omnilink/message";
import { encodeEventRecord } from "./encodeEventRecord";
import { encodeName, encodeProperties, encodeStatusRecord } from "./encodeObjects";
import {
  encodeBits,
  encodeText,
  NAME_TYPE_NUMBERS,
  OBJECT_TYPE_NUMBERS,
  OtherMessageType,
  STATUS_TYPE_NUMBERS,
  UNDEFINED_VALUE,
} from "./wireValues";

const TROUBLE_NUMBERS: Record<Trouble, number> = {
  freeze: 1,
  batteryLow: 2,
  acPower: 3,
  phoneLine: 4,
  communicator: 5,
  fuse: 6,
  unknown: UNDEFINED_VALUE,
};

const TROUBLE_EVENT_CODES = {
  phoneLine: { began: 0x0300, ended: 0x0303 },
  acPower: { began: 0x0304, ended: 0x0305 },
  batteryLow: { began: 0x0306, ended: 0x0307 },
  communicator: { began: 0x0308, ended: 0x0309 },
};

const PHONE_NUMBER_FIELD = encodeText("-", 25);
const SUNRISE_AND_SUNSET = [6, 33, 19, 19];
const BATTERY_READING = 232;
const FEATURE_RUSSOUND = 4;
const AUTHORITY = { invalid: 0, master: 1, user: 3 };

function createMessage(type: number, data: number[] = []): Message {
  return { type, data: Uint8Array.from(data) };
}

function encodeSystemStatus(state: InstallationState): number[] {
  const clock = state.getClock();
  let clockFields = new Array<number>(9).fill(0);
  if (clock !== null) {
    const { year, month, day, hour, minute } = convertToControllerTime(clock);
    clockFields = [1, year % 100, month, day, getISODay(clock), hour, minute, clock.getSeconds(), 0];
  }
  const alarmFields = state
    .getObjects("area")
    .flatMap(({ number, alarms }) => (alarms.length === 0 ? [] : [number, encodeBits(ALARM_TYPES, alarms)]));
  return [...clockFields, ...SUNRISE_AND_SUNSET, BATTERY_READING, ...alarmFields];
}

function encodeZoneMask(zoneNumbers: number[], zoneCapacity: number): number[] {
  return range(Math.ceil(zoneCapacity / 8)).map((byteIndex) =>
    sum(range(8).map((bit) => (zoneNumbers.includes(byteIndex * 8 + bit + 1) ? 0x80 >> bit : 0))),
  );
}

function encodeStatus(
  state: InstallationState,
  objectType: StatusObjectType,
  numbers: number[],
  isExtended: boolean,
): Message {
  const typeNumber = STATUS_TYPE_NUMBERS[objectType];
  const records = numbers.flatMap((number) => encodeStatusRecord(state, objectType, number, isExtended));
  return isExtended
    ? createMessage(MessageType.extendedStatus, [typeNumber, records.length / numbers.length, ...records])
    : createMessage(MessageType.basicStatus, [typeNumber, ...records]);
}

/** `requestType` is the message type of the request; it selects among the encodings of one reply. */
export function encodeReply(
  state: InstallationState,
  reply: Exclude<ControllerReply, SessionReply>,
  requestType: number,
): Message {
  switch (reply.type) {
    case "acknowledged":
      return createMessage(MessageType.acknowledge);
    case "refused":
      return createMessage(MessageType.negativeAcknowledge);
    case "endOfData":
      return createMessage(MessageType.endOfData);
    case "systemInformation": {
      const { major, minor, revision } = parseFirmwareVersion(state.options.firmwareVersion);
      const data = [state.model.modelNumber, major, minor, revision, ...PHONE_NUMBER_FIELD];
      return createMessage(MessageType.systemInformation, data);
    }
    case "clock":
      return createMessage(MessageType.systemStatus, encodeSystemStatus(state));
    case "features": {
      const hasAudio = state.getObjects("audioZone").some(({ name }) => name !== "");
      return createMessage(OtherMessageType.features, hasAudio ? [FEATURE_RUSSOUND] : []);
    }
    case "formats":
      return createMessage(OtherMessageType.formats, [1, 1, 1]);
    case "troubles": {
      const data = reply.troubles.map((trouble) => TROUBLE_NUMBERS[trouble]);
      return createMessage(MessageType.troubles, data);
    }
    case "notReadyZones": {
      const mask = encodeZoneMask(reply.zoneNumbers, state.model.capacities.zone);
      return createMessage(MessageType.zoneReadyStatus, mask);
    }
    case "capacity": {
      const data = [OBJECT_TYPE_NUMBERS[reply.objectType], ...encodeUint16(reply.capacity)];
      return createMessage(MessageType.capacity, data);
    }
    case "properties": {
      const { objectType, number } = reply;
      const nameType = NAME_TYPE_NUMBERS[objectType];
      if (requestType !== OtherMessageType.readName || nameType === undefined) {
        return createMessage(MessageType.properties, encodeProperties(state, objectType, number));
      }
      const data = [nameType, ...encodeUint16(number), ...encodeName(state, objectType, number)];
      return createMessage(OtherMessageType.name, data);
    }
    case "status":
      return encodeStatus(
        state,
        reply.objectType,
        reply.numbers,
        requestType === MessageType.requestExtendedStatus,
      );
    case "eventRecord":
      return createMessage(MessageType.eventRecord, encodeEventRecord(state, reply.record));
    case "audioMetadata": {
      const { revision, position, text } = reply.field;
      const fieldId = position;
      const data = [...encodeUint16(reply.sourceNumber), revision, position, fieldId, ...encodeText(text)];
      return createMessage(MessageType.audioMetadata, data);
    }
    case "codeValidation": {
      const { codeNumber } = reply;
      if (codeNumber === null) return createMessage(MessageType.codeValidation, [0, AUTHORITY.invalid]);
      const authority = codeNumber === 1 ? AUTHORITY.master : AUTHORITY.user;
      return createMessage(MessageType.codeValidation, [codeNumber, authority]);
    }
  }
}

export function encodeNotification(state: InstallationState, notification: ControllerNotification): Message {
  switch (notification.type) {
    case "statusChanged": {
      const isExtended = state.options.notificationFormat === "extended";
      return encodeStatus(state, notification.objectType, [notification.number], isExtended);
    }
    case "sceneRun":
      return createMessage(MessageType.otherEvents, encodeUint16(notification.number));
    case "troubleChanged": {
      const { began, ended } = TROUBLE_EVENT_CODES[notification.trouble];
      return createMessage(MessageType.otherEvents, encodeUint16(notification.isActive ? began : ended));
    }
  }
}
