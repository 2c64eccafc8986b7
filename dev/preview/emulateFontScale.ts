import { Dimensions } from "react-native";

/** The part of a React fiber that this file reads. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops the two scaling props, so they are read from the components above `element`. */
function getMaximumScale(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith("__reactFiber"),
  )?.[1];
  for (; fiber && fiber.stateNode !== element.parentElement; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier !== undefined) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Sets the variables that preview.css applies. The inline sizes stay React's own. */
function scaleTextElements(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>("[style*='font-size']")) {
    const { style } = element;
    const scale = Math.min(fontScale, getMaximumScale(element));
    style.setProperty("--scaled-size", `${parseFloat(style.fontSize) * scale}px`);
    style.setProperty(
      "--scaled-height",
      style.lineHeight ? `${parseFloat(style.lineHeight) * scale}px` : "normal",
    );
  }
}

/** Applies a phone's text size setting to the preview: `fontScale` in Dimensions, and the size of each text. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => (window.fontScale = fontScale));

  const observer = new MutationObserver(() => {
    scaleTextElements(fontScale);
    // Discards the records of the writes above.
    observer.takeRecords();
  });
  observer.observe(document.body, { childList: true, subtree: true, attributeFilter: ["style"] });
}
