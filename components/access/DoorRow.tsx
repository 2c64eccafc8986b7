import { memo, type ReactNode } from "react";
import { Button } from "@/components/ui/controls/Button";
import type { GroupPosition } from "@/components/ui/groupPosition";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { ListItem } from "@/components/ui/ListItem";
import { useEntity, useIsCurrent, usePendingCommand } from "@/lib/stores/sessionHooks";
import { getLockAppearance } from "./lockAppearance";
import { useLockStatusText } from "./useLockStatusText";

// The window width at which the button fits beside a door's name.
const MIN_SIDE_BUTTON_WIDTH = 300;

interface DoorRowProps {
  accessPointNumber: number;
  position: GroupPosition;
  onPress(accessPointNumber: number): void;
}

export const DoorRow = memo(function DoorRow({
  accessPointNumber,
  position,
  onPress,
}: DoorRowProps): ReactNode {
  const door = useEntity("accessPoint", accessPointNumber);
  const isCurrent = useIsCurrent("accessPoint");
  const pendingCommand = usePendingCommand("setLocked", accessPointNumber);
  const statusText = useLockStatusText(door);
  const isCompactLayout = useIsCompactLayout(MIN_SIDE_BUTTON_WIDTH);
  if (door === undefined) return null;

  const shouldLock = pendingCommand?.value ?? door.locked !== true;
  const label = shouldLock ? "Lock" : "Unlock";
  const button = (
    <Button
      label={label}
      accessibilityLabel={`${label} ${door.name}`}
      variant="tonal"
      isCompact
      isBusy={pendingCommand !== undefined}
      isDisabled={!isCurrent}
      onPress={() => onPress(accessPointNumber)}
      className={isCompactLayout ? "mb-3" : undefined}
    />
  );
  return (
    <ListItem
      {...getLockAppearance(door.locked)}
      title={door.name}
      subtitle={statusText}
      position={position}
      palette={isCurrent ? "normal" : "greyed"}
      trailing={!isCompactLayout && button}
    >
      {isCompactLayout && button}
    </ListItem>
  );
});
