import { concatBytes } from "@noble/hashes/utils.js";
import type { Installation } from "@/dev/simulator/Installation";
import type { TcpSocket } from "@/lib/omnilink/transport";
import type { PacketTransport } from "./OmniLinkFrontEnd";

/** Splits or joins packets into writes on `socket`, as the option `streamWrites` says. */
export function createPacketTransport(installation: Installation, socket: TcpSocket): PacketTransport {
  const pendingPackets: Uint8Array[] = [];

  function flushPackets(): void {
    if (pendingPackets.length > 0) socket.write(concatBytes(...pendingPackets.splice(0)));
  }

  return {
    writePacket(bytes) {
      switch (installation.state.options.streamWrites) {
        case "perPacket":
          return socket.write(bytes);
        case "perByte":
          return bytes.forEach((byte) => socket.write(Uint8Array.of(byte)));
        case "coalesced":
          pendingPackets.push(bytes);
          void Promise.resolve().then(flushPackets);
      }
    },
    close() {
      flushPackets();
      socket.close();
    },
  };
}
