import { useIsFocused } from "@react-navigation/native";
import { intersection } from "es-toolkit/array/intersection";
import { union } from "es-toolkit/array/union";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useState } from "react";
import type { ScrollViewProps } from "react-native";

const IDLE_DELAY_MS = 2_500;
// A finger that lands this soon after a move was aimed at the previous order.
const MOVE_GUARD_MS = 500;

interface StableOrder {
  orderedIds: string[];
  /** The list must ignore touches while this is true. */
  isMoving: boolean;
  scrollProps: ScrollViewProps;
}

/**
 * Follows `latestIds` without moving a row under the finger: at once while the screen is hidden,
 * and otherwise after IDLE_DELAY_MS without a touch, a scroll or a further change.
 * `latestIds` must keep its identity between renders.
 */
export function useStableOrder(latestIds: string[]): StableOrder {
  const isFocused = useIsFocused();
  const [heldIds, setHeldIds] = useState(latestIds);
  const [isMoving, setIsMoving] = useState(false);
  const [gesture, setGesture] = useState<"none" | "touch" | "drag" | "momentum">("none");
  const orderedIds = union(intersection(heldIds, latestIds), latestIds);
  const isCurrent = isEqual(orderedIds, latestIds);
  if ((!isFocused || isCurrent) && heldIds !== latestIds) setHeldIds(latestIds);
  if (!isFocused && gesture !== "none") setGesture("none");

  useEffect(() => {
    if (isCurrent || gesture !== "none") return;
    const timer = setTimeout(() => {
      setHeldIds(latestIds);
      setIsMoving(true);
    }, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent, gesture, latestIds]);

  useEffect(() => {
    if (!isMoving) return;
    const timer = setTimeout(() => setIsMoving(false), MOVE_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isMoving]);

  // Android cancels the touch when a drag begins.
  const endTouch = (): void => setGesture((current) => (current === "touch" ? "none" : current));
  return {
    orderedIds,
    isMoving,
    scrollProps: {
      onTouchStart: () => setGesture("touch"),
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onScrollBeginDrag: () => setGesture("drag"),
      onScrollEndDrag: () => setGesture("none"),
      onMomentumScrollBegin: () => setGesture("momentum"),
      onMomentumScrollEnd: () => setGesture("none"),
    },
  };
}
