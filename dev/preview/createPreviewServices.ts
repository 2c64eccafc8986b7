import { createBridgedControllerLink } from "@/dev/bridge/createBridgedControllerLink";
import { createFakeCameraServices } from "@/dev/cameras/fakeCameraServices";
import { createRelayFetch } from "@/dev/cameras/relayFetch";
import type { DevConfig } from "@/dev/DevConfig";
import { createFakeDeviceServices } from "@/dev/fakes/createFakeDeviceServices";
import type { Services } from "@/services/Services";
import { browserAuthenticator } from "./browserAuthenticator";
import { BrowserStorage } from "./BrowserStorage";

const LIST_SNAPSHOTS_BY_FAULT = {
  stall: () => new Promise<never>(() => {}),
  reject: () => Promise.reject(new Error("snapshotListFault=reject")),
};

export function createPreviewServices({ bridgeUrl, storageId, snapshotListFault }: DevConfig): Services {
  const cameraServices = createFakeCameraServices();
  if (snapshotListFault)
    cameraServices.snapshotStorage.listSnapshots = LIST_SNAPSHOTS_BY_FAULT[snapshotListFault];
  return {
    ...createFakeDeviceServices(),
    ...cameraServices,
    fetchCamera: createRelayFetch(bridgeUrl),
    createControllerLink: createBridgedControllerLink(bridgeUrl),
    authenticator: browserAuthenticator,
    keyValueStorage: new BrowserStorage(`${storageId}/data/`),
    secureStorage: new BrowserStorage(`${storageId}/secrets/`),
  };
}
