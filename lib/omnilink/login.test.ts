import { bytesToHex } from "@noble/hashes/utils.js";
import { getFirmwareSupport } from "@/lib/domain/system/firmware";
import {
  createFrame,
  createLoggedInLink,
  createScriptedLink,
  encodeFramePacket,
  findVector,
  getCaptureFrame,
  getVectorFrame,
  NEGATIVE_ACKNOWLEDGE,
  playHandshake,
} from "@/tests/support/scriptedController";
import vectors from "./fixtures/vectors.json";
import { MessageType } from "./message";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const FULL_LOGIN = ["acknowledge_new_session", "acknowledge_secure_connection", "system_information"];

test("writes the login packets of the vectors", async () => {
  const { link, controller } = createScriptedLink();

  const login = link.login();
  await playHandshake(controller, FULL_LOGIN);

  await expect(login).resolves.toEqual({
    modelName: "OmniPro II",
    family: "omni",
    firmware: { major: 3, minor: 4, version: "3.4" },
  });
  expect(controller.writes.map(bytesToHex)).toEqual(
    ["request_new_session", "request_secure_connection", "request_system_information"].map(
      (name) => findVector(name).packet,
    ),
  );
});

test("leaves no timer after the login", async () => {
  await createLoggedInLink();

  expect(jest.getTimerCount()).toBe(0);
});

test("decodes the system information of a real controller", async () => {
  const { information } = await createLoggedInLink({
    informationFrame: getCaptureFrame("system_information"),
  });

  expect(information).toMatchObject({ modelName: "OmniPro II", firmware: { version: "4.0b" } });
});

test.each([
  ...vectors.firmware_versions,
  { major: 3, minor: 15, revision: 0, display: "3.15", expected_result: "accept" },
  { major: 3, minor: 16, revision: 0, display: "3.16", expected_result: "accept" },
])("O1: logs in to firmware $display, whose result is $expected_result", async (vector) => {
  const informationFrame = createFrame(
    MessageType.systemInformation,
    16,
    vector.major,
    vector.minor,
    vector.revision,
  );

  const { firmware } = (await createLoggedInLink({ informationFrame })).information;

  expect(firmware.version).toBe(vector.display);
  expect(getFirmwareSupport(firmware)).toBe(
    { refuse: "unsupported", notice: "upgradeRecommended", accept: "supported" }[vector.expected_result],
  );
});

test.each([
  [30, "Omni IIe", "omni"],
  [33, "Omni IIe B", "omni"],
  [36, "Lumina", "lumina"],
  [37, "Lumina Pro", "lumina"],
  [38, "Omni LTe", "omni"],
  [99, "Model 99", "omni"],
])("model %i is %s", async (model, modelName, family) => {
  expect((await createLoggedInLink({ model })).information).toMatchObject({ modelName, family });
});

test.each([
  ["controllerBusy", "no session is free", ["cannot_start_new_session"]],
  [
    "keyRejected",
    "the secure connection is refused",
    ["acknowledge_new_session", "session_terminated_after_wrong_key"],
  ],
  [
    "keyRejected",
    "the refusal has another sequence number",
    ["acknowledge_new_session", "controller_session_terminated"],
  ],
  ["unreachable", "the session ends before the key is used", ["controller_session_terminated"]],
  [
    "unreachable",
    "the session ends after the key is accepted",
    [...FULL_LOGIN.slice(0, 2), "controller_session_terminated"],
  ],
])("rejects with %s when %s", async (code, _, vectorNames) => {
  const { link, controller, listener } = createScriptedLink();

  const failure = link.login().catch((error) => error);
  await playHandshake(controller, vectorNames);

  expect(await failure).toMatchObject({ code });
  expect(controller.isSocketClosed).toBe(true);
  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test("rejects with keyRejected when the acknowledgement holds another session ID", async () => {
  const wrongKeyVector = findVector("request_secure_connection_with_wrong_key");
  const { link, controller } = createScriptedLink({ keyHex: wrongKeyVector.private_key });

  const failure = link.login().catch((error) => error);
  await playHandshake(controller);

  expect(bytesToHex(controller.writes[1])).toBe(wrongKeyVector.packet);
  expect(await failure).toMatchObject({ code: "keyRejected" });
});

test("a socket that closes while the key is checked is unreachable, not a wrong key", async () => {
  const { link, controller } = createScriptedLink();

  const login = link.login();
  await playHandshake(controller, ["acknowledge_new_session"]);
  controller.socketListener.onClose(null);

  await expect(login).rejects.toMatchObject({ code: "unreachable" });
});

test("fails when the session ends in the same chunk as the system information", async () => {
  const { link, controller, listener } = createScriptedLink();

  const login = link.login();
  await playHandshake(controller);
  controller.sendBytes(encodeFramePacket(3, getVectorFrame("system_information")), Uint8Array.of(0, 0, 6, 0));

  await expect(login).rejects.toMatchObject({ code: "unreachable" });
  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

test("closes the socket when the system information is refused", async () => {
  const { link, controller } = createScriptedLink();

  const login = link.login();
  await playHandshake(controller);
  controller.reply(NEGATIVE_ACKNOWLEDGE);

  await expect(login).rejects.toMatchObject({ code: "requestRefused" });
  expect(controller.isSocketClosed).toBe(true);
});

test("the 10 s timeout covers the TCP connection and the handshake together", async () => {
  const { link, controller } = createScriptedLink();
  const login = link.login();
  jest.advanceTimersByTime(9_999);
  await playHandshake(controller);
  expect(controller.isSocketClosed).toBe(false);

  jest.advanceTimersByTime(1);

  await expect(login).rejects.toMatchObject({ code: "unreachable" });
  expect(controller.isSocketClosed).toBe(true);
});

test("close while connecting rejects the login and writes nothing", async () => {
  const { link, controller } = createScriptedLink();
  const login = link.login();

  link.close();

  await expect(login).rejects.toMatchObject({ code: "unreachable" });
  expect(controller).toMatchObject({ isSocketClosed: true, writes: [] });
});

test("a closed link opens no socket", async () => {
  const { link, controller } = createScriptedLink();
  link.close();

  await expect(link.login()).rejects.toMatchObject({ code: "unreachable" });
  expect(controller.socketListener).toBeNull();
});

test("a request before the login is rejected", async () => {
  await expect(createScriptedLink().link.requestClock()).rejects.toMatchObject({ code: "connectionLost" });
});

test("an invalid key is rejected without appearing in the error", async () => {
  const { link } = createScriptedLink({ keyHex: "secret" });

  await expect(link.login()).rejects.toEqual(
    new RangeError("keyHex is invalid; expected 32 hexadecimal digits"),
  );
});

test.each([
  ["192.168.1.20", "No route to host", "localNetworkDenied"],
  ["10.0.0.5", "connect failed: EPERM (Operation not permitted)", "localNetworkDenied"],
  ["172.31.0.5", "connect EHOSTUNREACH", "localNetworkDenied"],
  ["169.254.1.1", "No route to host", "localNetworkDenied"],
  ["omni.local", "No route to host", "localNetworkDenied"],
  ["172.32.0.5", "No route to host", "unreachable"],
  ["10.0.0.5.example.com", "No route to host", "unreachable"],
  ["192.168.1.20", "Connection refused", "unreachable"],
])("a connection to %s that fails with '%s' is %s, without the host", async (host, errorText, code) => {
  const { link, controller } = createScriptedLink({ host });

  const login = link.login();
  controller.socketListener.onClose(`${errorText} ${host}`);

  await expect(login).rejects.toMatchObject({ code, message: expect.not.stringContaining(host) });
});
