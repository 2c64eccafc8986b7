import type { Services } from "@/services/Services";
import { createBridgedControllerLink } from "../bridge/createBridgedControllerLink";
import { createFakeCameraServices } from "../cameras/fakeCameraServices";
import { createRelayFetch } from "../cameras/relayFetch";
import type { DevConfig } from "../DevConfig";
import { createFakeDeviceServices } from "../fakes/createFakeDeviceServices";
import { browserAuthenticator } from "./browserAuthenticator";
import { BrowserStorage } from "./BrowserStorage";

export function createPreviewServices({ bridgeUrl, storageId }: DevConfig): Services {
  return {
    ...createFakeDeviceServices(),
    ...createFakeCameraServices(),
    fetchCamera: createRelayFetch(bridgeUrl),
    createControllerLink: createBridgedControllerLink(bridgeUrl),
    authenticator: browserAuthenticator,
    keyValueStorage: new BrowserStorage(`${storageId}/data/`),
    secureStorage: new BrowserStorage(`${storageId}/secrets/`),
  };
}
