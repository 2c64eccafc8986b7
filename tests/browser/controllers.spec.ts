import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { expectAccessible } from "./support/expectAccessible";
import { getPropertyRow, openProperty } from "./support/navigation";
import { expect, test } from "./support/test";

test("a controller that is added and tested is still there after a restart", async ({ app, page }) => {
  const { host, port } = await app.serveController(new Installation(SMALL_FIXTURE));
  await app.open();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Add controller" }).click();
  await page.getByLabel("Name").fill("Maple Street");
  await page.getByLabel("Address", { exact: true }).fill(`${host}:${port}`);
  await page.getByLabel("Encryption key", { exact: true }).fill(DEFAULT_KEY_HEX);
  await page.getByRole("button", { name: "Test connection" }).click();
  await expect(page.getByText("OmniPro II, firmware 4.0b.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getPropertyRow(page)).toBeVisible();
  await page.reload();

  await expect(getPropertyRow(page)).toHaveAccessibleName(/^Maple Street, Disarmed, 68°/);
});

test("the sample properties in alarm and unreachable come first", async ({ app, page }) => {
  await app.open((await app.serveSamples()).seed);

  const rows = page.getByRole("button", { name: /127\.0\.0\.1/ });

  await expect(rows.nth(0)).toHaveAccessibleName(/^Lake Cabin, Water alarm/);
  await expect(rows.nth(1)).toHaveAccessibleName(/^Elm Duplex, Unreachable/);
  await expectAccessible(page);
});

test("the drawer switches to another property in one tap", async ({ app, page }) => {
  await app.open((await app.serveSamples()).seed);
  await openProperty(page);

  await page.getByRole("button", { name: "Open menu" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Lake Cabin,/ }).click();

  await expect(page.getByRole("heading", { name: "Lake Cabin" })).toBeVisible();
});
