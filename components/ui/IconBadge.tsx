import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type GlyphName } from "./Icon";
import { useThemeColors } from "./theme/PaletteContext";
import { TONE_COLORS, type Tone } from "./theme/tones";

const DIMENSIONS_BY_SIZE = {
  small: { diameter: 36, iconSize: 20 },
  medium: { diameter: 44, iconSize: 24 },
  large: { diameter: 56, iconSize: 30 },
};

interface IconBadgeProps {
  icon: GlyphName;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS_BY_SIZE;
}

export function IconBadge({ icon, tone = "accent", size = "medium" }: IconBadgeProps): ReactNode {
  const colors = useThemeColors();
  const { content, container } = TONE_COLORS[tone];
  const { diameter, iconSize } = DIMENSIONS_BY_SIZE[size];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: colors[container] }}
    >
      <Icon name={icon} size={iconSize} color={content} />
    </View>
  );
}
