import type { Page } from "@playwright/test";
import { prepareScenes } from "@/dev/cameras/sampleCameraRouter";
import { Installation, MAXIMUM_FIXTURE, SMALL_FIXTURE } from "@/dev/simulator";
import { openProperty } from "@/tests/browser/support/navigation";
import type { PreviewApp } from "@/tests/browser/support/PreviewApp";
import { test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

async function openSamples(app: PreviewApp) {
  const [{ seed }] = await Promise.all([app.serveSamples(), prepareScenes()]);
  await app.open(seed);
}

async function waitUntilLoaded(page: Page) {
  await page.getByText("Connected", { exact: true }).waitFor({ timeout: 60_000 });
}

test("dashboard", async ({ app, page }) => {
  const [{ seed, installations }] = await Promise.all([app.serveSamples(), prepareScenes()]);
  const installation = installations["Maple Street"];
  installation.updateObject("thermostat", 1, { mode: "heat" });
  installation.updateObject("thermostat", 3, { name: "", type: "unused" });
  const [profile] = seed.profiles;
  await app.open({ ...seed, profiles: [{ ...profile, favorites: profile.favorites!.slice(0, 3) }] });
  await openProperty(page);
  await waitUntilLoaded(page);
  await page.getByRole("button", { name: /^Driveway,/ }).scrollIntoViewIfNeeded();
  await page.getByRole("button", { name: "Driveway, Live" }).waitFor();
  await page.getByTestId("dashboard-list").evaluate((list) => (list.scrollTop = 0));
  await captureScreen(page, "dashboard-normal");

  installation.stop();
  await page.getByText("Controller unreachable").last().waitFor();
  await captureScreen(page, "dashboard-offline");
});

test("favorites", async ({ app, page }) => {
  await openSamples(app);
  await openProperty(page);
  await waitUntilLoaded(page);
  await page.getByRole("switch", { name: /^Living Room/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "dashboard-favorites");

  await page.getByRole("button", { name: "Edit favorites" }).click();
  await captureScreen(page, "favorites-normal");
  await page.getByRole("button", { name: /^Good Night/ }).click();
  await captureScreen(page, "favorites-menu");
  await page.getByRole("button", { name: "Move up" }).click();
  await page.getByRole("radio", { name: "Add favorites" }).click();
  await captureScreen(page, "favorites-add");
});

test("dashboard in alarm", async ({ app, page }) => {
  await openSamples(app);
  await openProperty(page, "Lake Cabin");
  await waitUntilLoaded(page);
  await captureScreen(page, "dashboard-alarm");
});

test("dashboard while loading", async ({ app, page }) => {
  const installation = new Installation(SMALL_FIXTURE, { latencyMs: 1_000 });
  installation.updateObject("area", 1, { mode: "away" });
  const favorites = [1, 6].map((number) => ({ objectType: "unit" as const, number }));
  await app.open({ profiles: [await app.serveController(installation, { favorites })] });
  await openProperty(page);
  await page.getByText("Armed Away").waitFor();
  await captureScreen(page, "dashboard-loading");
});

test("dashboard of a bare installation with old firmware", async ({ app, page }) => {
  const objects = { ...SMALL_FIXTURE.objects, thermostat: [], accessPoint: [] };
  const installation = new Installation({ ...SMALL_FIXTURE, objects }, { firmwareVersion: "3.2" });
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  await waitUntilLoaded(page);
  await captureScreen(page, "dashboard-empty");
  await page.getByRole("button", { name: /^Add your favorites/ }).click();
  await page.getByRole("radio", { name: /^On Home/ }).click();
  await captureScreen(page, "favorites-empty");
});

test("dashboard with errors", async ({ app, page }) => {
  const installation = new Installation(SMALL_FIXTURE, { refusedObjectTypes: ["thermostat", "unit"] });
  const favorites = [
    { objectType: "unit" as const, number: 1 },
    { objectType: "scene" as const, number: 9 },
  ];
  await app.open({ profiles: [await app.serveController(installation, { favorites })] });
  await openProperty(page);
  await waitUntilLoaded(page);
  await captureScreen(page, "dashboard-error");
  await page.getByRole("button", { name: "Edit favorites" }).click();
  await captureScreen(page, "favorites-error");
});

test("dashboard at every capacity", async ({ app, page }) => {
  await app.open({ profiles: [await app.serveController(new Installation(MAXIMUM_FIXTURE))] });
  await openProperty(page);
  await waitUntilLoaded(page);
  await captureScreen(page, "dashboard-large");
  await page.getByRole("button", { name: /^Add your favorites/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "dashboard-large-end");
  await page.getByRole("button", { name: /^Add your favorites/ }).click();
  await page.getByRole("searchbox").fill("wallwash 5");
  await captureScreen(page, "favorites-large");
});

test("the offline banner of a small phone", async ({ app, page }) => {
  const installation = new Installation(SMALL_FIXTURE);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  await waitUntilLoaded(page);
  installation.stop();
  await page.getByRole("button", { name: /^Controller unreachable/ }).click();
  await captureScreen(page, "dashboard-offline-advice");
});
