import type { EventCursor } from "@/lib/controller/ControllerLink";
import type { EventActor, EventDetails, EventRecord } from "@/lib/domain/events/eventRecord";
import { encodeUint16, readUint16, readUint8 } from "./bytes";
import { MessageType } from "./message";
import type { Family } from "./models";
import { ALARM_TYPES, AREA_MODES } from "./objects/area";
import { createMessage, createOptionalQuery, type Query } from "./query";
import { MAX_UINT16, requireInteger } from "./range";
import { isValidTime } from "./system";
import { isUserNumber } from "./userCode";

const FIRST_AREA_MODE_EVENT_TYPE = 48;
const DURESS_ALARM_NUMBER = 7;
const DIRECTION_BYTES = { newest: 0xff, older: 0xff, newer: 1 };

// 251, the duress code, is absent by design.
const ACTOR_KIND_BY_CODE_NUMBER: Partial<Record<number, Exclude<EventActor["kind"], "user">>> = {
  252: "keyswitch",
  253: "quickArm",
  254: "pcAccess",
  255: "program",
};

function decodeActor(codeNumber: number): EventActor {
  if (isUserNumber(codeNumber)) return { kind: "user", userNumber: codeNumber };
  return { kind: ACTOR_KIND_BY_CODE_NUMBER[codeNumber] ?? "unspecified" };
}

function decodeAreaNumber(parameter: number): number | null {
  return parameter === 0 ? null : parameter;
}

type DetailsDecoder = (parameter1: number, parameter2: number, family: Family) => EventDetails;

function createAlarmDecoder(kind: "alarmActivated" | "alarmReset"): DetailsDecoder {
  return (alarmNumber, area, family) => {
    if (alarmNumber === DURESS_ALARM_NUMBER) return { kind: "undisclosed" };
    return {
      kind,
      alarmType: ALARM_TYPES[family][alarmNumber - 1] ?? "unknown",
      areaNumber: decodeAreaNumber(area),
    };
  };
}

const DECODER_BY_EVENT_TYPE: Partial<Record<number, DetailsDecoder>> = {
  4: (code, zoneNumber) => ({ kind: "zoneBypassed", zoneNumber, actor: decodeActor(code) }),
  5: (code, zoneNumber) => ({ kind: "zoneRestored", zoneNumber, actor: decodeActor(code) }),
  6: (code, area) => ({
    kind: "allZonesRestored",
    areaNumber: decodeAreaNumber(area),
    actor: decodeActor(code),
  }),
  128: (_, zoneNumber) => ({ kind: "zoneTripped", zoneNumber }),
  129: (_, zoneNumber) => ({ kind: "zoneTrouble", zoneNumber }),
  130: (code) => ({ kind: "remotePhoneAccess", actor: decodeActor(code) }),
  131: () => ({ kind: "remotePhoneLockout" }),
  132: (_, zoneNumber) => ({ kind: "zoneAutoBypassed", zoneNumber }),
  133: (_, zoneNumber) => ({ kind: "zoneTroubleCleared", zoneNumber }),
  134: (code) => ({ kind: "pcAccessLogin", actor: decodeActor(code) }),
  135: createAlarmDecoder("alarmActivated"),
  136: createAlarmDecoder("alarmReset"),
  137: () => ({ kind: "systemReset" }),
  138: (_, messageNumber) => ({ kind: "messageLogged", messageNumber }),
  139: (_, zoneNumber) => ({ kind: "zoneShutDown", zoneNumber }),
  140: (code, accessPointNumber) => ({ kind: "accessGranted", accessPointNumber, actor: decodeActor(code) }),
  141: (code, accessPointNumber) => ({ kind: "accessDenied", accessPointNumber, actor: decodeActor(code) }),
};

function decodeDetails(data: Uint8Array, family: Family): EventDetails {
  const typeNumber = readUint8(data, 7);
  const parameter1 = readUint8(data, 8);
  const parameter2 = readUint16(data, 9);
  const mode = AREA_MODES[family][typeNumber - FIRST_AREA_MODE_EVENT_TYPE];
  if (mode)
    return {
      kind: "areaModeSet",
      mode,
      areaNumber: decodeAreaNumber(parameter2),
      actor: decodeActor(parameter1),
    };
  return (
    DECODER_BY_EVENT_TYPE[typeNumber]?.(parameter1, parameter2, family) ?? { kind: "unknown", typeNumber }
  );
}

function decodeEventRecord(data: Uint8Array, family: Family): EventRecord {
  const time = {
    month: readUint8(data, 3),
    day: readUint8(data, 4),
    hour: readUint8(data, 5),
    minute: readUint8(data, 6),
  };
  const hasTime = readUint8(data, 2) !== 0 && isValidTime(time);
  return { number: readUint16(data, 0), time: hasTime ? time : null, details: decodeDetails(data, family) };
}

export function createEventRecordQuery(cursor: EventCursor, family: Family): Query<EventRecord | null> {
  const eventNumber =
    cursor.direction === "newest" ? 0 : requireInteger("eventNumber", cursor.eventNumber, 1, MAX_UINT16);
  const request = createMessage(
    MessageType.requestEventRecord,
    ...encodeUint16(eventNumber),
    DIRECTION_BYTES[cursor.direction],
  );
  return createOptionalQuery(request, MessageType.eventRecord, (data) => decodeEventRecord(data, family));
}
