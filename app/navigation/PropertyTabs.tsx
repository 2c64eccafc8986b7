import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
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
import { RouteVisibilityProvider } from "./RouteVisibilityProvider";

const Tabs = createBottomTabNavigator<PropertyTabParamList>();

export function PropertyTabs({
  initialRouteName,
}: {
  initialRouteName: keyof PropertyTabParamList;
}): ReactNode {
  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      screenLayout={({ route, children }) => (
        <RouteVisibilityProvider routeKey={route.key}>{children}</RouteVisibilityProvider>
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
