import type { Collections } from "@/lib/controller/sessionState";

export function isDashboardLoaded({ area, zone, thermostat, unit }: Collections): boolean {
  return [area, zone, thermostat, unit].every(
    (collection) => collection.isSummaryKnown || collection.loadState === "refused",
  );
}
