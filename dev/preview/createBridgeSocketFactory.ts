import type { SocketFactory } from "@/lib/omnilink/transport";

/** Opens TCP connections through the bridge server at `bridgeUrl`. */
export function createBridgeSocketFactory(bridgeUrl: string): SocketFactory {
  return ({ host, port }, listener) => {
    const webSocket = new WebSocket(`${bridgeUrl}/?${new URLSearchParams({ host, port: String(port) })}`);
    webSocket.binaryType = "arraybuffer";
    webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) =>
      typeof data === "string" ? listener.onConnect() : listener.onData(new Uint8Array(data));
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
