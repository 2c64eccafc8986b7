import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { useRemainingSeconds } from "@/components/ui/hooks/useRemainingSeconds";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Area } from "@/lib/domain/security/area";
import { getAlarmModeText, getAreaPhase, getDelayText } from "@/lib/domain/security/areaSummary";
import { getZoneSummaryText, isZoneBlockingArming } from "@/lib/domain/security/zoneSummary";
import { useSessionState } from "@/lib/stores/sessionHooks";
import {
  selectCurrentAreaZones,
  selectFamily,
  selectTrippedZoneNames,
  selectZoneCoverage,
} from "./securitySelectors";

/** The lines below the label of an area whose status is current. */
export function AreaDetail({ area }: { area: Area }): ReactNode {
  const phase = getAreaPhase(area);
  if (phase === "alarm") return <AlarmDetail area={area} />;
  if (phase === "entryDelay" || phase === "exitDelay") return <DelayCountdown area={area} phase={phase} />;
  return <ZoneSummary areaNumber={area.number} />;
}

function ZoneSummary({ areaNumber }: { areaNumber: number }): ReactNode {
  const text = useSessionState((state) =>
    getZoneSummaryText(selectCurrentAreaZones(state, areaNumber), selectZoneCoverage(state)),
  );
  const hasOpenZone = useSessionState(
    (state) =>
      selectZoneCoverage(state) !== "none" &&
      selectCurrentAreaZones(state, areaNumber).some(isZoneBlockingArming),
  );
  return (
    <AppText
      variant="caption"
      color={hasOpenZone ? "warning" : "muted"}
      weight={hasOpenZone ? "semibold" : "regular"}
    >
      {text}
    </AppText>
  );
}

function AlarmDetail({ area }: { area: Area }): ReactNode {
  const zoneNames = useSessionState((state) => selectTrippedZoneNames(state, area.number));
  const family = useSessionState(selectFamily);
  return (
    <>
      {zoneNames !== "" && <AppText variant="label">{zoneNames}</AppText>}
      <AppText variant="caption" color="muted">
        {getAlarmModeText(area, family)}
      </AppText>
    </>
  );
}

interface DelayProps {
  area: Area;
  phase: "entryDelay" | "exitDelay";
}

function useDelaySeconds(area: Area): number {
  return useRemainingSeconds(area.countdownEndsAt, area.remainingExitSeconds || area.remainingEntrySeconds);
}

export function DelayCountdown({ area, phase }: DelayProps): ReactNode {
  const text = getDelayText(phase, useDelaySeconds(area));
  return phase === "entryDelay" ? (
    <AppText variant="label" color="warning">
      {text}
    </AppText>
  ) : (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  );
}

export function DelayProgress({ area, phase }: DelayProps): ReactNode {
  const remainingSeconds = useDelaySeconds(area);
  const isExit = phase === "exitDelay";
  // Some entry zones double or quadruple the configured delay.
  const totalSeconds = Math.max(isExit ? area.exitDelaySeconds : area.entryDelaySeconds, remainingSeconds, 1);
  return (
    <ProgressBar
      label={isExit ? "Time left to leave" : "Time left to disarm"}
      fraction={remainingSeconds / totalSeconds}
      color={isExit ? "accent" : "warning"}
    />
  );
}
