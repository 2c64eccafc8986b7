import type { ComponentProps, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { IconBadge } from "@/components/ui/IconBadge";
import { useThemeColors } from "@/components/ui/theme/PaletteContext";
import { SwitchPressable, type SwitchProps } from "./SwitchPressable";

type IconSwitchProps = SwitchProps & ComponentProps<typeof IconBadge>;

/** An IconBadge that acts as a switch. An activity indicator replaces the badge while `isPending`. */
export function IconSwitch({ icon, tone, size, ...switchProps }: IconSwitchProps): ReactNode {
  const colors = useThemeColors();
  return (
    <SwitchPressable {...switchProps} className="h-11 w-11 items-center justify-center active:opacity-60">
      {switchProps.isPending ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <IconBadge icon={icon} tone={tone} size={size} />
      )}
    </SwitchPressable>
  );
}
