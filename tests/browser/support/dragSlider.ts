import type { Page } from "@playwright/test";

// The preview's thumb is 20 pixels wide, and its center cannot reach the ends of the track.
const THUMB_RADIUS = 10;

/** Drags the PercentSlider labelled `name` to `value` with the mouse and releases it. */
export async function dragSlider(page: Page, name: string | RegExp, value: number) {
  const slider = page.getByRole("slider", { name });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + THUMB_RADIUS + ((width - 2 * THUMB_RADIUS) * value) / 100, y + height / 2, {
    steps: 5,
  });
  await page.mouse.up();
}
