import type { StoreApi } from "zustand/vanilla";
import type { Services } from "@/services/Services";
import type { SettingsState } from "./settingsStore";

/** Passes each change of the settings to the platform. The first change is the load of the stored settings. */
export function subscribeToPrivacySettings(
  settingsStore: StoreApi<SettingsState>,
  { crashReporter, screenPrivacy }: Pick<Services, "crashReporter" | "screenPrivacy">,
): void {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  settingsStore.subscribe(({ settings }) => {
    crashReporter.setEnabled(settings.crashReports).catch(reportError);
    screenPrivacy.setEnabled(settings.appLock).catch(reportError);
  });
}
