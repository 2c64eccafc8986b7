import type { NamedObject } from "@/lib/domain/system/controllerObjects";

export interface AudioZoneStatus {
  number: number;
  on: boolean;
  /** The number of an audio source; 0 is none. */
  source: number;
  /** 0 to 100. */
  volume: number;
  mute: boolean;
}

export interface AudioZone extends NamedObject, AudioZoneStatus {}
