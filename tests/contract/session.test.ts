import { connectHarness, createHarness, LINKS, NEVER_ABORTED } from "./linkHarness";

const PORCH_ON = { type: "setUnitPower", number: 5, value: true };

describe.each(LINKS)("%s", (_, serve) => {
  test.each([
    ["OmniPro II", "omni"],
    ["Omni IIe", "omni"],
    ["Lumina", "lumina"],
    ["Lumina Pro", "lumina"],
    ["Model 99", "omni"],
  ])("login reports the model %s", async (model, family) => {
    const { link } = await createHarness(serve, { model, firmwareVersion: "3.11a" });

    expect(await link.login()).toEqual({
      modelName: model,
      family,
      firmware: { major: 3, minor: 11, version: "3.11a" },
    });
  });

  test("login takes three requests", async () => {
    const { link, installation } = await createHarness(serve);

    await link.login();

    expect(installation.requestCount).toBe(3);
  });

  test("login rejects a wrong key", async () => {
    const { link } = await createHarness(serve, { clientOptions: { keyHex: "ff".repeat(16) } });

    await expect(link.login()).rejects.toMatchObject({ code: "keyRejected" });
  });

  test("login reports a controller without a free session as busy", async () => {
    const { link } = await createHarness(serve, { sessionLimit: 0 });

    await expect(link.login()).rejects.toMatchObject({ code: "controllerBusy" });
  });

  test("login reports a stopped controller as unreachable, and not as a disconnection", async () => {
    const { link, installation, listener } = await createHarness(serve);
    installation.stop();

    await expect(link.login()).rejects.toMatchObject({ code: "unreachable" });
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  test("rejects a request before the login", async () => {
    const { link } = await createHarness(serve);

    await expect(link.requestTroubles()).rejects.toMatchObject({ code: "connectionLost" });
  });

  test.each([true, false])("reports a dropped session once (isAnnounced=%s)", async (isAnnounced) => {
    const { link, installation, listener, disconnection } = await connectHarness(serve);

    installation.dropSessions({ isAnnounced });

    expect(await disconnection).toMatchObject({ code: "connectionLost" });
    await expect(link.requestTroubles()).rejects.toMatchObject({ code: "connectionLost" });
    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("close rejects unsettled requests without reporting a disconnection", async () => {
    const { link, listener } = await connectHarness(serve);
    const requests = Promise.allSettled([link.requestTroubles(), link.requestClock()]);

    link.close();

    expect((await requests).map(({ reason }) => reason.code)).toEqual(["connectionLost", "connectionLost"]);
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  test("writes concurrent requests one at a time, in call order", async () => {
    const { link, installation, sendCommand } = await connectHarness(serve, { latencyMs: 5 });

    await Promise.all([link.requestClock(), sendCommand(PORCH_ON), link.requestTroubles()]);

    const requestTypes = installation.requests.slice(-3).map(({ type }) => type);
    expect(requestTypes).toEqual(["requestClock", "command", "requestTroubles"]);
    expect(installation.violations).toEqual([]);
  });

  test("never writes a command that is aborted while it waits", async () => {
    const { link, installation } = await connectHarness(serve);
    const abortController = new AbortController();
    const earlierRequest = link.requestClock();
    const command = link.sendCommand(PORCH_ON, abortController.signal);

    abortController.abort();

    await expect(command).rejects.toMatchObject({ code: "requestAborted" });
    await Promise.all([earlierRequest, link.requestTroubles()]);
    expect(installation.commands).toEqual([]);
  });

  test("continues after a refused request", async () => {
    const { link } = await connectHarness(serve, { refusedObjectTypes: ["audioZone"] });

    await expect(link.requestProperties("audioZone", 1)).rejects.toMatchObject({ code: "requestRefused" });
    expect(await link.requestProperties("scene", 1)).toEqual({ number: 1, name: "Movie Night" });
  });

  test.each([
    ["number 0", (link) => link.sendCommand({ ...PORCH_ON, number: 0 }, NEVER_ABORTED)],
    ["level 101", (link) => link.sendCommand({ type: "setUnitLevel", number: 1, value: 101 }, NEVER_ABORTED)],
    ["100 seconds", (link) => link.sendCommand({ ...PORCH_ON, durationSeconds: 100 }, NEVER_ABORTED)],
    [
      "a Lumina mode on an Omni",
      (link) =>
        link.sendCommand({ type: "setAreaMode", number: 1, value: "party", codeNumber: 1 }, NEVER_ABORTED),
    ],
    ["a 3-digit code", (link) => link.validateUserCode(1, "123", NEVER_ABORTED)],
    ["a code for area 0", (link) => link.validateUserCode(0, "1234", NEVER_ABORTED)],
  ])("rejects %s without sending it", async (_description, sendRequest) => {
    const { link, installation } = await connectHarness(serve);
    const { requestCount } = installation;

    await expect(sendRequest(link)).rejects.toThrow(RangeError);
    await link.requestTroubles();
    expect(installation.requestCount).toBe(requestCount + 1);
  });
});
