import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Keeps the error line of the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 64;
const PANEL_PADDING = 20;

/** `footer` sits at the bottom of the panel and scrolls with the fields when they do not fit. */
export function FormPanel({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="mt-1.5 w-full max-w-content flex-1 self-center overflow-hidden rounded-t-sheet bg-surface">
      <KeyboardAwareScrollView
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
