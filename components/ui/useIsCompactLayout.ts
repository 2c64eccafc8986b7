import { useWindowDimensions } from "react-native";

// In points at the default text size.
const MIN_REGULAR_WIDTH = 325;

/** True when the text is too large for two columns of it in the window's width. */
export function useIsCompactLayout(minRegularWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
