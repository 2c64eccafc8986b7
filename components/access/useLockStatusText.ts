import { useRemainingSeconds } from "@/components/ui/hooks/useRemainingSeconds";
import type { AccessPoint } from "@/lib/domain/access/accessPoint";
import { getLockStatusText } from "@/lib/domain/access/accessPointText";
import { useIsCurrent } from "@/lib/stores/sessionHooks";

/** "Locked", "Was locked" or "Unlocked · locks in 4:12". It renders the caller while a countdown runs. */
export function useLockStatusText(door: AccessPoint | undefined): string {
  const isCurrent = useIsCurrent("accessPoint");
  const countdownEndsAt = isCurrent && door ? door.countdownEndsAt : null;
  const remainingSeconds = useRemainingSeconds(countdownEndsAt, door?.remainingSeconds ?? 0);
  return getLockStatusText(door?.locked ?? null, { isCurrent, remainingSeconds });
}
