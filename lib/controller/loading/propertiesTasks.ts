import { MAX_OBJECT_NUMBER, type ObjectTable } from "@/lib/controller/cache/ObjectTable";
import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import type { LoadContext } from "./LoadContext";
import type { LoadTask } from "./LoadScheduler";

/** Reads the properties of one object, unless they are known or it is known to be absent. */
export async function* identifyObject<Type extends ObjectType>(
  { link, cache }: LoadContext,
  objectType: Type,
  number: number,
): LoadTask {
  const table: ObjectTable<Type> = cache.tables[objectType];
  if (table.isIdentified(number)) return;
  yield;

  if (table.canBeUnnamed) {
    const properties = await link.requestProperties(objectType, number);
    if (properties) table.setProperties(properties);
    else table.markAbsent(number, number);
    return;
  }

  // Asking for the next named object costs the same, and also rules out the unnamed ones before it.
  const properties = await link.requestNextNamedProperties(objectType, number - 1);
  table.markAbsent(number, properties ? properties.number - 1 : MAX_OBJECT_NUMBER);
  if (properties) table.setProperties(properties);
}

/** Identifies the objects that a status showed to be in use, including those reported meanwhile. */
export async function* identifyReportedObjects(context: LoadContext, objectType: ObjectType): LoadTask {
  const table = context.cache.tables[objectType];
  let numbers = table.listUnidentifiedNumbers();
  while (numbers.length > 0) {
    for (const number of numbers) yield* identifyObject(context, objectType, number);
    numbers = table.listUnidentifiedNumbers();
  }
}

/** Reads every named object, from where an earlier connection stopped. */
export async function* enumerateNamedObjects<Type extends ObjectType>(
  { link, cache }: LoadContext,
  objectType: Type,
): LoadTask {
  const table: ObjectTable<Type> = cache.tables[objectType];
  while (!table.isEnumerationComplete) {
    const lastNumber = table.flags.enumeratedThroughNumber;
    if (table.isIdentified(lastNumber + 1)) {
      table.setFlags({ enumeratedThroughNumber: lastNumber + 1 });
      continue;
    }

    yield;
    const properties = await link.requestNextNamedProperties(objectType, lastNumber);
    if (properties) table.setProperties(properties);
    table.setFlags({ enumeratedThroughNumber: properties?.number ?? MAX_OBJECT_NUMBER });
  }
}
