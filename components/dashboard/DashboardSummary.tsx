import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { DoorsSummaryTile } from "@/components/access/DoorsSummaryTile";
import { LightsSummaryTile } from "@/components/lights/LightsSummaryTile";
import { SecurityBanner } from "@/components/security/SecurityBanner";
import { TroubleTiles } from "@/components/security/TroubleTiles";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { FirmwareNotice } from "./FirmwareNotice";

/** The top of the Dashboard, most urgent first. */
export const DashboardSummary = memo(function DashboardSummary(): ReactNode {
  const isCompact = useIsCompactLayout();
  const tileClassName = isCompact ? undefined : "flex-1";
  return (
    <View className="gap-2.5 pb-2.5">
      <SecurityBanner />
      <TroubleTiles />
      <FirmwareNotice />
      <View className={clsx("gap-2.5", !isCompact && "flex-row")}>
        <LightsSummaryTile className={tileClassName} />
        <DoorsSummaryTile className={tileClassName} />
      </View>
    </View>
  );
});
