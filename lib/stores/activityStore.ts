import { createStore, type StoreApi } from "zustand/vanilla";

export interface ActivityState {
  /** Includes the iOS state "inactive", such as under a system prompt. */
  isInForeground: boolean;
  isUnlocked: boolean;
  /** In the foreground and unlocked. Controller sessions and camera streams run only while this is true. */
  isActive: boolean;
  setInForeground(isInForeground: boolean): void;
  setUnlocked(isUnlocked: boolean): void;
}

export function createActivityStore(): StoreApi<ActivityState> {
  return createStore<ActivityState>((set, get) => ({
    isInForeground: true,
    isUnlocked: false,
    isActive: false,
    setInForeground: (isInForeground) =>
      set({ isInForeground, isActive: isInForeground && get().isUnlocked }),
    setUnlocked: (isUnlocked) => set({ isUnlocked, isActive: isUnlocked && get().isInForeground }),
  }));
}
