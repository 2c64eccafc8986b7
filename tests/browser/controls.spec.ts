import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { convertFromFahrenheit } from "@/dev/simulator/fixtures/builders";
import { dragSlider } from "./support/dragSlider";
import { expectAccessible } from "./support/expectAccessible";
import { openProperty, openTab } from "./support/navigation";
import { expect, test } from "./support/test";

async function openInstallation(app, page) {
  const installation = new Installation(SMALL_FIXTURE);
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  return installation;
}

async function switchAllOff(page, tab, countText) {
  await openTab(page, tab);
  await page.getByRole("button", { name: "All off" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: `Turn off ${countText}` }).click();
  await expect(page.getByText(`Turned off ${countText} at Maple Street.`)).toBeVisible();
}

test("leaving: lights, water heater, climate and audio go off", async ({ app, page }) => {
  const installation = await openInstallation(app, page);

  await switchAllOff(page, "Lights", "3 lights");
  await expect(page.getByText("0 on", { exact: true })).toBeVisible();
  await page.getByRole("switch", { name: "Water Heater", checked: true }).click();
  await switchAllOff(page, "Climate", "2 thermostats");
  await switchAllOff(page, "Audio", "1 audio zone");

  expect(installation.commands).toEqual([
    ...[1, 2, 4, 6].map((number) => ({ type: "setUnitPower", number, value: false })),
    ...[1, 2].map((number) => ({ type: "setThermostatMode", number, value: "off" })),
    { type: "setAudioPower", number: 1, value: false },
  ]);
});

test("arriving: lights, temperature and music are set", async ({ app, page }) => {
  const installation = await openInstallation(app, page);

  await openTab(page, "Lights");
  await page.getByRole("button", { name: "Scenes" }).click();
  await page.getByRole("button", { name: "Movie Night" }).click();
  await expect(page.getByText("Done")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Close" }).click({ position: { x: 20, y: 20 } });
  await dragSlider(page, "Bedroom level", 40);
  await expect(page.getByRole("button", { name: "Bedroom 40%" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Options for Porch" }).click();
  await page.getByRole("button", { name: "Turn on for 30 min" }).click();
  await expect(page.getByRole("dialog").getByText("On for 30 min")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Close" }).click({ position: { x: 20, y: 20 } });

  await openTab(page, "Climate");
  await page.getByRole("button", { name: "Increase Downstairs heat setpoint" }).dblclick();
  await expect
    .poll(() => installation.getObject("thermostat", 1).heatSetpoint)
    .toBe(convertFromFahrenheit(72));
  await expectAccessible(page);

  await openTab(page, "Audio");
  await page.getByRole("switch", { name: "Patio", exact: true }).click();
  await page.getByRole("button", { name: "Patio source, Radio" }).click();
  await page.getByRole("radio", { name: "Streamer" }).click();
  await dragSlider(page, "Patio volume", 55);
  await expect
    .poll(() => installation.getObject("audioZone", 2))
    .toMatchObject({ on: true, source: 1, volume: 55 });
  await expect(page.getByText(/^Blue in Green/)).toHaveCount(2);
  await expectAccessible(page);
});
