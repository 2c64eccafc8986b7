import { noop } from "es-toolkit/function/noop";
import { use, useCallback, useSyncExternalStore } from "react";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { useAppStores } from "@/lib/stores/hooks";
import { IsVisibleContext } from "@/lib/stores/IsVisibleContext";
import { useDeepEqual } from "@/lib/stores/useDeepEqual";
import { describeProperty, type PropertyDescription } from "./describeProperty";

const CLOCK_INTERVAL_MS = 5_000;

/** Renders the caller only while it is visible, and only when the result of `selector` changes. */
export function usePropertyDescription<Selection>(
  profile: ControllerProfile,
  selector: (description: PropertyDescription) => Selection,
): Selection {
  const { overview, activity } = useAppStores();
  const isVisible = use(IsVisibleContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isVisible) return noop;
      const timer = setInterval(listener, CLOCK_INTERVAL_MS);
      const unsubscribeFromOverview = overview.store.subscribe(listener);
      // An age must be correct at once on the return to the foreground.
      const unsubscribeFromActivity = activity.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribeFromOverview();
        unsubscribeFromActivity();
      };
    },
    [overview, activity, isVisible],
  );
  const selectStableValue = useDeepEqual(selector);
  return useSyncExternalStore(subscribe, () => {
    const entry = overview.store.getState().entriesByProfileId[profile.id];
    return selectStableValue(describeProperty(profile, entry, Date.now()));
  });
}
