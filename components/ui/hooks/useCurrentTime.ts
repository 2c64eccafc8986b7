import { use, useEffect, useState } from "react";
import { IsVisibleContext } from "@/lib/stores/IsVisibleContext";

/**
 * Returns the time in epoch milliseconds and renders the caller again every `intervalMs` while its route shows.
 * Null stops the timer.
 */
export function useCurrentTime(intervalMs: number | null): number {
  const isVisible = use(IsVisibleContext);
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    if (!isVisible || intervalMs === null) return;
    const updateTime = (): void => setCurrentTimeMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    updateTime();
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);
  return currentTimeMs;
}
