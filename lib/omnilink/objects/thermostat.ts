import type {
  BasicThermostatStatus,
  ExtendedThermostatFields,
  ThermostatActivity,
  ThermostatProperties,
  ThermostatStatus,
  ThermostatType,
} from "@/lib/domain/climate/thermostat";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { decodeBitFlags, readUint16, readUint8 } from "@/lib/omnilink/bytes";
import { decodeHumidity, decodeTemperature } from "@/lib/omnilink/temperature";

export const EXTENDED_THERMOSTAT_RECORD_SIZE = 14;

// Each list is indexed by the wire value; ACTIVITIES by bit.
export const THERMOSTAT_MODES = ["off", "heat", "cool", "auto", "emergencyHeat"] as const;
export const FAN_MODES = ["auto", "on", "cycle"] as const;
const TYPES: readonly ThermostatType[] = [
  "unused",
  "autoHeatCool",
  "heatCool",
  "heatOnly",
  "coolOnly",
  "setpointOnly",
];
const HOLD_STATES = ["off", "on", "vacation"] as const;
const ACTIVITIES: readonly ThermostatActivity[] = ["heating", "cooling", "humidifying", "dehumidifying"];

const COMMUNICATION_FAILURE_MASK = 0b01;
const FREEZE_ALARM_MASK = 0b10;

function decodeBasicFields(record: Uint8Array): BasicThermostatStatus {
  const statusByte = readUint8(record, 2);
  const hasFailure = (statusByte & COMMUNICATION_FAILURE_MASK) !== 0;
  const currentTemp = hasFailure ? null : decodeTemperature(readUint8(record, 3));
  return {
    number: readUint16(record, 0),
    isResponding: currentTemp !== null,
    hasFreezeAlarm: (statusByte & FREEZE_ALARM_MASK) !== 0,
    currentTemp,
    heatSetpoint: decodeTemperature(readUint8(record, 4)),
    coolSetpoint: decodeTemperature(readUint8(record, 5)),
    mode: THERMOSTAT_MODES[readUint8(record, 6)] ?? "unknown",
    fan: FAN_MODES[readUint8(record, 7)] ?? "unknown",
    // Every other value is a hold; hardware reports 255.
    hold: HOLD_STATES[readUint8(record, 8)] ?? "on",
  };
}

function decodeExtendedFields(record: Uint8Array): ExtendedThermostatFields {
  return {
    humidity: decodeHumidity(readUint8(record, 9)),
    humidifySetpoint: decodeHumidity(readUint8(record, 10)),
    dehumidifySetpoint: decodeHumidity(readUint8(record, 11)),
    outdoorTemp: decodeTemperature(readUint8(record, 12)),
    activities: decodeBitFlags(readUint8(record, 13), ACTIVITIES),
  };
}

export function decodeThermostatStatus(record: Uint8Array): ThermostatStatus {
  const basicFields = decodeBasicFields(record);
  return record.length < EXTENDED_THERMOSTAT_RECORD_SIZE
    ? basicFields
    : { ...basicFields, ...decodeExtendedFields(record) };
}

// The humidity fields after the name are not read: hardware shifts them by an undocumented byte.
export function decodeThermostatProperties(object: NamedObject, data: Uint8Array): ThermostatProperties {
  return { ...object, type: TYPES[readUint8(data, 10)] ?? "unknown" };
}
