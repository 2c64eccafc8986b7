import type { TemperatureUnit } from "./climate/temperature";

export interface Settings {
  tempUnit: TemperatureUnit;
  keepAwake: boolean;
  appLock: boolean;
  crashReports: boolean;
}
