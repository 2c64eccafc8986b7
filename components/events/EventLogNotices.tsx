import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/controls/Button";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { useSession, useSessionState } from "@/lib/stores/sessionHooks";

/** Says why the list may be incomplete or lack times. */
export function EventLogNotices(): ReactNode {
  const session = useSession();
  const isRefused = useSessionState(
    ({ eventLog, connection }) =>
      eventLog.isRefused && eventLog.events.length > 0 && connection.status === "connected",
  );
  const isClockUnset = useSessionState(({ clock }) => clock?.time === null && !clock.isRefused);
  if (!isRefused && !isClockUnset) return null;
  return (
    <View className="gap-2.5 pb-2.5">
      {isRefused && (
        <InlineNotice
          tone="error"
          title="Couldn’t load all events"
          message="The controller refused the request."
          trailing={
            <Button label="Try again" variant="tonal" isCompact onPress={() => session.refreshEvents()} />
          }
        />
      )}
      {isClockUnset && (
        <InlineNotice
          tone="warning"
          icon="clock-alert-outline"
          title="The controller’s clock is not set"
          message="Set it at a keypad to give events a time."
        />
      )}
    </View>
  );
}
