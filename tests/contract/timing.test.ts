import { CONNECT_TIMEOUT_MS, REPLY_TIMEOUT_MS } from "@/lib/controller/ControllerLink";
import { connectHarness, createHarness, IN_MEMORY_LINKS, serveMemory } from "./linkHarness";

const IDLE_TIMEOUT_MS = 5 * 60_000;

beforeEach(() => jest.useFakeTimers());

/** Resolves with the time that `promise` took to settle, and its error code if it rejected. */
async function measureSettlement(promise) {
  const startedAt = Date.now();
  const describeOutcome = (code) => ({ elapsedMs: Date.now() - startedAt, code });
  const outcome = promise.then(
    () => describeOutcome(undefined),
    (error) => describeOutcome(error.code),
  );
  await jest.advanceTimersByTimeAsync(30_000);
  return outcome;
}

describe.each(IN_MEMORY_LINKS)("%s", (_, serve) => {
  test("login takes three round trips", async () => {
    const { link } = await createHarness(serve, { latencyMs: 150 });

    expect(await measureSettlement(link.login())).toEqual({ elapsedMs: 450 });
  });

  test.each([
    ["an unknown address", { clientOptions: { port: 1 } }],
    ["a silent controller", { isSilent: true }],
    ["a handshake that is too slow in total", { latencyMs: 4000 }],
  ])("login times out for %s", async (_description, options) => {
    const { link } = await createHarness(serve, options);

    expect(await measureSettlement(link.login())).toEqual({
      elapsedMs: CONNECT_TIMEOUT_MS,
      code: "unreachable",
    });
  });

  test("an ignored command ends the session at the reply timeout", async () => {
    const { sendCommand, installation } = await connectHarness(serve, { ignoresCommands: true });

    const outcome = await measureSettlement(sendCommand({ type: "setUnitPower", number: 5, value: true }));

    expect(outcome).toEqual({ elapsedMs: REPLY_TIMEOUT_MS, code: "replyTimeout" });
    expect(installation.openSessionCount).toBe(0);
  });

  test("waits for a reply that is delayed by less than the timeout", async () => {
    const { link, installation } = await connectHarness(serve);
    installation.configure({ delayedReplies: { interval: 5, delayMs: 7000 } });

    expect(await measureSettlement(link.requestTroubles())).toEqual({ elapsedMs: 7000 });
  });

  test.each(["terminate", "close"])("reports an idle session that ends with %s", async (idleSession) => {
    const { disconnection } = await connectHarness(serve, { idleSession });

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(await disconnection).toMatchObject({ code: "connectionLost" });
  });

  test("detects an idle session that stops replying at the next request", async () => {
    const { link } = await connectHarness(serve, { idleSession: "stopReplying" });
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(await measureSettlement(link.requestTroubles())).toMatchObject({ code: "replyTimeout" });
  });

  test("reports the end of the exit delay", async () => {
    const { sendCommand, getLastStatus } = await connectHarness(serve);
    await sendCommand({ type: "setAreaMode", number: 1, value: "away", codeNumber: 1 });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getLastStatus("area", 1)).toMatchObject({ armState: "away", remainingExitSeconds: 0 });
  });

  test("reports the remaining time of an entry delay", async () => {
    const { installation, readStatus } = await connectHarness(serve);
    installation.updateObject("area", 1, { mode: "away" });
    installation.startEntryDelay(1);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await readStatus("area", 1)).toMatchObject({ armState: "away", remainingEntrySeconds: 20 });
  });

  test("reports that a timed unlock has ended", async () => {
    const { sendCommand, getLastStatus } = await connectHarness(serve);
    await sendCommand({ type: "setLocked", number: 2, value: false, durationSeconds: 30 });

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getLastStatus("accessPoint", 2)).toEqual({ number: 2, locked: true, remainingSeconds: 0 });
  });

  test("reads the controller's clock, not the local one", async () => {
    jest.setSystemTime(new Date(2026, 11, 31, 23, 30, 15));
    const { link } = await connectHarness(serve, { clockOffsetMs: 2 * 3_600_000 });

    expect(await link.requestClock()).toEqual({
      year: 2027,
      month: 1,
      day: 1,
      hour: 1,
      minute: 30,
      second: 15,
    });
  });
});

describe("Omni-Link II with network faults", () => {
  test.each([
    ["lose", { elapsedMs: REPLY_TIMEOUT_MS, code: "replyTimeout" }],
    ["corrupt", { elapsedMs: 0, code: "protocolViolation" }],
    [{ delayMs: 3000 }, { elapsedMs: 3000 }],
  ])("settles a request whose reply has the fault %j", async (fault, expectedOutcome) => {
    const { link, network } = await connectHarness(serveMemory);
    network.injectReplyFault(fault);

    expect(await measureSettlement(link.requestTroubles())).toEqual(expectedOutcome);
  });

  test("a duplicated reply does not complete the next request", async () => {
    const { link, network } = await connectHarness(serveMemory);
    network.injectReplyFault("duplicate");

    const zones = await Promise.all([link.requestProperties("zone", 1), link.requestProperties("zone", 3)]);

    expect(zones.map(({ name }) => name)).toEqual(["Front Door", "Kitchen Window"]);
  });

  test("reports a reset connection as lost", async () => {
    const { network, disconnection } = await connectHarness(serveMemory);

    network.resetConnections();

    expect(await disconnection).toMatchObject({ code: "connectionLost" });
  });
});
