import { prepareScenes } from "@/dev/cameras/sampleCameraRouter";
import { openCamerasTab } from "@/tests/browser/support/cameras";
import { getButton, getField } from "@/tests/browser/support/locators";
import { openProperty, openTab } from "@/tests/browser/support/navigation";
import { expect, test } from "@/tests/browser/support/test";
import { captureScreen } from "./support/captureScreen";

test("camera grid, full-screen view and snapshots", async ({ app, page }) => {
  await openCamerasTab(app, page);
  await expect(getButton(page, "Driveway, Live")).toBeVisible();
  await expect(getButton(page, "Front Door, Live")).toBeVisible();
  await captureScreen(page, "cameras-live");

  await getButton(page, "Saved snapshots").click();
  await captureScreen(page, "snapshots-empty");
  await getButton(page, "Back").click();

  for (const name of [/^Back Yard,/, /^Front Door,/, /^Driveway,/]) {
    await getButton(page, name).click();
    await getButton(page, "Save snapshot").click();
    await expect(page.getByText("Snapshot saved")).toBeVisible();
    await getButton(page, "Back").click();
  }
  await getButton(page, /^Driveway,/).click();
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await captureScreen(page, "camera-view-landscape");
  await page.setViewportSize({ width, height });
  await getButton(page, "Save snapshot").click();
  await captureScreen(page, "camera-view-saved");

  await getButton(page, "Saved snapshots").click();
  await captureScreen(page, "snapshots-list");
  await getButton(page, /^Back Yard /).click();
  await captureScreen(page, "snapshot-view");
  await getButton(page, "Delete snapshot").click();
  await captureScreen(page, "snapshot-delete");
});

test("camera failures", async ({ app, page }) => {
  await openCamerasTab(app, page, ([driveway, frontDoor, backYard]) => [
    driveway,
    { ...frontDoor, name: "Garage", streamUrl: `${frontDoor.streamUrl}&fault=notFound` },
    { ...backYard, name: "Side Gate", password: "outdated" },
    {
      ...frontDoor,
      id: "z1",
      name: "Workshop behind the old greenhouse",
      streamUrl: `${frontDoor.streamUrl}&fault=stall`,
    },
    { ...backYard, id: "z2", name: "Shed", streamUrl: `${backYard.streamUrl}&fault=noResponse` },
  ]);
  await expect(page.getByText("Camera login failed")).toBeVisible();
  await expect(getButton(page, "Driveway, Live")).toBeVisible();
  await getButton(page, /^Workshop/).scrollIntoViewIfNeeded();
  await expect(page.getByText(/^\d s ago$/)).toBeVisible();
  await captureScreen(page, "cameras-failures");

  await getButton(page, "Edit login of Side Gate").click();
  await getButton(page, "Test").click();
  await expect(page.getByRole("alert")).toContainText("Camera login failed");
  await captureScreen(page, "camera-form-edit");
  await getButton(page, "Delete camera").click();
  await captureScreen(page, "camera-form-delete");
});

test("full-screen view of a silent camera", async ({ app, page }) => {
  await openCamerasTab(app, page, ([camera]) => [
    { ...camera, streamUrl: `${camera.streamUrl}&fault=noResponse` },
  ]);
  await getButton(page, /^Driveway,/).click();
  await captureScreen(page, "camera-view-connecting");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "camera-view-failure");
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await captureScreen(page, "camera-view-failure-landscape");
});

test("adding a camera", async ({ app, page }) => {
  const serverUrl = await openCamerasTab(app, page, () => []);
  await captureScreen(page, "cameras-empty");
  await getButton(page, "Add camera").click();
  await captureScreen(page, "camera-form-empty");

  await getField(page, "Stream URL").fill("rtsp://127.0.0.1/live");
  await getButton(page, "Save").click();
  await captureScreen(page, "camera-form-errors");

  await getField(page, "Name").fill("Front Door");
  await page.getByRole("radio", { name: "Choose a brand" }).click();
  await getButton(page, /^Brand,/).click();
  await captureScreen(page, "camera-form-brands");
  await page.getByRole("radio", { name: "Hikvision" }).click();
  await page.getByRole("radio", { name: "Live video" }).click();
  await getField(page, "Address").fill(`viewer:porch2468@${new URL(serverUrl).host}`);
  await captureScreen(page, "camera-form-brand");

  await getButton(page, "Test").click();
  await expect(page.getByText("The camera works")).toBeVisible();
  await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "camera-form-tested");
});

for (const [state, snapshotListFault, role, name] of [
  ["loading", "stall", "progressbar", "Loading snapshots"],
  ["error", "reject", "heading", "Couldn’t load the snapshots"],
] as const) {
  test(`snapshots: ${state}`, async ({ app, page }) => {
    const { seed } = await app.serveSamples();
    await app.open(seed, { snapshotListFault });
    await openProperty(page);
    await openTab(page, "Cameras");
    await getButton(page, "Saved snapshots").click();
    await page.getByRole(role, { name }).waitFor();
    await captureScreen(page, `snapshots-${state}`);
  });
}

test("cameras of an offline controller", async ({ app, page }) => {
  const [{ seed, installations }] = await Promise.all([app.serveSamples(), prepareScenes()]);
  await app.open(seed);
  await openProperty(page);
  await openTab(page, "Cameras");
  installations["Maple Street"].stop();
  await page.getByText("Offline · Maple Street").waitFor();
  await expect(getButton(page, "Driveway, Live")).toBeVisible();
  await captureScreen(page, "cameras-offline");
});
