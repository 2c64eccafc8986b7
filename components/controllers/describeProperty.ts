import { uniq } from "es-toolkit/array/uniq";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { getConnectionErrorText } from "@/components/property/connectionErrorText";
import { getAreaAppearance } from "@/components/security/areaAppearance";
import type { GlyphName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/theme/tones";
import type { ControllerErrorCode } from "@/lib/controller/ControllerError";
import {
  getResultAgeMs,
  isResultOutdated,
  type OverviewResult,
} from "@/lib/controller/overview/overviewResult";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Area } from "@/lib/domain/security/area";
import { getAreaLabel, getAreaPhase, sortAreasByUrgency } from "@/lib/domain/security/areaSummary";
import type { Trouble } from "@/lib/domain/system/system";
import { TROUBLE_TEXT } from "@/lib/domain/system/troubleText";
import { formatAge } from "@/lib/domain/text/formatAge";
import type { OverviewEntry } from "@/lib/stores/Overview";

interface Headline {
  label: string;
  icon: GlyphName;
  tone: Tone;
}

export interface PropertyDescription extends Headline {
  trouble: { label: string; tone: Tone } | null;
  /** In °C. */
  temperature: number | null;
  /** The age of the result. Null without a result, and for a live one. */
  ageText: string | null;
  /** When the controller last connected. Null when the result has a status or is outdated. */
  lastConnectionText: string | null;
  isOutdated: boolean;
  isChecking: boolean;
}

const HEADLINE_BY_ERROR_CODE: Partial<Record<ControllerErrorCode, Partial<Headline>>> = {
  unreachable: { label: "Unreachable" },
  localNetworkDenied: { label: "Unreachable" },
  keyRejected: { label: "Key rejected", icon: "key-alert-outline" },
  firmwareUnsupported: { label: "Firmware too old", icon: "update" },
};

function describeFailure(errorCode: ControllerErrorCode): Headline {
  const label = getConnectionErrorText(errorCode).title;
  return { label, icon: "lan-disconnect", tone: "warning", ...HEADLINE_BY_ERROR_CODE[errorCode] };
}

function describeAreas(areas: Area[]): Headline {
  const [mostUrgentArea] = sortAreasByUrgency(areas);
  if (mostUrgentArea === undefined)
    return { label: "No security areas", icon: "home-outline", tone: "neutral" };

  const appearance = getAreaAppearance(mostUrgentArea);
  const phase = getAreaPhase(mostUrgentArea);
  const armedCount = areas.filter((area) => getAreaPhase(area) === "armed").length;
  if (phase === "disarmed" && armedCount > 0)
    return {
      label: `${armedCount} of ${areas.length} areas armed`,
      icon: "shield-half-full",
      tone: "accent",
    };
  if (phase === "armed" && areas.some(({ mode }) => mode !== mostUrgentArea.mode))
    return { ...appearance, label: "All areas armed" };

  const alarms = uniq(areas.flatMap((area) => area.alarms));
  return { ...appearance, label: getAreaLabel({ ...mostUrgentArea, alarms }) };
}

function describeResult(result: OverviewResult): Headline {
  return result.status === null ? describeFailure(result.errorCode) : describeAreas(result.status.areas);
}

function describeTroubles(troubles: Trouble[] | null): PropertyDescription["trouble"] {
  if (troubles === null) return { label: "Troubles not read", tone: "neutral" };
  if (troubles[0] === undefined) return null;
  const label = troubles.length === 1 ? TROUBLE_TEXT[troubles[0]].title : `${troubles.length} troubles`;
  return { label, tone: "warning" };
}

function describeProfile({ keyHex, lastState }: ControllerProfile, isChecking: boolean): Headline {
  if (keyHex === null) return { label: "Key needed", icon: "key-alert-outline", tone: "warning" };
  if (lastState === "failed") return { label: "Last try failed", icon: "lan-disconnect", tone: "warning" };
  const idleLabel = lastState === "never" ? "Not connected yet" : "Not checked";
  return { label: isChecking ? "Checking…" : idleLabel, icon: "shield-outline", tone: "neutral" };
}

/** What the controller list and the drawer say about a property. */
export function describeProperty(
  profile: ControllerProfile,
  entry: OverviewEntry | undefined,
  nowMs: number,
): PropertyDescription {
  const { result = null, state } = entry ?? {};
  const isChecking = state === "checking";
  const agingResult = state === "live" ? null : result;
  const isOutdated = agingResult !== null && isResultOutdated(agingResult, nowMs);
  const headline = result ? describeResult(result) : describeProfile(profile, isChecking);
  const lastConnectedAt = result?.status || isOutdated ? null : profile.lastConnectedAt;
  const status = result?.status;
  const isLoadingTroubles = state === "live" && status?.troubles === null;

  return {
    ...headline,
    label: isOutdated ? `Was: ${headline.label}` : headline.label,
    trouble: status && !isLoadingTroubles ? describeTroubles(status.troubles) : null,
    temperature: status?.temperature ?? null,
    ageText: agingResult && upperFirst(formatAge(getResultAgeMs(agingResult, nowMs))),
    lastConnectionText: lastConnectedAt && `Connected ${formatAge(nowMs - Date.parse(lastConnectedAt))}`,
    isOutdated,
    isChecking,
  };
}
