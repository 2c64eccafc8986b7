import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionDuration } from "@/components/ui/theme/useTransitionDuration";

interface SelectionHighlightProps {
  isSelected: boolean;
  style: Pick<ViewStyle, "backgroundColor" | "borderRadius" | "boxShadow">;
}

/** Fills its parent behind the later siblings, and grows into view when its option is selected. */
export function SelectionHighlight({ isSelected, style }: SelectionHighlightProps): ReactNode {
  const transitionDuration = useTransitionDuration();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        style,
        {
          opacity: isSelected ? 1 : 0,
          transform: [{ scaleX: isSelected ? 1 : 0.7 }],
          transitionProperty: ["opacity", "transform"],
          transitionDuration,
        },
      ]}
    />
  );
}
