import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { getPropertyRow } from "@/tests/browser/support/navigation";
import { expect, test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

test("first start and controller form", async ({ app, page }) => {
  const { port } = await app.serveController(new Installation(SMALL_FIXTURE, { firmwareVersion: "3.3" }));
  await app.open();
  await captureScreen(page, "controllers-empty");

  await page.getByRole("button", { name: "Add controller" }).click();
  await captureScreen(page, "controller-form-empty");

  const keyField = page.getByLabel("Encryption key", { exact: true });
  await page.getByLabel("Name").fill("Maple Street");
  await page.getByLabel("Address", { exact: true }).fill(`127.0.0.1:${port}`);
  await keyField.fill(DEFAULT_KEY_HEX.slice(2));
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByText("This one has 30.").waitFor();
  await captureScreen(page, "controller-form-error");

  await keyField.fill(DEFAULT_KEY_HEX);
  await page.getByRole("button", { name: "Test connection" }).click();
  await page.getByText("Connection works").waitFor();
  await captureScreen(page, "controller-form-tested");

  await keyField.fill("ff".repeat(16));
  await page.getByRole("button", { name: "Test connection" }).click();
  await page.getByText("Encryption key rejected").waitFor();
  await captureScreen(page, "controller-form-test-failed");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "controller-form-discard");
});

test("overview", async ({ app, page }) => {
  const { seed, installations } = await app.serveSamples();
  installations["Harbor Office"].setTrouble("batteryLow", true);
  installations["Pine Studio"].configure({ isSilent: true });
  await page.clock.install();
  await app.open(seed);
  await expect(getPropertyRow(page, "Maple Street")).toHaveAccessibleName(/Just now/);
  await captureScreen(page, "controllers-checking");

  installations["Pine Studio"].configure({ isSilent: false });
  await page.reload();
  await expect(page.getByRole("button", { name: /^Options for/ }).first()).toHaveAccessibleName(/Lake Cabin/);
  await captureScreen(page, "controllers-overview");

  await page.clock.fastForward("10:00");
  await expect(getPropertyRow(page, "Maple Street")).toHaveAccessibleName(/Was:/);
  await captureScreen(page, "controllers-outdated");

  await page.getByRole("button", { name: "Options for Lake Cabin" }).click();
  await captureScreen(page, "controllers-options");
  await page.getByRole("button", { name: "Delete" }).click();
  await captureScreen(page, "controllers-delete");
});

test("120 controllers", async ({ app, page }) => {
  const profile = await app.serveController(new Installation(SMALL_FIXTURE));
  const profiles = Array.from({ length: 120 }, (_, index) => ({
    ...profile,
    id: `property-${index}`,
    name: `Riverside Court Apartments, Building ${index + 1}`,
    homeAddress: { host: "127.0.0.1", port: profile.port },
    lastConnectedAt: index < 4 ? new Date().toISOString() : null,
  }));
  await app.open({ profiles });
  await page.getByText("120 properties").waitFor();
  await captureScreen(page, "controllers-large");

  await page.getByRole("searchbox").fill("lodge");
  await captureScreen(page, "controllers-no-match");

  await page.getByRole("searchbox").fill("building 120");
  await page.getByRole("button", { name: /^Options for.* 120$/ }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await captureScreen(page, "controller-form-shared-key");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Open menu" }).click();
  await captureScreen(page, "drawer-large");
});

for (const [state, options, overrides, expectedText] of [
  ["connecting", { isSilent: true }, {}, "Connecting to your controller"],
  ["key-rejected", {}, { keyHex: "ff".repeat(16) }, "Encryption key rejected"],
  ["firmware", { firmwareVersion: "3.1" }, {}, "Controller firmware 3.2 or later required"],
  ["unreachable", { isSilent: true }, {}, "Controller unreachable"],
  ["missing-key", {}, { keyHex: null }, "Enter the key again"],
] as const) {
  test(`property ${state}`, async ({ app, page }) => {
    const profile = await app.serveController(new Installation(SMALL_FIXTURE, options), overrides);
    await app.open({ profiles: [profile] });
    await getPropertyRow(page).click();
    await page.getByRole("heading", { name: expectedText }).waitFor();
    await captureScreen(page, `property-${state}`);
  });
}
