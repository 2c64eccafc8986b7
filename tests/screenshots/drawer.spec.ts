import { test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

test("drawer", async ({ app, page }) => {
  const { seed } = await app.serveSamples();
  await app.open(seed);
  await page.getByRole("button", { name: "Open menu" }).click();
  await captureScreen(page, "drawer-open");
});
