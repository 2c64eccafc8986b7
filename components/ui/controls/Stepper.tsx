import { clsx } from "clsx";
import { clamp } from "es-toolkit/math/clamp";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { playHaptic } from "@/components/ui/haptics";
import type { ColorToken } from "@/components/ui/theme/palettes";
import { Adjustable } from "./Adjustable";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** Shown above the control. */
  label: string;
  labelColor?: ColorToken;
  /** Defaults to `label`. The buttons are named "Decrease …" and "Increase …" after it. */
  accessibilityLabel?: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange(value: number): void;
  /** Called for a step beyond `minimum` or `maximum`. Without it, that step's button is disabled. */
  onBlocked?(direction: 1 | -1): void;
  /** `value` is a requested value that has not been confirmed. */
  isPending?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Stepper({
  label,
  labelColor = "muted",
  accessibilityLabel = label,
  step = 1,
  onChange,
  onBlocked,
  className,
  ...valueProps
}: StepperProps): ReactNode {
  const { value, valueText, minimum, maximum, isPending, isDisabled } = valueProps;
  const canDecrease = value > minimum;
  const canIncrease = value < maximum;

  function adjustValue(direction: 1 | -1): void {
    if (direction === 1 ? !canIncrease : !canDecrease) return onBlocked?.(direction);
    playHaptic("selection");
    onChange(clamp(value + direction * step, minimum, maximum));
  }

  return (
    <View className={clsx("gap-1", className)}>
      <AppText variant="caption" weight="semibold" color={labelColor} className="text-center">
        {label}
      </AppText>
      <View className="flex-row items-center rounded-full bg-surfaceVariant p-0.5">
        <IconButton
          icon="minus"
          label={`Decrease ${accessibilityLabel}`}
          color={canDecrease ? "foreground" : "outline"}
          backgroundColor="surface"
          isDisabled={isDisabled || (!canDecrease && !onBlocked)}
          onPress={() => adjustValue(-1)}
        />
        <Adjustable
          {...valueProps}
          label={accessibilityLabel}
          onAdjust={adjustValue}
          className="min-h-11 grow items-center justify-center"
        >
          <AppText variant="status" color={isPending ? "muted" : "foreground"} maxFontSizeMultiplier={1.4}>
            {valueText}
          </AppText>
          {isPending && <View className="absolute bottom-1 h-0.5 w-6 rounded-full bg-accent" />}
        </Adjustable>
        <IconButton
          icon="plus"
          label={`Increase ${accessibilityLabel}`}
          color={canIncrease ? "foreground" : "outline"}
          backgroundColor="surface"
          isDisabled={isDisabled || (!canIncrease && !onBlocked)}
          onPress={() => adjustValue(1)}
        />
      </View>
    </View>
  );
}
