import type { ClockTime, ControllerTime, Firmware, Trouble } from "@/lib/domain/system/system";
import { readUint16, readUint8 } from "./bytes";
import { type Message, MessageType } from "./message";
import { getModel, type Model } from "./models";
import { decodeNotReadyZoneNumbers } from "./objects/zone";
import { createAcknowledgedQuery, createMessage, createQuery } from "./query";
import { isInRange } from "./range";

const TROUBLE_BY_CODE: Partial<Record<number, Trouble>> = {
  1: "freeze",
  2: "batteryLow",
  3: "acPower",
  4: "phoneLine",
  5: "communicator",
  6: "fuse",
  7: "freeze",
  8: "batteryLow",
};

// Phone line dead and on hook, then the start and end of the AC power, battery and communicator troubles.
const TROUBLE_EVENT_CODES = [0x0300, 0x0303, 0x0304, 0x0305, 0x0306, 0x0307, 0x0308, 0x0309];

// The revision is a signed byte: 1 is "a", and -1 is the prototype "X1".
function formatRevision(revisionByte: number): string {
  if (revisionByte === 0) return "";
  if (revisionByte >= 0x80) return ` X${0x100 - revisionByte}`;
  return String.fromCharCode("a".charCodeAt(0) + revisionByte - 1);
}

function decodeSystemInformation(data: Uint8Array): { model: Model; firmware: Firmware } {
  const major = readUint8(data, 1);
  const minor = readUint8(data, 2);
  const version = `${major}.${minor}${formatRevision(readUint8(data, 3))}`;
  return { model: getModel(readUint8(data, 0)), firmware: { major, minor, version } };
}

export function isValidTime({ month, day, hour, minute }: Omit<ControllerTime, "year">): boolean {
  return isInRange(month, 1, 12) && isInRange(day, 1, 31) && hour <= 23 && minute <= 59;
}

function decodeClock(data: Uint8Array): ClockTime | null {
  if (readUint8(data, 0) === 0) return null;
  const time = {
    year: 2000 + readUint8(data, 1),
    month: readUint8(data, 2),
    day: readUint8(data, 3),
    hour: readUint8(data, 5),
    minute: readUint8(data, 6),
  };
  return isValidTime(time) ? { ...time, second: readUint8(data, 7) } : null;
}

function decodeTroubles(data: Uint8Array): Trouble[] {
  return [...new Set(Array.from(data, (code): Trouble => TROUBLE_BY_CODE[code] ?? "unknown"))];
}

export function isTroubleNotification({ type, data }: Message): boolean {
  if (type !== MessageType.otherEvents) return false;
  const eventCodes = Array.from({ length: data.length >> 1 }, (_, index) => readUint16(data, index * 2));
  return eventCodes.some((eventCode) => TROUBLE_EVENT_CODES.includes(eventCode));
}

export const SYSTEM_INFORMATION_QUERY = createQuery(
  createMessage(MessageType.requestSystemInformation),
  MessageType.systemInformation,
  decodeSystemInformation,
);

export const CLOCK_QUERY = createQuery(
  createMessage(MessageType.requestSystemStatus),
  MessageType.systemStatus,
  decodeClock,
);

export const TROUBLES_QUERY = createQuery(
  createMessage(MessageType.requestTroubles),
  MessageType.troubles,
  decodeTroubles,
);

export const NOT_READY_ZONES_QUERY = createQuery(
  createMessage(MessageType.requestZoneReadyStatus),
  MessageType.zoneReadyStatus,
  decodeNotReadyZoneNumbers,
);

export const ENABLE_NOTIFICATIONS_QUERY = createAcknowledgedQuery(
  createMessage(MessageType.enableNotifications, 1),
);
