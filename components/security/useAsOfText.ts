import { useCurrentTime } from "@/components/ui/hooks/useCurrentTime";
import type { EntityType } from "@/lib/domain/system/controllerObjects";
import { getAsOfText } from "@/lib/domain/text/asOfText";
import { useIsCurrent, useSessionState } from "@/lib/stores/sessionHooks";

/** "As of 9:38 AM", or undefined while the statuses of `objectType` are current. */
export function useAsOfText(objectType: EntityType): string | undefined {
  const isCurrent = useIsCurrent(objectType);
  const lastCurrentAt = useSessionState((state) => state.collections[objectType].lastCurrentAt);
  const nowMs = useCurrentTime(isCurrent ? null : 60_000);
  return isCurrent ? undefined : getAsOfText(lastCurrentAt, nowMs);
}
