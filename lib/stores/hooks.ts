import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Camera } from "@/lib/domain/camera";
import type { ControllerProfile } from "@/lib/domain/profile/profile";
import type { Settings } from "@/lib/domain/settings";
import { useAppStores } from "./AppStoresProvider";
import type { ToastState } from "./toastStore";

export { useAppStores, useServices } from "./AppStoresProvider";

/** Each connection updates its profile, so a list selects ids and each row selects its own profile. */
export function useProfileIds(isIncluded: (profile: ControllerProfile) => boolean = () => true): string[] {
  return useStore(
    useAppStores().profiles,
    useShallow((state) => state.profiles.filter(isIncluded).map(({ id }) => id)),
  );
}

export function useProfile(profileId: string | undefined): ControllerProfile | undefined {
  return useStore(useAppStores().profiles, (state) => state.profiles.find(({ id }) => id === profileId));
}

export function useCameras(controllerId: string): Camera[] {
  return useStore(
    useAppStores().cameras,
    useShallow((state) => state.cameras.filter((camera) => camera.controllerId === controllerId)),
  );
}

export function useCamera(cameraId: string | undefined): Camera | undefined {
  return useStore(useAppStores().cameras, (state) => state.cameras.find(({ id }) => id === cameraId));
}

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStore(useAppStores().settings, (state) => selector(state.settings));
}

export function useShowToast(): ToastState["showToast"] {
  return useStore(useAppStores().toast, (state) => state.showToast);
}

export function useIsAppActive(): boolean {
  return useStore(useAppStores().activity, (state) => state.isActive);
}
