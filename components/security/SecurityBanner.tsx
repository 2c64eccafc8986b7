import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { SummaryTile } from "@/components/ui/SummaryTile";
import { listEntities } from "@/lib/controller/sessionState";
import { getAreaLabel, getPastAreaLabel, sortAreasByUrgency } from "@/lib/domain/security/areaSummary";
import { getZoneProblemText } from "@/lib/domain/security/zoneSummary";
import { useEntity, useIsCurrent, useSessionState } from "@/lib/stores/sessionHooks";
import { getMainAreaAction, type AreaRequest } from "./areaActions";
import { getAreaAppearance } from "./areaAppearance";
import { AreaPlaceholder } from "./AreaPlaceholder";
import { AreaSheet } from "./AreaSheet";
import { AreaTile } from "./AreaTile";
import { selectCurrentAreaZones, selectFamily } from "./securitySelectors";

/** The Dashboard's headline: the most urgent area, with the other areas below it. */
export function SecurityBanner(): ReactNode {
  const [request, setRequest] = useState<AreaRequest | null>(null);
  const [headlineNumber, ...otherNumbers] = useSessionState(
    useShallow((state) =>
      sortAreasByUrgency(listEntities(state.collections.area)).map((area) => area.number),
    ),
  );
  const areAllAreasKnown = useSessionState((state) => state.collections.area.isSummaryKnown);
  if (headlineNumber === undefined) return <AreaPlaceholder isCompact />;

  return (
    <View className="gap-2.5">
      <AreaTile
        areaNumber={headlineNumber}
        isNameShown={otherNumbers.length > 0 || !areAllAreasKnown}
        isCompact
        onRequest={setRequest}
      />
      {otherNumbers.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          {otherNumbers.map((areaNumber) => (
            <OtherAreaTile key={areaNumber} areaNumber={areaNumber} onRequest={setRequest} />
          ))}
        </View>
      )}
      <AreaSheet request={request} onRequestChange={setRequest} />
    </View>
  );
}

interface OtherAreaTileProps {
  areaNumber: number;
  onRequest(request: AreaRequest): void;
}

const OtherAreaTile = memo(function OtherAreaTile({ areaNumber, onRequest }: OtherAreaTileProps): ReactNode {
  const area = useEntity("area", areaNumber);
  const isCurrent = useIsCurrent("area");
  const family = useSessionState(selectFamily);
  const problemText = useSessionState((state) =>
    getZoneProblemText(selectCurrentAreaZones(state, areaNumber)),
  );
  const isCompactLayout = useIsCompactLayout();
  if (area === undefined) return null;

  const { intent, label } = getMainAreaAction(area, family);
  const statusText = isCurrent ? getAreaLabel(area) : getPastAreaLabel(area);
  return (
    <SummaryTile
      {...getAreaAppearance(area)}
      title={area.name}
      subtitle={problemText === null ? statusText : `${statusText} · ${problemText}`}
      isCurrent={isCurrent}
      isAlarm={area.armState === "alarm"}
      className={isCompactLayout ? "w-full" : "grow basis-[45%]"}
      accessibilityHint={label}
      isDisabled={!isCurrent}
      onPress={() => onRequest({ areaNumber, intent })}
    />
  );
});
