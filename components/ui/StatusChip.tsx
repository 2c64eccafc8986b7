import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type GlyphName } from "./Icon";
import { useThemeColors } from "./theme/PaletteContext";
import { TONE_COLORS, type Tone } from "./theme/tones";

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
  numberOfLines?: number;
}

export function StatusChip({ label, tone = "neutral", icon, numberOfLines }: StatusChipProps): ReactNode {
  const colors = useThemeColors();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View
      className="min-h-6 shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor: colors[container] }}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText
        variant="chip"
        color={content}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
