import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type GlyphName } from "./Icon";

interface SectionTitleProps {
  title: string;
  icon?: GlyphName;
  caption?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void; isDisabled?: boolean };
}

/** A heading on the gradient, above a group of tiles. */
export function SectionTitle({ title, icon, caption, action }: SectionTitleProps): ReactNode {
  return (
    <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-3 px-0.5 pt-1">
      <View className="shrink flex-row items-center gap-2">
        {icon && <Icon name={icon} size={20} color="onFill" />}
        <AppText role="heading" variant="sectionTitle" color="onFill" className="shrink">
          {title}
        </AppText>
      </View>
      <View className="shrink flex-row items-center gap-2.5">
        {caption !== undefined && (
          <AppText variant="caption" weight="medium" color="onFill" className="shrink">
            {caption}
          </AppText>
        )}
        {action && (
          <Pressable
            role="button"
            aria-label={action.accessibilityLabel}
            disabled={action.isDisabled}
            onPress={action.onPress}
            className="-my-2 min-h-11 justify-center active:opacity-70"
          >
            <View
              className="rounded-full bg-headerAction px-3 py-1"
              style={{ opacity: action.isDisabled ? 0.5 : 1 }}
            >
              <AppText variant="caption" weight="medium" color="onFill">
                {action.label}
              </AppText>
            </View>
          </Pressable>
        )}
      </View>
    </View>
  );
}
