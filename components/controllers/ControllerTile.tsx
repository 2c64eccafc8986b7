import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { StatusChip } from "@/components/ui/StatusChip";
import { Tile } from "@/components/ui/Tile";
import { useIsCompactLayout } from "@/components/ui/useIsCompactLayout";
import type { ControllerProfile } from "@/lib/domain/profile";
import { formatTemperature } from "@/lib/domain/temperature";
import { useSettings } from "@/lib/stores/hooks";

import { usePropertyDescription } from "./usePropertyDescription";

// The window width at which two chips and the age fit one line.
const MIN_SINGLE_LINE_WIDTH = 350;

interface ControllerTileProps {
  profile: ControllerProfile;
  onOpen(profileId: string): void;
  onShowOptions(profileId: string): void;
}

/** Its height does not depend on the status, so an arriving result moves no other row. */
export const ControllerTile = memo(function ControllerTile({
  profile,
  onOpen,
  onShowOptions,
}: ControllerTileProps): ReactNode {
  const { label, icon, tone, trouble, temperature, ageText, lastConnectionText, isOutdated, isChecking } =
    usePropertyDescription(profile, (description) => description);
  const timeText = lastConnectionText ?? ageText;
  const tempUnit = useSettings((settings) => settings.tempUnit);
  const isSingleLine = !useIsCompactLayout(MIN_SINGLE_LINE_WIDTH);
  const address = `${profile.host}:${profile.port}`;
  const temperatureText = temperature === null ? null : formatTemperature(temperature, tempUnit);

  return (
    <Tile palette={isOutdated ? "greyed" : "normal"} padding="none">
      <Pressable
        role="button"
        aria-label={[profile.name, label, trouble?.label, temperatureText, timeText, address]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpen(profile.id)}
        onLongPress={() => onShowOptions(profile.id)}
        className="gap-2.5 p-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-3 pr-8">
          <IconBadge icon={icon} tone={tone} />
          <View className="flex-1">
            <AppText weight="semibold">{profile.name}</AppText>
            <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {address}
            </AppText>
          </View>
          <AppText
            weight="medium"
            color="muted"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            className="-ml-2 w-12 text-right"
          >
            {temperatureText}
          </AppText>
        </View>
        <View className={clsx("gap-1.5", isSingleLine && "flex-row items-center")}>
          <View className={clsx("flex-row gap-1.5", isSingleLine && "flex-1")}>
            <View className={clsx("flex-row", trouble ? "max-w-[70%]" : "max-w-full")}>
              <StatusChip label={label} tone={tone} numberOfLines={1} />
            </View>
            {trouble && <StatusChip {...trouble} numberOfLines={1} />}
          </View>
          <View className="flex-row items-center gap-1">
            {isChecking && <Icon name="sync" size={14} />}
            <AppText variant="chip" weight="regular" color="muted" numberOfLines={1}>
              {timeText ?? "\u00a0"}
            </AppText>
          </View>
        </View>
      </Pressable>
      <View className="absolute right-1 top-4">
        <IconButton
          icon="dots-vertical"
          label={`Options for ${profile.name}`}
          onPress={() => onShowOptions(profile.id)}
        />
      </View>
    </Tile>
  );
});
