import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { createBrandMarkSvg } from "./theme/brandMarkSvg";
import { useThemeColors } from "./theme/PaletteContext";

/** The mark for use on the gradient. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <SvgXml xml={createBrandMarkSvg(colors.onFill, colors.lightOn)} width={size} height={size} />
    </View>
  );
}

/** The mark on a rounded gradient square, for use on a surface. */
export function BrandIcon({ size }: { size: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={[colors.fillStart, colors.fill]}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <BrandMark size={size * 0.62} />
    </LinearGradient>
  );
}
