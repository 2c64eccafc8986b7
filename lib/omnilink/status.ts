import { ControllerError } from "@/lib/controller/ControllerError";
import type { StatusUpdate } from "@/lib/controller/ControllerLink";
import type { StatusByType, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import { createProtocolViolation, encodeUint16, readUint8 } from "./bytes";
import { MAX_DATA_SIZE, type Message, MessageType } from "./message";
import type { Family } from "./models";
import { decodeAccessPointStatus } from "./objects/accessPoint";
import { decodeAreaStatus } from "./objects/area";
import { decodeAudioZoneStatus } from "./objects/audioZone";
import { decodeSensorStatus } from "./objects/sensor";
import { decodeThermostatStatus, EXTENDED_THERMOSTAT_RECORD_SIZE } from "./objects/thermostat";
import { decodeUnitStatus } from "./objects/unit";
import { decodeZoneStatus } from "./objects/zone";
import { createMessage, createQuery, type Query, requireReplyField } from "./query";
import { isInRange } from "./range";

interface StatusLayout<Status> {
  typeCode: number;
  basicSize: number;
  /** Null for a type that is requested as basic status. */
  extendedSize: number | null;
  decode(record: Uint8Array, family: Family): Status;
}

const LAYOUTS: { [Type in StatusObjectType]: StatusLayout<StatusByType[Type]> } = {
  zone: { typeCode: 1, basicSize: 4, extendedSize: 4, decode: decodeZoneStatus },
  // A basic reply holds 50 units; an extended reply from hardware holds 36.
  unit: { typeCode: 2, basicSize: 5, extendedSize: null, decode: decodeUnitStatus },
  area: { typeCode: 5, basicSize: 6, extendedSize: 6, decode: decodeAreaStatus },
  thermostat: {
    typeCode: 6,
    basicSize: 9,
    extendedSize: EXTENDED_THERMOSTAT_RECORD_SIZE,
    decode: decodeThermostatStatus,
  },
  sensor: { typeCode: 8, basicSize: 6, extendedSize: 6, decode: decodeSensorStatus },
  audioZone: { typeCode: 10, basicSize: 6, extendedSize: 6, decode: decodeAudioZoneStatus },
  // Type 15 is the lock. Type 14, the reader with the same number, reports only its last use.
  accessPoint: { typeCode: 15, basicSize: 5, extendedSize: 5, decode: decodeAccessPointStatus },
};

const STATUS_OBJECT_TYPES = Object.keys(LAYOUTS) as StatusObjectType[];

// The records follow the object type and, in an extended status, the record size.
const BASIC_HEADER_SIZE = 1;
const EXTENDED_HEADER_SIZE = 2;

export function getMaxRecordCount(objectType: StatusObjectType): number {
  const { basicSize, extendedSize } = LAYOUTS[objectType];
  const headerSize = extendedSize === null ? BASIC_HEADER_SIZE : EXTENDED_HEADER_SIZE;
  return Math.floor((MAX_DATA_SIZE - headerSize) / (extendedSize ?? basicSize));
}

function decodeRecords(
  objectType: StatusObjectType,
  records: Uint8Array[],
  family: Family,
  isUnsolicited: boolean,
): StatusUpdate {
  const statuses = records.map((record) => LAYOUTS[objectType].decode(record, family));
  // TypeScript cannot correlate objectType with the result of its decoder.
  return { objectType, statuses, isUnsolicited } as StatusUpdate;
}

function splitRecords(objectType: StatusObjectType, { type, data }: Message): Uint8Array[] {
  const { basicSize } = LAYOUTS[objectType];
  const isExtended = type === MessageType.extendedStatus;
  // Hardware sends longer extended records than documented, so the transmitted size applies.
  const recordSize = isExtended ? readUint8(data, 1) : basicSize;
  const body = data.subarray(isExtended ? EXTENDED_HEADER_SIZE : BASIC_HEADER_SIZE);
  if (recordSize < basicSize || body.length % recordSize !== 0) {
    throw createProtocolViolation(
      `recordSize=${recordSize}, byteCount=${body.length}; expected whole records of at least ${basicSize} bytes`,
    );
  }
  return Array.from({ length: body.length / recordSize }, (_, index) =>
    body.subarray(index * recordSize, (index + 1) * recordSize),
  );
}

/** Null for any other message, for an object type that the app does not use, and for no records. */
export function decodeStatusNotification(message: Message, family: Family): StatusUpdate | null {
  if (message.type !== MessageType.basicStatus && message.type !== MessageType.extendedStatus) return null;
  const objectType = STATUS_OBJECT_TYPES.find((type) => LAYOUTS[type].typeCode === message.data[0]);
  if (objectType === undefined) return null;
  const records = splitRecords(objectType, message);
  return records.length === 0 ? null : decodeRecords(objectType, records, family, true);
}

/** A properties reply has a basic status record after its object type. Null for a type without a status. */
export function decodeStatusInProperties(
  objectType: string,
  data: Uint8Array,
  family: Family,
): StatusUpdate | null {
  const statusType = STATUS_OBJECT_TYPES.find((type) => type === objectType);
  if (statusType === undefined) return null;
  return decodeRecords(statusType, [data.subarray(1, 1 + LAYOUTS[statusType].basicSize)], family, false);
}

/** The result has at least one status, and only statuses in the range. A reply without records is a refusal. */
export function createStatusQuery(
  objectType: StatusObjectType,
  firstNumber: number,
  lastNumber: number,
  family: Family,
): Query<StatusUpdate> {
  const { typeCode, extendedSize } = LAYOUTS[objectType];
  const requestType =
    extendedSize === null ? MessageType.requestBasicStatus : MessageType.requestExtendedStatus;
  const replyType = extendedSize === null ? MessageType.basicStatus : MessageType.extendedStatus;
  const request = createMessage(
    requestType,
    typeCode,
    ...encodeUint16(firstNumber),
    ...encodeUint16(lastNumber),
  );

  return createQuery(request, replyType, (data) => {
    requireReplyField("objectType", readUint8(data, 0), typeCode);
    const records = splitRecords(objectType, { type: replyType, data });
    if (records.length === 0)
      throw new ControllerError("requestRefused", "recordCount=0; expected at least 1");
    const update = decodeRecords(objectType, records, family, false);
    for (const { number } of update.statuses) {
      if (!isInRange(number, firstNumber, lastNumber)) {
        throw createProtocolViolation(`number=${number}; expected ${firstNumber} to ${lastNumber}`);
      }
    }
    return update;
  });
}
