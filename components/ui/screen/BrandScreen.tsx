import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { BrandMark } from "@/components/ui/BrandMark";
import { GradientBackground } from "./GradientBackground";

const PANEL_PADDING = 24;

interface BrandScreenProps {
  title: string;
  message: string;
}

/** A full screen outside the navigators: the mark above a panel. `children` holds the buttons. */
export function BrandScreen({ title, message, children }: PropsWithChildren<BrandScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <GradientBackground>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}>
        <View className="grow items-center justify-center gap-4 py-8">
          <BrandMark size={104} />
          <AppText variant="display" color="onFill" maxFontSizeMultiplier={1.3}>
            Porchlight
          </AppText>
        </View>
        <View
          className="w-full max-w-content gap-5 self-center rounded-t-sheet bg-surface"
          style={{ padding: PANEL_PADDING, paddingBottom: PANEL_PADDING + insets.bottom }}
        >
          <View className="gap-1.5 pt-1">
            <AppText role="heading" variant="status" className="text-center">
              {title}
            </AppText>
            <AppText variant="paragraph" color="muted" className="text-center">
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollView>
    </GradientBackground>
  );
}
