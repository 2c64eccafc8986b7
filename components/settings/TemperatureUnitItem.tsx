import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { ListItem } from "@/components/ui/ListItem";
import type { TemperatureUnit } from "@/lib/domain/climate/temperature";

const OPTIONS = [
  { value: "F", label: "°F" },
  { value: "C", label: "°C" },
] as const;

// Below this width per unit of font scale, the title does not fit beside the control.
const MIN_SINGLE_ROW_WIDTH = 345;

interface TemperatureUnitItemProps {
  value: TemperatureUnit;
  isDisabled: boolean;
  onChange(value: TemperatureUnit): void;
}

export function TemperatureUnitItem(props: TemperatureUnitItemProps): ReactNode {
  const isSingleRow = !useIsCompactLayout(MIN_SINGLE_ROW_WIDTH);
  const control = (
    <SegmentedControl
      {...props}
      label="Temperature unit"
      options={OPTIONS}
      className={isSingleRow ? "" : "mb-3"}
    />
  );
  return (
    <ListItem icon="thermometer" title="Temperature" position="first" trailing={isSingleRow && control}>
      {!isSingleRow && control}
    </ListItem>
  );
}
