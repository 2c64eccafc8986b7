import type { ObjectTables } from "@/lib/controller/cache/ObjectCache";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { StatusObjectType } from "@/lib/domain/system/controllerObjects";

export const TARGET_TYPE_BY_COMMAND_TYPE: Record<ControllerCommand["type"], StatusObjectType | "scene"> = {
  setAreaMode: "area",
  setZoneBypass: "zone",
  setUnitPower: "unit",
  setUnitLevel: "unit",
  runScene: "scene",
  setLocked: "accessPoint",
  setHeatSetpoint: "thermostat",
  setCoolSetpoint: "thermostat",
  setHumidifySetpoint: "thermostat",
  setDehumidifySetpoint: "thermostat",
  setThermostatMode: "thermostat",
  setFanMode: "thermostat",
  setHold: "thermostat",
  setAudioPower: "audioZone",
  setAudioMute: "audioZone",
  setAudioVolume: "audioZone",
  setAudioSource: "audioZone",
};

/** Identifies the control that a command moves. A unit's switch and slider are one control. */
export function getControlKey(commandType: ControllerCommand["type"], number: number): string {
  return `${commandType === "setUnitLevel" ? "setUnitPower" : commandType}:${number}`;
}

/** Stores the result of a light or audio command, for which an acknowledgement is sufficient. */
export function storeAcknowledgedCommand(
  { unit, audioZone }: ObjectTables,
  command: ControllerCommand,
): void {
  switch (command.type) {
    case "setUnitPower":
      return unit.patchStatus(command.number, {
        isOn: command.value,
        // A light can come on at any level.
        level: command.value ? null : 0,
        sceneLetter: null,
        flagValue: Number(command.value),
        remainingSeconds: command.durationSeconds ?? 0,
      });
    case "setUnitLevel":
      return unit.patchStatus(command.number, {
        isOn: command.value > 0,
        level: command.value,
        sceneLetter: null,
        remainingSeconds: 0,
      });
    case "setAudioPower":
      return audioZone.patchStatus(command.number, { on: command.value });
    case "setAudioMute":
      return audioZone.patchStatus(command.number, { mute: command.value });
    case "setAudioVolume":
      return audioZone.patchStatus(command.number, { volume: command.value });
    case "setAudioSource":
      return audioZone.patchStatus(command.number, { source: command.value });
  }
}

/** Whether the stored status shows the result of a security, lock or thermostat command. */
export function isCommandApplied(tables: ObjectTables, command: ControllerCommand): boolean {
  const { number, value } = command;
  const thermostat = tables.thermostat.getStatus(number);
  switch (command.type) {
    case "setAreaMode": {
      // An alarm can sound in a disarmed area, where the mode alone would confirm a disarm that had no effect.
      const area = tables.area.getStatus(number);
      return area?.mode === value && (value !== "off" || area.alarms.length === 0);
    }
    case "setZoneBypass":
      return (tables.zone.getStatus(number)?.status === "bypassed") === value;
    case "setLocked":
      return tables.accessPoint.getStatus(number)?.locked === value;
    case "setHeatSetpoint":
      return thermostat?.heatSetpoint === value;
    case "setCoolSetpoint":
      return thermostat?.coolSetpoint === value;
    case "setHumidifySetpoint":
      return thermostat?.humidifySetpoint === value;
    case "setDehumidifySetpoint":
      return thermostat?.dehumidifySetpoint === value;
    case "setThermostatMode":
      return thermostat?.isResponding === true && thermostat.mode === value;
    case "setFanMode":
      return thermostat?.fan === value;
    case "setHold":
      return thermostat?.hold === (value ? "on" : "off");
    default:
      return false;
  }
}
