import { use, useEffect, useState } from "react";
import { IsTabVisibleContext } from "@/lib/stores/IsTabVisibleContext";

/**
 * Returns the time in epoch milliseconds and renders the caller again every `intervalMs` while its tab shows.
 * Null stops the timer.
 */
export function useCurrentTime(intervalMs: number | null): number {
  const isTabVisible = use(IsTabVisibleContext);
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    if (!isTabVisible || intervalMs === null) return;
    const updateTime = (): void => setCurrentTimeMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    updateTime();
    return () => clearInterval(timer);
  }, [intervalMs, isTabVisible]);
  return currentTimeMs;
}
