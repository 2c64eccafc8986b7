import type { AlarmType, AreaMode } from "@/lib/domain/security/area";
import type { ControllerTime } from "@/lib/domain/system/system";

/** Who caused a record. A link reports the duress code as "unspecified". */
export type EventActor =
  | { kind: "user"; userNumber: number }
  | { kind: "keyswitch" | "quickArm" | "pcAccess" | "program" | "unspecified" };

type ZoneEventKind =
  "zoneTripped" | "zoneTrouble" | "zoneTroubleCleared" | "zoneAutoBypassed" | "zoneShutDown";

/** An `areaNumber` of null is every area. A link reports duress alarm records as "undisclosed". */
export type EventDetails =
  | { kind: "areaModeSet"; mode: AreaMode; areaNumber: number | null; actor: EventActor }
  | { kind: "zoneBypassed" | "zoneRestored"; zoneNumber: number; actor: EventActor }
  | { kind: "allZonesRestored"; areaNumber: number | null; actor: EventActor }
  | { kind: ZoneEventKind; zoneNumber: number }
  | { kind: "alarmActivated" | "alarmReset"; alarmType: AlarmType | "unknown"; areaNumber: number | null }
  | { kind: "accessGranted" | "accessDenied"; accessPointNumber: number; actor: EventActor }
  | { kind: "remotePhoneAccess" | "pcAccessLogin"; actor: EventActor }
  | { kind: "messageLogged"; messageNumber: number }
  | { kind: "remotePhoneLockout" | "systemReset" | "undisclosed" }
  | { kind: "unknown"; typeNumber: number };

/** One record of the controller's event log. */
export interface EventRecord {
  /** 1 to 65535, then 1 again. */
  number: number;
  /** Null when the controller's clock was not set. A record has no year. */
  time: Omit<ControllerTime, "year"> | null;
  details: EventDetails;
}
