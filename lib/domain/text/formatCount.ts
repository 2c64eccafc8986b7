/** "1 light" or "3 lights". The plural of `noun` must end in a plain "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
