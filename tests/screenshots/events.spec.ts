import type { Page } from "@playwright/test";
import { Installation, MAXIMUM_FIXTURE, SMALL_FIXTURE } from "@/dev/simulator";
import { MAPLE_STREET_FIXTURE } from "@/dev/simulator/samples/mapleStreet";
import { openProperty, openTab } from "@/tests/browser/support/navigation";
import type { PreviewApp } from "@/tests/browser/support/PreviewApp";
import { test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

async function openEvents(app: PreviewApp, page: Page, installation: Installation) {
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  await openTab(page, "Events");
}

test("events", async ({ app, page }) => {
  const installation = new Installation(MAPLE_STREET_FIXTURE);
  await openEvents(app, page, installation);
  await page.getByText("Yesterday").waitFor();
  await page.getByText("Maple Street · loading").waitFor({ state: "detached" });
  await captureScreen(page, "events-normal");

  await page.getByRole("radio", { name: "Security" }).click();
  await page.getByText("No older events").waitFor();
  await captureScreen(page, "events-filtered");

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("flood");
  await captureScreen(page, "events-no-match");

  await page.getByRole("button", { name: "Close search" }).click();
  installation.stop();
  await page.getByRole("button", { name: "Reconnect" }).last().waitFor();
  await captureScreen(page, "events-offline");
});

test("events of a full log", async ({ app, page }) => {
  await openEvents(app, page, new Installation(MAXIMUM_FIXTURE, { latencyMs: 60 }));
  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("phone");
  await page.getByText(/^[2-9]\d checked/).waitFor();
  await captureScreen(page, "events-large");
});

test("events while loading", async ({ app, page }) => {
  await openEvents(app, page, new Installation(SMALL_FIXTURE, { latencyMs: 1_500 }));
  await captureScreen(page, "events-loading");
});

test("an empty log and a clock that is not set", async ({ app, page }) => {
  await openEvents(app, page, new Installation({ ...SMALL_FIXTURE, events: [] }, { clockOffsetMs: null }));
  await page.getByText("No events recorded").waitFor();
  await captureScreen(page, "events-empty");
});

test("a refused log", async ({ app, page }) => {
  await openEvents(app, page, new Installation(SMALL_FIXTURE, { refusedRequestTypes: ["eventLogPage"] }));
  await page.getByText("Couldn’t load the events").waitFor();
  await captureScreen(page, "events-error");
});
