import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useThemeColors } from "./theme/PaletteContext";
import type { ColorToken } from "./theme/palettes";
import { FONT_FAMILIES, TYPE_SCALE, type FontWeight, type TextVariant } from "./theme/typography";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function AppText({
  variant = "body",
  color = "foreground",
  weight,
  maxFontSizeMultiplier = 2,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        TYPE_SCALE[variant],
        { color: colors[color], includeFontPadding: false },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
