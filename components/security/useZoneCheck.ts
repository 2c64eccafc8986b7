import { useEffect, useState } from "react";
import { useIsCurrent, useSession, useIsConnected } from "@/lib/stores/sessionHooks";

export type ZoneCheck = "checking" | "succeeded" | "failed";

/** Reads the zones on mount and again after each reconnect. */
export function useZoneCheck(): ZoneCheck {
  const session = useSession();
  const isConnected = useIsConnected();
  const isCurrent = useIsCurrent("zone");
  const [zoneCheck, setZoneCheck] = useState<ZoneCheck>("checking");

  useEffect(() => {
    if (!isConnected) return;
    let isCancelled = false;
    void session.refreshZones().then((hasSucceeded) => {
      if (!isCancelled) setZoneCheck(hasSucceeded ? "succeeded" : "failed");
    });
    return () => {
      isCancelled = true;
      setZoneCheck("checking");
    };
  }, [session, isConnected]);

  return zoneCheck === "succeeded" && !isCurrent ? "failed" : zoneCheck;
}
