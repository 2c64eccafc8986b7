import { useCurrentTime } from "@/components/ui/useCurrentTime";
import { getAsOfText } from "@/lib/domain/asOfText";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** "As of 9:38 AM", or undefined while `isCurrent`. */
export function useAsOfText(isCurrent: boolean): string | undefined {
  const lastContactAt = useSessionState((state) => state.lastContactAt);
  const nowMs = useCurrentTime(isCurrent ? null : 60_000);
  return isCurrent ? undefined : getAsOfText(lastContactAt, nowMs);
}
