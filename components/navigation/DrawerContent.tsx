import { DrawerContentScrollView, type DrawerContentComponentProps } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { BrandIcon } from "@/components/ui/BrandMark";
import { OptionItem } from "@/components/ui/OptionItem";

export function DrawerContent({ navigation }: DrawerContentComponentProps): ReactNode {
  function openRoute(routeName: "ControllerList" | "Settings"): void {
    navigation.closeDrawer();
    navigation.navigate(routeName);
  }

  return (
    <DrawerContentScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "space-between" }}>
      <View className="flex-row items-center gap-3 p-2.5">
        <BrandIcon size={44} />
        <AppText role="heading" variant="status">
          Porchlight
        </AppText>
      </View>
      <View>
        <OptionItem icon="home-group" label="All controllers" onPress={() => openRoute("ControllerList")} />
        <OptionItem icon="cog-outline" label="Settings" onPress={() => openRoute("Settings")} />
      </View>
    </DrawerContentScrollView>
  );
}
