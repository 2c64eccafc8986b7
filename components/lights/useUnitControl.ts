import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { useSendCommand } from "@/components/property/useSendCommand";
import type { Unit, UnitKind } from "@/lib/domain/lights/unit";
import { getUnitKind } from "@/lib/domain/lights/unitRules";
import { useIsCurrent, usePendingCommand } from "@/lib/stores/sessionHooks";

export interface UnitControl {
  /** With the user's override. */
  kind: UnitKind;
  /** The position of a switch: the requested one while `isPending`, otherwise the stored one. */
  isOn: boolean;
  /** The position of a slider, likewise. Null when the level is unknown. */
  level: number | null;
  isPending: boolean;
  isCurrent: boolean;
  setPower(isOn: boolean, durationSeconds?: number): void;
  setLevel(level: number): void;
}

export function useUnitControl(unit: Unit): UnitControl {
  const { number, name } = unit;
  const profile = useCurrentProfile();
  const sendCommand = useSendCommand();
  const isCurrent = useIsCurrent("unit");
  const pendingPower = usePendingCommand("setUnitPower", number)?.value;
  const pendingLevel = usePendingCommand("setUnitLevel", number)?.value;
  return {
    kind: getUnitKind(unit, profile),
    isOn: pendingPower ?? (pendingLevel === undefined ? unit.isOn === true : pendingLevel > 0),
    level: pendingLevel ?? (pendingPower === false ? 0 : unit.level),
    isPending: pendingPower !== undefined || pendingLevel !== undefined,
    isCurrent,
    setPower: (value, durationSeconds) =>
      void sendCommand({ type: "setUnitPower", number, value, durationSeconds }, name),
    setLevel: (value) => void sendCommand({ type: "setUnitLevel", number, value }, name),
  };
}
