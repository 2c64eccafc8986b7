import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { AppText } from "@/components/ui/AppText";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Skeleton } from "@/components/ui/Skeleton";
import type { ColorToken } from "@/components/ui/theme/palettes";
import { TileSurface } from "@/components/ui/TileSurface";
import { formatTemperature, type TemperatureUnit } from "@/lib/domain/climate/temperature";
import type { Thermostat } from "@/lib/domain/climate/thermostat";
import { formatThermostatTarget, getActiveSetpoints } from "@/lib/domain/climate/thermostatRules";
import { useSettings } from "@/lib/stores/hooks";
import { useEntity, useIsCurrent } from "@/lib/stores/sessionHooks";
import { DIAL_ASPECT_RATIO, ThermostatDial } from "./ThermostatDial";

const DIAL_WIDTH = 124;
const DIAL_HEIGHT = DIAL_WIDTH / DIAL_ASPECT_RATIO;
const TILE_CLASS_NAME = "min-h-[140px] items-center justify-center gap-1.5 px-2 py-3";
const WIDE_TILE_CLASS_NAME = "flex-row items-center gap-4 px-4 py-3";

interface Caption {
  text: string;
  icon: GlyphName;
  color: ColorToken;
}

function getCaption(thermostat: Thermostat, unit: TemperatureUnit): Caption {
  if (thermostat.hasFreezeAlarm) return { text: "Freeze alarm", icon: "snowflake-alert", color: "error" };
  const text = formatThermostatTarget(thermostat, unit);
  const { heat, cool } = getActiveSetpoints(thermostat);
  if (heat !== null && cool !== null) return { text, icon: "autorenew", color: "muted" };
  if (heat !== null) return { text, icon: "fire", color: "heating" };
  if (cool !== null) return { text, icon: "snowflake", color: "cooling" };
  return { text, icon: thermostat.mode === "off" ? "power" : "help-circle-outline", color: "muted" };
}

interface ThermostatTileProps {
  thermostatNumber: number;
  /** The tile is alone in its row, so the name goes beside the dial. */
  isWide: boolean;
  className?: string;
}

/** The Dashboard's view of one thermostat. It opens the Climate tab. */
export const ThermostatTile = memo(function ThermostatTile({
  thermostatNumber,
  isWide,
  className,
}: ThermostatTileProps): ReactNode {
  const navigation = useAppNavigation();
  const thermostat = useEntity("thermostat", thermostatNumber);
  const isCurrent = useIsCurrent("thermostat");
  const unit = useSettings((settings) => settings.tempUnit);
  if (thermostat === undefined) return null;

  const temperatureText =
    thermostat.currentTemp === null ? null : formatTemperature(thermostat.currentTemp, unit);
  const caption = getCaption(thermostat, unit);
  const statusText = temperatureText === null ? "not responding" : `${temperatureText}, ${caption.text}`;
  return (
    <TileSurface
      aria-label={`${thermostat.name}, ${statusText}${isCurrent ? "" : ", last known"}`}
      accessibilityHint="Opens Climate"
      palette={isCurrent ? "normal" : "greyed"}
      padding="none"
      onPress={() => navigation.navigate("Climate")}
      className={clsx(isWide ? WIDE_TILE_CLASS_NAME : TILE_CLASS_NAME, className)}
    >
      {temperatureText === null ? (
        <IconBadge icon="thermometer-alert" tone="warning" size={isWide ? "small" : "large"} />
      ) : (
        <ThermostatDial width={DIAL_WIDTH} setpoints={getActiveSetpoints(thermostat)}>
          <AppText variant="dialSmall" maxFontSizeMultiplier={1.1}>
            {temperatureText}
          </AppText>
          <View className="flex-row items-center gap-0.5">
            <Icon name={caption.icon} size={12} color={caption.color} />
            <AppText variant="dialCaption" color={caption.color} maxFontSizeMultiplier={1.1}>
              {caption.text}
            </AppText>
          </View>
        </ThermostatDial>
      )}
      <View className={isWide ? "flex-1" : "items-center"}>
        <AppText
          variant={isWide ? "body" : "label"}
          weight="semibold"
          className={isWide ? "text-left" : "text-center"}
        >
          {thermostat.name}
        </AppText>
        {temperatureText === null && (
          <AppText variant="caption" color="warning">
            Not responding
          </AppText>
        )}
      </View>
      {isWide && <Icon name="chevron-right" />}
    </TileSurface>
  );
});

/** Has the size of a ThermostatTile. */
export function ThermostatTileSkeleton({ className }: { className?: string }): ReactNode {
  return (
    <TileSurface
      accessible
      role="progressbar"
      aria-label="Loading thermostats"
      padding="none"
      className={clsx(TILE_CLASS_NAME, className)}
    >
      <Skeleton width={DIAL_HEIGHT} height={DIAL_HEIGHT} />
      <Skeleton width="50%" />
    </TileSurface>
  );
}
