import { memo, type ReactNode } from "react";
import type { GroupPosition } from "@/components/ui/groupPosition";
import { ListItem } from "@/components/ui/ListItem";
import { StatusChip } from "@/components/ui/StatusChip";
import { isSecurityZone } from "@/lib/domain/security/zoneSummary";
import { getZoneDetailText, getZoneStatusLabel } from "@/lib/domain/security/zoneText";
import { useEntity, useIsCurrent, usePendingCommand, useSessionState } from "@/lib/stores/sessionHooks";
import { selectFamily } from "./securitySelectors";
import { getZoneIcon, getZoneIconTone, getZoneStatusTone } from "./zoneAppearance";
import type { ZoneRequest } from "./ZoneSheet";

interface ZoneRowProps {
  zoneNumber: number;
  position: GroupPosition;
  onRequest(request: ZoneRequest): void;
}

export const ZoneRow = memo(function ZoneRow({ zoneNumber, position, onRequest }: ZoneRowProps): ReactNode {
  const zone = useEntity("zone", zoneNumber);
  const isCurrent = useIsCurrent("zone");
  const pendingCommand = usePendingCommand("setZoneBypass", zoneNumber);
  // A code is validated for an area, and a Lumina has no bypass.
  const canValidateCode = useSessionState(
    (state) =>
      selectFamily(state) === "omni" &&
      zone !== undefined &&
      zone.areaNumber in state.collections.area.byNumber,
  );
  if (zone === undefined) return null;

  const isBypassed = zone.status === "bypassed";
  const hasAction = canValidateCode && (isSecurityZone(zone) || isBypassed);
  const pendingText = pendingCommand && (pendingCommand.value ? "Bypassing…" : "Restoring…");
  return (
    <ListItem
      title={zone.name}
      subtitle={pendingText ?? getZoneDetailText(zone)}
      icon={getZoneIcon(zone)}
      tone={getZoneIconTone(zone)}
      position={position}
      palette={isCurrent ? "normal" : "greyed"}
      status={<StatusChip label={getZoneStatusLabel(zone)} tone={getZoneStatusTone(zone)} />}
      isDisabled={!isCurrent}
      accessibilityHint={isBypassed ? "Restores the zone" : "Bypasses the zone"}
      onPress={hasAction ? () => onRequest({ zoneNumber, shouldBypass: !isBypassed }) : undefined}
    />
  );
});
