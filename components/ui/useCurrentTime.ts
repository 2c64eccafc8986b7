import { useEffect, useState } from "react";

/** Returns the time in epoch milliseconds and renders the caller again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTimeMs;
}
