import type { ReactNode } from "react";
import { useCurrentTime } from "@/components/ui/hooks/useCurrentTime";
import type { Unit, UnitKind } from "@/lib/domain/lights/unit";
import { formatUnitStatus } from "@/lib/domain/lights/unitRules";
import { useIsCurrent } from "@/lib/stores/sessionHooks";

interface UnitStatusTextProps {
  unit: Unit;
  kind: UnitKind;
}

/** The stored status as a child of AppText. A timed command counts down while the status is current. */
export function UnitStatusText({ unit, kind }: UnitStatusTextProps): ReactNode {
  const isCurrent = useIsCurrent("unit");
  if (!isCurrent || unit.countdownEndsAt === null) return formatUnitStatus(unit, kind);
  return <CountdownText key={unit.countdownEndsAt} unit={unit} kind={kind} endsAt={unit.countdownEndsAt} />;
}

function CountdownText({ unit, kind, endsAt }: UnitStatusTextProps & { endsAt: number }): ReactNode {
  const currentTimeMs = useCurrentTime(1_000);
  return formatUnitStatus(unit, kind, Math.ceil((endsAt - currentTimeMs) / 1_000));
}
