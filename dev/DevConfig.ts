import type { StorageSeed } from "./fakes/seedStorage";

/** What the dev entry point needs to know about the servers that run beside it. */
export interface DevConfig {
  bridgeUrl: string;
  /** Selects the preview's stored data. A new value is a fresh install. */
  storageId: string;
  /** Written when the app has no stored data. */
  seed: StorageSeed;
  /** The text size setting that the preview emulates, such as 2 for 200 %. */
  fontScale?: number;
  /** Makes the preview's list of snapshots never resolve, or reject. */
  snapshotListFault?: "stall" | "reject";
}

declare global {
  /** Set by the browser tests before the page loads. */
  var injectedDevConfig: DevConfig | undefined;
}

export function readDevConfig(): DevConfig {
  if (globalThis.injectedDevConfig) return globalThis.injectedDevConfig;
  const configJson = process.env.EXPO_PUBLIC_DEV_CONFIG;
  if (!configJson) throw new Error("EXPO_PUBLIC_DEV_CONFIG is not set; start the app with `npm run dev`");
  return JSON.parse(configJson) as DevConfig;
}
