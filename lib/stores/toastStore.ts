import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  id: number;
  tone: "error" | "success" | "info";
  message: string;
}

export interface ToastState {
  /** The newest toast replaces the one on screen. */
  toast: Toast | null;
  showToast(tone: Toast["tone"], message: string): void;
  dismissToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let lastId = 0;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (tone, message) => {
      lastId += 1;
      set({ toast: { id: lastId, tone, message } });
    },
    dismissToast: () => set({ toast: null }),
  }));
}
