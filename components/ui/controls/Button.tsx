import { clsx } from "clsx";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { ColorToken } from "@/components/ui/theme/palettes";

const COLORS_BY_VARIANT = {
  primary: { content: "onFill", container: "fill" },
  tonal: { content: "accent", container: "accentContainer" },
  destructive: { content: "onFill", container: "alarm" },
  text: { content: "accent", container: "transparent" },
  destructiveText: { content: "error", container: "transparent" },
} satisfies Record<string, { content: ColorToken; container: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: GlyphName;
  /** 44 points high instead of 52. */
  isCompact?: boolean;
  /** Shows an activity indicator and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { content, container } = COLORS_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2 active:opacity-70",
        isCompact ? "min-h-11 px-[18px]" : "min-h-control px-6",
        isDisabled && "opacity-50",
        className,
      )}
      style={{ backgroundColor: colors[container] }}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={[colors.fillStart, colors.fill]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 0.6, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <AppText
        variant={isCompact ? "label" : "body"}
        weight="semibold"
        color={content}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
