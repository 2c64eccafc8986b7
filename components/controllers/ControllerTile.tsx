import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/controls/IconButton";
import { useHasRoomForIcon, useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusChip } from "@/components/ui/StatusChip";
import { TileSurface } from "@/components/ui/TileSurface";
import { formatTemperature } from "@/lib/domain/climate/temperature";
import { formatAddress } from "@/lib/domain/profile/formatAddress";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import { useProfile, useSettings } from "@/lib/stores/hooks";
import { usePropertyDescription } from "./usePropertyDescription";

// The window width at which two chips fit one line, and the age fits beside the address.
const MIN_SINGLE_LINE_WIDTH = 350;

interface ControllerTileProps {
  profileId: string;
  onOpen(profileId: string): void;
  onShowOptions(profileId: string): void;
}

export const ControllerTile = memo(function ControllerTile({
  profileId,
  ...props
}: ControllerTileProps): ReactNode {
  const profile = useProfile(profileId);
  return profile && <ControllerTileContent profile={profile} {...props} />;
});

/** In a regular window its height does not depend on the status, so an arriving result moves no other row. */
function ControllerTileContent({
  profile,
  onOpen,
  onShowOptions,
}: Omit<ControllerTileProps, "profileId"> & { profile: ControllerProfile }): ReactNode {
  const { label, icon, tone, trouble, temperature, ageText, lastConnectionText, isOutdated, isChecking } =
    usePropertyDescription(profile, (description) => description);
  const timeText = lastConnectionText ?? ageText;
  const tempUnit = useSettings((settings) => settings.tempUnit);
  const isSingleLine = !useIsCompactLayout(MIN_SINGLE_LINE_WIDTH);
  const hasRoomForIcon = useHasRoomForIcon();
  const address = formatAddress(profile);
  const temperatureText = temperature === null ? null : formatTemperature(temperature, tempUnit);
  // `lastConnectionText` is too long for the address line, and never appears with a trouble chip.
  const isTimeBesideAddress = isSingleLine && lastConnectionText === null;
  const chipLineCount = isSingleLine ? 1 : undefined;
  const timeLabel = (
    <View className="flex-row items-center gap-1">
      {isChecking && <Icon name="sync" size={14} />}
      <AppText variant="chip" weight="regular" color="muted" className="shrink">
        {timeText}
      </AppText>
    </View>
  );

  return (
    <TileSurface palette={isOutdated ? "greyed" : "normal"} padding="none">
      <Pressable
        role="button"
        aria-label={[profile.name, label, trouble?.label, temperatureText, timeText, address]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpen(profile.id)}
        onLongPress={() => onShowOptions(profile.id)}
        className="gap-2.5 p-4 active:opacity-60"
      >
        <View className="flex-row items-start gap-3 pr-7">
          {hasRoomForIcon && <IconBadge icon={icon} tone={tone} />}
          <View className="flex-1 pt-0.5">
            <View className="flex-row gap-2">
              <AppText weight="semibold" className="flex-1">
                {profile.name}
              </AppText>
              {isSingleLine && (
                <AppText color="muted" className="min-w-8 text-right">
                  {temperatureText}
                </AppText>
              )}
            </View>
            <View className="flex-row items-center gap-2">
              <AppText
                variant="caption"
                color="muted"
                numberOfLines={1}
                ellipsizeMode="middle"
                className="flex-1"
              >
                {address}
              </AppText>
              {isTimeBesideAddress && timeLabel}
            </View>
          </View>
        </View>
        <View className={clsx("flex-row items-center gap-1.5", !isSingleLine && "flex-wrap")}>
          <StatusChip label={label} tone={tone} numberOfLines={chipLineCount} />
          {trouble && <StatusChip {...trouble} numberOfLines={chipLineCount} />}
          {!isSingleLine && temperatureText !== null && <StatusChip label={temperatureText} />}
          {!isTimeBesideAddress && <View className={isSingleLine ? "ml-auto" : "w-full"}>{timeLabel}</View>}
        </View>
      </Pressable>
      <View className="absolute right-1 top-4">
        <IconButton
          icon="dots-vertical"
          label={`Options for ${profile.name}`}
          onPress={() => onShowOptions(profile.id)}
        />
      </View>
    </TileSurface>
  );
}
