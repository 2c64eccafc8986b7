import { expectAccessible } from "./support/expectAccessible";
import { openSettings } from "./support/navigation";
import { expect, test } from "./support/test";

test("the app lock, once switched on, locks the next launch", async ({ app, page }) => {
  await app.open();
  await openSettings(page);
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Porchlight is locked" })).toBeVisible();
});

test("Settings and Setup help have no serious accessibility finding", async ({ app, page }) => {
  await app.open();

  await openSettings(page);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Setup help" }).click();
  await expectAccessible(page);
});

test("the lock screen has no serious accessibility finding", async ({ app, page }) => {
  await app.open({ settings: { appLock: true } });
  await expect(page.getByRole("button", { name: "Unlock" })).toBeEnabled();

  await expectAccessible(page);
});
