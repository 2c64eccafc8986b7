import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import type { ColorToken } from "@/components/ui/theme/palettes";

interface IconButtonProps {
  icon: GlyphName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  backgroundColor?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "muted",
  backgroundColor = "transparent",
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isDisabled && "opacity-40",
      )}
      style={{ backgroundColor: colors[backgroundColor] }}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
