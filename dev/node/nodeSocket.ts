import { connect } from "node:net";
import type { SocketFactory } from "@/lib/omnilink/transport";

export const connectNodeSocket: SocketFactory = ({ host, port }, listener) => {
  const socket = connect({ host, port, noDelay: true });
  let errorText: string | null = null;

  const reportClose = (): void => listener.onClose(errorText);
  const reportData = (chunk: Uint8Array): void => listener.onData(chunk);
  socket.on("connect", () => listener.onConnect());
  socket.on("data", reportData);
  socket.on("error", (error) => (errorText = error.message));
  socket.on("close", reportClose);

  return {
    write: (bytes) => void socket.write(bytes),
    close: () => {
      socket.off("data", reportData).off("close", reportClose);
      if (socket.connecting) socket.destroy();
      else socket.destroySoon();
    },
  };
};
