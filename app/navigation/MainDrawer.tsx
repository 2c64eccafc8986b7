import { createDrawerNavigator, getDrawerStatusFromState } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ControllerListScreen } from "@/app/screens/ControllerListScreen";
import { PropertyScreen } from "@/app/screens/PropertyScreen";
import { DrawerContent } from "@/components/navigation/DrawerContent";
import type { DrawerParamList } from "@/components/navigation/routes";
import { SCREEN_PADDING, SHEET_RADIUS } from "@/components/ui/theme/metrics";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { RouteVisibilityProvider } from "./RouteVisibilityProvider";

const Drawer = createDrawerNavigator<DrawerParamList>();

const DRAWER_WIDTH_FRACTION = 0.8;
const MAX_DRAWER_WIDTH = 340;

export function MainDrawer(): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  return (
    <Drawer.Navigator
      drawerContent={(props) => (
        <View className="flex-1" aria-hidden={getDrawerStatusFromState(props.state) === "closed"}>
          <DrawerContent {...props} />
        </View>
      )}
      screenLayout={({ route, children }) => (
        <RouteVisibilityProvider routeKey={route.key}>{children}</RouteVisibilityProvider>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        // No control starts inside the screen padding, so the swipe never competes with a slider.
        swipeEdgeWidth: SCREEN_PADDING,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: "Close menu",
        drawerStyle: {
          // The status bar's white text needs the scrim behind it, not the drawer's light surface.
          top: insets.top,
          width: Math.min(windowWidth * DRAWER_WIDTH_FRACTION, MAX_DRAWER_WIDTH),
          borderTopRightRadius: SHEET_RADIUS,
          borderBottomRightRadius: SHEET_RADIUS,
        },
      }}
    >
      <Drawer.Screen name="ControllerList" component={ControllerListScreen} />
      <Drawer.Screen name="Property" component={PropertyScreen} />
    </Drawer.Navigator>
  );
}
