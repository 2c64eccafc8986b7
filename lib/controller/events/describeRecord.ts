import { hasErrorCode } from "@/lib/controller/ControllerError";
import type { LoadContext } from "@/lib/controller/loading/LoadContext";
import type { LoadTask } from "@/lib/controller/loading/LoadScheduler";
import { identifyObject } from "@/lib/controller/loading/propertiesTasks";
import { describeEvent, listNamedObjects, type EventDescription } from "@/lib/domain/events/describeEvent";
import type { EventDetails } from "@/lib/domain/events/eventRecord";
import type { ObjectReference, ObjectType } from "@/lib/domain/system/controllerObjects";
import { getObjectName } from "@/lib/domain/system/objectNames";

async function* identifyUnlessRefused(
  context: LoadContext,
  { objectType, number }: ObjectReference<ObjectType>,
): LoadTask {
  try {
    yield* identifyObject(context, objectType, number);
  } catch (error) {
    // Only its properties tell whether a zone is a duress zone, so its record cannot be described without them.
    if (!hasErrorCode(error, "requestRefused") || objectType === "zone") throw error;
  }
}

/** Loads the names that a record needs, and returns its description. */
export async function* describeRecord(
  context: LoadContext,
  details: EventDetails,
): LoadTask<EventDescription> {
  const { tables } = context.cache;
  for (const reference of listNamedObjects(details)) yield* identifyUnlessRefused(context, reference);

  const isDuressZone =
    "zoneNumber" in details && tables.zone.getProperties(details.zoneNumber)?.category === "duress";
  return describeEvent(isDuressZone ? { kind: "undisclosed" } : details, {
    isLumina: context.store.getState().systemInformation?.family === "lumina",
    getName: (objectType, number) =>
      getObjectName(objectType, number, tables[objectType].getProperties(number)?.name),
  });
}
