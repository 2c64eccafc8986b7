import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface AdjustableProps {
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onAdjust(direction: 1 | -1): void;
  isPending?: boolean;
  isDisabled?: boolean;
  className?: string;
}

/** Presents `children` to screen readers as one control that a vertical swipe adjusts. */
export function Adjustable({
  label,
  value,
  valueText,
  minimum,
  maximum,
  onAdjust,
  isPending,
  isDisabled,
  className,
  children,
}: PropsWithChildren<AdjustableProps>): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      // The native props are integers; `valueText` carries a fractional value.
      aria-valuenow={Math.round(value)}
      aria-valuemin={Math.floor(minimum)}
      aria-valuemax={Math.ceil(maximum)}
      aria-valuetext={valueText}
      aria-busy={isPending}
      aria-disabled={isDisabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        if (!isDisabled) onAdjust(nativeEvent.actionName === "increment" ? 1 : -1);
      }}
      className={className}
    >
      {children}
    </View>
  );
}
