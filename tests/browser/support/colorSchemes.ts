import type { Page } from "@playwright/test";
import { waitForAnimations } from "./waitForAnimations";

export const COLOR_SCHEMES = ["dark", "light"] as const;

/** Calls `callback` once the screen has settled in each color scheme, and leaves the page light. */
export async function forEachColorScheme(page: Page, callback: (colorScheme: string) => Promise<void>) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    await callback(colorScheme);
  }
}
