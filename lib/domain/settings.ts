import type { TemperatureUnit } from "./temperature";

export interface Settings {
  tempUnit: TemperatureUnit;
  keepAwake: boolean;
  appLock: boolean;
  crashReports: boolean;
}
