import { useAppStores } from "@/lib/stores/hooks";
import type { ToastState } from "@/lib/stores/toastStore";
import { useCurrentProfile } from "./PropertyProvider";

/** Returns a function that shows a toast, which names the property if the user has left it. */
export function useShowPropertyToast(): ToastState["showToast"] {
  const { sessions, toast } = useAppStores();
  const profile = useCurrentProfile();
  return (tone, message) => {
    const isOpen = sessions.store.getState().openProfileId === profile.id;
    toast.getState().showToast(tone, isOpen ? message : `${profile.name}: ${message}`);
  };
}
