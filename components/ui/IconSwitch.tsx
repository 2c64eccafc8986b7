import type { ComponentProps, ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { playHaptic } from "./haptics";
import { IconBadge } from "./IconBadge";
import { useThemeColors } from "./theme/PaletteContext";
import type { ToggleSwitch } from "./ToggleSwitch";

type IconSwitchProps = ComponentProps<typeof ToggleSwitch> & ComponentProps<typeof IconBadge>;

/** An IconBadge that acts as a switch. An activity indicator replaces the badge while `isPending`. */
export function IconSwitch({
  label,
  isOn,
  onChange,
  isPending,
  isDisabled,
  ...badgeProps
}: IconSwitchProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("impact");
        onChange(!isOn);
      }}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      {isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : <IconBadge {...badgeProps} />}
    </Pressable>
  );
}
