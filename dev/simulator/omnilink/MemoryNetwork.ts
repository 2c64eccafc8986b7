import { delay } from "es-toolkit/promise";
import type { Installation, InstallationsByAddress } from "@/dev/simulator/Installation";
import { readUint16 } from "@/lib/omnilink/bytes";
import { NOTIFICATION_SEQUENCE_NUMBER } from "@/lib/omnilink/packet";
import type { SocketFactory, SocketListener, TcpSocket } from "@/lib/omnilink/transport";
import { OmniLinkFrontEnd } from "./OmniLinkFrontEnd";
import { createPacketTransport } from "./streamWrites";

/** As in TCP, a delayed reply also delays the bytes behind it. "corrupt" inverts the reply's last byte. */
export type ReplyFault = "lose" | "duplicate" | "corrupt" | { delayMs: number };

/** Connects the production client to installations without a real socket, so that fake timers drive both. */
export class MemoryNetwork {
  private readonly pendingFaults: ReplyFault[] = [];
  private readonly resetCallbacks = new Set<() => void>();

  /** `installations` is read at each connection. An address without an installation never answers. */
  constructor(private readonly installations: InstallationsByAddress) {}

  readonly connectSocket: SocketFactory = ({ host, port }, listener) => {
    const installation = this.installations[`${host}:${port}`];
    return installation ? this.connect(installation, listener) : { write() {}, close() {} };
  };

  /** Each call applies to one more of the following replies. Notifications are unaffected. */
  injectReplyFault(fault: ReplyFault): void {
    this.pendingFaults.push(fault);
  }

  clearReplyFaults(): void {
    this.pendingFaults.length = 0;
  }

  /** Fails every open connection at once, discarding undelivered bytes. */
  resetConnections(): void {
    [...this.resetCallbacks].forEach((resetConnection) => resetConnection());
  }

  private connect(installation: Installation, listener: SocketListener): TcpSocket {
    let deliveries: Promise<unknown> = Promise.resolve();
    const deliver = (callback: () => unknown): void => {
      deliveries = deliveries.then(() => this.resetCallbacks.has(resetConnection) && callback());
    };
    const close = (): void => {
      this.resetCallbacks.delete(resetConnection);
      frontEnd.release();
    };
    const reportClose = (errorText: string | null): void => {
      close();
      listener.onClose(errorText);
    };
    const resetConnection = (): void => reportClose("read ECONNRESET");

    const transport = createPacketTransport(installation, {
      write: (bytes) => deliver(() => listener.onData(bytes)),
      close: () => deliver(() => reportClose(null)),
    });
    const writePacket = (bytes: Uint8Array): void => {
      const isReply = readUint16(bytes, 0) !== NOTIFICATION_SEQUENCE_NUMBER;
      const fault = isReply ? this.pendingFaults.shift() : undefined;
      if (fault === "lose") return;
      if (fault === "duplicate") transport.writePacket(bytes);
      if (typeof fault === "object") deliver(() => delay(fault.delayMs));
      const corruptIndex = fault === "corrupt" ? bytes.length - 1 : -1;
      transport.writePacket(bytes.map((byte, index) => (index === corruptIndex ? byte ^ 0xff : byte)));
    };
    const frontEnd = new OmniLinkFrontEnd(installation, { writePacket, close: transport.close });

    this.resetCallbacks.add(resetConnection);
    deliver(() => (frontEnd.isAccepted ? listener.onConnect() : reportClose("connect ECONNREFUSED")));
    return { write: (bytes) => frontEnd.receive(bytes), close };
  }
}
