import { useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { DoorRow } from "@/components/access/DoorRow";
import { DoorSheet } from "@/components/access/DoorSheet";
import { isLastInGroup } from "@/components/ui/groupPosition";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { TILE_GAP } from "@/components/ui/theme/metrics";
import { useSessionState } from "@/lib/stores/sessionHooks";
import { useDeepEqual } from "@/lib/stores/useDeepEqual";
import type { AreaRequest } from "./areaActions";
import { AreaPlaceholder } from "./AreaPlaceholder";
import { AreaSheet } from "./AreaSheet";
import { AreaTile } from "./AreaTile";
import { getItemKey, selectSecurityListItems, type SecurityListItem } from "./securityListItems";
import { SecurityListNotice } from "./SecurityListNotice";
import { DoorsTitle, ZonesTitle } from "./SecuritySectionTitles";
import { TroubleTiles } from "./TroubleTiles";
import { ZoneRow } from "./ZoneRow";
import { ZoneSheet, type ZoneRequest } from "./ZoneSheet";

function hasGapBelow(item: SecurityListItem): boolean {
  return !("position" in item) || isLastInGroup(item.position);
}

/** Areas, troubles, doors and zones. It owns the sheets, because a row can move or unmount while one is open. */
export function SecurityList({ searchText }: { searchText: string }): ReactNode {
  const contentStyle = useScreenContentStyle();
  const items = useSessionState(useDeepEqual((state) => selectSecurityListItems(state, searchText)));
  const [areaRequest, setAreaRequest] = useState<AreaRequest | null>(null);
  const [zoneRequest, setZoneRequest] = useState<ZoneRequest | null>(null);
  const [doorNumber, setDoorNumber] = useState<number | null>(null);

  const renderContent = (item: SecurityListItem): ReactNode => {
    switch (item.kind) {
      case "areaPlaceholder":
        return <AreaPlaceholder isCompact={false} />;
      case "area":
        return (
          <AreaTile
            areaNumber={item.number}
            isNameShown
            isCompact={item.isCompact}
            onRequest={setAreaRequest}
          />
        );
      case "troubles":
        return <TroubleTiles />;
      case "doorsTitle":
        return <DoorsTitle />;
      case "door":
        return <DoorRow accessPointNumber={item.number} position={item.position} onPress={setDoorNumber} />;
      case "zonesTitle":
        return <ZonesTitle areaNumber={item.number} title={item.title} />;
      case "zone":
        return <ZoneRow zoneNumber={item.number} position={item.position} onRequest={setZoneRequest} />;
      default:
        return <SecurityListNotice notice={item.kind} />;
    }
  };

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => (
          <View style={hasGapBelow(item) && { paddingBottom: TILE_GAP }}>{renderContent(item)}</View>
        )}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      <AreaSheet request={areaRequest} onRequestChange={setAreaRequest} />
      <ZoneSheet request={zoneRequest} onClose={() => setZoneRequest(null)} />
      <DoorSheet accessPointNumber={doorNumber} onClose={() => setDoorNumber(null)} />
    </>
  );
}
