import type { CommandFailure } from "@/lib/controller/commands/commandOutcome";
import type { AreaModeResult } from "@/lib/controller/commands/SecurityActions";
import type { SessionState } from "@/lib/controller/sessionState";
import type { AreaMode } from "@/lib/domain/security/area";
import type { Zone } from "@/lib/domain/security/zone";
import { isZoneBlockingArming } from "@/lib/domain/security/zoneSummary";
import { joinZoneNames } from "@/lib/domain/security/zoneText";
import { getObjectName } from "@/lib/domain/system/objectNames";
import { selectAreaZones, selectFamily } from "./securitySelectors";

export type SecurityFailure = CommandFailure | "codeNotAccepted";

export interface FailureText {
  title: string;
  message: string;
}

/** How a title words one command's lack of effect: "did not arm" and "may not have armed". */
interface FailureWording {
  certain: string;
  uncertain: string;
}

const REASON_BY_FAILURE: Record<CommandFailure, string> = {
  offline: "The controller was offline.",
  timeout: "The controller did not answer in time. Check the state before you rely on it.",
  connectionLost: "The connection ended before the controller answered. Check the state once it is back.",
  refused: "The controller refused. Check the keypad for the reason.",
  notApplied: "The controller made no change. Check the keypad for the reason.",
};

/** Whether the controller received the command and did not carry it out. */
export function isDeclined(failure: SecurityFailure): boolean {
  return failure === "refused" || failure === "notApplied";
}

function describeFailure(failure: SecurityFailure, name: string, wording: FailureWording): FailureText {
  if (failure === "codeNotAccepted") {
    return { title: "Code not accepted", message: `${name} ${wording.certain}.` };
  }
  const isUncertain = failure === "timeout" || failure === "connectionLost";
  return {
    title: `${name} ${isUncertain ? wording.uncertain : wording.certain}`,
    message: REASON_BY_FAILURE[failure],
  };
}

export function describeBypassFailure(
  failure: SecurityFailure,
  zone: Zone,
  isBypassed: boolean,
): FailureText {
  const participle = isBypassed ? "bypassed" : "restored";
  return describeFailure(failure, zone.name, {
    certain: `was not ${participle}`,
    uncertain: `may not have been ${participle}`,
  });
}

interface AreaFailure extends AreaModeResult {
  outcome: SecurityFailure;
  areaNumber: number;
  mode: AreaMode;
  /** Zones that the attempt bypassed, which therefore were not the cause. */
  bypassZoneNumbers: number[];
  /** The zones were read again after the failure. */
  areZonesFresh: boolean;
}

function describeCause(failure: AreaFailure, state: SessionState): FailureText {
  const { outcome, areaNumber, mode } = failure;
  const area = state.collections.area.byNumber[areaNumber];
  const name = getObjectName("area", areaNumber, area?.name);
  const zones = selectAreaZones(state, areaNumber);

  if (mode === "off" && isDeclined(outcome) && area?.mode === "off" && area.alarms.length > 0) {
    return { title: "The alarm is still on", message: `${name} is disarmed, but the alarm did not clear.` };
  }
  if (mode === "off") {
    return describeFailure(outcome, name, { certain: "did not disarm", uncertain: "may not have disarmed" });
  }

  // "Did not arm" would be false for an area that stays armed in its previous mode.
  const wording =
    selectFamily(state) === "omni" && area?.mode === "off"
      ? { certain: "did not arm", uncertain: "may not have armed" }
      : { certain: "did not change mode", uncertain: "may not have changed mode" };
  const title = `${name} ${wording.certain}`;

  const unbypassedZones = zones.filter((zone) => zone.number === failure.failedBypassZoneNumber);
  if (unbypassedZones.length > 0) {
    return { title, message: `${joinZoneNames(unbypassedZones)} could not be bypassed.` };
  }
  const blockingZones = zones.filter(
    (zone) => isZoneBlockingArming(zone) && !failure.bypassZoneNumbers.includes(zone.number),
  );
  if (failure.areZonesFresh && blockingZones.length > 0) {
    const verb = blockingZones.length === 1 ? "was" : "were";
    return { title, message: `${joinZoneNames(blockingZones)} ${verb} not ready.` };
  }
  return describeFailure(outcome, name, wording);
}

/** `state` is the session's state after the attempt. */
export function describeAreaFailure(failure: AreaFailure, state: SessionState): FailureText {
  const { title, message } = describeCause(failure, state);
  const unrestoredZones = selectAreaZones(state, failure.areaNumber).filter((zone) =>
    failure.unrestoredZoneNumbers.includes(zone.number),
  );
  if (unrestoredZones.length === 0) return { title, message };
  return { title, message: `${message} ${joinZoneNames(unrestoredZones)} may still be bypassed.` };
}
