import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { openProperty, openTab } from "./support/navigation";
import { expect, test } from "./support/test";
import { waitForAnimations } from "./support/waitForAnimations";

// A browser has no keyboard. A shorter window shrinks the sheet's container in the same way.
test("an open sheet moves up when its container becomes shorter than its content", async ({ app, page }) => {
  await app.open({ profiles: [await app.serveController(new Installation(SMALL_FIXTURE))] });
  await openProperty(page);
  await openTab(page, "Security");
  await page.getByRole("button", { name: "Arm, House" }).click();
  const sheetTitle = page.getByRole("dialog").getByRole("heading");
  await expect(page.getByRole("button", { name: "Arm Away" })).toBeInViewport({ ratio: 1 });
  await waitForAnimations(page);

  await page.setViewportSize({ width: 390, height: 320 });

  await expect.poll(async () => (await sheetTitle.boundingBox())?.y).toBeLessThan(100);
});
