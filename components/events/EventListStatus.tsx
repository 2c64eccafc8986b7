import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { MessageTile } from "@/components/ui/MessageTile";
import { SkeletonTile } from "@/components/ui/Skeleton";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { LogEvent } from "@/lib/domain/events/logEvent";
import { formatMonthAndDay } from "@/lib/domain/system/controllerTimeText";
import { useSession, useSessionState, useIsConnected } from "@/lib/stores/sessionHooks";

interface EventListStatusProps {
  matchCount: number;
  isFiltered: boolean;
}

function describeSearchProgress(events: LogEvent[]): string {
  const oldestTime = events.findLast((event) => event.timestamp !== null)?.timestamp;
  return `${events.length} checked${oldestTime ? `, back to ${formatMonthAndDay(oldestTime)}` : ""}`;
}

/** What follows the rows: progress, the end of the log, or the reason why there are no rows. */
export function EventListStatus({ matchCount, isFiltered }: EventListStatusProps): ReactNode {
  const { events, isComplete, isLoading, isRefused } = useSessionState((state) => state.eventLog);
  const isConnected = useIsConnected();

  if (!isConnected && matchCount === 0) {
    return (
      <MessageTile
        icon="history"
        tone="neutral"
        title="Events need a connection"
        message="They load as soon as the controller is back."
      />
    );
  }
  if (isRefused && isConnected) return events.length === 0 && <RefusalMessage />;
  if (events.length === 0) {
    if (!isComplete || isLoading) return <SkeletonTile label="Loading events" rowCount={7} />;
    return (
      <MessageTile
        icon="history"
        title="No events recorded"
        message="Arming, alarms and door access will appear here. Pull down to check again."
      />
    );
  }
  if (isComplete && matchCount === 0 && !isLoading) {
    return (
      <MessageTile
        icon="text-search"
        tone="neutral"
        title="No matching events"
        message="The whole log was checked. Try another filter or other words."
      />
    );
  }
  if (isComplete && matchCount > 0) return <StatusLine title="No older events" />;
  if (!isConnected) return <StatusLine title="Older events need a connection" />;
  if (!isFiltered) return <StatusLine isBusy title="Loading older events…" />;
  return <StatusLine isBusy title="Searching older events…" caption={describeSearchProgress(events)} />;
}

function RefusalMessage(): ReactNode {
  const session = useSession();
  return (
    <MessageTile
      icon="alert-circle-outline"
      tone="error"
      title="Couldn’t load the events"
      message="The controller refused the request."
    >
      <Button label="Try again" onPress={() => session.refreshEvents()} />
    </MessageTile>
  );
}

interface StatusLineProps {
  title: string;
  caption?: string;
  isBusy?: boolean;
}

function StatusLine({ title, caption, isBusy }: StatusLineProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View accessible className="min-h-16 flex-row items-center justify-center gap-3 pt-3">
      {isBusy && <ActivityIndicator aria-hidden color={colors.onFill} />}
      <View className="shrink">
        <AppText variant="label" weight="medium" color="onFill">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="onFill">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}
