import type { Page } from "@playwright/test";
import { prepareScenes } from "@/dev/cameras/sampleCameraRouter";
import type { Camera } from "@/lib/domain/camera";
import { getButton } from "./locators";
import type { PreviewApp } from "./PreviewApp";

/** Opens the Cameras tab of Maple Street, with the sample cameras that `selectCameras` returns. */
export async function openCamerasTab(
  app: PreviewApp,
  page: Page,
  selectCameras = (cameras: Camera[]) => cameras,
) {
  const [{ seed, cameraServerUrl }] = await Promise.all([app.serveSamples(), prepareScenes()]);
  await app.open({ ...seed, cameras: selectCameras(seed.cameras!) });
  await getButton(page, /^Maple Street,/).click();
  await page.getByRole("tab", { name: "Cameras" }).click();
  await page
    .getByText(/^Maple Street · loading/)
    .last()
    .waitFor({ state: "hidden" });
  return cameraServerUrl;
}
