import { getPropertyRow, openProperty } from "@/tests/browser/support/navigation";
import { expect, test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

test("drawer", async ({ app, page }) => {
  const { seed } = await app.serveSamples();
  await app.open(seed);
  await openProperty(page);
  await page.getByRole("button", { name: "Open menu" }).click();
  await expect(getPropertyRow(page)).toHaveAccessibleName(/Armed/);
  await captureScreen(page, "drawer-open");
});
