import { isIPv4 } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Returns `host` as a loopback address, or null for any other host. No name is ever resolved. */
export function getLoopbackHost(host: string): string | null {
  if (host === "localhost") return LOOPBACK_HOST;
  return isIPv4(host) && host.startsWith("127.") ? host : null;
}
