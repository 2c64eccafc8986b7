import { attemptAsync } from "es-toolkit/util/attemptAsync";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AuthenticationResult, DeviceAuthenticator } from "@/services/Services";
import type { ActivityState } from "./activityStore";
import type { SettingsState } from "./settingsStore";
import type { ToastState } from "./toastStore";

const LOCK_TIMEOUT_MS = 30_000;

export interface AppLockState {
  isAuthenticating: boolean;
  /** True when the last prompt ended in an error. Cancelling is not an error. */
  hasAuthenticationFailed: boolean;
  /** Call after each load of the stored settings. */
  applyLoadedSettings(): void;
  /** Locks before the activity store sees the foreground, so that nothing connects in between. */
  setInForeground(isInForeground: boolean): void;
  unlockApp(): Promise<void>;
  /** Changes the setting only when the result is "authenticated". Rejects when the write fails. */
  setAppLock(isEnabled: boolean): Promise<AuthenticationResult>;
}

interface AppLockDependencies {
  authenticator: DeviceAuthenticator;
  activity: StoreApi<ActivityState>;
  settings: StoreApi<SettingsState>;
  toast: StoreApi<ToastState>;
}

/** Reads two clocks: anyone can set the wall clock, and the monotonic clock stops while the phone sleeps. */
function startLockTimeout(): { hasExpired(): boolean } {
  const wallClockStartMs = Date.now();
  const monotonicStartMs = performance.now();
  return {
    hasExpired: () => {
      const wallClockElapsedMs = Date.now() - wallClockStartMs;
      const elapsedMs = Math.max(wallClockElapsedMs, performance.now() - monotonicStartMs);
      return wallClockElapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
    },
  };
}

export function createAppLockStore({
  authenticator,
  activity,
  settings,
  toast,
}: AppLockDependencies): StoreApi<AppLockState> {
  let lockTimeout = startLockTimeout();
  let hasLoadedSettings = false;
  // The prompt opens by itself once per lock. Android's PIN prompt backgrounds the app, so a prompt
  // on every return to the foreground could never be cancelled.
  let hasPrompted = false;

  return createStore<AppLockState>((set, get) => {
    async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
      if (get().isAuthenticating) return "cancelled";
      hasPrompted = true;
      set({ isAuthenticating: true, hasAuthenticationFailed: false });
      const result = await authenticator.authenticate(promptMessage).catch(() => "failed" as const);
      if (result === "authenticated") {
        // The time spent in the prompt does not count towards the timeout.
        lockTimeout = startLockTimeout();
        activity.getState().setUnlocked(true);
      }
      set({ isAuthenticating: false, hasAuthenticationFailed: result === "failed" });
      return result;
    }

    function promptIfLocked(): void {
      const { isInForeground, isUnlocked } = activity.getState();
      if (hasLoadedSettings && isInForeground && !isUnlocked && !hasPrompted) void get().unlockApp();
    }

    async function disableLockWithoutScreenLock(): Promise<void> {
      // When the write fails, the next launch comes here again.
      await attemptAsync(() => settings.getState().updateSettings({ appLock: false }));
      settings.setState((state) => ({ settings: { ...state.settings, appLock: false } }));
      activity.getState().setUnlocked(true);
      toast.getState().showToast("info", "App lock is off because this phone has no screen lock.");
    }

    return {
      isAuthenticating: false,
      hasAuthenticationFailed: false,

      applyLoadedSettings: () => {
        hasLoadedSettings = true;
        if (!settings.getState().settings.appLock) activity.getState().setUnlocked(true);
        promptIfLocked();
      },

      setInForeground: (isInForeground) => {
        const { isInForeground: wasInForeground, isUnlocked, setUnlocked } = activity.getState();
        if (isInForeground === wasInForeground) return;

        if (!isInForeground) {
          lockTimeout = startLockTimeout();
        } else if (isUnlocked && settings.getState().settings.appLock && lockTimeout.hasExpired()) {
          hasPrompted = false;
          setUnlocked(false);
        }
        activity.getState().setInForeground(isInForeground);
        promptIfLocked();
      },

      unlockApp: async () => {
        const result = await authenticate("Unlock Porchlight");
        if (result === "noScreenLock") await disableLockWithoutScreenLock();
      },

      setAppLock: async (isEnabled) => {
        const result = await authenticate(isEnabled ? "Turn on app lock" : "Turn off app lock");
        if (result === "authenticated") await settings.getState().updateSettings({ appLock: isEnabled });
        if (result === "noScreenLock" && !isEnabled) await disableLockWithoutScreenLock();
        set({ hasAuthenticationFailed: false });
        return result;
      },
    };
  });
}
