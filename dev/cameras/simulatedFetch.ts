import type { CameraTransport } from "@/lib/camera/CameraTransport";
import type { RequestHandler } from "./SimulatedCamera";

/** A `fetchCamera` without sockets, so that tests can use fake timers. */
export function createSimulatedFetch(handleRequest: RequestHandler): CameraTransport["fetchCamera"] {
  return async (url, { headers, signal }) => {
    const response = await handleRequest({ url: new URL(url), authorization: headers.Authorization, signal });
    const iterator = (async function* () {
      yield* response.chunks;
    })();
    const read = async (): Promise<{ value?: Uint8Array }> => ({
      value: (await iterator.next()).value ?? undefined,
    });
    return {
      status: response.status,
      headers: { get: (name) => response.headers[name] ?? null },
      body: { getReader: () => ({ read }) },
    };
  };
}
