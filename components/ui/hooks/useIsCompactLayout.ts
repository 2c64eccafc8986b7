import { useWindowDimensions } from "react-native";

// In points at the default text size.
const MIN_REGULAR_WIDTH = 325;
const MIN_ICON_ROW_WIDTH = 230;

/** True when the text is too large for two columns of it in the window's width. */
export function useIsCompactLayout(minRegularWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}

export function useColumnCount(): number {
  return useIsCompactLayout() ? 1 : 2;
}

/** False when the text is so large that a row's leading icon would break its words. */
export function useHasRoomForIcon(): boolean {
  return !useIsCompactLayout(MIN_ICON_ROW_WIDTH);
}
