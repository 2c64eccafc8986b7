import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useIsCompactLayout } from "./useIsCompactLayout";

test.each([
  [390, 1, false],
  [320, 1, true],
  [390, 2, true],
  [820, 2, false],
])("a width of %i at font scale %i gives %j", (width, fontScale, isCompact) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  expect(renderHook(useIsCompactLayout).result.current).toBe(isCompact);
});
