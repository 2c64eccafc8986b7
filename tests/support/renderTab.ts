import { createNodeCipher } from "@/dev/node/nodeCipher";
import { Installation, MemoryNetwork, SMALL_FIXTURE } from "@/dev/simulator";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import { openProperty, openTab } from "./navigation";
import { renderApp, TEST_PROFILE } from "./renderApp";

function createProductionLinkFactory(installation) {
  const network = new MemoryNetwork({ [`${TEST_PROFILE.host}:${TEST_PROFILE.port}`]: installation });
  return createOmniLinkFactory({ connectSocket: network.connectSocket, createCipher: createNodeCipher });
}

/** Renders the app and opens `tab`. `objects` replaces those object types of `fixture`. Needs fake timers. */
export async function renderTab(
  tab,
  {
    fixture = SMALL_FIXTURE,
    objects = {},
    options = {},
    profile = {},
    settings = {},
    usesProductionLink = false,
    dashboardTimeMs = 1_000,
  } = {},
) {
  const installation = new Installation({ ...fixture, objects: { ...fixture.objects, ...objects } }, options);
  const app = await renderApp({
    installation,
    profiles: [{ ...TEST_PROFILE, ...profile }],
    settings,
    services: usesProductionLink ? { createControllerLink: createProductionLinkFactory(installation) } : {},
  });
  await openProperty(app.user, TEST_PROFILE.name, dashboardTimeMs);
  await openTab(app.user, tab);
  return { ...app, installation };
}
