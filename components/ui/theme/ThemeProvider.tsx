import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { getPaletteVariables, PaletteContext, usePalette } from "./PaletteContext";

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette("normal");
  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={getPaletteVariables(palette)}>
        {children}
      </View>
    </PaletteContext>
  );
}
