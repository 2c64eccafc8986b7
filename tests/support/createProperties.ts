import type { ProfileSeed } from "@/dev/fakes/seedStorage";
import {
  createFakeLinkFactory,
  Installation,
  SMALL_FIXTURE,
  type InstallationOptions,
} from "@/dev/simulator";

type PropertyOptions = Partial<InstallationOptions> & { name?: string; profile?: Partial<ProfileSeed> };

/** Simulated properties with distinct keys, whose profiles have connected before. */
export function createProperties(properties: PropertyOptions[]) {
  const installationsByAddress: Record<string, Installation> = {};
  const profiles = properties.map(({ name, profile, ...options }, index): ProfileSeed => {
    const port = 5000 + index;
    const keyHex = String(index).padStart(32, "a");
    installationsByAddress[`127.0.0.1:${port}`] = new Installation(SMALL_FIXTURE, { keyHex, ...options });
    return {
      id: `property-${index}`,
      name: name ?? `Property ${index}`,
      host: "127.0.0.1",
      port,
      keyHex,
      lastState: "ok",
      lastConnectedAt: new Date(Date.now() - 2 * 86_400_000).toISOString(),
      ...profile,
    };
  });
  return {
    profiles,
    installations: Object.values(installationsByAddress),
    installationsByAddress,
    createControllerLink: jest.fn(createFakeLinkFactory(installationsByAddress)),
  };
}

export function countLogins(installation: Installation) {
  return installation.requests.filter(({ type }) => type === "openSession").length;
}
