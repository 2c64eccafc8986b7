import { noop } from "es-toolkit/function/noop";
import { range } from "es-toolkit/math/range";
import { ObjectCache } from "@/lib/controller/cache/ObjectCache";
import type { ConnectionTarget } from "@/lib/controller/connectionTarget";
import { ignoreRefusal } from "@/lib/controller/ControllerError";
import type {
  ControllerLink,
  ControllerLinkFactory,
  ControllerLinkListener,
} from "@/lib/controller/ControllerLink";
import { runToCompletion } from "@/lib/controller/loading/LoadScheduler";
import { loadEnabledAreas } from "@/lib/controller/loading/refreshTasks";
import { readStatuses } from "@/lib/controller/loading/statusTasks";
import { openLink, type LoginSchedulers } from "@/lib/controller/openLink";
import { listEntities } from "@/lib/controller/sessionState";
import type { SystemInformation } from "@/lib/domain/system/system";
import { findTemperature, type PropertyStatus } from "./overviewResult";

/** Reads as many thermostats as one reply holds. */
async function readTemperature(link: ControllerLink, cache: ObjectCache): Promise<number | null> {
  const lastNumber = Math.min(await link.getCapacity("thermostat"), link.getStatusRangeSize("thermostat"));
  const numbers = range(1, lastNumber + 1);
  await runToCompletion(readStatuses(link, "thermostat", numbers));
  return findTemperature(numbers.map((number) => cache.tables.thermostat.getStatus(number)));
}

/** Logs in, reads the property's status and closes the session. Rejects with a `ControllerError`. */
export async function checkProperty(
  createLink: ControllerLinkFactory,
  target: ConnectionTarget,
  signal: AbortSignal,
  schedulers?: LoginSchedulers,
): Promise<{ systemInformation: SystemInformation; status: PropertyStatus }> {
  const cache = new ObjectCache(noop);
  const listener: ControllerLinkListener = {
    onStatus: (update) => cache.applyStatusUpdate(update),
    onTroublesChanged: noop,
    onDisconnect: noop,
  };
  const { link, systemInformation } = await openLink(createLink, target, listener, signal, schedulers);
  try {
    await runToCompletion(loadEnabledAreas({ link, cache }));
    const troubles = await link.requestTroubles().catch(ignoreRefusal);
    const temperature = await readTemperature(link, cache).catch(ignoreRefusal);
    const areas = listEntities(cache.tables.area.getSnapshot());
    return { systemInformation, status: { areas, troubles, temperature } };
  } finally {
    link.close();
  }
}
