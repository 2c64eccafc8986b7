import { union } from "es-toolkit/array/union";
import { range } from "es-toolkit/math/range";
import type { NamedObject } from "@/lib/domain/system/controllerObjects";
import { getObjectName } from "@/lib/domain/system/objectNames";

const SOURCE_CAPACITY = 8;

export function getSourceName(
  sourceNumber: number,
  sourcesByNumber: Partial<Record<number, NamedObject>>,
): string {
  return sourceNumber === 0
    ? "None"
    : getObjectName("audioSource", sourceNumber, sourcesByNumber[sourceNumber]?.name);
}

/** The named sources and `currentNumber`, ascending. Every source number when the installer named none. */
export function listSourceNumbers(namedNumbers: number[], currentNumber: number): number[] {
  const numbers = namedNumbers.length > 0 ? namedNumbers : range(1, SOURCE_CAPACITY + 1);
  return union(numbers, currentNumber === 0 ? [] : [currentNumber]).sort((first, second) => first - second);
}
