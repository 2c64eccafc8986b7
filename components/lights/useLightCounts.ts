import { useShallow } from "zustand/react/shallow";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { listEntities } from "@/lib/controller/sessionState";
import { listLights, listLightsOn } from "@/lib/domain/lights/unitRules";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** Each count is null until it is known. */
interface LightCounts {
  onCount: number | null;
  totalCount: number | null;
}

export function useLightCounts(): LightCounts {
  const profile = useCurrentProfile();
  return useSessionState(
    useShallow(({ collections: { unit } }) => {
      const units = listEntities(unit);
      return {
        onCount: unit.isSummaryKnown ? listLightsOn(units, profile).length : null,
        totalCount: unit.loadState === "complete" ? listLights(units, profile).length : null,
      };
    }),
  );
}
