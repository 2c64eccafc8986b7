import type { Settings } from "@/lib/domain/settings";
import { useAppStores, useShowToast } from "@/lib/stores/hooks";

interface SettingsActions {
  changeSettings(changes: Partial<Omit<Settings, "appLock">>): void;
  changeAppLock(isEnabled: boolean): void;
}

/** Each action shows its failure in a toast. */
export function useSettingsActions(): SettingsActions {
  const { settings, appLock } = useAppStores();
  const showToast = useShowToast();
  const showSaveError = (): void => showToast("error", "Couldn’t save that setting. Try again.");

  async function changeAppLock(isEnabled: boolean): Promise<void> {
    const result = await appLock.getState().setAppLock(isEnabled);
    if (result === "failed") showToast("error", "Couldn’t confirm it’s you. Try again.");
    if (result === "noScreenLock" && isEnabled) showToast("error", "Set a screen lock on this phone first.");
  }

  return {
    changeSettings: (changes) => void settings.getState().updateSettings(changes).catch(showSaveError),
    changeAppLock: (isEnabled) => void changeAppLock(isEnabled).catch(showSaveError),
  };
}
