import type { ControllerLinkFactory } from "@/lib/controller/ControllerLink";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import type { SocketFactory } from "@/lib/omnilink/transport";
import { createNobleCipher } from "./nobleCipher";

function createWebSocketFactory(bridgeUrl: string): SocketFactory {
  return ({ host, port }, listener) => {
    const webSocket = new WebSocket(`${bridgeUrl}/?${new URLSearchParams({ host, port: String(port) })}`);
    webSocket.binaryType = "arraybuffer";
    webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data === "string") listener.onConnect();
      else listener.onData(new Uint8Array(data));
    };
    webSocket.onclose = ({ reason }) => listener.onClose(reason || null);

    // Chromium logs a message for a write to a closing socket and for closing a connecting one.
    return {
      write: (bytes) => {
        if (webSocket.readyState === WebSocket.OPEN) webSocket.send(new Uint8Array(bytes));
      },
      close: () => {
        webSocket.onmessage = null;
        webSocket.onclose = null;
        if (webSocket.readyState === WebSocket.CONNECTING) webSocket.onopen = () => webSocket.close();
        else webSocket.close();
      },
    };
  };
}

/** The production Omni-Link II client for a browser, whose TCP connections go through `startBridgeServer`. */
export function createBridgedControllerLink(bridgeUrl: string): ControllerLinkFactory {
  return createOmniLinkFactory({
    connectSocket: createWebSocketFactory(bridgeUrl),
    createCipher: createNobleCipher,
  });
}
