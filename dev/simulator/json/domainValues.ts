import { omit, pick } from "es-toolkit/object";
import type { InstallationState } from "@/dev/simulator/InstallationState";
import {
  ALARM_TYPES,
  getRemainingSeconds,
  type SimulatedArea,
  type SimulatedObjectByType,
  type SimulatedSensor,
  type SimulatedThermostat,
  type SimulatedUnit,
} from "@/dev/simulator/objects";
import { getThermostatActivities, UNIT_LEVEL_OFFSET } from "@/dev/simulator/rules/devices";
import type { SensorStatus } from "@/lib/domain/climate/sensor";
import { convertToCelsius, convertToDisplayTemperature } from "@/lib/domain/climate/temperature";
import type { ThermostatStatus } from "@/lib/domain/climate/thermostat";
import type { UnitStatus } from "@/lib/domain/lights/unit";
import type { AreaStatus, ArmState } from "@/lib/domain/security/area";
import type {
  ObjectType,
  PropertiesByType,
  StatusByType,
  StatusObjectType,
} from "@/lib/domain/system/controllerObjects";

interface StatusContext {
  isLumina: boolean;
  isExtended: boolean;
}

const ARM_STATE_BY_MODE: Partial<Record<SimulatedArea["mode"], ArmState>> = {
  off: "off",
  day: "day",
  dayInstant: "day",
  night: "night",
  nightDelayed: "night",
  away: "away",
  vacation: "vacation",
};

function describeArea(area: SimulatedArea, { isLumina }: StatusContext): AreaStatus {
  const { number, mode } = area;
  const alarms = ALARM_TYPES.filter((alarmType) => alarmType !== "duress").filter((alarmType) =>
    area.alarms.includes(alarmType),
  );
  const remainingExitSeconds = getRemainingSeconds(area.exitDelayEndsAt);
  const remainingEntrySeconds = getRemainingSeconds(area.entryDelayEndsAt);
  let armState = ARM_STATE_BY_MODE[mode] ?? "unknown";
  if (remainingExitSeconds > 0) armState = "arming";
  if (isLumina) armState = "houseMode";
  if (alarms.length > 0) armState = "alarm";
  return { number, armState, mode, alarms, remainingExitSeconds, remainingEntrySeconds };
}

function describeUnit({ number, state, timerEndsAt }: SimulatedUnit): UnitStatus {
  const remainingSeconds = getRemainingSeconds(timerEndsAt);
  const status = { number, isOn: true, level: null, sceneLetter: null, flagValue: state, remainingSeconds };
  if (state === 0 || state === UNIT_LEVEL_OFFSET) return { ...status, isOn: false, level: 0 };
  if (state === 1) return { ...status, level: 100 };
  if (state <= 13) return { ...status, sceneLetter: "ABCDEFGHIJKL".charAt(state - 2) };
  if (state > UNIT_LEVEL_OFFSET && state <= 200) return { ...status, level: state - UNIT_LEVEL_OFFSET };
  const isStepped = (state >= 17 && state <= 25) || (state >= 33 && state <= 41);
  return isStepped ? status : { ...status, isOn: null };
}

function describeThermostat(
  thermostat: SimulatedThermostat,
  { isExtended }: StatusContext,
): ThermostatStatus {
  const isResponding = thermostat.isResponding && thermostat.currentTemp !== null;
  const status = {
    ...pick(thermostat, ["number", "hasFreezeAlarm", "heatSetpoint", "coolSetpoint", "mode", "fan", "hold"]),
    isResponding,
    currentTemp: isResponding ? thermostat.currentTemp : null,
  };
  if (!isExtended) return status;
  return {
    ...status,
    ...pick(thermostat, ["humidity", "humidifySetpoint", "dehumidifySetpoint", "outdoorTemp"]),
    activities: getThermostatActivities(thermostat),
  };
}

/** A controller reports a humidity as the temperature that has the same value in °F. */
function describeSensor({ number, kind, reading }: SimulatedSensor): SensorStatus {
  if (reading === null) return { number, temperature: null, humidity: null };
  const temperature = kind === "humidity" ? convertToCelsius(reading, "F") : reading;
  const percent = convertToDisplayTemperature(temperature, "F");
  return { number, temperature, humidity: percent >= 0 && percent <= 100 ? percent : null };
}

const STATUS_DESCRIBERS: {
  [Type in StatusObjectType]: (
    object: SimulatedObjectByType[Type],
    context: StatusContext,
  ) => StatusByType[Type];
} = {
  area: describeArea,
  zone: (zone) => ({
    ...pick(zone, ["number", "condition", "latchedAlarm", "hasUnacknowledgedTrouble"]),
    status: zone.bypassedBy === null ? zone.condition : "bypassed",
  }),
  unit: describeUnit,
  thermostat: describeThermostat,
  sensor: describeSensor,
  accessPoint: ({ number, locked, timerEndsAt }) => ({
    number,
    locked,
    remainingSeconds: getRemainingSeconds(timerEndsAt),
  }),
  audioZone: (audioZone) => omit(audioZone, ["name"]),
};

const PROPERTY_FIELDS: Partial<Record<ObjectType, string[]>> = {
  area: ["isEnabled", "exitDelaySeconds", "entryDelaySeconds"],
  zone: ["areaNumber", "category"],
  unit: ["kind"],
  thermostat: ["type"],
  sensor: ["kind"],
};

/** The status that a link is expected to report for an object. */
export function describeStatus<Type extends StatusObjectType>(
  state: InstallationState,
  objectType: Type,
  number: number,
  isExtended: boolean,
): StatusByType[Type] {
  const isLumina = state.model.family === "lumina";
  return STATUS_DESCRIBERS[objectType](state.getObject(objectType, number), { isLumina, isExtended });
}

/** The properties that a link is expected to report for an object. */
export function describeProperties<Type extends ObjectType>(
  state: InstallationState,
  objectType: Type,
  number: number,
): PropertiesByType[Type] {
  const fields = ["number", "name", ...(PROPERTY_FIELDS[objectType] ?? [])];
  const entries = Object.entries(state.getObject(objectType, number));
  return Object.fromEntries(entries.filter(([field]) => fields.includes(field))) as PropertiesByType[Type];
}
