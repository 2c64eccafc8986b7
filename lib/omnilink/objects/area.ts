import type { AlarmType, AreaMode, AreaProperties, AreaStatus, ArmState } from "@/lib/domain/security/area";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { decodeBitFlags, readUint16, readUint8 } from "@/lib/omnilink/bytes";
import type { Family } from "@/lib/omnilink/models";

/** Indexed by mode number. Lumina has no mode 0. */
export const AREA_MODES: Record<Family, readonly (AreaMode | null)[]> = {
  omni: ["off", "day", "night", "away", "vacation", "dayInstant", "nightDelayed"],
  lumina: [null, "home", "sleep", "away", "vacation", "party", "special"],
};

/** Indexed by alarm bit. Bit 6 is the duress alarm, which is discarded. */
export const ALARM_TYPES: Record<Family, readonly (AlarmType | null)[]> = {
  omni: ["burglary", "fire", "gas", "auxiliary", "freeze", "water", null, "temperature"],
  lumina: [null, null, null, null, "freeze", "water", null, "temperature"],
};

const ARM_STATE_BY_OMNI_MODE: Partial<Record<AreaStatus["mode"], ArmState>> = {
  off: "off",
  day: "day",
  night: "night",
  away: "away",
  vacation: "vacation",
  dayInstant: "day",
  nightDelayed: "night",
};

// Modes 9 to 14 are modes 1 to 6 during the exit delay. Mode 8 is undefined.
const EXIT_DELAY_MODE_OFFSET = 8;

function getArmState(mode: AreaStatus["mode"], isInExitDelay: boolean, family: Family): ArmState {
  if (family === "lumina") return "houseMode";
  const armState = ARM_STATE_BY_OMNI_MODE[mode] ?? "unknown";
  return isInExitDelay && armState !== "off" && armState !== "unknown" ? "arming" : armState;
}

export function decodeAreaStatus(record: Uint8Array, family: Family): AreaStatus {
  const modeByte = readUint8(record, 2);
  const hasDelayMode = modeByte > EXIT_DELAY_MODE_OFFSET;
  const mode = AREA_MODES[family][hasDelayMode ? modeByte - EXIT_DELAY_MODE_OFFSET : modeByte] ?? "unknown";
  const alarms = decodeBitFlags(readUint8(record, 3), ALARM_TYPES[family]);
  const remainingExitSeconds = readUint8(record, 5);
  // Hardware can report the final mode during the exit delay, so the timer counts as well.
  const isInExitDelay = hasDelayMode || remainingExitSeconds > 0;
  return {
    number: readUint16(record, 0),
    armState: alarms.length > 0 ? "alarm" : getArmState(mode, isInExitDelay, family),
    mode,
    alarms,
    remainingExitSeconds,
    remainingEntrySeconds: readUint8(record, 4),
  };
}

export function decodeAreaProperties(object: NamedObject, data: Uint8Array): AreaProperties {
  return {
    ...object,
    isEnabled: readUint8(data, 7) !== 0,
    exitDelaySeconds: readUint8(data, 8),
    entryDelaySeconds: readUint8(data, 9),
  };
}
