import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppLockGate } from "@/components/lock/AppLockGate";
import { ErrorBoundary } from "@/components/recovery/ErrorBoundary";
import { ThemeProvider } from "@/components/ui/theme/ThemeProvider";
import { FONT_FAMILIES } from "@/components/ui/theme/typography";
import { AppStoresProvider, useServices } from "@/lib/stores/AppStoresProvider";
import type { Services } from "@/services/Services";
import { RootNavigator } from "./navigation/RootNavigator";

const FONTS = {
  [FONT_FAMILIES.regular]: Poppins_400Regular,
  [FONT_FAMILIES.medium]: Poppins_500Medium,
  [FONT_FAMILIES.semibold]: Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app stays usable in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="light" />
            <AppStoresProvider services={services}>{areFontsSettled && <AppContent />}</AppStoresProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Mounts once the fonts and the stored data are loaded. */
function AppContent(): ReactNode {
  const { crashReporter } = useServices();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppLockGate>
      <ErrorBoundary onError={(error) => crashReporter.reportError(error)}>
        <RootNavigator />
      </ErrorBoundary>
    </AppLockGate>
  );
}
