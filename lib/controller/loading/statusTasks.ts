import { range } from "es-toolkit/math";

import type { StatusObjectType } from "@/lib/domain/controllerObjects";

import type { ControllerLink } from "../ControllerLink";
import type { LoadContext } from "./LoadContext";
import type { LoadTask } from "./LoadScheduler";

/** Reads the statuses of `numbers` (ascending) with the fewest range requests. */
export async function* readStatuses(
  link: ControllerLink,
  objectType: StatusObjectType,
  numbers: number[],
): LoadTask {
  let remainingNumbers = numbers;
  while (remainingNumbers[0] !== undefined) {
    const firstNumber = remainingNumbers[0];
    const rangeEnd = firstNumber + link.getStatusRangeSize(objectType);
    const lastNumber = Math.max(...remainingNumbers.filter((number) => number < rangeEnd));
    yield;
    const lastCoveredNumber = await link.requestStatus(objectType, firstNumber, lastNumber);
    remainingNumbers = remainingNumbers.filter((number) => number > lastCoveredNumber);
  }
}

export function readKnownStatuses({ link, cache }: LoadContext, objectType: StatusObjectType): LoadTask {
  return readStatuses(link, objectType, cache.tables[objectType].listEntityNumbers());
}

/** Reads every number up to the model's capacity, which finds objects whose properties are not loaded. */
export async function* readAllStatuses(
  { link }: LoadContext,
  objectType: "area" | "zone" | "unit" | "thermostat",
): LoadTask {
  yield;
  const capacity = await link.getCapacity(objectType);
  yield* readStatuses(link, objectType, range(1, capacity + 1));
}
