import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { useKeyboardHeight } from "@/components/ui/hooks/useKeyboardHeight";
import { TRANSITION_DURATION_MS } from "@/components/ui/theme/metrics";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };
const CONTENT_PADDING = 20;
// Leaves part of the backdrop pressable above the tallest sheet. It must lie inside the sheet's container:
// when the keyboard shrinks that container, the library ignores a move to position 0.
const TOP_MARGIN = 44;

export interface SheetContent {
  title: string;
  subtitle?: string;
  /** Called for the backdrop, a downward swipe, the back button and a screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  id: string;
  isClosing: boolean;
  onClosed(id: string): void;
}

/** Draws one sheet for SheetHost. It opens on mount and calls `onClosed` after its exit animation. */
export function SheetPanel({
  id,
  title,
  subtitle,
  isClosing,
  onClose,
  onClosed,
  children,
}: SheetPanelProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxSheetHeight = useWindowDimensions().height - insets.top - TOP_MARGIN - keyboardHeight;
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.close();
    // close() does nothing before the sheet's first layout, so onClose alone cannot end the exit.
    const timer = setTimeout(() => onClosed(id), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, onClosed]);

  // A sheet's input and its button are its last children.
  function scrollToInput(): void {
    if (keyboardHeight > 0) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isClosing}
      // A native View ignores aria-modal, and a flattened one receives no escape gesture.
      accessibilityViewIsModal={!isClosing}
      collapsable={false}
      aria-hidden={isClosing}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? "none" : "auto" }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}>
        <Pressable role="button" aria-label="Close" onPress={() => onClose()} className="flex-1" />
      </Animated.View>
      <View
        pointerEvents="box-none"
        className="w-full max-w-content flex-1 self-center"
        style={{ marginTop: insets.top, marginBottom: keyboardHeight }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={maxSheetHeight}
          enablePanDownToClose
          activeOffsetY={[-10, 10]}
          failOffsetX={[-10, 10]}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // The library undoes any scrolling until the sheet has opened.
          onChange={scrollToInput}
          onClose={() => (isClosing ? onClosed(id) : onClose())}
        >
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToInput}
            onContentSizeChange={scrollToInput}
            contentContainerStyle={{
              gap: 12,
              paddingHorizontal: CONTENT_PADDING,
              paddingBottom: CONTENT_PADDING + (keyboardHeight > 0 ? 0 : insets.bottom),
            }}
          >
            <View>
              <AppText role="heading" variant="status">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

// The library's background and handle announce themselves as adjustable controls.
function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function SheetHandle(): ReactNode {
  return <View className="mb-3 mt-2.5 h-1 w-10 self-center rounded-full bg-divider" />;
}
