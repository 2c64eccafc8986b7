import type { ReactNode } from "react";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";
import { SecurityList } from "@/components/security/SecurityList";
import { SearchField } from "@/components/ui/form/SearchField";
import { ScreenToolbar } from "@/components/ui/screen/ScreenToolbar";
import { useHeaderSearch } from "@/components/ui/screen/useHeaderSearch";
import { useSessionState } from "@/lib/stores/sessionHooks";

const MIN_SEARCHABLE_ROW_COUNT = 12;

export function SecurityScreen(): ReactNode {
  useVisibleScreen("security");
  const { searchText, setSearchText, searchAction } = useHeaderSearch();
  const isLongList = useSessionState(
    ({ collections: { zone, accessPoint } }) =>
      zone.numbers.length + accessPoint.numbers.length >= MIN_SEARCHABLE_ROW_COUNT,
  );

  return (
    <PropertyFrame title="Security" action={isLongList ? searchAction : undefined}>
      {searchText !== null && (
        <ScreenToolbar>
          <SearchField
            label="Search zones and doors"
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </ScreenToolbar>
      )}
      <SecurityList searchText={searchText ?? ""} />
    </PropertyFrame>
  );
}
