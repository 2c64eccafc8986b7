import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { formatDay } from "@/lib/domain/system/controllerTimeText";
import type { ControllerTime } from "@/lib/domain/system/system";
import { useControllerNow } from "./useControllerNow";

const UPDATE_INTERVAL_MS = 30_000;

interface DayHeadingProps {
  /** Null for records that have no time. */
  day: ControllerTime | null;
  isFirst: boolean;
}

export const DayHeading = memo(function DayHeading({ day, isFirst }: DayHeadingProps): ReactNode {
  const controllerNow = useControllerNow(UPDATE_INTERVAL_MS);
  return (
    <View className={clsx("pb-2", !isFirst && "pt-3")}>
      <SectionTitle
        title={day === null ? "Date unknown" : formatDay(day, controllerNow)}
        caption={isFirst ? "Controller time" : undefined}
      />
    </View>
  );
});
