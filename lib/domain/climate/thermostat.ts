export type ThermostatType =
  "unused" | "autoHeatCool" | "heatCool" | "heatOnly" | "coolOnly" | "setpointOnly" | "unknown";

export type ThermostatMode = "off" | "heat" | "cool" | "auto";
export type FanMode = "auto" | "on";
export type ThermostatActivity = "heating" | "cooling" | "humidifying" | "dehumidifying";

export interface ThermostatProperties {
  number: number;
  name: string;
  type: ThermostatType;
}

/** Temperatures are in °C, in steps of 0.5. Null is "no reading". */
export interface BasicThermostatStatus {
  number: number;
  isResponding: boolean;
  hasFreezeAlarm: boolean;
  /** Null whenever `isResponding` is false. */
  currentTemp: number | null;
  heatSetpoint: number | null;
  coolSetpoint: number | null;
  mode: ThermostatMode | "emergencyHeat" | "unknown";
  fan: FanMode | "cycle" | "unknown";
  hold: "off" | "on" | "vacation";
}

/** Humidity values are whole percents. Null is "no reading", or a disabled setpoint. */
export interface ExtendedThermostatFields {
  humidity: number | null;
  humidifySetpoint: number | null;
  dehumidifySetpoint: number | null;
  outdoorTemp: number | null;
  activities: ThermostatActivity[];
}

/** A status that omits the extended fields leaves them unchanged. */
export type ThermostatStatus = BasicThermostatStatus & Partial<ExtendedThermostatFields>;

export interface Thermostat extends ThermostatProperties, BasicThermostatStatus, ExtendedThermostatFields {}
