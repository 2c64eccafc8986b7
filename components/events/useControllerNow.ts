import { useCurrentTime } from "@/components/ui/hooks/useCurrentTime";
import { getControllerNow } from "@/lib/domain/system/controllerTime";
import type { ControllerTime } from "@/lib/domain/system/system";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** The controller's running clock, updated every `intervalMs`. Null while it is unread or not set. */
export function useControllerNow(intervalMs: number): ControllerTime | null {
  const clock = useSessionState((state) => state.clock);
  return getControllerNow(clock, useCurrentTime(intervalMs));
}
