import { memo, type ReactNode, type ComponentProps } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/controls/Button";
import { FadeInView } from "@/components/ui/FadeInView";
import { useHasRoomForIcon, useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { IconBadge } from "@/components/ui/IconBadge";
import { TileSurface } from "@/components/ui/TileSurface";
import {
  getAreaLabel,
  getAreaPhase,
  getPastAreaLabel,
  isAreaUrgent,
} from "@/lib/domain/security/areaSummary";
import { useEntity, useIsCurrent, usePendingCommand, useSessionState } from "@/lib/stores/sessionHooks";
import {
  canChangeArmedMode,
  CHANGE_MODE_ACTION,
  getMainAreaAction,
  type AreaAction,
  type AreaRequest,
} from "./areaActions";
import { getAreaAppearance, getAreaPalette } from "./areaAppearance";
import { AreaDetail, DelayProgress } from "./AreaDetail";
import { selectFamily } from "./securitySelectors";
import { useAsOfText } from "./useAsOfText";

interface AreaTileProps {
  areaNumber: number;
  isNameShown: boolean;
  /** Puts the button beside the status, except during an alarm or an entry delay. */
  isCompact: boolean;
  onRequest(request: AreaRequest): void;
}

export const AreaTile = memo(function AreaTile({
  areaNumber,
  isNameShown,
  isCompact,
  onRequest,
}: AreaTileProps): ReactNode {
  const area = useEntity("area", areaNumber);
  const isCurrent = useIsCurrent("area");
  const family = useSessionState(selectFamily);
  const pendingMode = usePendingCommand("setAreaMode", areaNumber)?.value;
  const asOfText = useAsOfText("area");
  const isCompactLayout = useIsCompactLayout();
  const hasRoomForIcon = useHasRoomForIcon();
  if (area === undefined) return null;

  const phase = getAreaPhase(area);
  const mainAction = getMainAreaAction(area, family);
  const hasSideButton = isCompact && !isCompactLayout && !(isCurrent && isAreaUrgent(area));
  const getButtonProps = ({ intent, label }: AreaAction): ComponentProps<typeof Button> => ({
    label,
    accessibilityLabel: isNameShown ? `${label}, ${area.name}` : label,
    isDisabled: !isCurrent,
    isBusy: pendingMode !== undefined && (pendingMode === "off") === (intent === "disarm"),
    onPress: () => onRequest({ areaNumber, intent }),
  });

  return (
    <TileSurface palette={getAreaPalette(area, isCurrent)} className="gap-3.5">
      {/* The status takes nearly all spare width, so the button grows only once it wraps. */}
      <View className="flex-row flex-wrap items-center gap-3">
        {hasRoomForIcon && (
          <FadeInView key={phase}>
            <IconBadge {...getAreaAppearance(area)} size="large" />
          </FadeInView>
        )}
        <View accessible className="grow-[100] basis-32">
          {isNameShown && (
            <AppText variant="caption" color="muted">
              {area.name}
            </AppText>
          )}
          <AppText variant="status">{isCurrent ? getAreaLabel(area) : getPastAreaLabel(area)}</AppText>
          {isCurrent ? (
            <AreaDetail area={area} />
          ) : (
            <AppText variant="caption" color="muted">
              {asOfText}
            </AppText>
          )}
        </View>
        {hasSideButton && (
          <Button
            {...getButtonProps(mainAction)}
            variant={mainAction.intent === "arm" ? "primary" : "tonal"}
            isCompact
            className="grow"
          />
        )}
      </View>
      {isCurrent && (phase === "entryDelay" || phase === "exitDelay") && (
        <DelayProgress area={area} phase={phase} />
      )}
      {!hasSideButton && (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            {...getButtonProps(mainAction)}
            variant={phase === "alarm" ? "tonal" : "primary"}
            icon={mainAction.intent === "arm" ? "shield-lock" : undefined}
            className="shrink grow basis-36"
          />
          {!isCompact && canChangeArmedMode(area) && (
            <Button {...getButtonProps(CHANGE_MODE_ACTION)} variant="tonal" className="shrink grow" />
          )}
        </View>
      )}
    </TileSurface>
  );
});
