import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { EventList } from "@/components/events/EventList";
import { PropertyFrame } from "@/components/property/PropertyFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { SearchField } from "@/components/ui/form/SearchField";
import { ScreenToolbar } from "@/components/ui/screen/ScreenToolbar";
import { useHeaderSearch } from "@/components/ui/screen/useHeaderSearch";
import { EVENT_TYPE_LABELS, type EventFilter } from "@/lib/domain/events/eventList";

const FILTER_OPTIONS: { value: EventFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "security", label: EVENT_TYPE_LABELS.security },
  { value: "access", label: EVENT_TYPE_LABELS.access },
  { value: "arm", label: EVENT_TYPE_LABELS.arm },
];

export function EventsScreen(): ReactNode {
  useVisibleScreen("events");
  const [filter, setFilter] = useState<EventFilter>("all");
  const { searchText, setSearchText, searchAction } = useHeaderSearch();

  return (
    <PropertyFrame title="Events" action={searchAction}>
      <ScreenToolbar>
        {searchText !== null && (
          <SearchField label="Search events" value={searchText} onChangeText={setSearchText} autoFocus />
        )}
        <View className="rounded-tile bg-surface p-1">
          <SegmentedControl<EventFilter>
            label="Event type"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      </ScreenToolbar>
      {/* Each filter starts at the top of its list. */}
      <EventList key={filter} filter={filter} searchText={searchText ?? ""} />
    </PropertyFrame>
  );
}
