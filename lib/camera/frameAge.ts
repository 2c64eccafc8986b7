const MAX_LIVE_AGE_MS = 3_000;

export const LIVE_LABEL = "Live";

/** "Live" needs an open stream with a recent frame. Snapshots always show their age. */
export function formatFrameAge(ageMs: number, isStreaming: boolean): string {
  // ageMs is negative after the clock was set back.
  const distanceMs = Math.abs(ageMs);
  if (isStreaming && distanceMs < MAX_LIVE_AGE_MS) return LIVE_LABEL;
  const seconds = Math.floor(distanceMs / 1_000);
  if (seconds < 2) return "Just now";
  if (seconds < 60) return `${seconds} s ago`;
  if (seconds < 3_600) return `${Math.floor(seconds / 60)} min ago`;
  return `${Math.floor(seconds / 3_600)} h ago`;
}
