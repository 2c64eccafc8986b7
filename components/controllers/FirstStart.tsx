import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "@/components/navigation/routes";
import { UnreadableDataNotice } from "@/components/recovery/UnreadableDataNotice";
import { AppText } from "@/components/ui/AppText";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/controls/Button";

const PANEL_PADDING = 20;

/** The controller list while it is empty. */
export function FirstStart(): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      <View className="w-full max-w-content self-center px-4">
        <UnreadableDataNotice />
      </View>
      <View className="grow items-center justify-center px-4 pb-8 pt-2">
        <BrandMark size={116} />
        <AppText variant="display" color="onFill" maxFontSizeMultiplier={1.3} className="pt-3">
          Porchlight
        </AppText>
        <AppText weight="regular" color="onFill" className="text-center">
          Your home, from anywhere.
        </AppText>
      </View>
      <View
        className="w-full max-w-content gap-2 self-center rounded-t-sheet bg-surface"
        style={{ padding: PANEL_PADDING, paddingBottom: PANEL_PADDING + insets.bottom }}
      >
        <AppText role="heading" variant="status" className="pt-1.5">
          No controllers yet
        </AppText>
        <AppText variant="paragraph" color="muted" className="pb-2.5">
          Have your Omni or Lumina controller’s address and encryption key at hand. Both stay on this phone.
        </AppText>
        <Button
          label="Add controller"
          icon="plus"
          onPress={() => navigation.navigate("ControllerForm", {})}
        />
        <Button
          label="Where do I find them?"
          variant="text"
          isCompact
          onPress={() => navigation.navigate("SetupHelp")}
        />
      </View>
    </ScrollView>
  );
}
