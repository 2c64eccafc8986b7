import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { type GroupPosition, isFirstInGroup, isLastInGroup } from "./groupPosition";
import { useHasRoomForIcon, useIsCompactLayout } from "./hooks/useIsCompactLayout";
import { Icon, type GlyphName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { getPaletteVariables, PaletteContext, usePalette } from "./theme/PaletteContext";
import type { PaletteName } from "./theme/palettes";
import type { Tone } from "./theme/tones";

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Adjacent items draw one rounded group with dividers. */
  position?: GroupPosition;
  palette?: PaletteName;
  /** Inside the pressable area, so screen readers read it with the title. */
  status?: ReactNode;
  /** Outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
  onLongPress?(): void;
  isDisabled?: boolean;
  accessibilityHint?: string;
}

/** `children` appears below the title row. */
export function ListItem({
  title,
  subtitle,
  icon,
  tone,
  position,
  palette,
  status,
  trailing,
  hasChevron,
  onPress,
  onLongPress,
  isDisabled,
  accessibilityHint,
  children,
}: PropsWithChildren<ListItemProps>): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  const hasRoomForIcon = useHasRoomForIcon();
  const summaryClassName = "min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5";
  const summary = (
    <>
      {icon && hasRoomForIcon && <IconBadge icon={icon} tone={tone} size="small" />}
      <View className="flex-1">
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {isCompactLayout && status && <View className="flex-row pt-1">{status}</View>}
      </View>
      {!isCompactLayout && status}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <ListItemFrame position={position} palette={palette}>
      <View className="flex-row items-center gap-3">
        {onPress ? (
          <Pressable
            role="button"
            accessibilityHint={accessibilityHint}
            disabled={isDisabled}
            onPress={onPress}
            onLongPress={onLongPress}
            className={clsx(summaryClassName, "active:opacity-60")}
          >
            {summary}
          </Pressable>
        ) : (
          <View accessible className={summaryClassName}>
            {summary}
          </View>
        )}
        {trailing}
      </View>
      {children}
    </ListItemFrame>
  );
}

/** The surface, corners and divider of a ListItem, for a row with a layout of its own. */
export function ListItemFrame({
  position = "only",
  palette: paletteName = "normal",
  children,
}: PropsWithChildren<Pick<ListItemProps, "position" | "palette">>): ReactNode {
  const palette = usePalette(paletteName);
  const isFirst = isFirstInGroup(position);
  const isLast = isLastInGroup(position);
  return (
    <PaletteContext value={palette}>
      <View
        className={clsx("px-4", isFirst && "rounded-t-tile pt-0.5", isLast && "rounded-b-tile pb-0.5")}
        style={[getPaletteVariables(palette), { backgroundColor: palette.surface }]}
      >
        {children}
        {!isLast && <View className="h-px bg-divider" />}
      </View>
    </PaletteContext>
  );
}
