import type { DrawerContentComponentProps } from "@react-navigation/drawer";
import { useCallback, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { DrawerPropertyItem } from "@/components/controllers/DrawerPropertyItem";
import { AppText } from "@/components/ui/AppText";
import { BrandIcon } from "@/components/ui/BrandMark";
import { OptionItem } from "@/components/ui/sheet/OptionItem";
import { MAX_FIXED_FONT_SCALE } from "@/components/ui/theme/typography";
import { useAppStores, useProfileIds } from "@/lib/stores/hooks";

/** Properties keep their order of creation here, so that each is always in the same position. */
export function DrawerContent({ navigation }: DrawerContentComponentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const profileIds = useProfileIds();
  const openProfileId = useStore(useAppStores().sessions.store, (state) => state.openProfileId);

  const openRoute = useCallback(
    (routeName: string, params?: { profileId: string }) => {
      navigation.closeDrawer();
      navigation.navigate(routeName, params);
    },
    [navigation],
  );
  const openProperty = useCallback((profileId: string) => openRoute("Property", { profileId }), [openRoute]);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom, paddingLeft: insets.left }}>
      <View className="flex-row items-center gap-3 px-[22px] pb-4 pt-5">
        <BrandIcon size={44} />
        <AppText role="heading" variant="status" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          Porchlight
        </AppText>
      </View>
      <FlatList
        data={profileIds}
        keyExtractor={(id) => id}
        renderItem={({ item }) => (
          <DrawerPropertyItem profileId={item} isOpen={item === openProfileId} onOpen={openProperty} />
        )}
        windowSize={3}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 8 }}
      />
      <View className="border-t border-divider px-3 py-2">
        <OptionItem
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          icon="home-group"
          label="All controllers"
          onPress={() => openRoute("ControllerList")}
        />
        {openProfileId !== null && (
          <OptionItem
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            icon="information-outline"
            label="Controller details"
            onPress={() => openRoute("ControllerDetails", { profileId: openProfileId })}
          />
        )}
        <OptionItem
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          icon="cog-outline"
          label="Settings"
          onPress={() => openRoute("Settings")}
        />
      </View>
    </View>
  );
}
