import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import { encodeUint16 } from "./bytes";
import { MessageType } from "./message";
import type { Family } from "./models";
import { AREA_MODES } from "./objects/area";
import { FAN_MODES, THERMOSTAT_MODES } from "./objects/thermostat";
import { createAcknowledgedQuery, createMessage, type Query } from "./query";
import { isInRange, requireCode, requireInteger, requireObjectNumber } from "./range";
import { encodeHumidity, encodeSetpoint } from "./temperature";
import { isValidCodeNumber } from "./userCode";

const CommandCode = {
  unitOff: 0,
  unitOn: 1,
  bypassZone: 4,
  restoreZone: 5,
  runButton: 7,
  unitLevel: 9,
  /** The mode number is added. */
  areaMode: 48,
  heatSetpoint: 66,
  coolSetpoint: 67,
  thermostatMode: 68,
  fanMode: 69,
  hold: 70,
  humidifySetpoint: 73,
  dehumidifySetpoint: 74,
  lockDoor: 105,
  unlockDoor: 106,
  audioSwitch: 112,
  audioVolume: 113,
  audioSource: 114,
} as const;

const UNTIMED = 0;

// A duration byte is firstByte plus a count of the unit.
const DURATION_UNITS = [
  { unitSeconds: 1, firstByte: 0, maxCount: 99 },
  { unitSeconds: 60, firstByte: 100, maxCount: 99 },
  { unitSeconds: 3600, firstByte: 200, maxCount: 18 },
];

function encodeDuration(durationSeconds: number | undefined): number {
  if (durationSeconds === undefined) return UNTIMED;
  for (const { unitSeconds, firstByte, maxCount } of DURATION_UNITS) {
    const count = durationSeconds / unitSeconds;
    if (Number.isInteger(count) && isInRange(count, 1, maxCount)) return firstByte + count;
  }
  throw new RangeError(
    `durationSeconds=${durationSeconds}; expected 1 to 99 seconds, 1 to 99 minutes or 1 to 18 hours`,
  );
}

// The value stays out of the error, because an invalid one can be the digits of a user code.
function requireCodeNumber(codeNumber: number): number {
  if (!isValidCodeNumber(codeNumber))
    throw new RangeError("codeNumber is invalid; expected a result of validateUserCode");
  return codeNumber;
}

function encodeAction(command: ControllerCommand, family: Family): [commandCode: number, parameter: number] {
  switch (command.type) {
    case "setAreaMode":
      return [
        CommandCode.areaMode + requireCode("mode", command.value, AREA_MODES[family]),
        requireCodeNumber(command.codeNumber),
      ];
    case "setZoneBypass":
      return [
        command.value ? CommandCode.bypassZone : CommandCode.restoreZone,
        requireCodeNumber(command.codeNumber),
      ];
    case "setUnitPower":
      return [
        command.value ? CommandCode.unitOn : CommandCode.unitOff,
        encodeDuration(command.durationSeconds),
      ];
    case "setUnitLevel":
      return [CommandCode.unitLevel, requireInteger("level", command.value, 0, 100)];
    case "runScene":
      return [CommandCode.runButton, 0];
    case "setLocked":
      if (command.value && command.durationSeconds !== undefined) {
        throw new RangeError(`durationSeconds=${command.durationSeconds}; expected none when locking`);
      }
      return [
        command.value ? CommandCode.lockDoor : CommandCode.unlockDoor,
        encodeDuration(command.durationSeconds),
      ];
    case "setHeatSetpoint":
      return [CommandCode.heatSetpoint, encodeSetpoint(command.value)];
    case "setCoolSetpoint":
      return [CommandCode.coolSetpoint, encodeSetpoint(command.value)];
    case "setHumidifySetpoint":
      return [CommandCode.humidifySetpoint, encodeHumidity(command.value)];
    case "setDehumidifySetpoint":
      return [CommandCode.dehumidifySetpoint, encodeHumidity(command.value)];
    case "setThermostatMode":
      return [CommandCode.thermostatMode, requireCode("mode", command.value, THERMOSTAT_MODES)];
    case "setFanMode":
      return [CommandCode.fanMode, requireCode("fan", command.value, FAN_MODES)];
    case "setHold":
      return [CommandCode.hold, command.value ? 255 : 0];
    case "setAudioPower":
      return [CommandCode.audioSwitch, command.value ? 1 : 0];
    case "setAudioMute":
      return [CommandCode.audioSwitch, command.value ? 3 : 2];
    case "setAudioVolume":
      return [CommandCode.audioVolume, requireInteger("volume", command.value, 0, 100)];
    case "setAudioSource":
      return [CommandCode.audioSource, requireInteger("source", command.value, 1, 255)];
  }
}

export function createCommandQuery(command: ControllerCommand, family: Family): Query<void> {
  const numberBytes = encodeUint16(requireObjectNumber("number", command.number));
  return createAcknowledgedQuery(
    createMessage(MessageType.command, ...encodeAction(command, family), ...numberBytes),
  );
}
