import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type VerifyClientCallbackSync, type WebSocket, WebSocketServer } from "ws";
import { relayCameraRequest } from "@/dev/cameras/cameraRelay";
import { CAMERA_RELAY_PATH } from "@/dev/cameras/relayFetch";
import { connectNodeSocket } from "@/dev/node/nodeSocket";
import type { ControllerAddress } from "@/lib/domain/profile/profile";
import type { SocketFactory } from "@/lib/omnilink/transport";
import { getLoopbackHost, LOOPBACK_HOST } from "./loopbackHost";

const CLOSE_CODE_NORMAL = 1000;
const CLOSE_CODE_POLICY_VIOLATION = 1008;

interface BridgeOptions {
  /** 0 selects a free port. */
  port: number;
  /** The origins of the pages that may connect, such as "http://localhost:8081". */
  allowedOrigins: string[];
  connectSocket?: SocketFactory;
}

export interface BridgeServer {
  url: string;
  close(): Promise<void>;
}

/** Null unless the query names a loopback address and a valid port. */
function parseLoopbackTarget(requestPath: string): ControllerAddress | null {
  const query = new URLSearchParams(requestPath.split("?")[1]);
  const host = getLoopbackHost(query.get("host") ?? "");
  const port = Number(query.get("port"));
  return host !== null && Number.isInteger(port) && port >= 1 && port <= 65535 ? { host, port } : null;
}

function relayConnection(
  webSocket: WebSocket,
  target: ControllerAddress,
  connectSocket: SocketFactory,
): void {
  const socket = connectSocket(target, {
    onConnect: () => {
      webSocket.on("message", (bytes: Buffer) => socket.write(bytes));
      webSocket.send("connected");
    },
    onData: (chunk) => webSocket.send(chunk),
    onClose: (errorText) => {
      webSocket.removeAllListeners("message");
      webSocket.close(CLOSE_CODE_NORMAL, errorText ?? "");
    },
  });
  webSocket.on("close", () => socket.close());
}

/**
 * Gives a browser page TCP connections to loopback addresses. The page opens `?host=…&port=…`; one text
 * message reports that the connection is established, and binary messages carry its bytes. CAMERA_RELAY_PATH
 * relays an HTTP request instead.
 */
export async function startBridgeServer(options: BridgeOptions): Promise<BridgeServer> {
  const { port, allowedOrigins, connectSocket = connectNodeSocket } = options;
  const verifyClient: VerifyClientCallbackSync = ({ origin }) => allowedOrigins.includes(origin);
  const server = new WebSocketServer({ host: LOOPBACK_HOST, port, verifyClient });
  server.on("connection", (webSocket, request) => {
    webSocket.on("error", () => webSocket.terminate());
    if (request.url === CAMERA_RELAY_PATH) return relayCameraRequest(webSocket);
    const target = parseLoopbackTarget(request.url ?? "");
    if (target === null) webSocket.close(CLOSE_CODE_POLICY_VIOLATION, "The target is not a loopback address");
    else relayConnection(webSocket, target, connectSocket);
  });
  await once(server, "listening");

  return {
    url: `ws://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.clients.forEach((webSocket) => webSocket.terminate());
      server.close();
      await once(server, "close");
    },
  };
}
