import type { TemperatureUnit } from "@/lib/domain/climate/temperature";

export interface Settings {
  tempUnit: TemperatureUnit;
  keepAwake: boolean;
  appLock: boolean;
  crashReports: boolean;
}
