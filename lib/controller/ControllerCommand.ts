import type { FanMode, ThermostatMode } from "@/lib/domain/climate/thermostat";
import type { AreaMode } from "@/lib/domain/security/area";

interface Command<Type extends string, Value> {
  type: Type;
  /** The number of the target object. A link rejects anything but a positive integer, because 0 means "all". */
  number: number;
  value: Value;
}

interface Timed {
  /** Omitted for an untimed command. Up to 99 seconds, 99 whole minutes or 18 whole hours. */
  durationSeconds?: number;
}

interface Authorized {
  /** The result of `ControllerLink.validateUserCode`; never the digits. */
  codeNumber: number;
}

export type SecurityCommand =
  (Command<"setAreaMode", AreaMode> & Authorized) | (Command<"setZoneBypass", boolean> & Authorized);

/** Levels, volumes and humidity setpoints are whole percents. Temperature setpoints are in °C. */
export type DeviceCommand =
  | (Command<"setUnitPower", boolean> & Timed)
  | Command<"setUnitLevel", number>
  | Command<"runScene", null>
  | (Command<"setLocked", boolean> & Timed)
  | Command<"setHeatSetpoint", number>
  | Command<"setCoolSetpoint", number>
  | Command<"setHumidifySetpoint", number>
  | Command<"setDehumidifySetpoint", number>
  | Command<"setThermostatMode", ThermostatMode>
  | Command<"setFanMode", FanMode>
  | Command<"setHold", boolean>
  | Command<"setAudioPower", boolean>
  | Command<"setAudioMute", boolean>
  | Command<"setAudioVolume", number>
  | Command<"setAudioSource", number>;

export type ControllerCommand = SecurityCommand | DeviceCommand;
