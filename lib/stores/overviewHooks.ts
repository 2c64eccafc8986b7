import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { compareUrgencies, getUrgency } from "@/lib/controller/overview/overviewResult";

import { useAppStores, useProfiles } from "./hooks";

/** The profiles that need attention, most urgent first. */
export function useUrgentProfileIds(): string[] {
  const profiles = useProfiles();
  return useStore(
    useAppStores().overview.store,
    useShallow(({ entriesByProfileId }) =>
      profiles
        .map((profile) => ({
          id: profile.id,
          urgency: getUrgency(profile, entriesByProfileId[profile.id]?.result ?? null),
        }))
        .filter(({ urgency }) => urgency !== "none")
        .sort((first, second) => compareUrgencies(first.urgency, second.urgency))
        .map(({ id }) => id),
    ),
  );
}

export function useIsCheckingProperties(): boolean {
  return useStore(useAppStores().overview.store, ({ entriesByProfileId }) =>
    Object.values(entriesByProfileId).some((entry) => entry?.state === "checking"),
  );
}
