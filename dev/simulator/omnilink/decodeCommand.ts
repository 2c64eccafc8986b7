import { MODES_BY_FAMILY } from "@/dev/simulator/rules/security";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { SystemInformation } from "@/lib/domain/system/system";
import { decodeHumidity, decodeTemperature, FAN_MODES, THERMOSTAT_MODES } from "./wireValues";

const FIRST_AREA_MODE_COMMAND = 48;

function requireRange(parameter: number, minimum: number, maximum: number): number {
  if (parameter >= minimum && parameter <= maximum) return parameter;
  throw new RangeError(`parameter=${parameter}; expected ${minimum} to ${maximum}`);
}

export function requireItem<Item>(items: readonly Item[], index: number, fieldName: string): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`${fieldName}=${index} is not supported`);
  return item;
}

function decodeDuration(parameter: number): { durationSeconds?: number } {
  if (parameter === 0) return {};
  if (parameter <= 99) return { durationSeconds: parameter };
  if (parameter <= 199) return { durationSeconds: (requireRange(parameter, 101, 199) - 100) * 60 };
  return { durationSeconds: (requireRange(parameter, 201, 218) - 200) * 3600 };
}

/** Throws a `RangeError` for a command that the app never sends, such as one that addresses all objects. */
export function decodeCommand(
  family: SystemInformation["family"],
  commandNumber: number,
  parameter: number,
  number: number,
): ControllerCommand {
  if (number === 0) throw new RangeError(`command=${commandNumber} with number=0 addresses every object`);
  switch (commandNumber) {
    case 0:
    case 1:
      return { type: "setUnitPower", number, value: commandNumber === 1, ...decodeDuration(parameter) };
    case 4:
    case 5:
      return { type: "setZoneBypass", number, value: commandNumber === 4, codeNumber: parameter };
    case 7:
      return { type: "runScene", number, value: null };
    case 9:
      return { type: "setUnitLevel", number, value: requireRange(parameter, 0, 100) };
    case 66:
      return { type: "setHeatSetpoint", number, value: decodeTemperature(requireRange(parameter, 0, 180)) };
    case 67:
      return { type: "setCoolSetpoint", number, value: decodeTemperature(requireRange(parameter, 0, 180)) };
    case 68:
      return { type: "setThermostatMode", number, value: requireItem(THERMOSTAT_MODES, parameter, "mode") };
    case 69:
      return { type: "setFanMode", number, value: requireItem(FAN_MODES, parameter, "fan") };
    case 70:
      if (parameter !== 0 && parameter !== 255) throw new RangeError(`hold=${parameter}; expected 0 or 255`);
      return { type: "setHold", number, value: parameter === 255 };
    case 73:
      return { type: "setHumidifySetpoint", number, value: decodeHumidity(requireRange(parameter, 44, 156)) };
    case 74:
      return {
        type: "setDehumidifySetpoint",
        number,
        value: decodeHumidity(requireRange(parameter, 44, 156)),
      };
    case 105:
      return { type: "setLocked", number, value: true };
    case 106:
      return { type: "setLocked", number, value: false, ...decodeDuration(parameter) };
    case 112: {
      const type = requireRange(parameter, 0, 3) < 2 ? "setAudioPower" : "setAudioMute";
      return { type, number, value: parameter % 2 === 1 };
    }
    case 113:
      return { type: "setAudioVolume", number, value: requireRange(parameter, 0, 100) };
    case 114:
      return { type: "setAudioSource", number, value: parameter };
    default: {
      const value = MODES_BY_FAMILY[family][commandNumber - FIRST_AREA_MODE_COMMAND];
      if (!value) throw new RangeError(`command=${commandNumber} is not supported by family=${family}`);
      return { type: "setAreaMode", number, value, codeNumber: parameter };
    }
  }
}
