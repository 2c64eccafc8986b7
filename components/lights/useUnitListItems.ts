import { useShallow } from "zustand/react/shallow";
import { useCurrentProfile } from "@/components/property/PropertyProvider";
import { listEntities } from "@/lib/controller/sessionState";
import { buildUnitList, type UnitListItem } from "@/lib/domain/lights/unitList";
import { matchesSearch } from "@/lib/domain/text/search";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** The result keeps its identity across status changes. An empty `query` is no search. */
export function useUnitListItems(query: string, showsHiddenUnits: boolean): UnitListItem[] {
  const profile = useCurrentProfile();
  return useSessionState(
    useShallow(({ collections: { unit: collection } }) => {
      const units = listEntities(collection);
      if (query !== "") {
        const matches = units.filter(({ name }) => matchesSearch(name, query));
        return buildUnitList(matches, profile, { permanentSections: [], showsHiddenUnits: true });
      }
      if (collection.loadState === "loading") {
        // Each loaded name would move the rows that follow it, so those rows wait for the last name.
        const enumeratedUnits = units.filter(({ number }) => number <= collection.enumeratedThroughNumber);
        return buildUnitList(enumeratedUnits, profile, {
          sections: ["lights"],
          permanentSections: ["lights"],
          showsHiddenUnits,
        });
      }
      const hasCompleteList = collection.loadState === "complete" && units.length > 0;
      return buildUnitList(units, profile, {
        permanentSections: hasCompleteList ? ["lights", "loads"] : [],
        showsHiddenUnits,
      });
    }),
  );
}
