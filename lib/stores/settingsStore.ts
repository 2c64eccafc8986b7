import { createStore, type StoreApi } from "zustand/vanilla";
import type { TemperatureUnit } from "@/lib/domain/climate/temperature";
import type { Settings } from "@/lib/domain/settings";
import type { Repository, StoredData } from "./persistence/Repository";

export interface SettingsState {
  settings: Settings;
  /** False until the stored settings have been read, or found to be absent. */
  areSettingsKnown: boolean;
  /** Rejects when the write fails or the stored settings are unknown, and changes the state only after the write. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function getDefaultSettings(tempUnit: TemperatureUnit): Settings {
  return { tempUnit, keepAwake: true, appLock: false, crashReports: true };
}

/** While the user's choices are unknown, the app is locked and sends no crash reports. */
export function resolveSettings(
  stored: StoredData["settings"],
  localeUnit: TemperatureUnit,
): Pick<SettingsState, "settings" | "areSettingsKnown"> {
  const defaults = getDefaultSettings(localeUnit);
  if (stored === "unreadable") {
    return { settings: { ...defaults, appLock: true, crashReports: false }, areSettingsKnown: false };
  }
  return { settings: stored === "absent" ? defaults : stored, areSettingsKnown: true };
}

export function createSettingsStore(
  repository: Repository,
  localeUnit: TemperatureUnit,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    ...resolveSettings("unreadable", localeUnit),

    updateSettings: (changes) =>
      repository.runExclusive(async () => {
        if (!get().areSettingsKnown)
          throw new Error("areSettingsKnown=false; the stored settings stay unchanged");
        const settings = { ...get().settings, ...changes };
        await repository.writeSettings(settings);
        set({ settings });
      }),
  }));
}
