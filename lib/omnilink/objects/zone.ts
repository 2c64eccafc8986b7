import type { ZoneCategory, ZoneCondition, ZoneProperties, ZoneStatus } from "@/lib/domain/security/zone";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { readUint16, readUint8 } from "@/lib/omnilink/bytes";

const CATEGORY_BY_ZONE_TYPE: Partial<Record<number, ZoneCategory>> = {
  0: "entry",
  1: "perimeter",
  2: "interior",
  3: "interior",
  4: "entry",
  5: "entry",
  6: "perimeter",
  7: "interior",
  8: "interior",
  16: "panic",
  17: "panic",
  18: "duress",
  19: "tamper",
  20: "tamper",
  32: "fire",
  33: "fire",
  34: "gas",
  48: "auxiliaryEmergency",
  49: "trouble",
  54: "freeze",
  55: "water",
  56: "tamper",
  64: "automation",
  65: "automation",
  80: "sensor",
  81: "sensor",
  82: "sensor",
  83: "sensor",
  84: "sensor",
  85: "sensor",
  86: "sensor",
  87: "sensor",
};

// The status byte: bits 0-1 condition, bits 2-3 latched alarm, bits 4-5 arming (2 and 3 are bypassed), bit 6 trouble.
const CONDITIONS: readonly ZoneCondition[] = ["secure", "notReady", "trouble"];
const LATCHED_ALARMS: readonly ZoneStatus["latchedAlarm"][] = ["none", "tripped", "trippedEarlier"];
const BYPASSED_MASK = 0b0010_0000;
const UNACKNOWLEDGED_TROUBLE_MASK = 0b0100_0000;

export function decodeZoneStatus(record: Uint8Array): ZoneStatus {
  const statusByte = readUint8(record, 2);
  const condition = CONDITIONS[statusByte & 0b11] ?? "unknown";
  return {
    number: readUint16(record, 0),
    status: (statusByte & BYPASSED_MASK) !== 0 ? "bypassed" : condition,
    condition,
    latchedAlarm: LATCHED_ALARMS[(statusByte >> 2) & 0b11] ?? "none",
    hasUnacknowledgedTrouble: (statusByte & UNACKNOWLEDGED_TROUBLE_MASK) !== 0,
  };
}

export function decodeZoneProperties(object: NamedObject, data: Uint8Array): ZoneProperties {
  return {
    ...object,
    category: CATEGORY_BY_ZONE_TYPE[readUint8(data, 5)] ?? "unknown",
    areaNumber: readUint8(data, 6),
  };
}

/** Zone 1 is the most significant bit of the first byte. */
export function decodeNotReadyZoneNumbers(bitMask: Uint8Array): number[] {
  const zoneNumbers: number[] = [];
  for (let index = 0; index < bitMask.length * 8; index++) {
    if ((readUint8(bitMask, index >> 3) & (0x80 >> (index % 8))) !== 0) zoneNumbers.push(index + 1);
  }
  return zoneNumbers;
}
