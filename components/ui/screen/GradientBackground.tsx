import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { GRADIENT_END_LOCATION } from "@/components/ui/theme/metrics";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";

export function GradientBackground({ children }: PropsWithChildren): ReactNode {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      locations={[0, GRADIENT_END_LOCATION]}
      style={{ flex: 1 }}
    >
      {children}
    </LinearGradient>
  );
}
