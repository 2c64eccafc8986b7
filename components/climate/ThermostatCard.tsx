import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { ListItem } from "@/components/ui/ListItem";
import { Skeleton } from "@/components/ui/Skeleton";
import { StatusChip } from "@/components/ui/StatusChip";
import { TileSurface } from "@/components/ui/TileSurface";
import { getTemperatureScale, HUMIDITY_SCALE } from "@/lib/domain/climate/setpoints";
import { formatTemperature } from "@/lib/domain/climate/temperature";
import { CAPABILITIES_BY_TYPE, getActiveSetpoints } from "@/lib/domain/climate/thermostatRules";
import { useSettings } from "@/lib/stores/hooks";
import { useEntity, useIsCurrent } from "@/lib/stores/sessionHooks";
import { SetpointPair } from "./SetpointPair";
import { ThermostatActivityChips, ThermostatStateChips } from "./ThermostatChips";
import { DIAL_ASPECT_RATIO, ThermostatDial } from "./ThermostatDial";
import { ThermostatModes } from "./ThermostatModes";

const DIAL_WIDTH = 208;
const DIAL_HEIGHT = DIAL_WIDTH / DIAL_ASPECT_RATIO;

export const ThermostatCard = memo(function ThermostatCard({
  thermostatNumber,
}: {
  thermostatNumber: number;
}): ReactNode {
  const thermostat = useEntity("thermostat", thermostatNumber);
  const isCurrent = useIsCurrent("thermostat");
  const unit = useSettings((settings) => settings.tempUnit);
  if (thermostat === undefined) return null;

  const { name, currentTemp, humidity } = thermostat;
  const palette = isCurrent ? "normal" : "greyed";
  if (currentTemp === null) {
    return (
      <ListItem
        title={name}
        subtitle="Thermostat not responding"
        icon="thermometer-alert"
        tone="warning"
        palette={palette}
        trailing={thermostat.hasFreezeAlarm && <StatusChip label="Freeze alarm" tone="error" />}
      />
    );
  }

  const { canHeat, canCool } = CAPABILITIES_BY_TYPE[thermostat.type];
  const temperatureText = formatTemperature(currentTemp, unit);
  return (
    <TileSurface palette={palette} className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <AppText role="heading" variant="sectionTitle" className="shrink grow">
          {name}
        </AppText>
        {isCurrent && <ThermostatActivityChips thermostat={thermostat} />}
      </View>
      {thermostat.hasFreezeAlarm && (
        <InlineNotice
          tone="error"
          icon="snowflake-alert"
          title="Freeze alarm"
          message="It is cold enough for pipes to freeze."
        />
      )}
      <ThermostatDial width={DIAL_WIDTH} setpoints={getActiveSetpoints(thermostat)}>
        <AppText variant="dial" maxFontSizeMultiplier={1.1}>
          {temperatureText}
        </AppText>
        <View className="mb-2 min-h-5 flex-row items-center gap-1">
          {humidity !== null && <Icon name="water-percent" size={16} />}
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {humidity === null ? "Inside" : `${humidity}% humidity`}
          </AppText>
        </View>
      </ThermostatDial>
      <SetpointPair
        thermostat={thermostat}
        scale={getTemperatureScale(unit)}
        lowerField="heatSetpoint"
        upperField="coolSetpoint"
        hasLower={canHeat}
        hasUpper={canCool}
      />
      <ThermostatStateChips thermostat={thermostat} />
      <ThermostatModes thermostat={thermostat} />
      {humidity !== null && (
        <>
          <View className="h-px bg-divider" />
          <SetpointPair
            thermostat={thermostat}
            scale={HUMIDITY_SCALE}
            lowerField="humidifySetpoint"
            upperField="dehumidifySetpoint"
          />
        </>
      )}
    </TileSurface>
  );
});

export function ThermostatCardSkeleton(): ReactNode {
  return (
    <TileSurface accessible role="progressbar" aria-label="Loading thermostats" className="gap-2.5">
      <View className="h-6 justify-center">
        <Skeleton width="40%" height={16} />
      </View>
      <View className="items-center pb-[22px]">
        <Skeleton width={DIAL_HEIGHT} height={DIAL_HEIGHT} />
      </View>
      <Skeleton height={48} />
      <Skeleton height={44} radius={16} />
      <Skeleton height={44} radius={16} />
    </TileSurface>
  );
}
