import { delay } from "es-toolkit/promise/delay";
import type { ObjectTables } from "@/lib/controller/cache/ObjectCache";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import { ignoreRefusal } from "@/lib/controller/ControllerError";
import type { LoadContext } from "@/lib/controller/loading/LoadContext";
import type { StatusObjectType } from "@/lib/domain/system/controllerObjects";
import type { Attempt } from "./Attempt";
import { isCommandApplied, storeAcknowledgedCommand, TARGET_TYPE_BY_COMMAND_TYPE } from "./commandEffects";
import type { CommandOutcome } from "./commandOutcome";

const STATUS_POLL_INTERVAL_MS = 500;

// The controller itself arms and bypasses, so a change that it does not report by then will not come.
// Locks and thermostats are separate devices, and have until the command's deadline.
const SECURITY_CONFIRMATION_TIMEOUT_MS = 2_000;

// At the deadline, an older status does not show that the command had no effect.
const MAX_STATUS_AGE_MS = 2_000;

/** A thermostat on hold can report a new setpoint and then return to the old one. */
function canRevert(tables: ObjectTables, command: ControllerCommand): boolean {
  const isSetpoint = command.type === "setHeatSetpoint" || command.type === "setCoolSetpoint";
  return isSetpoint && tables.thermostat.getStatus(command.number)?.hold !== "off";
}

async function pollStatus(
  { link }: LoadContext,
  objectType: StatusObjectType,
  number: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await link.requestStatus(objectType, number, number).catch(ignoreRefusal);
    await delay(STATUS_POLL_INTERVAL_MS, { signal });
  }
}

/**
 * Sends `command` once and finishes `attempt`. The acknowledgement confirms lights, audio
 * and scenes. Everything else is confirmed by a status that is newer than the command.
 */
export async function executeCommand(
  context: LoadContext,
  command: ControllerCommand,
  attempt: Attempt<CommandOutcome>,
): Promise<void> {
  const { link, cache } = context;
  const objectType = TARGET_TYPE_BY_COMMAND_TYPE[command.type];
  const subscribeToTarget = (listener: (isUnsolicited: boolean) => void): void =>
    attempt.onFinish(
      cache.subscribeToStatus((update) => {
        const hasTarget = update.statuses.some(({ number }) => number === command.number);
        if (update.objectType === objectType && hasTarget) listener(update.isUnsolicited);
      }),
    );

  // A reply that precedes the acknowledgement was requested before the command, so it does not count.
  let wasNotified = false;
  subscribeToTarget((isUnsolicited) => (wasNotified ||= isUnsolicited));
  await link.sendCommand(command, attempt.signal);
  if (attempt.isFinished) return;

  if (objectType === "scene" || objectType === "unit" || objectType === "audioZone") {
    if (!wasNotified) storeAcknowledgedCommand(cache.tables, command);
    return attempt.finish("confirmed");
  }

  const acknowledgedAt = Date.now();
  const isSecurityCommand = objectType === "area" || objectType === "zone";
  const evaluateStatus = (): void => {
    const isApplied = isCommandApplied(cache.tables, command);
    const receivedAt = Date.now();
    attempt.getDeadlineResult = () => {
      if (isApplied) return "confirmed";
      return Date.now() - receivedAt <= MAX_STATUS_AGE_MS ? "notApplied" : "timeout";
    };
    if (isApplied && !canRevert(cache.tables, command)) attempt.finish("confirmed");
    if (!isApplied && isSecurityCommand && receivedAt - acknowledgedAt >= SECURITY_CONFIRMATION_TIMEOUT_MS) {
      attempt.finish("notApplied");
    }
  };
  subscribeToTarget(evaluateStatus);
  if (wasNotified && isCommandApplied(cache.tables, command)) evaluateStatus();
  await pollStatus(context, objectType, command.number, attempt.signal);
}
