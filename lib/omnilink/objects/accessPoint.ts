import type { AccessPointStatus } from "@/lib/domain/access/accessPoint";
import { readUint16, readUint8 } from "@/lib/omnilink/bytes";

const IS_LOCKED_BY_STATE: Partial<Record<number, boolean>> = { 0: true, 1: false };

export function decodeAccessPointStatus(record: Uint8Array): AccessPointStatus {
  return {
    number: readUint16(record, 0),
    locked: IS_LOCKED_BY_STATE[readUint8(record, 2)] ?? null,
    remainingSeconds: readUint16(record, 3),
  };
}
