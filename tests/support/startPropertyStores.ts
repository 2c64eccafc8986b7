import { createProperties } from "./createProperties";
import { createSeededServices, startStores } from "./startStores";

/** The app's stores over simulated properties, without any screen. */
export async function startPropertyStores(properties: Parameters<typeof createProperties>[0]) {
  const { profiles, installations, createControllerLink } = createProperties(properties);
  const stores = await startStores({ ...(await createSeededServices({ profiles })), createControllerLink });
  return { ...stores, installations, createControllerLink };
}
