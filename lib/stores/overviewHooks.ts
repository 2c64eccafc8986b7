import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { compareUrgencies, getUrgency } from "@/lib/controller/overview/overviewResult";
import { useAppStores } from "./hooks";
import type { OverviewState } from "./Overview";

/** The profiles that need attention, most urgent first. */
export function useUrgentProfileIds(): string[] {
  const { overview, profiles } = useAppStores();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [overview.store.subscribe(listener), profiles.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [overview, profiles],
  );
  const selectUrgentIds = useShallow(({ entriesByProfileId }: OverviewState) =>
    profiles
      .getState()
      .profiles.map((profile) => ({
        id: profile.id,
        urgency: getUrgency(profile, entriesByProfileId[profile.id]?.result ?? null),
      }))
      .filter(({ urgency }) => urgency !== "none")
      .sort((first, second) => compareUrgencies(first.urgency, second.urgency))
      .map(({ id }) => id),
  );
  return useSyncExternalStore(subscribe, () => selectUrgentIds(overview.store.getState()));
}

export function useIsCheckingProperties(): boolean {
  return useStore(useAppStores().overview.store, ({ entriesByProfileId }) =>
    Object.values(entriesByProfileId).some((entry) => entry?.state === "checking"),
  );
}
