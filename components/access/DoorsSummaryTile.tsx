import type { ReactNode } from "react";
import { useAppNavigation } from "@/components/navigation/routes";
import { SummaryTile, SummaryTileSkeleton } from "@/components/ui/SummaryTile";
import { listEntities } from "@/lib/controller/sessionState";
import { summarizeDoors } from "@/lib/domain/access/accessPointText";
import { useCollection, useSessionState } from "@/lib/stores/sessionHooks";
import { getLockAppearance } from "./lockAppearance";

/** Opens Security. Renders nothing for a property without doors. */
export function DoorsSummaryTile({ className }: { className?: string }): ReactNode {
  const navigation = useAppNavigation();
  const doors = useCollection("accessPoint");
  const isOffline = useSessionState((state) => state.connection.errorCode !== null);
  if (doors.loadState === "loading")
    return isOffline ? null : <SummaryTileSkeleton label="Loading doors" className={className} />;
  if (doors.numbers.length === 0) return null;

  const { title, subtitle, locked } = summarizeDoors(listEntities(doors), doors.loadState === "complete");
  return (
    <SummaryTile
      {...getLockAppearance(locked)}
      title={title}
      subtitle={subtitle}
      isCurrent={doors.isCurrent}
      className={className}
      accessibilityHint="Opens Security"
      onPress={() => navigation.navigate("Security")}
    />
  );
}
