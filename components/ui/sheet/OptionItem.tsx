import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useHasRoomForIcon } from "@/components/ui/hooks/useIsCompactLayout";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import type { Tone } from "@/components/ui/theme/tones";

export interface OptionItemProps {
  label: string;
  description?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Either boolean makes the item a radio button; undefined makes it a button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  onPress(): void;
}

/** One entry of a menu or picker on a surface. */
export function OptionItem({
  label,
  description,
  icon,
  tone,
  isSelected,
  isDestructive,
  isDisabled,
  maxFontSizeMultiplier,
  onPress,
}: OptionItemProps): ReactNode {
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "min-h-14 flex-row items-center gap-3 rounded-2xl px-2.5 py-2 active:bg-surfaceVariant",
        isSelected && "bg-accentContainer",
        isDisabled && "opacity-50",
      )}
    >
      {icon && hasRoomForIcon && <IconBadge icon={icon} tone={isDestructive ? "error" : tone} size="small" />}
      <View className="flex-1">
        <AppText color={isDestructive ? "error" : "foreground"} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </Pressable>
  );
}
