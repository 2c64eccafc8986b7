import type { ReactNode } from "react";
import { FadeInView } from "@/components/ui/FadeInView";
import { getGroupPosition } from "@/components/ui/groupPosition";
import type { GlyphName } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import type { Trouble } from "@/lib/domain/system/system";
import { TROUBLE_TEXT } from "@/lib/domain/system/troubleText";
import { useSessionState } from "@/lib/stores/sessionHooks";

const ICON_BY_TROUBLE: Record<Trouble, GlyphName> = {
  acPower: "power-plug-off",
  batteryLow: "battery-alert",
  freeze: "snowflake-alert",
  phoneLine: "phone-off",
  communicator: "phone-alert",
  fuse: "fuse-alert",
  unknown: "alert",
};

/** The controller's current troubles. Renders nothing without any. */
export function TroubleTiles(): ReactNode {
  const reportedTroubles = useSessionState((state) => state.troubles);
  const troubles = [...new Set(reportedTroubles)];
  if (troubles.length === 0) return null;
  return (
    <FadeInView>
      {troubles.map((trouble, index) => (
        <ListItem
          key={trouble}
          icon={ICON_BY_TROUBLE[trouble]}
          tone="warning"
          title={TROUBLE_TEXT[trouble].title}
          subtitle={TROUBLE_TEXT[trouble].explanation}
          position={getGroupPosition(index, troubles.length)}
        />
      ))}
    </FadeInView>
  );
}
