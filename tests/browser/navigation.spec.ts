import { expectAccessible } from "./support/expectAccessible";
import { expect, test } from "./support/test";

test("the drawer opens Settings", async ({ app, page }) => {
  await app.open();

  await page.getByRole("button", { name: "Open menu" }).click();
  await page.getByRole("button", { name: "Settings" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("the drawer has no serious accessibility finding", async ({ app, page }) => {
  await app.open();

  await page.getByRole("button", { name: "Open menu" }).click();

  await expectAccessible(page);
});
