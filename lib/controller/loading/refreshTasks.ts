import { hasErrorCode } from "@/lib/controller/ControllerError";
import type { EntityType, StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { LoadContext } from "./LoadContext";
import type { LoadTask } from "./LoadScheduler";
import { enumerateNamedObjects, identifyObject, identifyReportedObjects } from "./propertiesTasks";
import { readAllStatuses, readKnownStatuses } from "./statusTasks";
import type { SummaryObjectType } from "./taskOrder";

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

async function* reportNotReadyZones({ link, cache }: LoadContext): LoadTask {
  const table = cache.tables.zone;
  yield;
  try {
    const zoneNumbers = await link.requestNotReadyZoneNumbers();
    zoneNumbers.forEach((number) => table.markReported(number));
  } catch (error) {
    // Once every name is loaded, the zones' own statuses show which are not ready.
    if (!hasErrorCode(error, "requestRefused") || !table.isEnumerationComplete) throw error;
  }
}

async function* readZoneSummary(context: LoadContext): LoadTask {
  const { area } = context.cache.tables;
  const hasAlarm = area.listEntityNumbers().some((number) => area.getEntity(number)?.armState === "alarm");
  yield* reportNotReadyZones(context);
  // The zone that tripped an alarm may be secure again, so only its own status identifies it.
  yield* hasAlarm ? readAllStatuses(context, "zone") : readKnownStatuses(context, "zone");
  yield* identifyReportedObjects(context, "zone");
}

async function* readUnitSummary(context: LoadContext): LoadTask {
  const { isEnumerationComplete } = context.cache.tables.unit;
  yield* isEnumerationComplete ? readKnownStatuses(context, "unit") : readAllStatuses(context, "unit");
  yield* identifyReportedObjects(context, "unit");
}

async function* loadThermostats(context: LoadContext): LoadTask {
  const table = context.cache.tables.thermostat;
  yield* enumerateNamedObjects(context, "thermostat");
  // Properties lack the humidity, and the name filter hides unnamed thermostats.
  yield* readAllStatuses(context, "thermostat");
  for (const number of table.listUnidentifiedNumbers()) {
    if (table.getStatus(number)?.isResponding) yield* identifyObject(context, "thermostat", number);
  }
}

const SUMMARY_TASK_BY_TYPE: Record<SummaryObjectType, (context: LoadContext) => LoadTask> = {
  area: loadEnabledAreas,
  zone: readZoneSummary,
  thermostat: loadThermostats,
  unit: readUnitSummary,
};

/** Loads the Dashboard's share of one type, and no other names. */
export async function* loadSummary(context: LoadContext, objectType: SummaryObjectType): LoadTask {
  const table = context.cache.tables[objectType];
  if (table.flags.isSummaryKnown) return;
  yield* SUMMARY_TASK_BY_TYPE[objectType](context);
  table.setFlags({ isSummaryKnown: true });
  context.cache.publish();
}

/** Reads again what a screen can show of one type. It sends no request while nothing is loaded. */
export async function* refreshObjects(context: LoadContext, objectType: StatusObjectType): LoadTask {
  const table = context.cache.tables[objectType];
  // These two summaries also depend on objects whose properties are not loaded.
  if (table.flags.isSummaryKnown && objectType === "zone") yield* readZoneSummary(context);
  else if (table.flags.isSummaryKnown && objectType === "unit") yield* readUnitSummary(context);
  else yield* readKnownStatuses(context, objectType);
  context.cache.markCurrent(objectType);
  context.cache.publish();
}

/** The heartbeat. It needs no capacity while the summary is missing, since that request may be the cause. */
export async function* recheckAreas(context: LoadContext): LoadTask {
  const { isSummaryKnown } = context.cache.tables.area.flags;
  yield* isSummaryKnown ? readAllStatuses(context, "area") : readKnownStatuses(context, "area");
  yield* identifyReportedObjects(context, "area");
}

/** Reads every zone that can prevent arming, whatever is loaded so far. */
export async function* checkZones(context: LoadContext): LoadTask {
  yield* readZoneSummary(context);
  context.cache.tables.zone.setFlags({ isSummaryKnown: true });
  context.cache.markCurrent("zone");
  context.cache.publish();
}

export async function* loadNames(context: LoadContext, objectType: EntityType): LoadTask {
  const table = context.cache.tables[objectType];
  if (table.flags.loadState === "complete") return;
  yield* enumerateNamedObjects(context, objectType);

  // The name filter hides an unnamed area or thermostat, and an unnamed zone that is bypassed.
  if (objectType === "area" || objectType === "thermostat") yield* loadSummary(context, objectType);
  if (objectType === "zone") yield* readAllStatuses(context, "zone");
  yield* identifyReportedObjects(context, objectType);
  table.setFlags({ loadState: "complete", isSummaryKnown: true });
  context.cache.publish();
}
