import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GradientBackground } from "./GradientBackground";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** The gradient and the fixed header. `children` is a ScreenScrollView, a FormPanel or a list. */
export function ScreenFrame({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <GradientBackground>
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ScreenHeader {...headerProps} />
        {children}
      </View>
    </GradientBackground>
  );
}
