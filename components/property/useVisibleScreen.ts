import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { VisibleScreen } from "@/lib/controller/loading/taskOrder";
import { useSession } from "@/lib/stores/sessionHooks";

/** Loads the data of `visibleScreen` first while the caller's screen has the focus. */
export function useVisibleScreen(visibleScreen: VisibleScreen): void {
  const session = useSession();
  useFocusEffect(useCallback(() => session.setVisibleScreen(visibleScreen), [session, visibleScreen]));
}
