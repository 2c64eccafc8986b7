import type { UnitKind, UnitProperties, UnitStatus } from "@/lib/domain/lights/unit";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { readUint16, readUint8 } from "@/lib/omnilink/bytes";
import { isInRange } from "@/lib/omnilink/range";

const KIND_BY_UNIT_TYPE: Partial<Record<number, UnitKind>> = {
  1: "switch", // Standard X-10
  2: "dimmer", // Extended X-10
  3: "switch", // Compose
  4: "dimmer", // UPB
  5: "room", // HLC room
  6: "dimmer", // HLC load
  7: "internal", // Lumina mode
  8: "dimmer", // RadioRA
  9: "dimmer", // CentraLite
  10: "room", // ViziaRF room
  11: "dimmer", // ViziaRF load
  12: "flag",
  13: "load", // Voltage output or relay
  14: "internal", // Audio zone
  15: "internal", // Audio source
};

const SCENE_LETTERS = "ABCDEFGHIJKL";

function decodeUnitState(state: number): Pick<UnitStatus, "isOn" | "level" | "sceneLetter"> {
  if (state === 0) return { isOn: false, level: 0, sceneLetter: null };
  if (state === 1) return { isOn: true, level: 100, sceneLetter: null };
  if (isInRange(state, 2, 13))
    return { isOn: true, level: null, sceneLetter: SCENE_LETTERS.charAt(state - 2) };
  if (isInRange(state, 100, 200)) return { isOn: state > 100, level: state - 100, sceneLetter: null };
  const isDimOrBrightenStep = isInRange(state, 17, 25) || isInRange(state, 33, 41);
  return { isOn: isDimOrBrightenStep ? true : null, level: null, sceneLetter: null };
}

export function decodeUnitStatus(record: Uint8Array): UnitStatus {
  const state = readUint8(record, 2);
  return {
    number: readUint16(record, 0),
    ...decodeUnitState(state),
    flagValue: state,
    remainingSeconds: readUint16(record, 3),
  };
}

export function decodeUnitProperties(object: NamedObject, data: Uint8Array): UnitProperties {
  return { ...object, kind: KIND_BY_UNIT_TYPE[readUint8(data, 6)] ?? "switch" };
}
