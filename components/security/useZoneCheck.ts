import { useEffect, useState } from "react";

import { useSession, useSessionState } from "@/lib/stores/sessionHooks";

import { selectIsConnected } from "./securitySelectors";

export type ZoneCheck = "checking" | "succeeded" | "failed";

/** Reads the zones on mount and again after each reconnect. */
export function useZoneCheck(): ZoneCheck {
  const session = useSession();
  const isConnected = useSessionState(selectIsConnected);
  const [zoneCheck, setZoneCheck] = useState<ZoneCheck>("checking");

  useEffect(() => {
    if (!isConnected) return;
    let isCancelled = false;
    void session.refreshZones().then((isCurrent) => {
      if (!isCancelled) setZoneCheck(isCurrent ? "succeeded" : "failed");
    });
    return () => {
      isCancelled = true;
      setZoneCheck("checking");
    };
  }, [session, isConnected]);

  return zoneCheck;
}
