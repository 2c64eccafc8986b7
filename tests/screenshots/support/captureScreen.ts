import type { Page } from "@playwright/test";
import { forEachColorScheme } from "@/tests/browser/support/colorSchemes";
import { expectAccessible } from "@/tests/browser/support/expectAccessible";
import { OUTPUT_DIRECTORY, VARIANT_NAME } from "./variant";

/**
 * Writes `<name>-light.png` and `<name>-dark.png`, where `name` is `<screen>-<state>`. The default
 * variant also checks the accessibility of the state.
 */
export async function captureScreen(page: Page, name: string) {
  await forEachColorScheme(page, async (colorScheme) => {
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
  });
  if (VARIANT_NAME === "phone") await expectAccessible(page);
}
