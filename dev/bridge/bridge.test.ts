import { once } from "node:events";
import { WebSocket } from "ws";
import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { startSimulatorServer } from "@/dev/simulator/omnilink/tcpServer";
import { startBridgeServer } from "./bridgeServer";
import { createBridgedControllerLink } from "./createBridgedControllerLink";

const PAGE_ORIGIN = "http://localhost:8081";

describe("guards", () => {
  const connectSocket = jest.fn(() => ({ write() {}, close() {} }));
  let bridge;

  beforeEach(async () => {
    connectSocket.mockClear();
    bridge = await startBridgeServer({ port: 0, allowedOrigins: [PAGE_ORIGIN], connectSocket });
  });
  afterEach(() => bridge.close());

  test.each([
    ["another origin", "http://localhost:8082"],
    ["no origin", undefined],
  ])("rejects a page with %s", async (_, origin) => {
    const [error] = await once(new WebSocket(`${bridge.url}/?host=127.0.0.1&port=4369`, { origin }), "error");

    expect(error.message).toContain("401");
    expect(connectSocket).not.toHaveBeenCalled();
  });

  test.each([
    "host=192.0.2.1&port=4369",
    "host=127.0.0.1.example.com&port=4369",
    "host=0.0.0.0&port=4369",
    "port=4369",
    "host=127.0.0.1&port=0",
    "host=127.0.0.1&port=65536",
  ])("does not connect to %s", async (query) => {
    const [closeCode] = await once(
      new WebSocket(`${bridge.url}/?${query}`, { origin: PAGE_ORIGIN }),
      "close",
    );

    expect(closeCode).toBe(1008);
    expect(connectSocket).not.toHaveBeenCalled();
  });

  test("connects to localhost without resolving the name", async () => {
    await once(new WebSocket(`${bridge.url}/?host=localhost&port=4369`, { origin: PAGE_ORIGIN }), "open");

    expect(connectSocket).toHaveBeenCalledWith({ host: "127.0.0.1", port: 4369 }, expect.anything());
  });
});

describe("production client through the bridge", () => {
  const originalWebSocket = globalThis.WebSocket;
  let installation, server, bridge, link, disconnection;

  beforeEach(async () => {
    // A browser adds the page's origin by itself.
    globalThis.WebSocket = class extends WebSocket {
      constructor(url) {
        super(url, { origin: PAGE_ORIGIN });
      }
    };
    installation = new Installation(SMALL_FIXTURE);
    server = await startSimulatorServer(installation);
    bridge = await startBridgeServer({ port: 0, allowedOrigins: [PAGE_ORIGIN] });
    disconnection = new Promise((onDisconnect) => {
      const listener = { onStatus() {}, onTroublesChanged() {}, onDisconnect };
      const { host, port } = server;
      link = createBridgedControllerLink(bridge.url)({ host, port, keyHex: DEFAULT_KEY_HEX, listener });
    });
  });

  afterEach(async () => {
    link.close();
    installation.dispose();
    await Promise.all([bridge.close(), server.close()]);
    globalThis.WebSocket = originalWebSocket;
  });

  test("logs in and reads an object", async () => {
    await link.login();

    expect(await link.requestProperties("zone", 3)).toMatchObject({ name: "Kitchen Window" });
  });

  test("reports a controller that refuses the connection as unreachable", async () => {
    installation.stop();

    await expect(link.login()).rejects.toMatchObject({ code: "unreachable" });
  });

  test("reports a connection that the controller closes as lost", async () => {
    await link.login();

    installation.dropSessions();

    expect(await disconnection).toMatchObject({ code: "connectionLost" });
  });
});
