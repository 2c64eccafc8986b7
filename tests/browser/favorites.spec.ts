import type { Page, WebSocket } from "@playwright/test";
import { range } from "es-toolkit/math";
import { CAMERA_RELAY_PATH } from "@/dev/cameras/relayFetch";
import { prepareScenes } from "@/dev/cameras/sampleCameraRouter";
import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { expectAccessible } from "./support/expectAccessible";
import { openProperty } from "./support/navigation";
import type { PreviewApp } from "./support/PreviewApp";
import { expect, test } from "./support/test";
import { waitForAnimations } from "./support/waitForAnimations";

async function openEditor(app: PreviewApp, page: Page) {
  const favorites = [1, 4, 6].map((number) => ({ objectType: "unit" as const, number }));
  await app.open({ profiles: [await app.serveController(new Installation(SMALL_FIXTURE), { favorites })] });
  await openProperty(page);
  await page.getByRole("button", { name: "Edit favorites" }).click();
  await waitForAnimations(page);
}

function getRow(page: Page, name: string) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

async function dragFirstRowToEnd(page: Page) {
  const handle = page.getByTestId("drag-handle").first();
  await handle.hover();
  const { x, y, width } = (await handle.boundingBox())!;
  await page.mouse.down();
  // The grid enlarges the row once it has taken over the gesture.
  const rowWidth = (await getRow(page, "Garage").boundingBox())!.width;
  await expect
    .poll(async () => (await getRow(page, "Kitchen").boundingBox())!.width)
    .toBeGreaterThan(rowWidth);
  await page.mouse.move(x + width / 2, y + 220, { steps: 20 });
  await expect.poll(() => isAbove(page, "Water Heater", "Kitchen")).toBe(true);
  await page.mouse.up();
}

async function isAbove(page: Page, firstName: string, secondName: string) {
  return (await getRow(page, firstName).boundingBox())!.y < (await getRow(page, secondName).boundingBox())!.y;
}

test("dragging a favorite changes the Dashboard's order", async ({ app, page }) => {
  await openEditor(app, page);
  await expectAccessible(page);

  await dragFirstRowToEnd(page);
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(page.getByRole("switch")).toContainText(["Garage", "Water Heater", "Kitchen"]);
});

test("a dragged row returns when its order cannot be saved", async ({ app, page }) => {
  await openEditor(app, page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("The storage is full");
    };
  });

  await dragFirstRowToEnd(page);

  await expect(page.getByText("Couldn’t save your favorites. Try again.")).toBeVisible();
  await expect.poll(() => isAbove(page, "Kitchen", "Garage")).toBe(true);
});

test("a favorite is pinned from the search results", async ({ app, page }) => {
  await openEditor(app, page);

  await page.getByRole("radio", { name: "Add favorites" }).click();
  await page.getByRole("searchbox").fill("gate");
  await page.getByRole("checkbox", { name: "Side Gate, Door" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(page.getByRole("button", { name: "Side Gate, Locked" })).toBeVisible();
});

test("a camera streams only while it is on screen", async ({ app, page }) => {
  const [{ seed }] = await Promise.all([app.serveSamples(), prepareScenes()]);
  const [profile] = seed.profiles;
  const lights = range(1, 11).map((number) => ({ objectType: "unit" as const, number }));
  const favorites = [...lights, { objectType: "camera" as const, cameraId: seed.cameras![0].id }];
  const sockets: WebSocket[] = [];
  page.on("websocket", (socket) => sockets.push(socket));
  const countOpenStreams = () =>
    sockets.filter((socket) => socket.url().endsWith(CAMERA_RELAY_PATH) && !socket.isClosed()).length;
  await app.open({ ...seed, profiles: [{ ...profile, favorites }] });
  await openProperty(page);
  await page.getByText("Connected", { exact: true }).waitFor();

  await page.getByRole("button", { name: /^Driveway,/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("button", { name: "Driveway, Live" })).toBeVisible();
  await expect.poll(countOpenStreams).toBe(1);

  await page.getByRole("button", { name: "Disarm" }).scrollIntoViewIfNeeded();
  await expect.poll(countOpenStreams).toBe(0);
});
