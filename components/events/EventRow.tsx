import { compact } from "es-toolkit/array/compact";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { GroupPosition } from "@/components/ui/groupPosition";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { ListItem } from "@/components/ui/ListItem";
import { EVENT_TYPE_LABELS } from "@/lib/domain/events/eventList";
import type { LogEvent } from "@/lib/domain/events/logEvent";
import { formatTimeOfDay } from "@/lib/domain/system/controllerTimeText";
import { getEventAppearance } from "./eventAppearance";

interface EventRowProps {
  event: LogEvent;
  position: GroupPosition;
  isLumina: boolean;
}

export const EventRow = memo(function EventRow({ event, position, isLumina }: EventRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const timeText = event.timestamp ? formatTimeOfDay(event.timestamp) : "No time";
  const typeLabel = EVENT_TYPE_LABELS[event.type];
  const itemProps = { title: event.title, position, ...getEventAppearance(event.details, isLumina) };

  if (isCompact)
    return (
      <ListItem
        {...itemProps}
        subtitle={compact([event.subtitle, `${timeText} · ${typeLabel}`]).join("\n")}
      />
    );
  return (
    <ListItem
      {...itemProps}
      subtitle={event.subtitle ?? undefined}
      trailing={
        <View accessible className="items-end gap-0.5">
          <AppText variant="caption" weight="medium">
            {timeText}
          </AppText>
          <AppText variant="chip" weight="regular" color="muted">
            {typeLabel}
          </AppText>
        </View>
      }
    />
  );
});
