import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/ui/AppText";
import { getGroupPosition, type GroupPosition } from "@/components/ui/groupPosition";
import { ListItem } from "@/components/ui/ListItem";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { StatusChip } from "@/components/ui/StatusChip";
import { listEntities } from "@/lib/controller/sessionState";
import type { Sensor } from "@/lib/domain/climate/sensor";
import { formatTemperature } from "@/lib/domain/climate/temperature";
import { findThermostatOutdoorTemperature } from "@/lib/domain/climate/thermostatRules";
import { useSettings } from "@/lib/stores/hooks";
import { useIsCurrent, useLoadState, useSessionState } from "@/lib/stores/sessionHooks";

const APPEARANCE_BY_KIND = {
  outdoorTemperature: { icon: "sun-thermometer", subtitle: "Outdoor temperature" },
  temperature: { icon: "thermometer", subtitle: "Temperature" },
  humidity: { icon: "water-percent", subtitle: "Humidity" },
} as const;

type ClimateSensor = Sensor & { kind: keyof typeof APPEARANCE_BY_KIND };

function isClimateSensor(sensor: Sensor): sensor is ClimateSensor {
  return sensor.kind !== "other";
}

/** The temperature and humidity sensors. A thermostat's outdoor reading stands in for an outdoor sensor. */
export function SensorList(): ReactNode {
  const sensors = useSessionState(
    useShallow((state) => listEntities(state.collections.sensor).filter(isClimateSensor)),
  );
  const outdoorCelsius = useSessionState((state) =>
    findThermostatOutdoorTemperature(listEntities(state.collections.thermostat)),
  );
  const areSensorsLoading = useLoadState("sensor") === "loading";
  const areSensorsCurrent = useIsCurrent("sensor");
  const areThermostatsCurrent = useIsCurrent("thermostat");
  const listsThermostatReading =
    outdoorCelsius !== null &&
    !areSensorsLoading &&
    !sensors.some(({ kind }) => kind === "outdoorTemperature");
  const rowCount = sensors.length + Number(listsThermostatReading);
  if (rowCount === 0) return null;

  return (
    <View className="gap-2">
      <SectionTitle title="Sensors" icon="thermometer" />
      <View>
        {sensors.map((sensor, index) => (
          <SensorRow
            key={sensor.number}
            name={sensor.name}
            kind={sensor.kind}
            reading={sensor.kind === "humidity" ? sensor.humidity : sensor.temperature}
            isCurrent={areSensorsCurrent}
            position={getGroupPosition(index, rowCount)}
          />
        ))}
        {listsThermostatReading && (
          <SensorRow
            name="Outside"
            kind="outdoorTemperature"
            reading={outdoorCelsius}
            isCurrent={areThermostatsCurrent}
            position={getGroupPosition(sensors.length, rowCount)}
          />
        )}
      </View>
    </View>
  );
}

interface SensorRowProps extends Pick<ClimateSensor, "name" | "kind"> {
  /** In percent for the kind "humidity", otherwise in °C. */
  reading: number | null;
  isCurrent: boolean;
  position: GroupPosition;
}

const SensorRow = memo(function SensorRow({
  name,
  kind,
  reading,
  isCurrent,
  position,
}: SensorRowProps): ReactNode {
  const unit = useSettings((settings) => settings.tempUnit);
  return (
    <ListItem
      {...APPEARANCE_BY_KIND[kind]}
      title={name}
      position={position}
      palette={isCurrent ? "normal" : "greyed"}
      trailing={
        reading === null ? (
          <StatusChip label="No reading" />
        ) : (
          <AppText variant="status">
            {kind === "humidity" ? `${reading}%` : formatTemperature(reading, unit)}
          </AppText>
        )
      }
    />
  );
});
