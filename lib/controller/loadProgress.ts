import { sum } from "es-toolkit/math/sum";
import type { EntityType } from "@/lib/domain/system/controllerObjects";
import type { Collections } from "./sessionState";

// The number of installed objects is unknown until each enumeration ends, so
// progress is the position in the number range of the largest model.
const NUMBER_RANGE_BY_TYPE: Record<EntityType, number> = {
  area: 8,
  zone: 176,
  unit: 511,
  thermostat: 64,
  sensor: 16,
  accessPoint: 16,
  audioZone: 16,
  audioSource: 16,
  scene: 128,
};
const NUMBER_RANGES = Object.entries(NUMBER_RANGE_BY_TYPE) as [EntityType, number][];
const TOTAL_NUMBER_RANGE = sum(Object.values(NUMBER_RANGE_BY_TYPE));

export function isFullyLoaded(collections: Collections): boolean {
  return Object.values(collections).every((collection) => collection.loadState !== "loading");
}

/** 0 to 100; it never decreases, and is 100 only when every name is loaded. */
export function getLoadPercent(collections: Collections): number {
  const positions = NUMBER_RANGES.map(([objectType, range]) => {
    const { loadState, enumeratedThroughNumber } = collections[objectType];
    return loadState === "loading" ? Math.min(enumeratedThroughNumber, range - 1) : range;
  });
  return Math.floor((sum(positions) * 100) / TOTAL_NUMBER_RANGE);
}
