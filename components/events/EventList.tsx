import { useMemo, useState, type ReactNode } from "react";
import { FlatList, RefreshControl } from "react-native";
import { getGroupPosition, type GroupPosition, isFirstInGroup } from "@/components/ui/groupPosition";
import { useScreenContentStyle } from "@/components/ui/screen/ScreenScrollView";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { filterEvents, groupEventsByDay, type EventFilter } from "@/lib/domain/events/eventList";
import type { LogEvent } from "@/lib/domain/events/logEvent";
import { useSession, useSessionState } from "@/lib/stores/sessionHooks";
import { DayHeading } from "./DayHeading";
import { EventListStatus } from "./EventListStatus";
import { EventLogNotices } from "./EventLogNotices";
import { EventRow } from "./EventRow";
import { useEventPaging } from "./useEventPaging";

interface EventListItem {
  event: LogEvent;
  /** Within the event's day. */
  position: GroupPosition;
}

interface EventListProps {
  filter: EventFilter;
  searchText: string;
}

export function EventList({ filter, searchText }: EventListProps): ReactNode {
  const session = useSession();
  const colors = useThemeColors();
  const contentStyle = useScreenContentStyle();
  const events = useSessionState((state) => state.eventLog.events);
  const isLoading = useSessionState((state) => state.eventLog.isLoading);
  const isLumina = useSessionState((state) => state.systemInformation?.family === "lumina");
  const items = useMemo<EventListItem[]>(
    () =>
      groupEventsByDay(filterEvents(events, filter, searchText)).flatMap((dayEvents) =>
        dayEvents.map((event, index) => ({ event, position: getGroupPosition(index, dayEvents.length) })),
      ),
    [events, filter, searchText],
  );
  const requestMoreRows = useEventPaging(items.length);

  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !isLoading) setIsRefreshing(false);

  function refreshEvents(): void {
    session.refreshEvents();
    setIsRefreshing(true);
  }

  return (
    <FlatList
      testID="event-list"
      data={items}
      keyExtractor={({ event }) => String(event.number)}
      renderItem={({ item: { event, position }, index }) => (
        <>
          {isFirstInGroup(position) && <DayHeading day={event.timestamp} isFirst={index === 0} />}
          <EventRow event={event} position={position} isLumina={isLumina} />
        </>
      )}
      ListHeaderComponent={EventLogNotices}
      ListFooterComponent={
        <EventListStatus matchCount={items.length} isFiltered={filter !== "all" || searchText !== ""} />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshEvents}
          tintColor={colors.onFill}
          colors={[colors.fill]}
        />
      }
      onEndReached={requestMoreRows}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={contentStyle}
    />
  );
}
