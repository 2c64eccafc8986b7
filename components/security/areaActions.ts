import type { AreaStatus } from "@/lib/domain/security/area";
import { getAreaPhase, type AreaPhase } from "@/lib/domain/security/areaSummary";
import type { SystemInformation } from "@/lib/domain/system/system";

/** What the user asked for. It stays fixed while the sheet is open, whatever the area does. */
export type AreaIntent = "arm" | "changeMode" | "disarm";

export interface AreaRequest {
  areaNumber: number;
  intent: AreaIntent;
}

export interface AreaAction {
  intent: AreaIntent;
  label: string;
}

export const CHANGE_MODE_ACTION: AreaAction = { intent: "changeMode", label: "Change mode" };
const DISARM_ACTION: AreaAction = { intent: "disarm", label: "Disarm" };

const ACTION_BY_PHASE: Record<AreaPhase, AreaAction> = {
  alarm: { intent: "disarm", label: "Disarm and silence" },
  entryDelay: DISARM_ACTION,
  exitDelay: { intent: "disarm", label: "Cancel" },
  unknown: DISARM_ACTION,
  disarmed: { intent: "arm", label: "Arm" },
  armed: DISARM_ACTION,
  houseMode: CHANGE_MODE_ACTION,
};

export function getMainAreaAction(area: AreaStatus, family: SystemInformation["family"]): AreaAction {
  return family === "lumina" ? CHANGE_MODE_ACTION : ACTION_BY_PHASE[getAreaPhase(area)];
}

/** Whether the area offers another mode besides its main action. */
export function canChangeArmedMode(area: AreaStatus): boolean {
  return ["armed", "exitDelay", "unknown"].includes(getAreaPhase(area));
}
