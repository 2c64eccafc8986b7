import { useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Keeps the error line of the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 64;
const PANEL_PADDING = 20;

interface FormPanelProps {
  footer?: ReactNode;
  /** Scrolls to the footer on becoming true, because a result there can push the buttons out of view. */
  hasFooterResult?: boolean;
}

/** `footer` sits at the bottom of the panel and scrolls with the fields when they do not fit. */
export function FormPanel({
  children,
  footer,
  hasFooterResult,
}: PropsWithChildren<FormPanelProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (!hasFooterResult) return;
    // The native scroll view learns its new content size one frame later.
    const frame = requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [hasFooterResult]);

  return (
    <View className="mt-1.5 w-full max-w-content flex-1 self-center overflow-hidden rounded-t-sheet bg-surface">
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          padding: PANEL_PADDING,
          paddingBottom: PANEL_PADDING + insets.bottom,
        }}
      >
        <View className="grow gap-3.5">{children}</View>
        {footer && <View className="gap-3 pt-6">{footer}</View>}
      </KeyboardAwareScrollView>
    </View>
  );
}
