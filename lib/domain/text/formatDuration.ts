/** "45 s", "12 min", "2 h" or "1 h 20 min". Minutes are rounded up. */
export function formatDuration(durationSeconds: number): string {
  if (durationSeconds < 60) return `${durationSeconds} s`;
  const totalMinutes = Math.ceil(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(" ");
}
