import type { Page } from "@playwright/test";
import { CAMERA_LOGIN } from "@/dev/cameras/sampleCameras";
import { openCamerasTab } from "./support/cameras";
import { expectAccessible } from "./support/expectAccessible";
import { getButton, getField } from "./support/locators";
import type { PreviewApp } from "./support/PreviewApp";
import { expect, test } from "./support/test";

test("adds a Digest camera, watches it and saves a snapshot", async ({ app, page }) => {
  const serverUrl = await openCamerasTab(app, page, () => []);
  await getButton(page, "Add camera").click();
  await getField(page, "Name").fill("Porch");
  await getField(page, "Stream URL").fill(
    `${serverUrl}/porch/video.mjpg?auth=digestSha256&fault=singleStream`,
  );
  await getField(page, "Username").fill(CAMERA_LOGIN.username);
  await getField(page, "Password").fill(CAMERA_LOGIN.password);
  await getButton(page, "Test").click();
  await expect(page.getByText("It sends live video")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Save").click();
  await expect(getButton(page, "Porch, Live")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Porch,/).click();
  const picture = page.locator("img:visible").last();
  await expect(picture).toHaveJSProperty("naturalWidth", 960);
  const firstSource = await picture.getAttribute("src");
  await expect.poll(async () => (await picture.getAttribute("src")) !== firstSource).toBe(true);
  await expectAccessible(page);

  await getButton(page, "Save snapshot").click();
  await expect(page.getByText("Snapshot saved")).toBeVisible();
  await getButton(page, "Saved snapshots").click();
  await getButton(page, /^Porch /).click();
  await expect(page.getByRole("img", { name: "Snapshot of Porch" })).toHaveJSProperty("naturalWidth", 960);
  await expectAccessible(page);
});

test("adds a camera by its brand and address", async ({ app, page }) => {
  const serverUrl = await openCamerasTab(app, page, () => []);
  await getButton(page, "Add camera").click();
  await getField(page, "Name").fill("Gate");
  await page.getByRole("radio", { name: "Choose a brand" }).click();
  await getButton(page, /^Brand,/).click();
  await page.getByRole("radio", { name: "Reolink" }).click();
  await getField(page, "Address").fill(new URL(serverUrl).host);
  await getField(page, "Username").fill(CAMERA_LOGIN.username);
  await getField(page, "Password").fill(CAMERA_LOGIN.password);
  await getButton(page, "Save").click();

  await expect(getButton(page, "Gate, Just now")).toBeVisible();
});

async function openLiveView(app: PreviewApp, page: Page) {
  await openCamerasTab(app, page, (cameras) => cameras.slice(0, 1));
  await getButton(page, /^Driveway,/).click();
  await expect(getButton(page, "Save snapshot")).toBeEnabled();
}

function getZoomScale(page: Page) {
  return page
    .getByTestId("camera-picture")
    .last()
    .evaluate((picture) => picture.getBoundingClientRect().width / innerWidth);
}

test("a pinch zooms the full-screen picture", async ({ app, page }) => {
  await openLiveView(app, page);

  const session = await page.context().newCDPSession(page);
  const spreadFingers = (type: "touchStart" | "touchMove", distance: number) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 160 + side * distance, y: 300 })),
    });
  await spreadFingers("touchStart", 20);
  for (let distance = 30; distance <= 150; distance += 10) await spreadFingers("touchMove", distance);

  await expect.poll(() => getZoomScale(page)).toBeGreaterThan(2);
});

test("a double tap zooms the full-screen picture", async ({ app, page }) => {
  await openLiveView(app, page);

  await page.mouse.dblclick(160, 300);

  await expect.poll(() => getZoomScale(page)).toBeCloseTo(2.5);
});

test("scrolling connects the tiles that come into view", async ({ app, page }) => {
  await openCamerasTab(app, page, ([, , snapshotCamera]) =>
    Array.from({ length: 21 }, (_, index) => ({
      ...snapshotCamera,
      id: `camera-${String(index).padStart(2, "0")}`,
      name: `Camera ${index}`,
      streamUrl: `${snapshotCamera.streamUrl}&index=${index}`,
    })),
  );
  await expect(getButton(page, "Camera 0, Just now")).toBeVisible();
  await expect(getButton(page, "Camera 18, Connecting")).toBeAttached();

  await getButton(page, /^Camera 18,/).scrollIntoViewIfNeeded();

  await expect(getButton(page, "Camera 18, Just now")).toBeVisible();
  await expect(getButton(page, "Camera 0, Paused")).toBeAttached();
});
