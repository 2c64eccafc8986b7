import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/controls/IconButton";
import type { GlyphName } from "@/components/ui/Icon";
import { SCREEN_PADDING } from "@/components/ui/theme/metrics";
import { useServices } from "@/lib/stores/hooks";
import { useDeviceMode } from "./useDeviceMode";
import type { Zoom } from "./useZoom";

interface FullScreenViewerProps {
  title: string;
  /** Beside the title, such as the picture's age. */
  status?: ReactNode;
  zoom: Zoom;
  picture: ReactNode;
  /** Centered over the picture. */
  message?: ReactNode;
  /** Centered below the picture. */
  notice?: ReactNode;
  /** Along the bottom edge in portrait, and the right edge in landscape. */
  controls: ReactNode;
}

/** A zoomable picture on black. The only layout of the app that rotates with the phone. */
export function FullScreenViewer({
  title,
  status,
  zoom,
  picture,
  message,
  notice,
  controls,
}: FullScreenViewerProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  useDeviceMode(useServices().setScreenRotation);

  return (
    <View className="flex-1 overflow-hidden bg-videoBackground">
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} onLayout={zoom.handleLayout} className="absolute inset-0">
          <Animated.View style={[{ flex: 1 }, zoom.style]}>{picture}</Animated.View>
        </View>
      </GestureDetector>
      <View
        pointerEvents="box-none"
        className={clsx("flex-1 gap-3", isLandscape && "flex-row")}
        style={{
          paddingTop: insets.top + SCREEN_PADDING,
          paddingBottom: insets.bottom + SCREEN_PADDING,
          paddingLeft: insets.left + SCREEN_PADDING,
          paddingRight: insets.right + SCREEN_PADDING,
        }}
      >
        <View pointerEvents="box-none" className="flex-1 gap-3">
          <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
            <ViewerButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
            <View className="min-h-11 shrink justify-center rounded-full bg-videoOverlay px-4">
              <AppText
                role="heading"
                weight="semibold"
                color="onFill"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
            </View>
            <View className={clsx(!isLandscape && "ml-auto")}>{status}</View>
          </View>
          <View pointerEvents="box-none" className="w-full max-w-[420px] flex-1 justify-center self-center">
            {message}
          </View>
          <View pointerEvents="none" className="absolute bottom-1 self-center">
            {notice}
          </View>
        </View>
        <View
          pointerEvents="box-none"
          className={clsx("items-center justify-evenly", !isLandscape && "flex-row pb-2")}
        >
          {controls}
        </View>
      </View>
    </View>
  );
}

interface ViewerButtonProps {
  icon: GlyphName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function ViewerButton(props: ViewerButtonProps): ReactNode {
  return <IconButton {...props} color="onFill" backgroundColor="videoOverlay" />;
}
