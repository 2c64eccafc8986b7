import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { useThemeColors } from "./theme/PaletteContext";
import type { ColorToken } from "./theme/palettes";

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: hidden from screen readers, so the adjacent text or control must carry the meaning. */
export function Icon({ name, size = 22, color = "muted" }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
