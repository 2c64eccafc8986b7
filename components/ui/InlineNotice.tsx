import { clsx } from "clsx";
import { compact } from "es-toolkit/array/compact";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { useAnnouncement } from "./hooks/useAnnouncement";
import { useHasRoomForIcon } from "./hooks/useIsCompactLayout";
import { Icon, type GlyphName } from "./Icon";
import { useThemeColors } from "./theme/PaletteContext";
import { TONE_COLORS } from "./theme/tones";

const ICON_BY_TONE = {
  neutral: "help-circle-outline",
  accent: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
} satisfies Record<string, GlyphName>;

interface InlineNoticeProps {
  tone?: keyof typeof ICON_BY_TONE;
  icon?: GlyphName;
  title?: string;
  message?: string;
  trailing?: ReactNode;
  /** The notice is the result of the user's action, so screen readers speak it when it appears. */
  isAnnounced?: boolean;
}

export function InlineNotice({
  tone = "neutral",
  icon = ICON_BY_TONE[tone],
  title,
  message,
  trailing,
  isAnnounced,
}: InlineNoticeProps): ReactNode {
  const colors = useThemeColors();
  const hasRoomForIcon = useHasRoomForIcon();
  const { content, container } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? compact([title, message]).join(". ") : null);
  return (
    <View
      className={clsx(
        "min-h-control gap-3 rounded-2xl px-3.5 py-2.5",
        hasRoomForIcon ? "flex-row items-center" : "items-start",
      )}
      style={{ backgroundColor: colors[container] }}
    >
      {hasRoomForIcon && <Icon name={icon} color={tone === "neutral" ? "accent" : content} />}
      <View
        accessible
        role={tone === "error" ? "alert" : undefined}
        className={hasRoomForIcon ? "flex-1" : "self-stretch"}
      >
        {title !== undefined && (
          <AppText variant="caption" weight="semibold" color={content}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
