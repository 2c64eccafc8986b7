import { DrawerActions, useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { MAX_FIXED_FONT_SCALE } from "@/components/ui/theme/typography";

export interface HeaderAction {
  label: string;
  icon: GlyphName;
  onPress(): void;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
}

export interface ScreenHeaderProps {
  navigationButton: "menu" | "back";
  title?: string;
  subtitle?: ReactNode;
  action?: HeaderAction;
}

// Below this window width, divided by the font scale, an action's label would truncate the title.
const MIN_LABELLED_ACTION_WIDTH = 350;

export function ScreenHeader({ navigationButton, title, subtitle, action }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsCompactLayout(MIN_LABELLED_ACTION_WIDTH);
  const isMenu = navigationButton === "menu";
  return (
    <View className="min-h-[72px] w-full max-w-content flex-row items-center gap-3 self-center px-4 pb-3 pt-2">
      <Pressable
        role="button"
        aria-label={isMenu ? "Open menu" : "Back"}
        onPress={() => (isMenu ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack())}
        className="h-11 w-11 items-center justify-center rounded-2xl bg-surface active:opacity-70"
      >
        <Icon name={isMenu ? "menu" : "arrow-left"} size={24} color="accent" />
      </Pressable>
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="screenTitle"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {typeof subtitle === "string" ? <HeaderSubtitle text={subtitle} /> : subtitle}
      </View>
      {action && <HeaderActionButton {...action} isIconOnly={action.isIconOnly || isNarrow} />}
    </View>
  );
}

interface HeaderSubtitleProps {
  text: string;
  /** Draws a dot in this color before `text`. */
  indicator?: "online" | "offline";
}

export function HeaderSubtitle({ text, indicator }: HeaderSubtitleProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {indicator && (
        <View className={clsx("h-2 w-2 rounded-full", indicator === "online" ? "bg-online" : "bg-offline")} />
      )}
      <AppText
        variant="caption"
        color="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        className="shrink"
      >
        {text}
      </AppText>
    </View>
  );
}

function HeaderActionButton({ label, icon, onPress, isIconOnly, isDisabled }: HeaderAction): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full bg-headerAction active:opacity-70",
        !isIconOnly && "px-3.5",
        isDisabled && "opacity-50",
      )}
    >
      <Icon name={icon} size={isIconOnly ? 22 : 18} color="onFill" />
      {!isIconOnly && (
        <AppText variant="label" weight="medium" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
