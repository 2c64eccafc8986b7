import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import type { Services } from "@/services/Services";
import { type AppStores, createAppStores } from "./appStores";

interface AppContextValue {
  services: Services;
  stores: AppStores;
}

const AppContext = createContext<AppContextValue | null>(null);

interface AppStoresProviderProps {
  services: Services;
  children: ReactNode;
}

/** Creates the stores, and renders `children` once the stored data is loaded. */
export function AppStoresProvider({ services, children }: AppStoresProviderProps): ReactElement {
  const [value] = useState(() => ({ services, stores: createAppStores(services) }));
  const { storedData, appLock } = value.stores;
  const isLoaded = useStore(storedData, (state) => state.isLoaded);

  useEffect(() => {
    const { setInForeground } = appLock.getState();
    setInForeground(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (status) =>
      setInForeground(status !== "background"),
    );
    void storedData.getState().loadStoredData();
    return () => subscription.remove();
  }, [storedData, appLock]);

  return <AppContext value={value}>{isLoaded && children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null)
    throw new Error("AppContext is null; expected an AppStoresProvider above this component");
  return value;
}

export function useAppStores(): AppStores {
  return useAppContext().stores;
}

export function useServices(): Services {
  return useAppContext().services;
}
