import { useReducedMotion } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "./metrics";

/** Returns milliseconds. Reanimated's CSS transitions do not apply the reduced-motion setting themselves. */
export function useTransitionDuration(): number {
  return useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
}
