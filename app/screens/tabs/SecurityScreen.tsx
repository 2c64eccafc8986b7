import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";
import { SecurityList } from "@/components/security/SecurityList";
import type { HeaderAction } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { useSessionState } from "@/lib/stores/sessionHooks";

const MIN_SEARCHABLE_ROW_COUNT = 12;

export function SecurityScreen(): ReactNode {
  useVisibleScreen("security");
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isLongList = useSessionState(
    ({ collections: { zone, accessPoint } }) =>
      zone.numbers.length + accessPoint.numbers.length >= MIN_SEARCHABLE_ROW_COUNT,
  );
  const searchAction: HeaderAction =
    searchText === null
      ? { label: "Search", icon: "magnify", onPress: () => setSearchText("") }
      : { label: "Done", icon: "check", onPress: () => setSearchText(null) };

  return (
    <PropertyFrame title="Security" action={isLongList ? searchAction : undefined}>
      {searchText !== null && (
        <View className="w-full max-w-content self-center px-4 pb-2.5">
          <SearchField
            label="Search zones and doors"
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </View>
      )}
      <SecurityList searchText={searchText ?? ""} />
    </PropertyFrame>
  );
}
