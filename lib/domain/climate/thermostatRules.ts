import type { Sensor } from "./sensor";
import { formatTemperature, type TemperatureUnit } from "./temperature";
import type { Thermostat, ThermostatMode, ThermostatType } from "./thermostat";

interface ThermostatCapabilities {
  canHeat: boolean;
  canCool: boolean;
  hasFan: boolean;
  modes: ThermostatMode[];
}

const HEAT_OR_COOL: ThermostatCapabilities = {
  canHeat: true,
  canCool: true,
  hasFan: true,
  modes: ["off", "heat", "cool"],
};

export const CAPABILITIES_BY_TYPE: Record<ThermostatType, ThermostatCapabilities> = {
  autoHeatCool: { ...HEAT_OR_COOL, modes: ["off", "heat", "cool", "auto"] },
  heatCool: HEAT_OR_COOL,
  heatOnly: { ...HEAT_OR_COOL, canCool: false, modes: ["off", "heat"] },
  coolOnly: { ...HEAT_OR_COOL, canHeat: false, modes: ["off", "cool"] },
  setpointOnly: { ...HEAT_OR_COOL, hasFan: false, modes: [] },
  unknown: HEAT_OR_COOL,
  unused: HEAT_OR_COOL,
};

/** In °C. Null for a setpoint that the current mode does not use. */
export interface ActiveSetpoints {
  heat: number | null;
  cool: number | null;
}

export function getActiveSetpoints({ type, mode, heatSetpoint, coolSetpoint }: Thermostat): ActiveSetpoints {
  const { canHeat, canCool } = CAPABILITIES_BY_TYPE[type];
  const usesBoth = mode === "auto" || type === "setpointOnly";
  return {
    heat: canHeat && (usesBoth || mode === "heat" || mode === "emergencyHeat") ? heatSetpoint : null,
    cool: canCool && (usesBoth || mode === "cool") ? coolSetpoint : null,
  };
}

export const THERMOSTAT_MODE_LABELS: Record<Thermostat["mode"], string> = {
  off: "Off",
  heat: "Heat",
  cool: "Cool",
  auto: "Auto",
  emergencyHeat: "Emergency heat",
  unknown: "Mode unknown",
};

/** "Heat to 70°", "Cool to 76°", "68° – 74°", or the mode when it has no setpoint. */
export function formatThermostatTarget(thermostat: Thermostat, unit: TemperatureUnit): string {
  const { heat, cool } = getActiveSetpoints(thermostat);
  if (heat !== null && cool !== null)
    return `${formatTemperature(heat, unit)} – ${formatTemperature(cool, unit)}`;
  if (heat !== null) return `Heat to ${formatTemperature(heat, unit)}`;
  if (cool !== null) return `Cool to ${formatTemperature(cool, unit)}`;
  return THERMOSTAT_MODE_LABELS[thermostat.mode];
}

/** In °C, from the first outdoor sensor that has a reading. */
export function findSensorOutdoorTemperature(sensors: Sensor[]): number | null {
  const sensor = sensors.find(
    ({ kind, temperature }) => kind === "outdoorTemperature" && temperature !== null,
  );
  return sensor?.temperature ?? null;
}

/** In °C, from the first responding thermostat that reports one. */
export function findThermostatOutdoorTemperature(thermostats: Thermostat[]): number | null {
  const thermostat = thermostats.find(
    ({ isResponding, outdoorTemp }) => isResponding && outdoorTemp !== null,
  );
  return thermostat?.outdoorTemp ?? null;
}
