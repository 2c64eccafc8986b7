// The screens and sheets that no other browser test passes through. `npm run screenshots` checks every state.
import { openCamerasTab } from "./support/cameras";
import { expectAccessible } from "./support/expectAccessible";
import { getButton } from "./support/locators";
import { getPropertyRow, openProperty, openTab } from "./support/navigation";
import { test } from "./support/test";

async function openSampleProperty({ app, page }) {
  const { seed, installations } = await app.serveSamples();
  await app.open(seed);
  await openProperty(page);
  await page.getByText("Connected", { exact: true }).waitFor();
  return installations["Maple Street"];
}

/** Presses each button of `names` in turn, and checks what it opens. */
async function expectAccessibleAfterPresses(page, names) {
  for (const name of names) {
    await getButton(page, name).click();
    await expectAccessible(page);
  }
}

test("a controller's options and its delete confirmation", async ({ app, page }) => {
  await app.open((await app.serveSamples()).seed);
  await expectAccessibleAfterPresses(page, ["Options for Maple Street", "Delete"]);
});

test("an unreachable property", async ({ app, page }) => {
  await app.open((await app.serveSamples()).seed);
  await getPropertyRow(page, "Elm Duplex").click();
  await page.getByRole("heading", { name: "Controller unreachable" }).waitFor();
  await expectAccessible(page);
});

test("the greyed Dashboard", async ({ app, page }) => {
  const installation = await openSampleProperty({ app, page });
  installation.stop();
  await page.getByText("Was armed").waitFor();
  await expectAccessible(page);
});

test("Controller details", async ({ app, page }) => {
  await openSampleProperty({ app, page });
  await expectAccessibleAfterPresses(page, ["Open menu", "Controller details"]);
});

test("a favorite's menu", async ({ app, page }) => {
  await openSampleProperty({ app, page });
  await expectAccessibleAfterPresses(page, ["Edit favorites", /^Water Heater/]);
});

for (const [tab, buttonName] of [
  ["Lights", "Scenes"],
  ["Lights", "Options for Kitchen"],
  ["Climate", "All off"],
  ["Security", "Unlock Front Door"],
  ["Security", /^Kitchen Window/],
  ["Audio", "Kitchen source, Tuner"],
] as const) {
  test(`the sheet of ${buttonName} on ${tab}`, async ({ app, page }) => {
    const installation = await openSampleProperty({ app, page });
    installation.updateObject("area", 1, { mode: "off" });
    await openTab(page, tab);
    await getButton(page, buttonName).click();
    await page.getByRole("dialog").waitFor();
    await expectAccessible(page);
  });
}

test("a saved snapshot and its delete confirmation", async ({ app, page }) => {
  await openCamerasTab(app, page);
  await getButton(page, "Driveway, Live").click();
  await getButton(page, "Save snapshot").click();
  await page.getByText("Snapshot saved").waitFor();
  await expectAccessibleAfterPresses(page, ["Saved snapshots", /^Driveway /, "Delete snapshot"]);
});
