import type { AudioZoneStatus } from "@/lib/domain/audio/audioZone";
import { readUint16, readUint8 } from "@/lib/omnilink/bytes";

export function decodeAudioZoneStatus(record: Uint8Array): AudioZoneStatus {
  return {
    number: readUint16(record, 0),
    on: readUint8(record, 2) !== 0,
    source: readUint8(record, 3),
    volume: readUint8(record, 4),
    mute: readUint8(record, 5) !== 0,
  };
}
