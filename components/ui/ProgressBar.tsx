import { clamp } from "es-toolkit/math/clamp";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useThemeColors } from "./theme/PaletteContext";
import type { ColorToken } from "./theme/palettes";
import { useTransitionDuration } from "./theme/useTransitionDuration";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

export function ProgressBar({ label, fraction, color = "accent" }: ProgressBarProps): ReactNode {
  const colors = useThemeColors();
  const transitionDuration = useTransitionDuration();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-divider"
    >
      <Animated.View
        style={{
          width: `${percent}%`,
          height: "100%",
          borderRadius: 3,
          backgroundColor: colors[color],
          transitionProperty: "width",
          transitionDuration,
        }}
      />
    </View>
  );
}
