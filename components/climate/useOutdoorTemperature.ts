import { listEntities } from "@/lib/controller/sessionState";
import { formatTemperature } from "@/lib/domain/climate/temperature";
import {
  findSensorOutdoorTemperature,
  findThermostatOutdoorTemperature,
} from "@/lib/domain/climate/thermostatRules";
import { useSettings } from "@/lib/stores/hooks";
import { useSessionState } from "@/lib/stores/sessionHooks";

/** "41°" in the user's unit, from a sensor or else a thermostat. Null without a current reading. */
export function useOutdoorTemperature(): string | null {
  const unit = useSettings((settings) => settings.tempUnit);
  const celsius = useSessionState(
    ({ collections: { sensor, thermostat } }) =>
      findSensorOutdoorTemperature(sensor.isCurrent ? listEntities(sensor) : []) ??
      findThermostatOutdoorTemperature(thermostat.isCurrent ? listEntities(thermostat) : []),
  );
  return celsius === null ? null : formatTemperature(celsius, unit);
}
