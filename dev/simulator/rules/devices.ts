import type { InstallationState } from "@/dev/simulator/InstallationState";
import type { SimulatedThermostat } from "@/dev/simulator/objects";
import { TARGET_TYPE_BY_COMMAND_TYPE } from "@/lib/controller/commands/commandEffects";
import type { DeviceCommand } from "@/lib/controller/ControllerCommand";
import type { ThermostatActivity } from "@/lib/domain/climate/thermostat";

export const UNIT_LEVEL_OFFSET = 100;

function isBelow(value: number | null, limit: number | null): boolean {
  return value !== null && limit !== null && value < limit;
}

export function getThermostatActivities(thermostat: SimulatedThermostat): ThermostatActivity[] {
  const { mode, currentTemp, humidity } = thermostat;
  if (!thermostat.isResponding || mode === "off") return [];
  const activities: ThermostatActivity[] = [];
  if (mode !== "cool" && isBelow(currentTemp, thermostat.heatSetpoint)) activities.push("heating");
  if ((mode === "cool" || mode === "auto") && isBelow(thermostat.coolSetpoint, currentTemp)) {
    activities.push("cooling");
  }
  if (isBelow(humidity, thermostat.humidifySetpoint)) activities.push("humidifying");
  if (isBelow(thermostat.dehumidifySetpoint, humidity)) activities.push("dehumidifying");
  return activities;
}

/** A timed command ends in the opposite state. */
function setUnitState(
  state: InstallationState,
  number: number,
  unitState: number,
  durationSeconds = 0,
): void {
  const timerEndsAt = state.restartTimer("unit", number, durationSeconds, () =>
    setUnitState(state, number, unitState === 0 ? 1 : 0),
  );
  state.updateObject("unit", number, { state: unitState, timerEndsAt });
}

export function setLocked(
  state: InstallationState,
  number: number,
  locked: boolean,
  durationSeconds = 0,
): void {
  const timerEndsAt = state.restartTimer("accessPoint", number, locked ? 0 : durationSeconds, () =>
    setLocked(state, number, true),
  );
  state.updateObject("accessPoint", number, { locked, timerEndsAt });
}

function runScene(state: InstallationState, number: number): void {
  state.notify({ type: "sceneRun", number });
  for (const [key, level] of Object.entries(state.getObject("scene", number).levelsByUnitNumber)) {
    const unit = state.getObject("unit", Number(key));
    const onState = unit.kind === "dimmer" ? UNIT_LEVEL_OFFSET + level : 1;
    setUnitState(state, unit.number, level === 0 ? 0 : onState);
  }
}

function updateThermostat(
  state: InstallationState,
  number: number,
  changes: Partial<SimulatedThermostat>,
): void {
  const { isResponding, hold } = state.getObject("thermostat", number);
  const changesSetpoint = "heatSetpoint" in changes || "coolSetpoint" in changes;
  const isHeld = changesSetpoint && hold !== "off" && state.options.ignoresSetpointsOnHold;
  if (isResponding && !isHeld) state.updateObject("thermostat", number, changes);
}

function applyCommand(state: InstallationState, command: DeviceCommand): void {
  const { number } = command;
  switch (command.type) {
    case "setUnitPower":
      return setUnitState(state, number, command.value ? 1 : 0, command.durationSeconds);
    case "setUnitLevel":
      return setUnitState(state, number, UNIT_LEVEL_OFFSET + command.value);
    case "runScene":
      return runScene(state, number);
    case "setLocked":
      return setLocked(state, number, command.value, command.durationSeconds);
    case "setHeatSetpoint":
      return updateThermostat(state, number, { heatSetpoint: command.value });
    case "setCoolSetpoint":
      return updateThermostat(state, number, { coolSetpoint: command.value });
    case "setHumidifySetpoint":
      return updateThermostat(state, number, { humidifySetpoint: command.value });
    case "setDehumidifySetpoint":
      return updateThermostat(state, number, { dehumidifySetpoint: command.value });
    case "setThermostatMode":
      return updateThermostat(state, number, { mode: command.value });
    case "setFanMode":
      return updateThermostat(state, number, { fan: command.value });
    case "setHold":
      return updateThermostat(state, number, { hold: command.value ? "on" : "off" });
    case "setAudioPower":
      return state.updateObject("audioZone", number, { on: command.value });
    case "setAudioMute":
      return state.updateObject("audioZone", number, { mute: command.value });
    case "setAudioVolume":
      return state.updateObject("audioZone", number, { volume: command.value });
    case "setAudioSource":
      return state.updateObject("audioZone", number, { source: command.value });
  }
}

/** False is a refusal. */
export function executeDeviceCommand(state: InstallationState, command: DeviceCommand): boolean {
  if (!state.hasObject(TARGET_TYPE_BY_COMMAND_TYPE[command.type], command.number)) return false;
  applyCommand(state, command);
  return true;
}
