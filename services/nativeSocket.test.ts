import { DeviceEventEmitter, NativeModules } from "react-native";

// The library's JavaScript runs unmodified. Only its native module is replaced, before the library loads.
const nativeModule = {
  connect: jest.fn(),
  setNoDelay: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const { connectNativeSocket } = jest.requireActual("./nativeSocket");

beforeEach(() => jest.clearAllMocks());

function startConnecting() {
  const listener = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = connectNativeSocket({ host: "127.0.0.1", port: 4369 }, listener);
  const [id] = nativeModule.connect.mock.lastCall;
  const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
  return { socket, listener, id, emitEvent };
}

function openConnection() {
  const connection = startConnecting();
  connection.emitEvent("connect", { connection: {} });
  return connection;
}

test("sets a native connect timeout", () => {
  const { id } = startConnecting();

  expect(nativeModule.connect).toHaveBeenCalledWith(
    id,
    "127.0.0.1",
    4369,
    expect.objectContaining({ connectTimeout: 10_000 }),
  );
});

test("disables Nagle's algorithm once connected", () => {
  const { listener, id } = openConnection();

  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(id, true);
  expect(listener.onConnect).toHaveBeenCalledTimes(1);
});

test("writes bytes", () => {
  const { socket, id } = openConnection();

  socket.write(Uint8Array.of(0, 1, 255));

  expect(nativeModule.write).toHaveBeenCalledWith(id, "AAH/", 0);
});

test("delivers received bytes", () => {
  const { listener, emitEvent } = openConnection();

  emitEvent("data", { data: "AAH/" });

  expect([...listener.onData.mock.lastCall[0]]).toEqual([0, 1, 255]);
});

test("reports an error and the close that follows it once", () => {
  const { listener, emitEvent } = startConnecting();

  emitEvent("error", { error: "No route to host" });
  emitEvent("close");

  expect(listener.onClose.mock.calls).toEqual([["No route to host"]]);
});

test("reports a close without an error", () => {
  const { listener, emitEvent } = openConnection();

  emitEvent("close");

  expect(listener.onClose.mock.calls).toEqual([[null]]);
});

test("never writes after the peer ends the connection", () => {
  const { socket, listener, emitEvent } = openConnection();

  emitEvent("end");
  socket.write(Uint8Array.of(1));

  expect(listener.onClose).toHaveBeenCalledTimes(1);
  expect(nativeModule.write).not.toHaveBeenCalled();
});

test("close destroys an idle socket at once", () => {
  const { socket, id } = openConnection();

  socket.close();

  expect(nativeModule.destroy.mock.calls).toEqual([[id]]);
});

test("close destroys the socket only after the last write is sent", () => {
  const { socket, emitEvent } = openConnection();
  socket.write(Uint8Array.of(1));
  socket.write(Uint8Array.of(2));

  socket.close();
  emitEvent("written", { msgId: 0 });
  expect(nativeModule.destroy).not.toHaveBeenCalled();
  emitEvent("written", { msgId: 1 });

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test.each([
  ["connect", { connection: {} }],
  ["error", { error: "Connection timed out" }],
])("close while connecting destroys the socket at the %s event", (eventName, fields) => {
  const { socket, emitEvent } = startConnecting();

  socket.close();
  expect(nativeModule.destroy).not.toHaveBeenCalled();
  emitEvent(eventName, fields);

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test("reports nothing after close", () => {
  const { socket, listener, emitEvent } = startConnecting();

  socket.close();
  emitEvent("connect", { connection: {} });
  emitEvent("data", { data: "AAH/" });
  emitEvent("close");

  for (const callback of Object.values(listener)) expect(callback).not.toHaveBeenCalled();
});
