import type { Page } from "@playwright/test";
import { startBridgeServer } from "@/dev/bridge/bridgeServer";
import type { DevConfig } from "@/dev/DevConfig";
import type { ProfileSeed, StorageSeed } from "@/dev/fakes/seedStorage";
import { startSampleServers } from "@/dev/sampleServers";
import type { Installation } from "@/dev/simulator";
import { startSimulatorServer } from "@/dev/simulator/omnilink/tcpServer";

/** The app in one page, and the servers that one test starts for it on free loopback ports. */
export class PreviewApp {
  private readonly servers: { close(): Promise<void> }[] = [];

  constructor(private readonly page: Page) {}

  /** Closes `server` at the end of the test. */
  addServer<Server extends { close(): Promise<void> }>(server: Server): Server {
    this.servers.push(server);
    return server;
  }

  /** Serves `installation` over TCP and returns a profile that points at it. */
  async serveController(
    installation: Installation,
    overrides: Partial<ProfileSeed> = {},
  ): Promise<ProfileSeed> {
    const { host, port } = this.addServer(await startSimulatorServer(installation));
    const { keyHex } = installation.state.options;
    return { id: `controller-${port}`, name: "Maple Street", host, port, keyHex, ...overrides };
  }

  /** Serves the properties of `npm run dev`. Pass the result's `seed` to `open`. */
  async serveSamples() {
    return this.addServer(await startSampleServers("127.0.0.1", 0));
  }

  /** Starts the app on `seed`, or as a fresh install. Stored data survives `page.reload()`. */
  async open(seed: StorageSeed = {}, overrides: Partial<DevConfig> = {}) {
    const previewUrl = process.env.PREVIEW_URL!;
    const bridge = this.addServer(
      await startBridgeServer({ port: 0, allowedOrigins: [new URL(previewUrl).origin] }),
    );
    await this.page.addInitScript((config) => void (globalThis.injectedDevConfig = config), {
      bridgeUrl: bridge.url,
      storageId: "test",
      seed,
      fontScale: process.env.TEXT_SCALE ? Number(process.env.TEXT_SCALE) : undefined,
      ...overrides,
    });
    await this.page.goto(previewUrl);
    await this.page.getByRole("button").first().waitFor();
  }

  async closeServers() {
    await Promise.all(this.servers.map((server) => server.close()));
  }
}
