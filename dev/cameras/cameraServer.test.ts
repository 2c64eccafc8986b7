import { once } from "node:events";
import { WebSocket } from "ws";
import { startBridgeServer } from "@/dev/bridge/bridgeServer";
import { CameraFeedRegistry } from "@/lib/camera/CameraFeedRegistry";
import { type CameraTestResult, testCameraFeed } from "@/lib/camera/testCameraFeed";
import { createCamera, DIGEST_LOGIN, TEST_SOURCE } from "@/tests/support/cameraFeeds";
import { startCameraServer } from "./cameraServer";
import { nodeCameraTransport } from "./nodeCameraTransport";
import { CAMERA_RELAY_PATH } from "./relayFetch";

test.each(["mjpeg", "snapshot"] as const)("a feed reads a Digest %s camera over HTTP", async (mode) => {
  const server = await startCameraServer(createCamera({ mode, login: DIGEST_LOGIN }));
  const feed = new CameraFeedRegistry(nodeCameraTransport).getFeed({
    ...TEST_SOURCE,
    streamUrl: `${server.url}/a?b=1`,
  });

  const result = await new Promise<CameraTestResult>((resolve) => testCameraFeed(feed, resolve));
  feed.closeIfUnwatched();
  await Promise.all([feed.closing, server.close()]);

  expect(result).toMatchObject({ mode });
});

test("the relay refuses a host that is not a loopback address, without a request", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("unexpected request"));
  const origin = "http://localhost:1";
  const bridge = await startBridgeServer({ port: 0, allowedOrigins: [origin] });
  const webSocket = new WebSocket(bridge.url + CAMERA_RELAY_PATH, { origin });
  await once(webSocket, "open");

  webSocket.send(JSON.stringify({ url: "http://camera.invalid/", headers: {} }));
  const [, reason] = await once(webSocket, "close");
  await bridge.close();

  expect(String(reason)).toContain("not a loopback address");
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});
