import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { playHaptic } from "@/components/ui/haptics";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { SelectionHighlight } from "./SelectionHighlight";

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects no option. */
  value: Value | null;
  onChange(value: Value): void;
  /** `value` is a requested option that has not been confirmed. */
  isPending?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isPending = false,
  isDisabled,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx("flex-row flex-wrap rounded-2xl bg-surfaceVariant", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            aria-busy={isSelected && isPending}
            disabled={isDisabled}
            onPress={() => {
              if (isSelected) return;
              playHaptic("selection");
              onChange(option.value);
            }}
            className="min-h-11 min-w-[52px] grow p-[3px] active:opacity-60"
          >
            <View className="grow items-center justify-center px-0.5 py-1">
              <SelectionHighlight
                isSelected={isSelected}
                style={{
                  backgroundColor: colors.surfaceRaised,
                  borderRadius: 13,
                  boxShadow: `0 1px 3px ${colors.shadow}`,
                }}
              />
              <AppText
                variant="caption"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "foreground" : "muted"}
                style={isSelected && isPending && { opacity: 0 }}
              >
                {option.label}
              </AppText>
              {isSelected && isPending && (
                <ActivityIndicator aria-hidden color={colors.accent} className="absolute" />
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
