import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, Pressable, useWindowDimensions, View, type ViewProps } from "react-native";
import { UrgentAreaBadge } from "@/components/security/UrgentAreaBadge";
import { AppText } from "@/components/ui/AppText";
import { SelectionHighlight } from "@/components/ui/controls/SelectionHighlight";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { PropertyTabParamList } from "./routes";

const ICON_BY_TAB: Record<keyof PropertyTabParamList, GlyphName> = {
  Home: "view-dashboard",
  Lights: "lightbulb",
  Climate: "thermometer",
  Security: "shield-home",
  Cameras: "cctv",
  Audio: "speaker",
  Events: "history",
};

// Below this window width, "Cameras" fits a seventh of the bar only with tighter letter spacing.
const NARROW_WINDOW_WIDTH = 360;

// iOS has no trait for "tablist" or "tab", and Android throws for "tabbar".
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useThemeColors();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View
      className="border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View {...TAB_LIST_ROLE} collapsable={false} className="w-full max-w-content flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "accent" : "muted";
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => {
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              <View className="h-[30px] w-11 items-center justify-center">
                <SelectionHighlight
                  isSelected={isSelected}
                  style={{ backgroundColor: colors.accentContainer, borderRadius: 15 }}
                />
                <Icon name={ICON_BY_TAB[route.name as keyof PropertyTabParamList]} color={color} />
                {route.name === "Security" && <UrgentAreaBadge />}
              </View>
              <AppText
                variant="tab"
                weight={isSelected ? "semibold" : "medium"}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={isNarrow && { letterSpacing: -0.5 }}
              >
                {route.name}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
