import type { CameraTransport } from "@/lib/camera/CameraTransport";

export const CAMERA_RELAY_PATH = "/camera";
const CLOSE_CODE_NORMAL = 1000;

/** The page's only message. */
export interface RelayRequest {
  url: string;
  headers: Record<string, string>;
}

/** The relay's first message. Binary messages with the body follow. */
export interface RelayResponseHead {
  status: number;
  headers: [string, string][];
}

/**
 * A `fetchCamera` for the browser, whose own fetch needs CORS, hides redirects, prompts on a 401 and
 * allows six streams to one host.
 */
export function createRelayFetch(bridgeUrl: string): CameraTransport["fetchCamera"] {
  return (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const webSocket = new WebSocket(bridgeUrl + CAMERA_RELAY_PATH);
      webSocket.binaryType = "arraybuffer";
      // Closing a WebSocket that is still connecting logs a warning.
      webSocket.onopen = () =>
        signal.aborted
          ? webSocket.close()
          : webSocket.send(JSON.stringify({ url, headers } satisfies RelayRequest));

      const body = new ReadableStream<Uint8Array>({
        start(controller) {
          function failRequest(error: Error): void {
            webSocket.onmessage = webSocket.onclose = null;
            if (webSocket.readyState === WebSocket.OPEN) webSocket.close();
            controller.error(error);
            reject(error);
          }
          signal.addEventListener("abort", () => failRequest(new Error("The request was aborted")));
          webSocket.onclose = ({ code, reason }) =>
            code === CLOSE_CODE_NORMAL ? controller.close() : failRequest(new Error(reason));
          webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
            if (typeof data !== "string") return controller.enqueue(new Uint8Array(data));
            const head = JSON.parse(data) as RelayResponseHead;
            resolve({ status: head.status, headers: new Headers(head.headers), body });
          };
        },
      });
    });
}
