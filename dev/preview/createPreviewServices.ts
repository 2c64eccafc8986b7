import type { Services } from "@/services/Services";
import { createFakeCameraServices } from "../cameras/fakeCameraServices";
import type { DevConfig } from "../DevConfig";
import { createFakeDeviceServices } from "../fakes/createFakeDeviceServices";
import { createFakeLinkFactory } from "../simulator";
import { BrowserStorage } from "./BrowserStorage";

export function createPreviewServices({ storageId }: DevConfig): Services {
  return {
    ...createFakeDeviceServices(),
    ...createFakeCameraServices(),
    createControllerLink: createFakeLinkFactory({}),
    keyValueStorage: new BrowserStorage(`${storageId}/data/`),
    secureStorage: new BrowserStorage(`${storageId}/secrets/`),
  };
}
