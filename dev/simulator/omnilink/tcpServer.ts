import { once } from "node:events";
import { type AddressInfo, createServer, type Socket } from "node:net";
import type { Installation } from "@/dev/simulator/Installation";
import { OmniLinkFrontEnd } from "./OmniLinkFrontEnd";
import { createPacketTransport } from "./streamWrites";

export interface SimulatorServer {
  host: string;
  port: number;
  /** Closes the listener and every connection. The installation keeps its state and timers. */
  close(): Promise<void>;
}

function serveSocket(installation: Installation, socket: Socket): void {
  const transport = createPacketTransport(installation, {
    write: (bytes) => void socket.write(bytes),
    close: () => socket.destroySoon(),
  });
  const frontEnd = new OmniLinkFrontEnd(installation, transport);
  socket.on("error", () => frontEnd.release());
  socket.on("close", () => frontEnd.release());
  socket.on("data", (chunk: Uint8Array) => frontEnd.receive(chunk));
  if (!frontEnd.isAccepted) socket.resetAndDestroy();
}

/** Serves `installation` over Omni-Link II. A `port` of 0 selects a free port. */
export async function startSimulatorServer(
  installation: Installation,
  { host = "127.0.0.1", port = 0 }: { host?: string; port?: number } = {},
): Promise<SimulatorServer> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    serveSocket(installation, socket);
  });
  await once(server.listen(port, host), "listening");

  return {
    host,
    port: (server.address() as AddressInfo).port,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), "close");
    },
  };
}
