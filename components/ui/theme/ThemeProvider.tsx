import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { ColorSchemeContext, getPaletteVariables, PaletteContext } from "./PaletteContext";
import { PALETTES } from "./palettes";

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const palette = PALETTES[colorScheme].normal;
  return (
    <ColorSchemeContext value={colorScheme}>
      <PaletteContext value={palette}>
        <View className="flex-1" style={getPaletteVariables(palette)}>
          {children}
        </View>
      </PaletteContext>
    </ColorSchemeContext>
  );
}
