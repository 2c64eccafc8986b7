import TcpSockets from "react-native-tcp-socket";
import { CONNECT_TIMEOUT_MS } from "@/lib/controller/ControllerLink";
import type { SocketFactory } from "@/lib/omnilink/transport";

export const connectNativeSocket: SocketFactory = ({ host, port }, listener) => {
  let isClosed = false;
  let unsentWriteCount = 0;

  // On Android, destroy() runs on a thread pool: it can overtake the connect, which then completes and can no
  // longer be closed. Both platforms discard unsent writes. After an error the library destroys the socket itself.
  const destroyIfIdle = (): void => {
    if (isClosed && !socket.pending && unsentWriteCount === 0) socket.destroy();
  };

  const reportClose = (errorText: string | null): void => {
    if (isClosed) return;
    isClosed = true;
    listener.onClose(errorText);
  };

  const socket = TcpSockets.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
    if (isClosed) return destroyIfIdle();
    socket.setNoDelay(true);
    listener.onConnect();
  });
  socket.on("data", (chunk) => {
    // A chunk is a string only after setEncoding().
    if (!isClosed) listener.onData(chunk as Uint8Array);
  });
  socket.on("error", (error) => reportClose(error.message));
  // Android releases the socket between "end" and "close", and a write in that interval crashes the app.
  socket.on("end", () => reportClose(null));
  socket.on("close", () => reportClose(null));

  return {
    write: (bytes) => {
      if (isClosed) return;
      unsentWriteCount++;
      socket.write(bytes, undefined, () => {
        unsentWriteCount--;
        destroyIfIdle();
      });
    },
    close: () => {
      if (isClosed) return;
      isClosed = true;
      destroyIfIdle();
    },
  };
};
