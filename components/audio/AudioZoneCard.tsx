import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ToggleSwitch } from "@/components/ui/controls/ToggleSwitch";
import { FadeInView } from "@/components/ui/FadeInView";
import { useHasRoomForIcon } from "@/components/ui/hooks/useIsCompactLayout";
import { IconBadge } from "@/components/ui/IconBadge";
import { Skeleton } from "@/components/ui/Skeleton";
import { TileSurface } from "@/components/ui/TileSurface";
import type { AudioZone } from "@/lib/domain/audio/audioZone";
import { useEntity, useSessionState } from "@/lib/stores/sessionHooks";
import { SourcePicker } from "./SourcePicker";
import { useAudioPower } from "./useAudioPower";
import { VolumeControl } from "./VolumeControl";

export const AudioZoneCard = memo(function AudioZoneCard({ zoneNumber }: { zoneNumber: number }): ReactNode {
  const zone = useEntity("audioZone", zoneNumber);
  return zone && <AudioZoneCardContent zone={zone} />;
});

function AudioZoneCardContent({ zone }: { zone: AudioZone }): ReactNode {
  const { isOn, isPending, isCurrent, setPower } = useAudioPower(zone);
  const statusText = useSessionState((state) =>
    zone.on ? state.nowPlayingBySourceNumber[zone.source] || "On" : "Off",
  );
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <TileSurface palette={isCurrent ? "normal" : "greyed"} className="gap-2">
      <View className="flex-row items-center gap-3">
        {hasRoomForIcon && <IconBadge icon="speaker" tone={zone.on ? "accent" : "neutral"} />}
        <View accessible className="flex-1">
          <AppText weight="semibold">{zone.name}</AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {statusText}
          </AppText>
        </View>
        <ToggleSwitch
          label={zone.name}
          isOn={isOn}
          isPending={isPending}
          isDisabled={!isCurrent}
          onChange={setPower}
        />
      </View>
      {zone.on && (
        <FadeInView style={{ gap: 8 }}>
          <VolumeControl zone={zone} isDisabled={!isCurrent} />
          <SourcePicker zone={zone} isDisabled={!isCurrent} />
        </FadeInView>
      )}
    </TileSurface>
  );
}

/** Three cards with the size of a zone that is off. */
export function AudioZoneSkeletons(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading audio zones" className="gap-2.5">
      {[0, 1, 2].map((index) => (
        <TileSurface key={index} className="flex-row items-center gap-3">
          <Skeleton width={44} height={44} />
          <View className="flex-1 gap-2">
            <Skeleton width="60%" />
            <Skeleton width="30%" height={10} />
          </View>
          <Skeleton width={52} height={32} />
        </TileSurface>
      ))}
    </View>
  );
}
