import type { AudioZone } from "@/lib/domain/audio/audioZone";
import type { SensorProperties } from "@/lib/domain/climate/sensor";
import type { Thermostat } from "@/lib/domain/climate/thermostat";
import type { UnitProperties } from "@/lib/domain/lights/unit";
import type { AlarmType, AreaMode, AreaProperties } from "@/lib/domain/security/area";
import type { ZoneProperties, ZoneStatus } from "@/lib/domain/security/zone";
import type { NamedObject, ObjectType, StatusObjectType } from "@/lib/domain/system/controllerObjects";

export const DURESS_CODE_NUMBER = 251;

export type SimulatedAlarmType = AlarmType | "duress";

/** The index is the alarm's bit number. */
export const ALARM_TYPES: SimulatedAlarmType[] = [
  "burglary",
  "fire",
  "gas",
  "auxiliary",
  "freeze",
  "water",
  "duress",
  "temperature",
];

/** Every `…EndsAt` field is in epoch milliseconds, and null unless its countdown is running. */
export interface SimulatedArea extends AreaProperties {
  mode: AreaMode | "unknown";
  alarms: SimulatedAlarmType[];
  exitDelayEndsAt: number | null;
  entryDelayEndsAt: number | null;
}

export interface SimulatedZone extends ZoneProperties, Omit<ZoneStatus, "status"> {
  bypassedBy: "user" | "system" | null;
}

export interface SimulatedUnit extends UnitProperties {
  /** 0 is off, 1 is on, 2 to 13 is a scene, 100 to 200 is a level plus 100. A flag holds any byte. */
  state: number;
  timerEndsAt: number | null;
}

export interface SimulatedThermostat extends Omit<Thermostat, "activities"> {
  /** Hardware sets status bit 2, which the vendor does not define. */
  hasUndefinedStatusBit: boolean;
}

export interface SimulatedSensor extends SensorProperties {
  /** In percent for the kind "humidity", otherwise in °C. */
  reading: number | null;
}

interface SimulatedAccessPoint extends NamedObject {
  locked: boolean | null;
  timerEndsAt: number | null;
}

interface SimulatedAudioSource extends NamedObject {
  /** Up to 6 now-playing fields. */
  metadata: string[];
  metadataRevision: number;
}

interface SimulatedScene extends NamedObject {
  levelsByUnitNumber: Record<number, number>;
}

interface SimulatedUser extends NamedObject {
  /** 4 digits, or null for an unused code number. */
  code: string | null;
  /** Null is every area. */
  areaNumbers: number[] | null;
}

export interface SimulatedObjectByType {
  area: SimulatedArea;
  zone: SimulatedZone;
  unit: SimulatedUnit;
  thermostat: SimulatedThermostat;
  sensor: SimulatedSensor;
  accessPoint: SimulatedAccessPoint;
  audioZone: AudioZone;
  audioSource: SimulatedAudioSource;
  scene: SimulatedScene;
  user: SimulatedUser;
  message: NamedObject;
}

/** What a controller reports for a number that the installer has not configured. */
export const UNUSED_OBJECT_BY_TYPE: { [Type in ObjectType]: SimulatedObjectByType[Type] } = {
  area: {
    number: 0,
    name: "",
    isEnabled: false,
    exitDelaySeconds: 60,
    entryDelaySeconds: 30,
    mode: "off",
    alarms: [],
    exitDelayEndsAt: null,
    entryDelayEndsAt: null,
  },
  zone: {
    number: 0,
    name: "",
    areaNumber: 1,
    category: "automation",
    condition: "secure",
    bypassedBy: null,
    latchedAlarm: "none",
    hasUnacknowledgedTrouble: false,
  },
  unit: { number: 0, name: "", kind: "switch", state: 0, timerEndsAt: null },
  thermostat: {
    number: 0,
    name: "",
    type: "unused",
    isResponding: true,
    hasFreezeAlarm: false,
    hasUndefinedStatusBit: false,
    currentTemp: null,
    heatSetpoint: null,
    coolSetpoint: null,
    mode: "off",
    fan: "auto",
    hold: "off",
    humidity: null,
    humidifySetpoint: null,
    dehumidifySetpoint: null,
    outdoorTemp: null,
  },
  sensor: { number: 0, name: "", kind: "other", reading: null },
  accessPoint: { number: 0, name: "", locked: true, timerEndsAt: null },
  audioZone: { number: 0, name: "", on: false, source: 0, volume: 0, mute: false },
  audioSource: { number: 0, name: "", metadata: [], metadataRevision: 0 },
  scene: { number: 0, name: "", levelsByUnitNumber: {} },
  user: { number: 0, name: "", code: null, areaNumbers: null },
  message: { number: 0, name: "" },
};

const STATUS_OBJECT_TYPES: ObjectType[] = [
  "area",
  "zone",
  "unit",
  "thermostat",
  "sensor",
  "accessPoint",
  "audioZone",
];

export function isStatusObjectType(objectType: ObjectType): objectType is StatusObjectType {
  return STATUS_OBJECT_TYPES.includes(objectType);
}

export function getRemainingSeconds(endsAt: number | null): number {
  return endsAt === null ? 0 : Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
}
