import { ALARM_LABELS, AREA_MODE_LABELS } from "@/lib/domain/security/securityLabels";
import type { ObjectReference, ObjectType } from "@/lib/domain/system/controllerObjects";
import type { EventActor, EventDetails } from "./eventRecord";

export type EventType = "security" | "access" | "arm" | "other";

export interface EventDescription {
  type: EventType;
  /** What happened, with its object: "House armed Away". */
  title: string;
  /** Who caused it, or where it happened. */
  subtitle: string | null;
  /** The title and subtitle as one sentence. */
  text: string;
  details: EventDetails;
}

interface EventNames {
  isLumina: boolean;
  getName(objectType: ObjectType, number: number): string;
}

const TYPE_BY_KIND: Record<EventDetails["kind"], EventType> = {
  areaModeSet: "arm",
  zoneBypassed: "security",
  zoneRestored: "security",
  allZonesRestored: "security",
  zoneTripped: "security",
  zoneTrouble: "security",
  zoneTroubleCleared: "security",
  zoneAutoBypassed: "security",
  zoneShutDown: "security",
  alarmActivated: "security",
  alarmReset: "security",
  remotePhoneLockout: "security",
  accessGranted: "access",
  accessDenied: "access",
  remotePhoneAccess: "other",
  pcAccessLogin: "other",
  messageLogged: "other",
  systemReset: "other",
  undisclosed: "other",
  unknown: "other",
};

const ZONE_PREDICATES = {
  zoneBypassed: "bypassed",
  zoneRestored: "restored",
  zoneTripped: "tripped",
  zoneTrouble: "reported trouble",
  zoneTroubleCleared: "trouble cleared",
  zoneAutoBypassed: "bypassed automatically",
  zoneShutDown: "shut down after repeated alarms",
};

// The duress code is "unspecified", so this label must look like that of an ordinary code.
const ACTOR_LABELS = {
  keyswitch: "Key switch",
  quickArm: "Quick arm",
  pcAccess: "PC Access",
  program: "Automation",
  unspecified: "User code",
};

/** The objects whose names `describeEvent` needs. */
export function listNamedObjects(details: EventDetails): ObjectReference<ObjectType>[] {
  const actor = "actor" in details ? details.actor : null;
  const numbersByType: [ObjectType, number | null][] = [
    ["area", "areaNumber" in details ? details.areaNumber : null],
    ["zone", "zoneNumber" in details ? details.zoneNumber : null],
    ["accessPoint", "accessPointNumber" in details ? details.accessPointNumber : null],
    ["message", "messageNumber" in details ? details.messageNumber : null],
    ["user", actor?.kind === "user" ? actor.userNumber : null],
  ];
  return numbersByType.flatMap(([objectType, number]) => (number ? [{ objectType, number }] : []));
}

function getActorName(actor: EventActor, names: EventNames): string {
  return actor.kind === "user" ? names.getName("user", actor.userNumber) : ACTOR_LABELS[actor.kind];
}

function getAreaName(areaNumber: number | null, names: EventNames): string {
  return areaNumber === null ? "All areas" : names.getName("area", areaNumber);
}

function getTitle(details: EventDetails, names: EventNames): string {
  if ("zoneNumber" in details)
    return `${names.getName("zone", details.zoneNumber)} ${ZONE_PREDICATES[details.kind]}`;

  switch (details.kind) {
    case "areaModeSet": {
      const areaName = getAreaName(details.areaNumber, names);
      if (details.mode === "off") return `${areaName} disarmed`;
      return `${areaName} ${names.isLumina ? "set to" : "armed"} ${AREA_MODE_LABELS[details.mode]}`;
    }
    case "allZonesRestored":
      return details.areaNumber === null
        ? "All zones restored"
        : `All zones in ${getAreaName(details.areaNumber, names)} restored`;
    case "alarmActivated":
    case "alarmReset": {
      const alarmName = details.alarmType === "unknown" ? "Alarm" : ALARM_LABELS[details.alarmType];
      return details.kind === "alarmReset" ? `${alarmName} reset` : alarmName;
    }
    case "accessGranted":
      return "Access granted";
    case "accessDenied":
      return "Access denied";
    case "remotePhoneAccess":
      return "Phone sign-in";
    case "pcAccessLogin":
      return "PC Access sign-in";
    case "messageLogged":
      return `Message: ${names.getName("message", details.messageNumber)}`;
    case "remotePhoneLockout":
      return "Phone access locked after wrong codes";
    case "systemReset":
      return "Controller restarted";
    case "undisclosed":
      return "System event";
    case "unknown":
      return `Event type ${details.typeNumber}`;
  }
}

export function describeEvent(details: EventDetails, names: EventNames): EventDescription {
  const title = getTitle(details, names);
  const description = { type: TYPE_BY_KIND[details.kind], title, details };

  if ("accessPointNumber" in details) {
    const actorName = getActorName(details.actor, names);
    const doorName = names.getName("accessPoint", details.accessPointNumber);
    const text = `${title} to ${actorName} at ${doorName}`;
    return { ...description, subtitle: `${actorName} · ${doorName}`, text };
  }
  if ("actor" in details) {
    const actorName = getActorName(details.actor, names);
    return { ...description, subtitle: actorName, text: `${title} by ${actorName}` };
  }
  if ("alarmType" in details) {
    const areaName = getAreaName(details.areaNumber, names);
    return { ...description, subtitle: areaName, text: `${title} in ${areaName}` };
  }
  return { ...description, subtitle: null, text: title };
}
