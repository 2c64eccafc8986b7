import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { waitForAnimations } from "@/tests/browser/support/waitForAnimations";

const DOCS_DIRECTORY = "docs/screenshots";
const DOCS_IMAGE_WIDTH = 585;

const viewportName = process.env.VIEWPORT ?? "phone";
const textScale = Number(process.env.TEXT_SCALE ?? 1);
const variantName = textScale === 1 ? viewportName : `${viewportName}-text-${textScale}x`;

/** Imitates the system's text size setting. Icons and tab labels keep their size, as on a phone. */
async function scaleText(page: Page) {
  await page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], input")];
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes("Poppins") || element.dataset.scaled || element.closest("[role=tab]"))
        continue;
      element.dataset.scaled = "true";
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, textScale);
}

/**
 * Writes `<name>-light.png` and `<name>-dark.png` to screenshots/<variant>/, where `name` is
 * `<screen>-<state>`. With `isForDocs`, the default variant is also written to docs/screenshots/.
 */
export async function captureScreen(page: Page, name: string, { isForDocs = false } = {}) {
  if (textScale !== 1) await scaleText(page);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    const fileName = `${name}-${colorScheme}.png`;
    const image = await page.screenshot({ path: path.join("screenshots", variantName, fileName) });
    if (isForDocs && variantName === "phone") {
      await mkdir(DOCS_DIRECTORY, { recursive: true });
      await sharp(image)
        .resize(DOCS_IMAGE_WIDTH)
        .png({ palette: true })
        .toFile(path.join(DOCS_DIRECTORY, fileName));
    }
  }
}
