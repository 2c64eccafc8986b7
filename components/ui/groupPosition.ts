export type GroupPosition = "only" | "first" | "middle" | "last";

export function getGroupPosition(index: number, itemCount: number): GroupPosition {
  if (itemCount === 1) return "only";
  if (index === 0) return "first";
  return index === itemCount - 1 ? "last" : "middle";
}

export function isFirstInGroup(position: GroupPosition): boolean {
  return position === "first" || position === "only";
}

export function isLastInGroup(position: GroupPosition): boolean {
  return position === "last" || position === "only";
}
