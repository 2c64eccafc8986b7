import type { InstallationState } from "@/dev/simulator/InstallationState";
import { ALARM_TYPES, DURESS_CODE_NUMBER } from "@/dev/simulator/objects";
import type { EventActor, EventDetails, EventRecord } from "@/lib/domain/events/eventRecord";
import { encodeUint16 } from "@/lib/omnilink/bytes";
import { encodeAreaMode } from "./encodeObjects";
import { UNDEFINED_VALUE } from "./wireValues";

const EVENT_TYPES: Record<Exclude<EventDetails["kind"], "unknown">, number> = {
  zoneBypassed: 4,
  zoneRestored: 5,
  allZonesRestored: 6,
  areaModeSet: 48,
  zoneTripped: 128,
  zoneTrouble: 129,
  remotePhoneAccess: 130,
  remotePhoneLockout: 131,
  zoneAutoBypassed: 132,
  zoneTroubleCleared: 133,
  pcAccessLogin: 134,
  alarmActivated: 135,
  undisclosed: 135,
  alarmReset: 136,
  systemReset: 137,
  messageLogged: 138,
  zoneShutDown: 139,
  accessGranted: 140,
  accessDenied: 141,
};

const ACTOR_CODE_NUMBERS: Record<Exclude<EventActor["kind"], "user">, number> = {
  unspecified: DURESS_CODE_NUMBER,
  keyswitch: 252,
  quickArm: 253,
  pcAccess: 254,
  program: 255,
};

function encodeEventType(state: InstallationState, details: EventDetails): number {
  if (details.kind === "unknown") return details.typeNumber;
  return EVENT_TYPES[details.kind] + ("mode" in details ? encodeAreaMode(state, details.mode) : 0);
}

function encodeFirstParameter(details: EventDetails): number {
  if (details.kind === "undisclosed") return ALARM_TYPES.indexOf("duress") + 1;
  if ("alarmType" in details) {
    return details.alarmType === "unknown" ? UNDEFINED_VALUE : ALARM_TYPES.indexOf(details.alarmType) + 1;
  }
  if (!("actor" in details)) return 0;
  const { actor } = details;
  return actor.kind === "user" ? actor.userNumber : ACTOR_CODE_NUMBERS[actor.kind];
}

function encodeSecondParameter(details: EventDetails): number {
  if ("areaNumber" in details) return details.areaNumber ?? 0;
  if ("zoneNumber" in details) return details.zoneNumber;
  if ("accessPointNumber" in details) return details.accessPointNumber;
  if ("messageNumber" in details) return details.messageNumber;
  return details.kind === "undisclosed" ? 1 : 0;
}

export function encodeEventRecord(
  state: InstallationState,
  { number, time, details }: EventRecord,
): number[] {
  return [
    ...encodeUint16(number),
    ...(time === null ? [0, 0, 0, 0, 0] : [1, time.month, time.day, time.hour, time.minute]),
    encodeEventType(state, details),
    encodeFirstParameter(details),
    ...encodeUint16(encodeSecondParameter(details)),
  ];
}
