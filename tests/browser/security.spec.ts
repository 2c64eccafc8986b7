import { Installation, MAXIMUM_FIXTURE, SMALL_FIXTURE, USER_CODES } from "@/dev/simulator";
import { expectAccessible } from "./support/expectAccessible";
import { getButton } from "./support/locators";
import { openProperty, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

test("bypass, arm, alarm, disarm and unlock, and then find them in the log", async ({ app, page }) => {
  const installation = new Installation({ ...SMALL_FIXTURE, events: [] });
  installation.updateObject("area", 1, { exitDelaySeconds: 0 });
  installation.openZone(3);
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  await openTab(page, "Security");
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const codeInput = page.getByRole("dialog").getByLabel("User code");

  await getButton(page, /Kitchen Window/).click();
  await expect(codeInput).toBeFocused();
  await page.keyboard.type(USER_CODES.leadingZero);
  await expectAccessible(page);
  await getButton(page, "Bypass zone").click();
  await expect(getButton(page, /Kitchen Window.*Bypassed/)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Arm, House").click();
  await codeInput.fill(USER_CODES.owner);
  await expectAccessible(page);
  await getButton(page, "Arm Away").click();
  await expect(getButton(page, "Disarm, House")).toBeVisible();

  installation.tripAlarm(1, "burglary", 5);
  await expect(getText("Burglary alarm")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Disarm and silence, House").click();
  await codeInput.fill(USER_CODES.owner);
  await expect(getButton(page, "Arm, House")).toBeVisible();

  await getButton(page, "Unlock Side Gate").click();
  await expectAccessible(page);
  await getButton(page, "Unlock").click();
  await expect(getText(/^Unlocked · locks in 0:\d\d$/)).toBeVisible();

  await openTab(page, "Events");
  await expect(getText("Kitchen Window bypassed")).toBeVisible();
  await expect(getText("House armed Away")).toBeVisible();
  await expect(getText("Hall Motion tripped")).toBeVisible();
  await expect(getText("Burglary alarm")).toBeVisible();
});

test("the list mounts only part of 176 zones and scrolls to the last", async ({ app, page }) => {
  await app.open({ profiles: [await app.serveController(new Installation(MAXIMUM_FIXTURE))] });
  await openProperty(page);
  await openTab(page, "Security");
  await page.mouse.move(100, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(page.getByText("West Window 176")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await expect.poll(() => page.getByText(/^West Window/).count()).toBeLessThan(88);
});
