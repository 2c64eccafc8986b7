import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import Animated from "react-native-reanimated";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { useTransitionDuration } from "@/components/ui/theme/useTransitionDuration";
import { SwitchPressable, type SwitchProps } from "./SwitchPressable";

const TRACK_WIDTH = 52;
const TRACK_PADDING = 2;
const THUMB_SIZE = 28;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export function ToggleSwitch(props: SwitchProps): ReactNode {
  const { isOn, isPending, isDisabled } = props;
  const colors = useThemeColors();
  const transitionDuration = useTransitionDuration();
  return (
    <SwitchPressable
      {...props}
      className={clsx("min-h-11 justify-center active:opacity-70", isDisabled && "opacity-50")}
    >
      <Animated.View
        style={{
          width: TRACK_WIDTH,
          padding: TRACK_PADDING,
          borderRadius: THUMB_SIZE,
          backgroundColor: isOn ? colors.fill : colors.outline,
          transitionProperty: "backgroundColor",
          transitionDuration,
        }}
      >
        <Animated.View
          style={{
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: THUMB_SIZE / 2,
            alignItems: "center",
            justifyContent: "center",
            backgroundColor: colors.onFill,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: "transform",
            transitionDuration,
          }}
        >
          {isPending && <ActivityIndicator aria-hidden color={colors.fill} />}
        </Animated.View>
      </Animated.View>
    </SwitchPressable>
  );
}
