import { once } from "node:events";
import { createServer } from "node:net";
import { buffer } from "node:stream/consumers";
import { connectNodeSocket } from "./nodeSocket";

let server;
let address;

beforeEach(async () => {
  server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  address = { host: "127.0.0.1", port: server.address().port };
});

afterEach(() => void server.close());

test("close sends the bytes that were already written", async () => {
  const socket = connectNodeSocket(address, {
    onConnect: () => {
      socket.write(Uint8Array.of(0, 4, 5, 0));
      socket.close();
    },
    onData: jest.fn(),
    onClose: jest.fn(),
  });

  const [serverSocket] = await once(server, "connection");

  expect([...(await buffer(serverSocket))]).toEqual([0, 4, 5, 0]);
});

test("delivers the peer's bytes before its close", async () => {
  server.on("connection", (serverSocket) => serverSocket.end(Uint8Array.of(1, 2)));
  const receivedBytes = [];

  const errorText = await new Promise((onClose) => {
    connectNodeSocket(address, {
      onConnect: jest.fn(),
      onData: (chunk) => receivedBytes.push(...chunk),
      onClose,
    });
  });

  expect({ receivedBytes, errorText }).toEqual({ receivedBytes: [1, 2], errorText: null });
});

test("reports the text of a socket error", async () => {
  const closed = new Promise((onClose) => {
    connectNodeSocket(address, {
      onConnect: () => void accepted.then(([peer]) => peer.resetAndDestroy()),
      onData: jest.fn(),
      onClose,
    });
  });
  const accepted = once(server, "connection");

  expect(await closed).toContain("ECONNRESET");
});
