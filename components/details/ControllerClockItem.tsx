import type { ReactNode } from "react";
import { useCurrentTime } from "@/components/ui/hooks/useCurrentTime";
import { ListItem } from "@/components/ui/ListItem";
import { SkeletonTile } from "@/components/ui/Skeleton";
import { getControllerNow, getPhoneTime } from "@/lib/domain/system/controllerTime";
import {
  describeClockOffset,
  formatDateWithYear,
  formatTimeOfDay,
} from "@/lib/domain/system/controllerTimeText";
import { useSessionState } from "@/lib/stores/sessionHooks";

export function ControllerClockItem(): ReactNode {
  const clock = useSessionState((state) => state.clock);
  const nowMs = useCurrentTime(1_000);
  if (clock === null) return <SkeletonTile label="Loading the clock" />;
  if (clock.isRefused)
    return (
      <ListItem icon="clock-remove-outline" tone="neutral" title="The controller did not give its time" />
    );

  const controllerNow = getControllerNow(clock, nowMs);
  if (controllerNow === null) {
    return (
      <ListItem
        icon="clock-alert-outline"
        tone="warning"
        title="The clock is not set"
        subtitle="Set it at a keypad, so that events and schedules have a time."
      />
    );
  }
  return (
    <ListItem
      icon="clock-outline"
      title={`${formatTimeOfDay(controllerNow)} · ${formatDateWithYear(controllerNow)}`}
      subtitle={describeClockOffset(controllerNow, getPhoneTime(nowMs))}
    />
  );
}
