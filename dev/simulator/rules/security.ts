import type { InstallationState } from "@/dev/simulator/InstallationState";
import { DURESS_CODE_NUMBER, type SimulatedAlarmType, type SimulatedZone } from "@/dev/simulator/objects";
import type { SecurityCommand } from "@/lib/controller/ControllerCommand";
import type { EventActor, EventDetails } from "@/lib/domain/events/eventRecord";
import type { AreaMode } from "@/lib/domain/security/area";

/** In wire order: the index is the mode number. */
export const MODES_BY_FAMILY: Record<"omni" | "lumina", (AreaMode | null)[]> = {
  omni: ["off", "day", "night", "away", "vacation", "dayInstant", "nightDelayed"],
  lumina: [null, "home", "sleep", "away", "vacation", "party", "special"],
};

export function findCodeNumber(
  state: InstallationState,
  areaNumber: number,
  userCode: string,
): number | null {
  if (userCode === state.duressCode) return DURESS_CODE_NUMBER;
  const user = state.getObjects("user").find(({ code }) => code === userCode);
  return user !== undefined && (user.areaNumbers?.includes(areaNumber) ?? true) ? user.number : null;
}

export function isZoneNotReady({ category, condition }: SimulatedZone): boolean {
  return category !== "automation" && category !== "sensor" && condition !== "secure";
}

function describeAlarm(
  kind: "alarmActivated" | "alarmReset",
  areaNumber: number,
  alarmType: SimulatedAlarmType,
): EventDetails {
  return alarmType === "duress" ? { kind: "undisclosed" } : { kind, alarmType, areaNumber };
}

export function tripAlarm(state: InstallationState, areaNumber: number, alarmType: SimulatedAlarmType): void {
  const { alarms } = state.getObject("area", areaNumber);
  if (alarms.includes(alarmType)) return;
  state.updateObject("area", areaNumber, { alarms: [...alarms, alarmType] });
  state.addEvent(describeAlarm("alarmActivated", areaNumber, alarmType));
}

export function startEntryDelay(state: InstallationState, areaNumber: number): void {
  const { entryDelaySeconds } = state.getObject("area", areaNumber);
  const entryDelayEndsAt = state.restartTimer("area", areaNumber, entryDelaySeconds, () => {
    tripAlarm(state, areaNumber, "burglary");
    state.updateObject("area", areaNumber, { entryDelayEndsAt: null });
  });
  state.updateObject("area", areaNumber, { entryDelayEndsAt, exitDelayEndsAt: null });
}

function getAreaZones(state: InstallationState, areaNumber: number): SimulatedZone[] {
  return state.getObjects("zone").filter((zone) => zone.areaNumber === areaNumber);
}

/** A mode change also resets the area's alarms. */
function enterMode(state: InstallationState, areaNumber: number, mode: AreaMode, actor: EventActor): void {
  const area = state.getObject("area", areaNumber);
  const delaySeconds = mode !== "off" && state.model.family === "omni" ? area.exitDelaySeconds : 0;
  const exitDelayEndsAt = state.restartTimer("area", areaNumber, delaySeconds, () =>
    state.updateObject("area", areaNumber, { exitDelayEndsAt: null }),
  );
  state.updateObject("area", areaNumber, { mode, alarms: [], exitDelayEndsAt, entryDelayEndsAt: null });
  state.addEvent({ kind: "areaModeSet", mode, areaNumber, actor });
  for (const alarmType of area.alarms) state.addEvent(describeAlarm("alarmReset", areaNumber, alarmType));

  for (const { number, latchedAlarm } of getAreaZones(state, areaNumber)) {
    if (mode !== "off") state.updateObject("zone", number, { latchedAlarm: "none" });
    else if (latchedAlarm === "none") state.updateObject("zone", number, { bypassedBy: null });
    else state.updateObject("zone", number, { bypassedBy: null, latchedAlarm: "trippedEarlier" });
  }
}

function setAreaMode(
  state: InstallationState,
  areaNumber: number,
  mode: AreaMode,
  actor: EventActor,
): boolean {
  const { family } = state.model;
  if (!state.getObject("area", areaNumber).isEnabled || !MODES_BY_FAMILY[family].includes(mode)) return false;

  const isArming = family === "omni" && mode !== "off";
  const blockingZones = getAreaZones(state, areaNumber).filter(
    (zone) => isArming && isZoneNotReady(zone) && zone.bypassedBy === null && zone.category !== "duress",
  );
  const { armingWhenNotReady } = state.options;
  if (blockingZones.length > 0 && armingWhenNotReady !== "bypass") {
    return armingWhenNotReady === "acknowledgeOnly";
  }
  for (const { number } of blockingZones) {
    state.updateObject("zone", number, { bypassedBy: "system" });
    state.addEvent({ kind: "zoneAutoBypassed", zoneNumber: number });
  }
  enterMode(state, areaNumber, mode, actor);
  return true;
}

function setZoneBypass(
  state: InstallationState,
  zoneNumber: number,
  isBypassed: boolean,
  actor: EventActor,
): boolean {
  if (state.model.family === "lumina") return false;
  state.updateObject("zone", zoneNumber, { bypassedBy: isBypassed ? "user" : null });
  state.addEvent({ kind: isBypassed ? "zoneBypassed" : "zoneRestored", zoneNumber, actor });
  return true;
}

/** Like the hardware, accepts any existing code number without a prior validation. False is a refusal. */
export function executeSecurityCommand(state: InstallationState, command: SecurityCommand): boolean {
  const { number, codeNumber } = command;
  const isDuress = codeNumber === DURESS_CODE_NUMBER;
  if (!isDuress && state.getObject("user", codeNumber).code === null) return false;

  const actor: EventActor = isDuress ? { kind: "unspecified" } : { kind: "user", userNumber: codeNumber };
  if (command.type === "setZoneBypass") {
    return state.hasObject("zone", number) && setZoneBypass(state, number, command.value, actor);
  }
  const isAccepted = state.hasObject("area", number) && setAreaMode(state, number, command.value, actor);
  if (isAccepted && isDuress) tripAlarm(state, number, "duress");
  return isAccepted;
}
