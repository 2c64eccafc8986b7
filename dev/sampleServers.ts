import { subDays } from "date-fns/subDays";
import { kebabCase } from "es-toolkit/string";
import { startCameraServer } from "./cameras/cameraServer";
import { createSampleCameraRouter } from "./cameras/sampleCameraRouter";
import { createSampleCameras } from "./cameras/sampleCameras";
import type { ProfileSeed, StorageSeed } from "./fakes/seedStorage";
import { createSampleInstallation, SAMPLE_PROPERTIES } from "./sampleProperties";
import { Installation, SMALL_FIXTURE } from "./simulator";
import { startSimulatorServer } from "./simulator/omnilink/tcpServer";

export interface SampleServers {
  /** The stored data that points the app at these servers. */
  seed: StorageSeed & { profiles: ProfileSeed[] };
  /** Keyed by property name. */
  installations: Record<string, Installation>;
  cameraServerUrl: string;
  close(): Promise<void>;
}

/** Serves the sample properties on `host`. A `firstPort` of 0 selects free ports. */
export async function startSampleServers(host: string, firstPort: number): Promise<SampleServers> {
  const servers: { close(): Promise<void> }[] = [];
  const installations: Record<string, Installation> = {};
  const profiles: ProfileSeed[] = [];

  for (const property of SAMPLE_PROPERTIES) {
    const { name, keyHex, portOffset, favorites = [] } = property;
    const installation = createSampleInstallation(property);
    const server = await startSimulatorServer(installation ?? new Installation(SMALL_FIXTURE), {
      host,
      port: firstPort === 0 ? 0 : firstPort + portOffset,
    });
    profiles.push({
      id: kebabCase(name),
      name,
      host,
      port: server.port,
      keyHex,
      favorites,
      // The overview checks only the controllers that have connected before.
      lastConnectedAt: subDays(Date.now(), 2).toISOString(),
      lastState: installation === null ? "failed" : "ok",
    });
    if (installation === null) {
      // The unreachable property keeps a port that is known to be free.
      await server.close();
    } else {
      installations[name] = installation;
      servers.push(server);
    }
  }

  const cameraServer = await startCameraServer({
    handleRequest: createSampleCameraRouter(),
    host,
    port: firstPort === 0 ? 0 : firstPort + SAMPLE_PROPERTIES.length,
  });
  servers.push(cameraServer);

  return {
    seed: {
      profiles,
      cameras: profiles.flatMap((profile) => createSampleCameras(profile, cameraServer.url)),
    },
    cameraServerUrl: cameraServer.url,
    installations,
    close: async () => void (await Promise.all(servers.map((server) => server.close()))),
  };
}
