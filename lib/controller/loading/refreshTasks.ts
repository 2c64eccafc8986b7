import type { EntityType, StatusObjectType } from "@/lib/domain/controllerObjects";

import { hasErrorCode } from "../ControllerError";
import type { LoadContext } from "./LoadContext";
import type { LoadTask } from "./LoadScheduler";
import { enumerateNamedObjects, identifyObject, identifyReportedObjects } from "./propertiesTasks";
import { readAllStatuses, readKnownStatuses } from "./statusTasks";

// Each refresh task brings one type up to date. On a first connection it
// also loads the Dashboard's share of that type, and no other names.

function markCurrent({ cache }: LoadContext, objectType: StatusObjectType, isSummaryLoaded = true): void {
  const table = cache.tables[objectType];
  table.setFlags({ isCurrent: true, isSummaryKnown: isSummaryLoaded || table.flags.isSummaryKnown });
  cache.publish();
}

/** Area properties include the arming state, and only they tell a disarmed area from a disabled one. */
export async function* loadEnabledAreas({ link, cache }: Pick<LoadContext, "link" | "cache">): LoadTask {
  const table = cache.tables.area;
  for (let number = 1; number === 1 || number <= (await link.getCapacity("area")); number += 1) {
    yield;
    const properties = await link.requestProperties("area", number);
    if (properties === null) return;
    table.markReported(number);
    table.setProperties(properties);
    if (!properties.isEnabled) return;
    cache.publish();
  }
}

async function* refreshAreas(context: LoadContext): LoadTask {
  const { isSummaryKnown } = context.cache.tables.area.flags;
  yield* isSummaryKnown ? readKnownStatuses(context, "area") : loadEnabledAreas(context);
  markCurrent(context, "area");
}

/** Returns false after a refusal. */
async function* reportNotReadyZones({ link, cache }: LoadContext): LoadTask<boolean> {
  yield;
  try {
    const zoneNumbers = await link.requestNotReadyZoneNumbers();
    zoneNumbers.forEach((number) => cache.tables.zone.markReported(number));
    return true;
  } catch (error) {
    if (hasErrorCode(error, "requestRefused")) return false;
    throw error;
  }
}

async function* refreshZones(context: LoadContext): LoadTask {
  const { area, zone } = context.cache.tables;
  const hasAlarm = area.listEntityNumbers().some((number) => area.getEntity(number)?.armState === "alarm");
  const hasZoneMask = yield* reportNotReadyZones(context);
  // The zone that tripped an alarm may be secure again, so only its own status identifies it.
  yield* hasAlarm ? readAllStatuses(context, "zone") : readKnownStatuses(context, "zone");
  yield* identifyReportedObjects(context, "zone");
  markCurrent(context, "zone", hasZoneMask || zone.isEnumerationComplete);
}

async function* refreshThermostats(context: LoadContext): LoadTask {
  const table = context.cache.tables.thermostat;
  if (table.flags.isSummaryKnown) {
    yield* readKnownStatuses(context, "thermostat");
  } else {
    const isEnumerated = yield* enumerateNamedObjects(context, "thermostat");
    if (!isEnumerated && !table.hasVisibleStatus) return;
    // Properties lack the humidity, and the name filter hides unnamed thermostats.
    yield* readAllStatuses(context, "thermostat");
    yield* identifyThermostatsWithTemperature(context);
  }
  markCurrent(context, "thermostat");
}

async function* identifyThermostatsWithTemperature(context: LoadContext): LoadTask {
  const table = context.cache.tables.thermostat;
  for (const number of table.listUnidentifiedNumbers()) {
    if (table.getStatus(number)?.isResponding) yield* identifyObject(context, "thermostat", number);
  }
}

async function* refreshUnits(context: LoadContext): LoadTask {
  const { isEnumerationComplete } = context.cache.tables.unit;
  yield* isEnumerationComplete ? readKnownStatuses(context, "unit") : readAllStatuses(context, "unit");
  yield* identifyReportedObjects(context, "unit");
  markCurrent(context, "unit");
}

export async function* refreshObjects(context: LoadContext, objectType: StatusObjectType): LoadTask {
  switch (objectType) {
    case "area":
      return yield* refreshAreas(context);
    case "zone":
      return yield* refreshZones(context);
    case "thermostat":
      return yield* refreshThermostats(context);
    case "unit":
      return yield* refreshUnits(context);
    default:
      yield* readKnownStatuses(context, objectType);
      markCurrent(context, objectType, false);
  }
}

export async function* loadNames(context: LoadContext, objectType: EntityType): LoadTask {
  const table = context.cache.tables[objectType];
  if (table.flags.loadState === "complete") return;
  const isEnumerated = yield* enumerateNamedObjects(context, objectType);
  if (!isEnumerated) return;

  // An unnamed zone that is bypassed would otherwise be missing from "All zones secure".
  if (objectType === "zone") yield* readAllStatuses(context, "zone");
  yield* identifyReportedObjects(context, objectType);
  // Unnamed areas are found only by `loadEnabledAreas`.
  table.setFlags({
    loadState: "complete",
    isSummaryKnown: objectType !== "area" || table.flags.isSummaryKnown,
  });
  context.cache.publish();
}
