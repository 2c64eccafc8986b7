import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactNode } from "react";
import { CameraFormScreen } from "@/app/screens/CameraFormScreen";
import { CameraViewScreen } from "@/app/screens/CameraViewScreen";
import { ControllerDetailsScreen } from "@/app/screens/ControllerDetailsScreen";
import { ControllerFormScreen } from "@/app/screens/ControllerFormScreen";
import { FavoritesEditorScreen } from "@/app/screens/FavoritesEditorScreen";
import { SettingsScreen } from "@/app/screens/SettingsScreen";
import { SetupHelpScreen } from "@/app/screens/SetupHelpScreen";
import { SnapshotsScreen } from "@/app/screens/SnapshotsScreen";
import { SnapshotViewScreen } from "@/app/screens/SnapshotViewScreen";
import type { RootStackParamList } from "@/components/navigation/routes";
import { SheetHost } from "@/components/ui/sheet/SheetHost";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { MainDrawer } from "./MainDrawer";

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere goes back, which competes with panning a zoomed picture. The edge swipe remains.
const VIEWER_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  const colors = useThemeColors();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: colors.accent,
        background: colors.gradientEnd,
        card: colors.surface,
        text: colors.foreground,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => "Porchlight" }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        <Stack.Screen name="Main" component={MainDrawer} />
        <Stack.Screen name="CameraForm" component={CameraFormScreen} />
        <Stack.Screen name="CameraView" component={CameraViewScreen} options={VIEWER_OPTIONS} />
        <Stack.Screen name="ControllerDetails" component={ControllerDetailsScreen} />
        <Stack.Screen name="ControllerForm" component={ControllerFormScreen} />
        <Stack.Screen name="FavoritesEditor" component={FavoritesEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SetupHelp" component={SetupHelpScreen} />
        <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
        <Stack.Screen name="SnapshotView" component={SnapshotViewScreen} options={VIEWER_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
