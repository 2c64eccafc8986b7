import { useCurrentTime } from "@/components/ui/useCurrentTime";
import type { ControllerProfile } from "@/lib/domain/profile";
import { useIsAppActive } from "@/lib/stores/hooks";
import { useOverviewEntry } from "@/lib/stores/overviewHooks";

import { describeProperty, type PropertyDescription } from "./describeProperty";

const ACTIVE_CLOCK_INTERVAL_MS = 5_000;
const INACTIVE_CLOCK_INTERVAL_MS = 60_000;

export function usePropertyDescription(profile: ControllerProfile): PropertyDescription {
  // A change of the interval also reads the clock, so an age is correct on the return to the foreground.
  const nowMs = useCurrentTime(useIsAppActive() ? ACTIVE_CLOCK_INTERVAL_MS : INACTIVE_CLOCK_INTERVAL_MS);
  return describeProperty(profile, useOverviewEntry(profile.id), nowMs);
}
