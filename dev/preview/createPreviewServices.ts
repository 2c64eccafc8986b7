import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import type { Services } from "@/services/Services";
import { createNobleCipher } from "../bridge/nobleCipher";
import { createFakeCameraServices } from "../cameras/fakeCameraServices";
import type { DevConfig } from "../DevConfig";
import { createFakeDeviceServices } from "../fakes/createFakeDeviceServices";
import { BrowserStorage } from "./BrowserStorage";
import { createBridgeSocketFactory } from "./createBridgeSocketFactory";

export function createPreviewServices({ bridgeUrl, storageId }: DevConfig): Services {
  return {
    ...createFakeDeviceServices(),
    ...createFakeCameraServices(),
    createControllerLink: createOmniLinkFactory({
      connectSocket: createBridgeSocketFactory(bridgeUrl),
      createCipher: createNobleCipher,
    }),
    keyValueStorage: new BrowserStorage(`${storageId}/data/`),
    secureStorage: new BrowserStorage(`${storageId}/secrets/`),
  };
}
