import { mapValues, pick } from "es-toolkit/object";
import { listEntities, type SessionState } from "@/lib/controller/sessionState";
import { convertToDisplayTemperature } from "@/lib/domain/climate/temperature";
import type { Thermostat } from "@/lib/domain/climate/thermostat";
import { convertToWallClockMs } from "@/lib/domain/system/controllerTime";
import type { ControllerTime } from "@/lib/domain/system/system";

function convertThermostatToFahrenheit(thermostat: Thermostat): Thermostat {
  const temperatures = pick(thermostat, ["currentTemp", "heatSetpoint", "coolSetpoint", "outdoorTemp"]);
  return {
    ...thermostat,
    ...mapValues(temperatures, (celsius) =>
      celsius === null ? null : convertToDisplayTemperature(celsius, "F"),
    ),
  };
}

/** ISO 8601 without a time zone, because a controller has none. */
function formatTimestamp(time: ControllerTime): string {
  return new Date(convertToWallClockMs(time)).toISOString().replace(".000Z", "");
}

export function createControllerReport({
  systemInformation,
  collections,
  troubles,
  eventLog,
}: SessionState): object {
  return {
    firmwareVersion: systemInformation?.firmware.version,
    modelName: systemInformation?.modelName,
    troubles,
    areas: listEntities(collections.area),
    zones: listEntities(collections.zone),
    units: listEntities(collections.unit),
    scenes: listEntities(collections.scene),
    thermostats: listEntities(collections.thermostat).map(convertThermostatToFahrenheit),
    accessPoints: listEntities(collections.accessPoint),
    audioZones: listEntities(collections.audioZone),
    events: eventLog.events.map(({ timestamp, type, text }) => ({
      timestamp: timestamp && formatTimestamp(timestamp),
      type,
      text,
    })),
    refusedObjectTypes: Object.entries(collections)
      .filter(([, { loadState }]) => loadState === "refused")
      .map(([objectType]) => objectType),
  };
}
