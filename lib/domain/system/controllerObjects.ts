import type { AccessPoint, AccessPointStatus } from "@/lib/domain/access/accessPoint";
import type { AudioZone, AudioZoneStatus } from "@/lib/domain/audio/audioZone";
import type { Sensor, SensorProperties, SensorStatus } from "@/lib/domain/climate/sensor";
import type { Thermostat, ThermostatProperties, ThermostatStatus } from "@/lib/domain/climate/thermostat";
import type { Unit, UnitProperties, UnitStatus } from "@/lib/domain/lights/unit";
import type { Area, AreaProperties, AreaStatus } from "@/lib/domain/security/area";
import type { Zone, ZoneProperties, ZoneStatus } from "@/lib/domain/security/zone";

export interface NamedObject {
  /** Starts at 1. */
  number: number;
  name: string;
}

export type Scene = NamedObject;

/** What the installer configured. `name` is empty for an unnamed object. */
export interface PropertiesByType {
  area: AreaProperties;
  zone: ZoneProperties;
  unit: UnitProperties;
  thermostat: ThermostatProperties;
  sensor: SensorProperties;
  accessPoint: NamedObject;
  audioZone: NamedObject;
  audioSource: NamedObject;
  scene: NamedObject;
  user: NamedObject;
  message: NamedObject;
}

/** What changes while the controller runs. */
export interface StatusByType {
  area: AreaStatus;
  zone: ZoneStatus;
  unit: UnitStatus;
  thermostat: ThermostatStatus;
  sensor: SensorStatus;
  accessPoint: AccessPointStatus;
  audioZone: AudioZoneStatus;
}

/** What the screens show: properties and status combined. `name` is never empty. */
export interface EntityByType {
  area: Area;
  zone: Zone;
  unit: Unit;
  thermostat: Thermostat;
  sensor: Sensor;
  accessPoint: AccessPoint;
  audioZone: AudioZone;
  audioSource: NamedObject;
  scene: Scene;
}

export type ObjectType = keyof PropertiesByType;
export type StatusObjectType = keyof StatusByType;
export type EntityType = keyof EntityByType;

export interface ObjectReference<Type extends ObjectType = EntityType> {
  objectType: Type;
  number: number;
}
