import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AudioScreen } from "@/app/screens/tabs/AudioScreen";
import { CamerasScreen } from "@/app/screens/tabs/CamerasScreen";
import { ClimateScreen } from "@/app/screens/tabs/ClimateScreen";
import { EventsScreen } from "@/app/screens/tabs/EventsScreen";
import { HomeScreen } from "@/app/screens/tabs/HomeScreen";
import { LightsScreen } from "@/app/screens/tabs/LightsScreen";
import { SecurityScreen } from "@/app/screens/tabs/SecurityScreen";
import type { PropertyTabParamList } from "@/components/navigation/routes";
import { TabBar } from "@/components/navigation/TabBar";
import { IsTabVisibleContext } from "@/lib/stores/IsTabVisibleContext";

const Tabs = createBottomTabNavigator<PropertyTabParamList>();

function TabVisibilityProvider({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  // Not the focus: a tab under another stack screen shows during the back gesture, and must be current then.
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <IsTabVisibleContext value={isSelected}>{children}</IsTabVisibleContext>;
}

export function PropertyTabs({
  initialRouteName,
}: {
  initialRouteName: keyof PropertyTabParamList;
}): ReactNode {
  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      screenLayout={({ route, children }) => (
        <TabVisibilityProvider routeKey={route.key}>{children}</TabVisibilityProvider>
      )}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Lights" component={LightsScreen} />
      <Tabs.Screen name="Climate" component={ClimateScreen} />
      <Tabs.Screen name="Security" component={SecurityScreen} />
      <Tabs.Screen name="Cameras" component={CamerasScreen} />
      <Tabs.Screen name="Audio" component={AudioScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
    </Tabs.Navigator>
  );
}
