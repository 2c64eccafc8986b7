import { Installation, MAXIMUM_FIXTURE, SMALL_FIXTURE } from "@/dev/simulator";
import { createThermostat } from "@/dev/simulator/fixtures/builders";
import { MAPLE_STREET_FIXTURE } from "@/dev/simulator/samples/mapleStreet";
import { pressButton } from "@/tests/browser/support/locators";
import { openProperty, openTab } from "@/tests/browser/support/navigation";
import { test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

const TABS = ["Lights", "Climate", "Audio"] as const;

async function openInstallation({ app, page }, fixture = MAPLE_STREET_FIXTURE, options = {}) {
  const installation = new Installation(fixture, options);
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  if (fixture !== MAXIMUM_FIXTURE) await page.getByText("Connected", { exact: true }).waitFor();
  return installation;
}

async function captureTabs(page, state, textsByTab) {
  for (const tab of TABS) {
    await openTab(page, tab);
    await page
      .getByText(textsByTab[tab])
      .or(page.getByLabel(textsByTab[tab]))
      .filter({ visible: true })
      .last()
      .waitFor();
    await captureScreen(page, `${tab.toLowerCase()}-${state}`);
  }
}

const LOADED_TEXTS = { Lights: "Kitchen level", Climate: "42% humidity", Audio: "Blue in Green" };

test("controls: normal, then offline", async ({ app, page }) => {
  const installation = await openInstallation({ app, page });
  await captureTabs(page, "normal", LOADED_TEXTS);
  installation.stop();
  await captureTabs(page, "offline", { Lights: "Reconnect", Climate: "Reconnect", Audio: "Reconnect" });
});

test("controls: loading", async ({ app, page }) => {
  await openInstallation({ app, page }, MAXIMUM_FIXTURE, { latencyMs: 1_500 });
  await captureTabs(page, "loading", {
    Lights: "Loading lights",
    Climate: "Loading thermostats",
    Audio: "Loading audio zones",
  });
});

test("controls: empty", async ({ app, page }) => {
  await openInstallation({ app, page }, { ...SMALL_FIXTURE, objects: { area: SMALL_FIXTURE.objects.area } });
  await captureTabs(page, "empty", {
    Lights: "No lights or loads",
    Climate: "No thermostats",
    Audio: "No audio zones",
  });
  await openTab(page, "Lights");
  await pressButton(page, "Scenes");
  await captureScreen(page, "scenes-empty");
});

test("controls: refused", async ({ app, page }) => {
  await openInstallation({ app, page }, SMALL_FIXTURE, {
    refusedObjectTypes: ["unit", "thermostat", "audioZone"],
  });
  await captureTabs(page, "refused", {
    Lights: "Couldn’t load the lights",
    Climate: "does not list any thermostats",
    Audio: "does not list any audio zones",
  });
});

test("controls: large", async ({ app, page }) => {
  await openInstallation({ app, page }, MAXIMUM_FIXTURE);
  await captureTabs(page, "large", {
    Lights: "Wallwash 005 level",
    Climate: "Workroom 001 mode",
    Audio: "Ballroom 005",
  });
});

test("lights: sections and sheets", async ({ app, page }) => {
  await openInstallation({ app, page });
  await openTab(page, "Lights");
  await pressButton(page, "Scenes");
  await pressButton(page, "Dinner");
  await page.getByText("Done").waitFor();
  await captureScreen(page, "scenes-normal");
  await page.getByRole("button", { name: "Close" }).click({ position: { x: 2, y: 2 } });

  await page.getByRole("searchbox").fill("pool");
  await pressButton(page, "Options for Pool Pump");
  await captureScreen(page, "unit-options");
  await page.getByRole("button", { name: /^Hide/ }).click();
  await pressButton(page, "Clear search");
  // The list mounts its last rows on scroll.
  await page.getByRole("button", { name: "Options for Hallway" }).hover();
  await page.mouse.wheel(0, 400);
  await pressButton(page, "Expand hidden");
  await page.getByRole("button", { name: "Options for Pool Pump" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "lights-loads");
});

test("climate: reported states", async ({ app, page }) => {
  const thermostat = [
    createThermostat(
      1,
      "Downstairs",
      { current: 39, heat: 62, cool: 78 },
      { mode: "emergencyHeat", fan: "cycle", hold: "on", hasFreezeAlarm: true, humidity: 42 },
    ),
  ];
  await openInstallation(
    { app, page },
    { ...SMALL_FIXTURE, objects: { ...SMALL_FIXTURE.objects, thermostat } },
  );
  await openTab(page, "Climate");
  await page.getByText("Hold is on").waitFor();
  await captureScreen(page, "climate-alarm");
});

test("climate: sensors and All off", async ({ app, page }) => {
  await openInstallation({ app, page });
  await openTab(page, "Climate");
  await page.getByText("Outdoor temperature").scrollIntoViewIfNeeded();
  await captureScreen(page, "climate-sensors");
  await pressButton(page, "All off");
  await captureScreen(page, "all-off-confirmation");
  await pressButton(page, "Turn off 3 thermostats");
  await page.getByText("Turning off 3 of 3").waitFor();
  await captureScreen(page, "all-off-progress");
  await page.getByText("1 thermostat may still be on").waitFor();
  await captureScreen(page, "all-off-report");
});

test("audio: source picker", async ({ app, page }) => {
  await openInstallation({ app, page });
  await openTab(page, "Audio");
  await pressButton(page, "Kitchen source, Tuner");
  await captureScreen(page, "audio-sources");
});

test("lights: a command without an answer, All off and a search without a match", async ({ app, page }) => {
  const installation = await openInstallation({ app, page });
  await openTab(page, "Lights");
  await pressButton(page, /^(Turn )?all (lights )?off/i);
  await captureScreen(page, "lights-all-off");
  await pressButton(page, "Cancel");

  await page.getByRole("searchbox").fill("attic fan");
  await captureScreen(page, "lights-no-match");

  installation.configure({ ignoresCommands: true });
  await page.getByRole("searchbox").fill("garage");
  await page.getByRole("switch", { name: "Garage", exact: true }).click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "lights-toast");
  await page.getByRole("switch", { name: "Garage", exact: true }).click();
  await captureScreen(page, "lights-pending");
});
