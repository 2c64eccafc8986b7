import type { AllOffAction } from "@/components/property/allOffAction";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { listEntities } from "@/lib/controller/sessionState";
import { listLightsOn } from "@/lib/domain/lights/unitRules";

export function useLightsAllOff(): AllOffAction {
  const profile = useCurrentProfile();
  return {
    noun: "light",
    note: "Energy loads and hidden lights stay as they are.",
    listTargets: ({ unit }) =>
      unit.isSummaryKnown && unit.isCurrent ? listLightsOn(listEntities(unit), profile) : [],
    createCommand: (number) => ({ type: "setUnitPower", number, value: false }),
  };
}
