import type { AccessPoint } from "./accessPoint";

/** "4:12", or "1:04:12" from one hour. */
function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padToTwoDigits = (value: number): string => String(value).padStart(2, "0");
  return `${hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes}:${padToTwoDigits(totalSeconds % 60)}`;
}

export function getLockStatusText(
  locked: AccessPoint["locked"],
  { isCurrent, remainingSeconds }: { isCurrent: boolean; remainingSeconds: number },
): string {
  if (locked === null) return "Lock state unknown";
  if (!isCurrent) return locked ? "Was locked" : "Was unlocked";
  if (locked) return "Locked";
  return remainingSeconds > 0 ? `Unlocked · locks in ${formatCountdown(remainingSeconds)}` : "Unlocked";
}

export interface DoorsSummary {
  title: string;
  subtitle: string;
  /** The state that `title` reports. */
  locked: AccessPoint["locked"];
}

/** `isComplete` is false when the controller refused part of the list. */
export function summarizeDoors(doors: readonly AccessPoint[], isComplete: boolean): DoorsSummary {
  for (const locked of [false, null]) {
    const names = doors.filter((door) => door.locked === locked).map((door) => door.name);
    if (names.length === 0) continue;
    const title = `${names.length} ${locked === null ? "unknown" : "unlocked"}`;
    return { title, subtitle: names.length > 2 ? `of ${doors.length} doors` : names.join(", "), locked };
  }
  if (!isComplete) return { title: `${doors.length} locked`, subtitle: "Other doors unknown", locked: null };
  const title = doors.length === 1 ? "Door locked" : "Doors locked";
  return { title, subtitle: `${doors.length} of ${doors.length}`, locked: true };
}
