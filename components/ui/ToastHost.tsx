import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAppStores } from "@/lib/stores/hooks";
import type { Toast } from "@/lib/stores/toastStore";
import { AppText } from "./AppText";
import { playHaptic } from "./haptics";
import { useKeyboardHeight } from "./hooks/useKeyboardHeight";
import { Icon, type GlyphName } from "./Icon";
import { TRANSITION_DURATION_MS } from "./theme/metrics";
import { PaletteContext, useInversePalette } from "./theme/PaletteContext";
import type { ColorToken } from "./theme/palettes";

export const TOAST_DURATION_MS = 5_000;
const TAB_BAR_CLEARANCE = 76;
const ENTER_ANIMATION = FadeInDown.duration(TRANSITION_DURATION_MS);

const ICON_BY_TONE: Record<Toast["tone"], { name: GlyphName; color: ColorToken }> = {
  error: { name: "alert-circle", color: "error" },
  success: { name: "check-circle", color: "success" },
  info: { name: "information", color: "accent" },
};

/** Shows and announces the toast store's toast. It must be rendered after the navigators. */
export function ToastHost(): ReactNode {
  const { toast, dismissToast } = useStore(useAppStores().toast);
  const palette = useInversePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === "error") playHaptic("error");
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-content self-center px-4"
      style={{ bottom: Math.max(insets.bottom, keyboardHeight) + TAB_BAR_CLEARANCE }}
    >
      <Animated.View key={toast.id} entering={ENTER_ANIMATION}>
        <PaletteContext value={palette}>
          <Pressable
            role="alert"
            accessibilityHint="Dismisses the message"
            onPress={dismissToast}
            className="min-h-control flex-row items-center gap-3 rounded-2xl px-4 py-3 active:opacity-80"
            style={{ backgroundColor: palette.surfaceVariant, boxShadow: `0 4px 16px ${palette.shadow}` }}
          >
            <Icon {...ICON_BY_TONE[toast.tone]} />
            <AppText variant="label" weight="regular" className="flex-1">
              {toast.message}
            </AppText>
          </Pressable>
        </PaletteContext>
      </Animated.View>
    </View>
  );
}
