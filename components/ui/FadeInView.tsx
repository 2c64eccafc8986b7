import type { PropsWithChildren, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionDuration } from "./theme/useTransitionDuration";

const FADE_IN_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };

/** Fades `children` in on mount. A changed `key` repeats it. */
export function FadeInView({ style, children }: PropsWithChildren<{ style?: ViewStyle }>): ReactNode {
  const animationDuration = useTransitionDuration();
  return (
    <Animated.View style={[style, { animationName: FADE_IN_KEYFRAMES, animationDuration }]}>
      {children}
    </Animated.View>
  );
}
