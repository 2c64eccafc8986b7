import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import serveStatic from "serve-static";

/** Exports the preview and serves it on a free port, unless PREVIEW_URL names a running `npm run dev`. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;

  execFileSync("npx", ["expo", "export", "--platform", "web", "dev"], {
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  const serveFile = serveStatic("dev/dist");
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
