import type { ReactNode } from "react";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { getSecureCountText } from "@/lib/domain/security/zoneSummary";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { selectAreaZones, selectZoneCoverage } from "./securitySelectors";
import { useAsOfText } from "./useAsOfText";

export function DoorsTitle(): ReactNode {
  const asOfText = useAsOfText("accessPoint");
  const isIncomplete = useSessionState((state) => state.collections.accessPoint.loadState === "refused");
  const caption = asOfText ?? (isIncomplete ? "Some doors did not load" : undefined);
  return <SectionTitle icon="door" title="Access control" caption={caption} />;
}

export function ZonesTitle({ areaNumber, title }: { areaNumber: number; title: string }): ReactNode {
  const asOfText = useAsOfText("zone");
  const countText = useSessionState((state) =>
    selectZoneCoverage(state) === "all" ? getSecureCountText(selectAreaZones(state, areaNumber)) : undefined,
  );
  return <SectionTitle icon="motion-sensor" title={title} caption={asOfText ?? countText} />;
}
