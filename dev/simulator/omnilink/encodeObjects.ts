import type { InstallationState } from "@/dev/simulator/InstallationState";
import {
  ALARM_TYPES,
  getRemainingSeconds,
  type SimulatedArea,
  type SimulatedObjectByType,
  type SimulatedSensor,
  type SimulatedThermostat,
  type SimulatedZone,
} from "@/dev/simulator/objects";
import { getThermostatActivities } from "@/dev/simulator/rules/devices";
import { MODES_BY_FAMILY } from "@/dev/simulator/rules/security";
import type { ZoneCategory } from "@/lib/domain/security/zone";
import type { ObjectType, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import { encodeUint16 } from "@/lib/omnilink/bytes";
import {
  encodeBits,
  encodeHumidity,
  encodeTemperature,
  encodeText,
  FAN_MODES,
  OBJECT_TYPE_NUMBERS,
  THERMOSTAT_MODES,
  UNDEFINED_VALUE,
} from "./wireValues";

type Encoders<Types extends ObjectType> = {
  [Type in Types]: (object: SimulatedObjectByType[Type], state: InstallationState) => number[];
};

const ZONE_TYPES: Record<ZoneCategory, number> = {
  entry: 0,
  perimeter: 1,
  interior: 3,
  panic: 16,
  duress: 18,
  tamper: 19,
  fire: 32,
  gas: 34,
  auxiliaryEmergency: 48,
  trouble: 49,
  freeze: 54,
  water: 55,
  automation: 64,
  sensor: 82,
  unknown: 47,
};
const ZONE_CONDITIONS = { secure: 0, notReady: 1, trouble: 2, unknown: 3 };
const ZONE_LATCHED_ALARMS = { none: 0, tripped: 1, trippedEarlier: 2 };
const ZONE_BYPASSES = { user: 2, system: 3 };
const ZONE_OPTION_DIAL_OUT_DELAY = 0b100;
const UNIT_TYPES = { switch: 1, dimmer: 4, room: 10, flag: 12, load: 13, internal: 14 };
const SENSOR_TYPES = { outdoorTemperature: 81, temperature: 82, humidity: 84, other: 80 };
const THERMOSTAT_TYPES = [
  "unused",
  "autoHeatCool",
  "heatCool",
  "heatOnly",
  "coolOnly",
  "setpointOnly",
  "unknown",
];
const THERMOSTAT_HOLDS = { off: 0, vacation: 2, on: 255 };
const THERMOSTAT_ACTIVITIES = ["heating", "cooling", "humidifying", "dehumidifying"];
const UNKNOWN_AREA_MODE = 7;
const EXIT_DELAY_MODE_BIT = 0b1000;
const LONG_NAME_TYPES: ObjectType[] = ["zone", "message", "sensor", "accessPoint"];

export function encodeAreaMode(state: InstallationState, mode: SimulatedArea["mode"]): number {
  const modeNumber = MODES_BY_FAMILY[state.model.family].findIndex((other) => other === mode);
  return modeNumber === -1 ? UNKNOWN_AREA_MODE : modeNumber;
}

function encodeAreaStatus(area: SimulatedArea, state: InstallationState): number[] {
  const exitSeconds = getRemainingSeconds(area.exitDelayEndsAt);
  const delayBit = exitSeconds > 0 && state.options.setsExitDelayModeBit ? EXIT_DELAY_MODE_BIT : 0;
  const mode = encodeAreaMode(state, area.mode) | delayBit;
  return [
    mode,
    encodeBits(ALARM_TYPES, area.alarms),
    getRemainingSeconds(area.entryDelayEndsAt),
    exitSeconds,
  ];
}

function encodeZoneStatus(zone: SimulatedZone, state: InstallationState): number[] {
  const isMonitored = zone.category !== "automation" && zone.category !== "sensor";
  const isArmed = isMonitored && state.getObject("area", zone.areaNumber).mode !== "off";
  const arming = zone.bypassedBy === null ? Number(isArmed) : ZONE_BYPASSES[zone.bypassedBy];
  const status =
    ZONE_CONDITIONS[zone.condition] |
    (ZONE_LATCHED_ALARMS[zone.latchedAlarm] << 2) |
    (arming << 4) |
    (Number(zone.hasUnacknowledgedTrouble) << 6);
  const loopReading = zone.condition === "secure" ? 147 : 253;
  return [status, loopReading];
}

function encodeThermostatStatus(thermostat: SimulatedThermostat): number[] {
  const { isResponding, hasFreezeAlarm, hasUndefinedStatusBit } = thermostat;
  return [
    Number(!isResponding) | (Number(hasFreezeAlarm) << 1) | (Number(hasUndefinedStatusBit) << 2),
    encodeTemperature(isResponding ? thermostat.currentTemp : null),
    encodeTemperature(thermostat.heatSetpoint),
    encodeTemperature(thermostat.coolSetpoint),
    [...THERMOSTAT_MODES, "emergencyHeat", "unknown"].indexOf(thermostat.mode),
    [...FAN_MODES, "cycle", "unknown"].indexOf(thermostat.fan),
    THERMOSTAT_HOLDS[thermostat.hold],
  ];
}

function encodeThermostatExtension(thermostat: SimulatedThermostat): number[] {
  return [
    encodeHumidity(thermostat.humidity),
    encodeHumidity(thermostat.humidifySetpoint),
    encodeHumidity(thermostat.dehumidifySetpoint),
    encodeTemperature(thermostat.outdoorTemp),
    encodeBits(THERMOSTAT_ACTIVITIES, getThermostatActivities(thermostat)),
  ];
}

function encodeSensorStatus({ kind, reading }: SimulatedSensor): number[] {
  return [0, kind === "humidity" ? encodeHumidity(reading) : encodeTemperature(reading), 0, 0];
}

function encodeTimer(endsAt: number | null): number[] {
  return encodeUint16(getRemainingSeconds(endsAt));
}

/** The fields of a basic status record. A properties reply starts with the same fields. */
const STATUS_ENCODERS: Encoders<StatusObjectType> = {
  area: encodeAreaStatus,
  zone: encodeZoneStatus,
  unit: (unit) => [unit.state, ...encodeTimer(unit.timerEndsAt)],
  thermostat: encodeThermostatStatus,
  sensor: encodeSensorStatus,
  accessPoint: ({ locked, timerEndsAt }) => [
    locked === null ? UNDEFINED_VALUE : Number(!locked),
    ...encodeTimer(timerEndsAt),
  ],
  audioZone: ({ on, source, volume, mute }) => [Number(on), source, volume, Number(mute)],
};

/** The fields between the object number and the name. */
const PROPERTY_ENCODERS: Encoders<ObjectType> = {
  area: (area, state) => [
    ...encodeAreaStatus(area, state),
    Number(area.isEnabled),
    area.exitDelaySeconds,
    area.entryDelaySeconds,
  ],
  zone: (zone, state) => [
    ...encodeZoneStatus(zone, state),
    ZONE_TYPES[zone.category],
    zone.areaNumber,
    ZONE_OPTION_DIAL_OUT_DELAY,
  ],
  unit: (unit, state) => [...STATUS_ENCODERS.unit(unit, state), UNIT_TYPES[unit.kind]],
  thermostat: (thermostat) => [
    ...encodeThermostatStatus(thermostat),
    THERMOSTAT_TYPES.indexOf(thermostat.type),
  ],
  sensor: (sensor) => [...encodeSensorStatus(sensor), SENSOR_TYPES[sensor.kind]],
  accessPoint: (accessPoint, state) => [...STATUS_ENCODERS.accessPoint(accessPoint, state), 0, 0],
  audioZone: STATUS_ENCODERS.audioZone,
  audioSource: () => [],
  scene: () => [],
  user: () => [],
  message: () => [],
};

/** Undocumented bytes that an OmniPro II with firmware 4.0b sends directly after the name. */
const HARDWARE_PROPERTY_BYTES: Partial<Record<ObjectType, number[]>> = {
  area: [1, 1, 1, 1, 1, 0],
  unit: [0xff],
  thermostat: [0xff],
};

export function encodeName(state: InstallationState, objectType: ObjectType, number: number): number[] {
  const fieldSize = LONG_NAME_TYPES.includes(objectType) ? 16 : 13;
  const paddingByte = state.options.recordLayout === "hardware" ? 0xff : 0;
  return encodeText(state.getObject(objectType, number).name, fieldSize, paddingByte);
}

export function encodeProperties<Type extends ObjectType>(
  state: InstallationState,
  objectType: Type,
  number: number,
): number[] {
  const isHardware = state.options.recordLayout === "hardware";
  return [
    OBJECT_TYPE_NUMBERS[objectType],
    ...encodeUint16(number),
    ...PROPERTY_ENCODERS[objectType](state.getObject(objectType, number), state),
    ...encodeName(state, objectType, number),
    ...(isHardware ? (HARDWARE_PROPERTY_BYTES[objectType] ?? []) : []),
    ...(objectType === "thermostat" ? encodeThermostatExtension(state.getObject("thermostat", number)) : []),
  ];
}

export function encodeStatusRecord<Type extends StatusObjectType>(
  state: InstallationState,
  objectType: Type,
  number: number,
  isExtended: boolean,
): number[] {
  const fields = STATUS_ENCODERS[objectType](state.getObject(objectType, number), state);
  const record = [...encodeUint16(number), ...fields];
  if (isExtended && objectType === "thermostat") {
    record.push(...encodeThermostatExtension(state.getObject("thermostat", number)));
  }
  if (isExtended && objectType === "unit" && state.options.recordLayout === "hardware") record.push(0, 0);
  return record;
}
