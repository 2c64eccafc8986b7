import { sortBy } from "es-toolkit/array/sortBy";
import { formatCount } from "@/lib/domain/text/formatCount";
import type { Zone } from "./zone";

/** An automation zone is listed, but never counted and never an obstacle to arming. */
export function isSecurityZone(zone: Zone): boolean {
  return zone.category !== "automation";
}

export function isZoneBlockingArming(zone: Zone): boolean {
  return isSecurityZone(zone) && zone.status !== "secure" && zone.status !== "bypassed";
}

/** Most urgent first. */
const PROBLEM_STATUSES = ["trouble", "notReady", "unknown", "bypassed"] as const;

const PROBLEM_PHRASES: Record<(typeof PROBLEM_STATUSES)[number], string> = {
  trouble: "in trouble",
  notReady: "not ready",
  unknown: "unknown",
  bypassed: "bypassed",
};

/** The statuses other than secure that occur in `zones`, most urgent first. */
function countProblems(zones: readonly Zone[]): { zoneCount: number; phrase: string }[] {
  return PROBLEM_STATUSES.map((status) => ({
    zoneCount: zones.filter((zone) => isSecurityZone(zone) && zone.status === status).length,
    phrase: PROBLEM_PHRASES[status],
  })).filter(({ zoneCount }) => zoneCount > 0);
}

/** "2 zones not ready · 1 bypassed", or null when every security zone is secure. */
export function getZoneProblemText(zones: readonly Zone[]): string | null {
  const parts = countProblems(zones).map(({ zoneCount, phrase }, index) =>
    index === 0 ? `${formatCount(zoneCount, "zone")} ${phrase}` : `${zoneCount} ${phrase}`,
  );
  return parts.length === 0 ? null : parts.join(" · ");
}

/** How much of a zone list is loaded. With "openZones", it has at least every zone that is not ready. */
export type ZoneCoverage = "none" | "openZones" | "all" | "refused";

export function getZoneSummaryText(zones: readonly Zone[], coverage: ZoneCoverage): string {
  if (coverage === "none") return "Checking zones…";

  const problemText = getZoneProblemText(zones);
  if (problemText !== null) return problemText;
  if (coverage === "refused") return "Zones unavailable";
  if (coverage === "openZones") return "No open zones";

  const zoneCount = zones.filter(isSecurityZone).length;
  if (zoneCount === 0) return "No security zones";
  return zoneCount === 1 ? "1 zone secure" : `All ${zoneCount} zones secure`;
}

/** "46 of 48 secure", or undefined without security zones. `zones` must be complete. */
export function getSecureCountText(zones: readonly Zone[]): string | undefined {
  const securityZones = zones.filter(isSecurityZone);
  const secureCount = securityZones.filter((zone) => zone.status === "secure").length;
  return securityZones.length === 0 ? undefined : `${secureCount} of ${securityZones.length} secure`;
}

function getUrgencyRank(zone: Zone): number {
  const conditions = [
    zone.latchedAlarm === "tripped",
    ...PROBLEM_STATUSES.map((status) => zone.status === status),
    zone.hasUnacknowledgedTrouble || zone.latchedAlarm === "trippedEarlier",
    true,
  ];
  return isSecurityZone(zone) ? conditions.indexOf(true) : conditions.length;
}

/** Problems first and automation zones last; otherwise by number. */
export function sortZonesByUrgency(zones: readonly Zone[]): Zone[] {
  const rankedZones = zones.map((zone) => ({ zone, rank: getUrgencyRank(zone) }));
  return sortBy(rankedZones, ["rank", ({ zone }) => zone.number]).map(({ zone }) => zone);
}
