import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { AudioMetadataField } from "@/lib/controller/ControllerLink";
import type { EventRecord } from "@/lib/domain/events/eventRecord";
import type { ObjectType, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { Trouble } from "@/lib/domain/system/system";

/** -1 is the previous item, 0 the item itself and 1 the next item. */
export type Direction = -1 | 0 | 1;

/** What both front ends translate their input into. The JSON front end receives these unchanged. */
export type ControllerRequest =
  | { type: "openSession" }
  /** `keyHex` is null when the front end knows only that the client's key is wrong. */
  | { type: "login"; keyHex: string | null }
  | { type: "enableNotifications"; isEnabled: boolean }
  | { type: "requestSystemInformation" | "requestClock" | "requestTroubles" | "requestNotReadyZones" }
  | { type: "requestFeatures" | "requestFormats" }
  | { type: "requestCapacity"; objectType: ObjectType }
  | {
      type: "requestProperties";
      objectType: ObjectType;
      number: number;
      direction: Direction;
      nameFilter: "any" | "named" | "unnamed";
    }
  | {
      type: "requestStatus";
      objectType: StatusObjectType;
      firstNumber: number;
      lastNumber: number;
      /** The number of records that fit in the front end's reply. */
      recordLimit: number;
    }
  /** `eventNumber` 0 is outside both ends of the log. */
  | { type: "eventLogPage"; eventNumber: number; direction: Direction }
  | { type: "requestAudioMetadata"; sourceNumber: number; position: number }
  | { type: "validateUserCode"; areaNumber: number; userCode: string }
  | { type: "command"; command: ControllerCommand }
  | { type: "malformed"; description: string };

export interface SessionReply {
  type: "sessionOpened" | "loggedIn" | "busy" | "sessionTerminated";
}

/** A reply names its objects; the front end reads their values from the state in the same tick. */
export type ControllerReply =
  | { type: "acknowledged" | "refused" | "endOfData" }
  | SessionReply
  | { type: "systemInformation" }
  | { type: "clock" }
  | { type: "features" | "formats" }
  | { type: "troubles"; troubles: Trouble[] }
  | { type: "notReadyZones"; zoneNumbers: number[] }
  | { type: "capacity"; objectType: ObjectType; capacity: number }
  | { type: "properties"; objectType: ObjectType; number: number }
  | { type: "status"; objectType: StatusObjectType; numbers: number[] }
  | { type: "eventRecord"; record: EventRecord }
  | { type: "audioMetadata"; sourceNumber: number; field: AudioMetadataField }
  | { type: "codeValidation"; codeNumber: number | null };

export type ControllerNotification =
  | { type: "statusChanged"; objectType: StatusObjectType; number: number }
  | { type: "troubleChanged"; trouble: Exclude<Trouble, "freeze" | "fuse" | "unknown">; isActive: boolean }
  | { type: "sceneRun"; number: number };
