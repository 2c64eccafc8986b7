import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { ScrollView, type ScrollViewProps, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, TILE_GAP } from "@/components/ui/theme/metrics";

/** Returns the `contentContainerStyle` of a list in a ScreenFrame: padding, maximum width and bottom inset. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isAboveTabBar ? 0 : insets.bottom),
  };
}

/** Stacks its children with the tile gap between them. */
export function ScreenScrollView(props: Omit<ScrollViewProps, "contentContainerStyle">): ReactNode {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[contentStyle, { gap: TILE_GAP }]}
    />
  );
}
