import type { StatusUpdate } from "@/lib/controller/ControllerLink";
import type { NamedObject, ObjectType, PropertiesByType } from "@/lib/domain/system/controllerObjects";
import { createProtocolViolation, decodeText, encodeUint16, readUint16, readUint8 } from "./bytes";
import { MessageType } from "./message";
import type { Family } from "./models";
import { decodeAreaProperties } from "./objects/area";
import { decodeSensorProperties } from "./objects/sensor";
import { decodeThermostatProperties } from "./objects/thermostat";
import { decodeUnitProperties } from "./objects/unit";
import { decodeZoneProperties } from "./objects/zone";
import { createMessage, createOptionalQuery, createQuery, type Query, requireReplyField } from "./query";
import { decodeStatusInProperties } from "./status";

interface PropertiesLayout<Properties> {
  typeCode: number;
  nameOffset: number;
  nameSize: number;
  decode(object: NamedObject, data: Uint8Array): Properties;
}

const decodeNameOnly = (object: NamedObject): NamedObject => object;

const LAYOUTS: { [Type in ObjectType]: PropertiesLayout<PropertiesByType[Type]> } = {
  zone: { typeCode: 1, nameOffset: 8, nameSize: 16, decode: decodeZoneProperties },
  unit: { typeCode: 2, nameOffset: 7, nameSize: 13, decode: decodeUnitProperties },
  scene: { typeCode: 3, nameOffset: 3, nameSize: 13, decode: decodeNameOnly },
  user: { typeCode: 4, nameOffset: 3, nameSize: 13, decode: decodeNameOnly },
  area: { typeCode: 5, nameOffset: 10, nameSize: 13, decode: decodeAreaProperties },
  thermostat: { typeCode: 6, nameOffset: 11, nameSize: 13, decode: decodeThermostatProperties },
  message: { typeCode: 7, nameOffset: 3, nameSize: 16, decode: decodeNameOnly },
  sensor: { typeCode: 8, nameOffset: 8, nameSize: 16, decode: decodeSensorProperties },
  audioSource: { typeCode: 9, nameOffset: 3, nameSize: 13, decode: decodeNameOnly },
  audioZone: { typeCode: 10, nameOffset: 7, nameSize: 13, decode: decodeNameOnly },
  accessPoint: { typeCode: 14, nameOffset: 8, nameSize: 16, decode: decodeNameOnly },
};

// The request bytes after the object number: direction, name filter, area filter, room filter.
const SELECTOR_BYTES = { exact: [0, 0, 0, 0], nextNamed: [1, 1, 0, 0] };

export type PropertiesSelector = keyof typeof SELECTOR_BYTES;

interface PropertiesReply<Type extends ObjectType> {
  properties: PropertiesByType[Type];
  update: StatusUpdate | null;
}

export function createPropertiesQuery<Type extends ObjectType>(
  objectType: Type,
  selector: PropertiesSelector,
  number: number,
  family: Family,
): Query<PropertiesReply<Type> | null> {
  const { typeCode, nameOffset, nameSize, decode } = LAYOUTS[objectType];
  const request = createMessage(
    MessageType.requestProperties,
    typeCode,
    ...encodeUint16(number),
    ...SELECTOR_BYTES[selector],
  );

  return createOptionalQuery(request, MessageType.properties, (data) => {
    requireReplyField("objectType", readUint8(data, 0), typeCode);
    const replyNumber = readUint16(data, 1);
    if (selector === "exact") requireReplyField("number", replyNumber, number);
    else if (replyNumber <= number)
      throw createProtocolViolation(`number=${replyNumber}; expected above ${number}`);

    // Hardware appends undocumented bytes, so only a minimum size applies.
    const nameEnd = nameOffset + nameSize;
    if (data.length < nameEnd)
      throw createProtocolViolation(`byteCount=${data.length}; expected at least ${nameEnd}`);
    const name = decodeText(data.subarray(nameOffset, nameEnd));
    return {
      properties: decode({ number: replyNumber, name }, data),
      update: decodeStatusInProperties(objectType, data, family),
    };
  });
}

export function createCapacityQuery(objectType: ObjectType): Query<number> {
  const { typeCode } = LAYOUTS[objectType];
  return createQuery(createMessage(MessageType.requestCapacity, typeCode), MessageType.capacity, (data) => {
    requireReplyField("objectType", readUint8(data, 0), typeCode);
    return readUint16(data, 1);
  });
}
