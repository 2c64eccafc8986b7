import { openSettings } from "@/tests/browser/support/navigation";
import { expect, test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

test("settings and setup help", async ({ app, page }) => {
  await app.open();
  await openSettings(page);
  await captureScreen(page, "settings-default");

  await page.getByRole("button", { name: "Setup help" }).click();
  await captureScreen(page, "setup-help-start");
  await page.getByText("Firmware 3.2 or later").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "setup-help-end");
});

test("lock", async ({ app, page }) => {
  await app.open({ settings: { appLock: true } });
  await expect(page.getByRole("button", { name: "Unlock" })).toBeEnabled();
  await captureScreen(page, "lock-locked");
});

test("unreadable data", async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    localStorage.setItem("test/data/profile.damaged", "{");
    localStorage.setItem("test/data/profile.newer", '{"version":2}');
  });
  await page.reload();
  await page.getByText("Some saved data didn’t open").waitFor();
  await captureScreen(page, "controllers-unreadable");

  await page.getByRole("button", { name: "Remove damaged data" }).click();
  await captureScreen(page, "controllers-remove-damaged");
});

test("recovery", async ({ app, page }) => {
  await app.open();
  // Makes the render of the temperature options throw, and silences React's log of that error.
  await page.evaluate(() => {
    const map = Array.prototype.map;
    console.error = () => {};
    // eslint-disable-next-line no-extend-native -- The app has no hook for injecting a render error.
    Array.prototype.map = function (...args) {
      if (this[0]?.label === "°F") throw new TypeError("Injected render error");
      return map.apply(this, args);
    };
  });
  await openSettings(page);
  await page.getByText("Something went wrong").waitFor();
  await captureScreen(page, "recovery-error");
});
