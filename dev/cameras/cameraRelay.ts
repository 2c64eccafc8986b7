import { once } from "node:events";
import { promisify } from "node:util";
import type { WebSocket } from "ws";
import { getLoopbackHost } from "@/dev/bridge/loopbackHost";
import type { RelayRequest, RelayResponseHead } from "./relayFetch";

async function forwardRequest(webSocket: WebSocket, signal: AbortSignal): Promise<void> {
  const [message] = await once(webSocket, "message", { signal });
  const request = JSON.parse(String(message)) as RelayRequest;
  const url = new URL(request.url);
  const host = getLoopbackHost(url.hostname);
  if (host === null) throw new Error("The target is not a loopback address");
  url.hostname = host;

  const response = await fetch(url, { headers: request.headers, redirect: "manual", signal });
  const head: RelayResponseHead = { status: response.status, headers: [...response.headers] };
  const send = promisify<string | Uint8Array>(webSocket.send.bind(webSocket));
  await send(JSON.stringify(head));
  for await (const chunk of response.body ?? []) await send(chunk);
}

/** Makes one HTTP request to a loopback address for a page's `createRelayFetch`. */
export function relayCameraRequest(webSocket: WebSocket): void {
  const controller = new AbortController();
  webSocket.on("close", () => controller.abort());
  forwardRequest(webSocket, controller.signal).then(
    () => webSocket.close(1000),
    // A close reason holds at most 123 bytes.
    (error: Error) => webSocket.close(1011, String(error.cause ?? error).slice(0, 80)),
  );
}
