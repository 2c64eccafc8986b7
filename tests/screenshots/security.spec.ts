import type { Page } from "@playwright/test";
import {
  Installation,
  MAXIMUM_FIXTURE,
  SMALL_FIXTURE,
  USER_CODES,
  type InstallationOptions,
} from "@/dev/simulator";
import { HARBOR_OFFICE_FIXTURE } from "@/dev/simulator/samples/harborOffice";
import { MAPLE_STREET_FIXTURE } from "@/dev/simulator/samples/mapleStreet";
import { PINE_STUDIO_FIXTURE } from "@/dev/simulator/samples/pineStudio";
import { pressButton } from "@/tests/browser/support/locators";
import { openProperty, openTab } from "@/tests/browser/support/navigation";
import type { PreviewApp } from "@/tests/browser/support/PreviewApp";
import { test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

async function openSecurity(app: PreviewApp, page: Page, installation: Installation, name = "Maple Street") {
  await app.open({ profiles: [await app.serveController(installation, { name })] });
  await openProperty(page, name);
  await openTab(page, "Security");
}

function createDisarmedHouse(options: Partial<InstallationOptions> = {}) {
  const installation = new Installation(MAPLE_STREET_FIXTURE, options);
  installation.updateObject("area", 1, { mode: "off" });
  installation.openZone(3);
  return installation;
}

test("security list and its sheets", async ({ app, page }) => {
  const installation = createDisarmedHouse();
  installation.updateObject("zone", 11, { bypassedBy: "user" });
  installation.executeCommand({ type: "setLocked", number: 2, value: false, durationSeconds: 300 });
  await openSecurity(app, page, installation);
  await page.getByText("12 of 14 secure").waitFor();
  await captureScreen(page, "security-normal");

  await pressButton(page, "Unlock Front Door");
  await captureScreen(page, "security-unlock");
  await pressButton(page, "Cancel");

  await pressButton(page, /Kitchen Window/);
  await captureScreen(page, "security-bypass");
});

test("arming", async ({ app, page }) => {
  await openSecurity(app, page, createDisarmedHouse());
  await page.getByText("13 of 14 secure").waitFor();
  await page.getByText("Maple Street · loading").waitFor({ state: "detached" });
  await pressButton(page, "Arm, House");
  await page.getByLabel("User code").fill("12");
  await captureScreen(page, "security-arm");

  await page.getByLabel("User code").fill(USER_CODES.owner);
  await pressButton(page, "Arm Away");
  await page.getByText("House did not arm").waitFor();
  await pressButton(page, "More modes");
  await captureScreen(page, "security-arm-failed");

  await page.getByRole("switch", { name: "Bypass" }).click();
  await page.getByLabel("User code").fill(USER_CODES.owner);
  await pressButton(page, "Bypass and arm Away");
  await page.getByRole("dialog", { includeHidden: true }).waitFor({ state: "detached" });
  await captureScreen(page, "security-exit-delay");
});

test("entry delay, alarm and offline", async ({ app, page }) => {
  const installation = new Installation(MAPLE_STREET_FIXTURE);
  await openSecurity(app, page, installation);
  await page.getByText("14 of 14 secure").waitFor();
  await captureScreen(page, "security-armed");

  installation.startEntryDelay(1);
  await page.getByRole("progressbar", { name: "Time left to disarm" }).waitFor();
  await captureScreen(page, "security-entry-delay");

  await pressButton(page, "Disarm, House");
  await page.getByLabel("User code").fill(USER_CODES.invalid);
  await page.getByText("Code not accepted").waitFor();
  await captureScreen(page, "security-disarm-rejected");
  await page.getByLabel("User code").fill(USER_CODES.owner);
  await page.getByRole("dialog", { includeHidden: true }).waitFor({ state: "detached" });

  installation.tripAlarm(1, "water", 14);
  installation.setTrouble("acPower", true);
  await page.getByRole("button", { name: "Disarm and silence, House" }).waitFor();
  await page.getByText("Power is out").last().waitFor();
  await captureScreen(page, "security-alarm");

  installation.stop();
  await page.getByText("Water alarm was on").last().waitFor();
  await captureScreen(page, "security-offline");
});

test("two areas", async ({ app, page }) => {
  const installation = new Installation(HARBOR_OFFICE_FIXTURE, { firmwareVersion: "3.4" });
  installation.updateObject("area", 2, { mode: "nightDelayed" });
  await openSecurity(app, page, installation, "Harbor Office");
  await page.getByText("3 of 4 secure").waitFor();
  await captureScreen(page, "security-two-areas");
});

test("Lumina", async ({ app, page }) => {
  await openSecurity(app, page, new Installation(PINE_STUDIO_FIXTURE), "Pine Studio");
  await page.getByText("1 of 1 secure").waitFor();
  await captureScreen(page, "security-lumina");

  await pressButton(page, "Change mode, Studio");
  await page.getByRole("radio", { name: "Sleep" }).click();
  await captureScreen(page, "security-lumina-modes");
});

test("176 zones", async ({ app, page }) => {
  await openSecurity(app, page, new Installation(MAXIMUM_FIXTURE));
  await page.getByText("All 22 zones secure").last().waitFor();
  await captureScreen(page, "security-large");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("window 11");
  await captureScreen(page, "security-search");
});

test("loading", async ({ app, page }) => {
  await openSecurity(app, page, new Installation(SMALL_FIXTURE, { latencyMs: 2_500 }));
  await captureScreen(page, "security-loading");
});

test("no zones", async ({ app, page }) => {
  await openSecurity(
    app,
    page,
    new Installation({ ...SMALL_FIXTURE, objects: { area: SMALL_FIXTURE.objects.area } }),
  );
  await page.getByRole("heading", { name: "No zones" }).waitFor();
  await captureScreen(page, "security-empty");
});

test("refused", async ({ app, page }) => {
  await openSecurity(app, page, new Installation(SMALL_FIXTURE, { refusedObjectTypes: ["area", "zone"] }));
  await page.getByText("Couldn’t load the zones").waitFor();
  await captureScreen(page, "security-error");
});
