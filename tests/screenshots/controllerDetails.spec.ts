import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { openProperty } from "@/tests/browser/support/navigation";
import { test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

test("controller details", async ({ app, page }) => {
  const installation = new Installation(SMALL_FIXTURE, { firmwareVersion: "3.3", clockOffsetMs: -3_600_000 });
  await app.open({ profiles: [await app.serveController(installation)] });
  await openProperty(page);
  await page.getByText("Connected", { exact: true }).waitFor();
  await page.getByRole("button", { name: "Open menu" }).click();
  await page.getByRole("button", { name: "Controller details" }).click();
  await page.getByText("1 h behind this phone").waitFor();
  await captureScreen(page, "details-normal");

  installation.setTrouble("acPower", true);
  await page.getByText("No troubles").waitFor({ state: "detached" });
  await captureScreen(page, "details-trouble");

  installation.stop();
  await page.getByText("Unknown while offline").first().waitFor();
  await captureScreen(page, "details-offline");
});
