import type { ControllerErrorCode } from "@/lib/controller/ControllerError";
import { listEntities, type SessionState } from "@/lib/controller/sessionState";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Area } from "@/lib/domain/security/area";
import { getAreaPhase } from "@/lib/domain/security/areaSummary";
import type { Trouble } from "@/lib/domain/system/system";

const MAX_CURRENT_AGE_MS = 120_000;

export interface PropertyStatus {
  /** Every enabled area. */
  areas: Area[];
  /** Null when they could not be read. */
  troubles: Trouble[] | null;
  /** The first thermostat's reading in °C. */
  temperature: number | null;
}

/** What a check or a session last found. `checkedAt` is in epoch milliseconds. */
export type OverviewResult = { checkedAt: number } & (
  { status: PropertyStatus; errorCode: null } | { status: null; errorCode: ControllerErrorCode }
);

export function findTemperature(thermostats: ({ currentTemp: number | null } | undefined)[]): number | null {
  return thermostats.find((thermostat) => typeof thermostat?.currentTemp === "number")?.currentTemp ?? null;
}

/** Null unless the session has read the areas on its open connection. */
export function getSessionStatus({ collections, troubles }: SessionState): PropertyStatus | null {
  const { area, thermostat } = collections;
  if (!area.isCurrent || !area.isSummaryKnown) return null;
  const temperature = thermostat.isCurrent ? findTemperature(listEntities(thermostat)) : null;
  return { areas: listEntities(area), troubles, temperature };
}

/** Never negative, so that setting the clock back does not make an old result current. */
export function getResultAgeMs({ checkedAt }: OverviewResult, nowMs: number): number {
  return Math.abs(nowMs - checkedAt);
}

/** A result is also outdated once an entry or exit delay that it contains has ended. */
export function isResultOutdated(result: OverviewResult, nowMs: number): boolean {
  const hasEndedDelay =
    result.status?.areas.some((area) => (area.countdownEndsAt ?? Infinity) < nowMs) ?? false;
  return hasEndedDelay || getResultAgeMs(result, nowMs) > MAX_CURRENT_AGE_MS;
}

/** Most urgent first. */
const URGENCIES = ["alarm", "entryDelay", "notConnected", "trouble", "none"] as const;

export type Urgency = (typeof URGENCIES)[number];

export function getUrgency(profile: ControllerProfile, result: OverviewResult | null): Urgency {
  if (result === null)
    return profile.keyHex === null || profile.lastState === "failed" ? "notConnected" : "none";
  if (result.status === null) return "notConnected";

  const phases = result.status.areas.map(getAreaPhase);
  if (phases.includes("alarm")) return "alarm";
  if (phases.includes("entryDelay")) return "entryDelay";
  return phases.includes("unknown") || result.status.troubles?.length ? "trouble" : "none";
}

export function compareUrgencies(first: Urgency, second: Urgency): number {
  return URGENCIES.indexOf(first) - URGENCIES.indexOf(second);
}
