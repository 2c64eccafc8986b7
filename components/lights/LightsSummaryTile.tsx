import type { ReactNode } from "react";
import { useAppNavigation } from "@/components/navigation/routes";
import { SummaryTile, SummaryTileSkeleton } from "@/components/ui/SummaryTile";
import { formatCount } from "@/lib/domain/text/formatCount";
import { useIsCurrent, useLoadState } from "@/lib/stores/sessionHooks";
import { useLightCounts } from "./useLightCounts";

function describeCounts(onCount: number, totalCount: number | null): { title: string; subtitle?: string } {
  if (totalCount === 0) return { title: "No lights" };
  const title = onCount === 0 ? "Lights off" : `${formatCount(onCount, "light")} on`;
  if (totalCount === null) return { title };
  return { title, subtitle: onCount === 0 ? `0 of ${totalCount} on` : `of ${totalCount}` };
}

/** The Dashboard's count of lights that are on. It opens the Lights tab. */
export function LightsSummaryTile({ className }: { className?: string }): ReactNode {
  const navigation = useAppNavigation();
  const { onCount, totalCount } = useLightCounts();
  const isCurrent = useIsCurrent("unit");
  const isRefused = useLoadState("unit") === "refused";
  const tileProps = {
    isCurrent,
    className,
    accessibilityHint: "Opens Lights",
    onPress: () => navigation.navigate("Lights"),
  };

  if (isRefused) {
    return (
      <SummaryTile
        {...tileProps}
        icon="lightbulb-alert"
        tone="warning"
        title="Lights"
        subtitle="Unavailable"
      />
    );
  }
  if (onCount === null) return <SummaryTileSkeleton label="Loading lights" className={className} />;
  return (
    <SummaryTile
      {...tileProps}
      {...describeCounts(onCount, totalCount)}
      icon="lightbulb"
      tone={onCount > 0 ? "lightOn" : "neutral"}
    />
  );
}
