import type { NamedObject } from "@/lib/domain/system/controllerObjects";

export interface AccessPointStatus {
  number: number;
  /** Null when the controller reports an undefined lock state. */
  locked: boolean | null;
  /** 0 unless a timed unlock is running. */
  remainingSeconds: number;
}

export interface AccessPoint extends NamedObject, AccessPointStatus {
  /** End of the running timed unlock in epoch milliseconds. */
  countdownEndsAt: number | null;
}
