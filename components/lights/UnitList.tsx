import { useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { SearchField } from "@/components/ui/form/SearchField";
import type { GroupPosition } from "@/components/ui/groupPosition";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { MessageTile } from "@/components/ui/MessageTile";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { SkeletonTile } from "@/components/ui/Skeleton";
import type { UnitListItem } from "@/lib/domain/lights/unitList";
import { useLoadState } from "@/lib/stores/sessionHooks";
import { UnitRow } from "./UnitRow";
import { UnitSectionTitle } from "./UnitSectionTitle";
import { UnitSheet } from "./UnitSheet";
import { useUnitListItems } from "./useUnitListItems";

function getRowPosition(items: UnitListItem[], index: number): GroupPosition {
  const hasNextRow = typeof items[index + 1] === "number";
  if (typeof items[index - 1] === "number") return hasNextRow ? "middle" : "last";
  return hasNextRow ? "first" : "only";
}

export function UnitList({ onAllOff }: { onAllOff(): void }): ReactNode {
  const contentStyle = useScreenContentStyle();
  const [searchText, setSearchText] = useState("");
  const [showsHiddenUnits, setShowsHiddenUnits] = useState(false);
  const [sheetUnitNumber, setSheetUnitNumber] = useState<number | null>(null);
  const query = searchText.trim();
  const items = useUnitListItems(query, showsHiddenUnits);
  const isLoading = useLoadState("unit") === "loading";
  const isSearchable = items.length > 0 || query !== "";

  return (
    <>
      {isSearchable && (
        <View className="w-full max-w-content self-center px-4 pb-1">
          <SearchField label="Search lights" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        // Starting or clearing a search returns to the top of the list.
        key={query === "" ? "all" : "search"}
        data={items}
        keyExtractor={String}
        renderItem={({ item, index }) =>
          typeof item === "number" ? (
            <UnitRow
              unitNumber={item}
              position={getRowPosition(items, index)}
              onOpenSheet={setSheetUnitNumber}
            />
          ) : (
            <UnitSectionTitle
              section={item}
              hasRows={typeof items[index + 1] === "number"}
              isLoading={isLoading}
              isSearching={query !== ""}
              onAllOff={onAllOff}
              onToggleHidden={() => setShowsHiddenUnits(!showsHiddenUnits)}
            />
          )
        }
        ListFooterComponent={<UnitListStatus query={query} itemCount={items.length} />}
        initialNumToRender={14}
        windowSize={7}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      {sheetUnitNumber !== null && (
        <UnitSheet unitNumber={sheetUnitNumber} onClose={() => setSheetUnitNumber(null)} />
      )}
    </>
  );
}

function UnitListStatus({ query, itemCount }: { query: string; itemCount: number }): ReactNode {
  const loadState = useLoadState("unit");
  if (loadState === "complete" && itemCount > 0) return null;

  function renderMessage(): ReactNode {
    if (loadState === "refused") {
      return (
        <MessageTile
          icon="lightbulb-alert"
          tone="error"
          title="Couldn’t load the lights"
          message="The controller refused to list its lights and loads. Porchlight keeps trying."
        />
      );
    }
    if (loadState === "loading") {
      return query === "" ? (
        <SkeletonTile label="Loading lights" rowCount={6} />
      ) : (
        <InlineNotice icon="progress-clock" message="Still loading names. More matches may appear." />
      );
    }
    return query === "" ? (
      <MessageTile
        icon="lightbulb-outline"
        title="No lights or loads"
        message="They appear here once your installer gives them names in the controller."
      />
    ) : (
      <MessageTile icon="magnify" title="No matches" message={`Nothing here is named “${query}”.`} />
    );
  }

  return <View className={itemCount > 1 || query !== "" ? "pt-2.5" : undefined}>{renderMessage()}</View>;
}
