import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import type { Unit } from "@/lib/domain/lights/unit";
import { formatDuration } from "@/lib/domain/text/formatDuration";
import type { UnitControl } from "./useUnitControl";

const DURATIONS_SECONDS = [5, 15, 30, 60, 120, 480].map((minutes) => minutes * 60);

type TimerPower = "on" | "off";

const POWER_OPTIONS = [
  { value: "on", label: "On for" },
  { value: "off", label: "Off for" },
] as const;

/** Switches `unit` for a duration. The controller runs the timer and then switches to the opposite state. */
export function UnitTimer({ unit, control }: { unit: Unit; control: UnitControl }): ReactNode {
  const [power, setPower] = useState<TimerPower>("on");
  const isDisabled = !control.isCurrent || control.isPending;
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label">
        Timer
      </AppText>
      <SegmentedControl<TimerPower> label="Timer" options={POWER_OPTIONS} value={power} onChange={setPower} />
      <View className="flex-row flex-wrap gap-2">
        {DURATIONS_SECONDS.map((durationSeconds) => (
          <Button
            key={durationSeconds}
            label={formatDuration(durationSeconds)}
            accessibilityLabel={`Turn ${power} for ${formatDuration(durationSeconds)}`}
            variant="tonal"
            isCompact
            isDisabled={isDisabled}
            onPress={() => control.setPower(power === "on", durationSeconds)}
            className="min-w-[30%] grow"
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {unit.name} then turns {power === "on" ? "off" : "on"}, even if Porchlight is closed.
      </AppText>
    </View>
  );
}
