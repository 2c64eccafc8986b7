import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE, USER_CODES } from "@/dev/simulator";
import { dragSlider } from "./support/dragSlider";
import { expectAccessible } from "./support/expectAccessible";
import { getButton } from "./support/locators";
import { openProperty, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

test("adds a controller, dims a light, arms and disarms over Omni-Link II", async ({ app, page }) => {
  const installation = new Installation(SMALL_FIXTURE);
  installation.updateObject("area", 1, { exitDelaySeconds: 2 });
  const { host, port } = await app.serveController(installation);
  await app.open();

  await test.step("add a controller", async () => {
    await getButton(page, "Add controller").click();
    await page.getByLabel("Name").fill("Maple Street");
    await page.getByLabel("Address", { exact: true }).fill(`${host}:${port}`);
    await page.getByLabel("Encryption key", { exact: true }).fill(DEFAULT_KEY_HEX);
    await getButton(page, "Save").click();
  });

  await test.step("open the Dashboard", async () => {
    await openProperty(page);
    await expect(getButton(page, "3 lights on, of 5")).toBeVisible();
    await expectAccessible(page);
  });

  await test.step("set a dimmer to 40", async () => {
    await openTab(page, "Lights");
    await dragSlider(page, "Bedroom level", 40);
    await expect(page.getByText("40%")).toBeVisible();
    await openTab(page, "Home");
    await expect(getButton(page, "4 lights on, of 5")).toBeVisible();
  });

  await test.step("arm", async () => {
    await getButton(page, "Arm").click();
    await page.getByLabel("User code").fill(USER_CODES.owner);
    await getButton(page, "Arm Away").click();
    await expect(page.getByText("Armed Away", { exact: true }).last()).toBeVisible();
  });

  await test.step("disarm", async () => {
    await getButton(page, "Disarm").click();
    await page.getByLabel("User code").fill(USER_CODES.owner);
    await expect(getButton(page, "Arm")).toBeEnabled();
  });

  expect(installation.commands).toMatchObject([
    { type: "setUnitLevel", number: 3, value: 40 },
    { type: "setAreaMode", number: 1, value: "away" },
    { type: "setAreaMode", number: 1, value: "off" },
  ]);
  expect(installation.violations).toEqual([]);
});
