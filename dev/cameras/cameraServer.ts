import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { pipeline } from "node:stream/promises";
import type { RequestHandler } from "./SimulatedCamera";

interface CameraServerOptions {
  handleRequest: RequestHandler;
  host?: string;
  /** 0 selects a free port. */
  port?: number;
}

export interface CameraServer {
  url: string;
  close(): Promise<void>;
}

async function serveRequest(
  handleRequest: RequestHandler,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const controller = new AbortController();
  response.on("close", () => controller.abort());
  const { status, headers, chunks } = await handleRequest({
    url: new URL(request.url ?? "/", "http://localhost"),
    authorization: request.headers.authorization,
    signal: controller.signal,
  });
  response.writeHead(status, headers).flushHeaders();
  await pipeline(chunks, response);
}

export async function startCameraServer(options: CameraServerOptions): Promise<CameraServer> {
  const { handleRequest, host = "127.0.0.1", port = 0 } = options;
  const server = createServer((request, response) => {
    // Rejects whenever a client closes a stream.
    serveRequest(handleRequest, request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, host), "listening");

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
