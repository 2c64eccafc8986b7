import { range } from "es-toolkit/math/range";
import { hasErrorCode } from "@/lib/controller/ControllerError";
import type { ControllerLink } from "@/lib/controller/ControllerLink";
import type { StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { LoadContext } from "./LoadContext";
import type { LoadTask } from "./LoadScheduler";

/**
 * Reads the statuses of `numbers` (ascending) with the fewest range requests. A refusal has no reason code, so
 * it halves the range for this read only; the refusal of a single object is thrown.
 */
export async function* readStatuses(
  link: ControllerLink,
  objectType: StatusObjectType,
  numbers: number[],
): LoadTask {
  let rangeSize = link.getStatusRangeSize(objectType);
  let remainingNumbers = numbers;
  while (remainingNumbers[0] !== undefined) {
    const firstNumber = remainingNumbers[0];
    const rangeEnd = firstNumber + rangeSize;
    const lastNumber = Math.max(...remainingNumbers.filter((number) => number < rangeEnd));
    yield;
    try {
      const lastCoveredNumber = await link.requestStatus(objectType, firstNumber, lastNumber);
      remainingNumbers = remainingNumbers.filter((number) => number > lastCoveredNumber);
    } catch (error) {
      rangeSize = Math.floor((lastNumber - firstNumber + 1) / 2);
      if (!hasErrorCode(error, "requestRefused") || rangeSize === 0) throw error;
    }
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
