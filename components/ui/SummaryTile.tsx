import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "./AppText";
import type { GlyphName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Skeleton } from "./Skeleton";
import { useThemeColors } from "./theme/PaletteContext";
import type { Tone } from "./theme/tones";
import { TileSurface } from "./TileSurface";

const TILE_CLASS_NAME = "min-h-16 flex-row items-center gap-2.5 px-3 py-2.5";

interface SummaryTileProps {
  icon: GlyphName;
  tone: Tone;
  title: string;
  subtitle?: string;
  isCurrent: boolean;
  /** Draws the tile red while it is current. */
  isAlarm?: boolean;
  /** Either boolean makes the tile a switch; undefined makes it a button. */
  isOn?: boolean;
  /** A command awaits confirmation. */
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityHint: string;
  onPress(): void;
  className?: string;
}

/** A half-width tile with one state, which is one control. */
export function SummaryTile({
  icon,
  tone,
  title,
  subtitle,
  isCurrent,
  isAlarm,
  isOn,
  isPending,
  className,
  ...tileProps
}: SummaryTileProps): ReactNode {
  const currentPalette = isAlarm ? "alarm" : "normal";
  return (
    <TileSurface
      {...tileProps}
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-busy={isPending}
      aria-label={[title, subtitle, !isCurrent && "last known"].filter(Boolean).join(", ")}
      palette={isCurrent ? currentPalette : "greyed"}
      padding="none"
      className={clsx(TILE_CLASS_NAME, className)}
    >
      {isPending ? <PendingBadge /> : <IconBadge icon={icon} tone={tone} size="small" />}
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
    </TileSurface>
  );
}

function PendingBadge(): ReactNode {
  const colors = useThemeColors();
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-accentContainer">
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

/** Has the size of a SummaryTile. `label` is read by screen readers. */
export function SummaryTileSkeleton({ label, className }: { label: string; className?: string }): ReactNode {
  return (
    <TileSurface
      accessible
      role="progressbar"
      aria-label={label}
      padding="none"
      className={clsx(TILE_CLASS_NAME, className)}
    >
      <Skeleton width={36} height={36} />
      <View className="flex-1 gap-2">
        <Skeleton />
        <Skeleton width="50%" height={10} />
      </View>
    </TileSurface>
  );
}
