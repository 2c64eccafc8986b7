import { advanceTime, advanceUntil, createLoadedSession, createSession } from "@/tests/support/createSession";

test("reports an unreachable controller after 10 seconds", async () => {
  const { session, getState } = createSession({ isSilent: true });

  session.connect();
  const elapsedMs = await advanceUntil(() => getState().connection.status === "failed");

  expect([elapsedMs, getState().connection.errorCode]).toEqual([10_000, "unreachable"]);
});

test.each([
  ["keyRejected", { keyHex: "f".repeat(32) }],
  ["firmwareUnsupported", { firmwareVersion: "3.1" }],
])("does not retry after %s", async (errorCode, options) => {
  const { session, installation, getState } = createSession(options);
  session.connect();
  await advanceTime(1_000);
  const { requestCount } = installation;

  await advanceTime(120_000);

  expect(getState().connection).toEqual({ status: "failed", errorCode, nextRetryAt: null });
  expect(installation.requestCount).toBe(requestCount);
});

test("closes the session of a controller whose firmware is refused", async () => {
  const { session, installation } = createSession({ firmwareVersion: "3.1" });

  session.connect();
  await advanceTime(1_000);

  expect(installation.openSessionCount).toBe(0);
});

test.each(["3.2", "3.10", "3.11a", "4.0b"])("O1: connects to firmware %s", async (firmwareVersion) => {
  const { getState } = await createLoadedSession({ firmwareVersion });

  expect(getState().systemInformation?.firmware.version).toBe(firmwareVersion);
});

test("connects to a busy controller once it has a free session", async () => {
  const { session, installation, getState } = createSession({ sessionLimit: 0 });
  session.connect();
  await advanceTime(1_000);
  expect(getState().connection.errorCode).toBe("controllerBusy");

  installation.configure({ sessionLimit: 1 });
  await advanceTime(2_000);

  expect(getState().connection.status).toBe("connected");
});

test("retries after 2, 4 and 8 seconds, and then every 30 seconds", async () => {
  const { session, installation } = await createLoadedSession();
  const delaysMs: number[] = [];
  session.store.subscribe(({ connection }, previous) => {
    if (connection !== previous.connection && connection.nextRetryAt)
      delaysMs.push(connection.nextRetryAt - Date.now());
  });

  installation.stop();
  await advanceTime(50_000);

  expect(delaysMs).toEqual([2_000, 4_000, 8_000, 30_000, 30_000]);
});

test("restarts the backoff after a successful reconnect", async () => {
  const { installation, getState } = await createLoadedSession();
  installation.dropSessions();
  await advanceTime(3_000);

  installation.dropSessions();
  await advanceUntil(() => getState().connection.status === "failed");

  expect(getState().connection.nextRetryAt).toBeLessThanOrEqual(Date.now() + 2_000);
});

test("notices a silent connection within 15 seconds", async () => {
  const { installation, getState } = await createLoadedSession();

  installation.configure({ isSilent: true });
  await advanceTime(15_000);

  expect(getState().connection.errorCode).toBe("connectionLost");
});

test("marks every status as outdated when the connection drops", async () => {
  const { installation, getState } = await createLoadedSession();

  installation.stop();
  await advanceTime(100);

  expect(Object.values(getState().collections).filter(({ isCurrent }) => isCurrent)).toEqual([]);
});

test("O4: an earlier arming state is not current until the controller reports it again", async () => {
  const { installation, getState } = await createLoadedSession();
  installation.dropSessions();
  installation.updateObject("area", 1, { mode: "away" });
  await advanceUntil(() => getState().connection.status === "failed");
  installation.configure({ latencyMs: 3_000 });
  await advanceUntil(() => getState().connection.status === "connected");

  await advanceUntil(() => getState().collections.area.isCurrent);

  expect(getState().collections.area.byNumber[1]?.armState).toBe("away");
});

test("disconnect leaves no controller session and no timer", async () => {
  const { session, installation } = await createLoadedSession();

  session.disconnect();
  await advanceTime(100);

  expect([installation.openSessionCount, jest.getTimerCount()]).toEqual([0, 0]);
});

test("disconnect during the login cancels it", async () => {
  const { session, installation, getState } = createSession();
  session.connect();
  await advanceTime(15);

  session.disconnect();
  await advanceTime(60_000);

  expect([getState().connection.status, installation.openSessionCount]).toEqual(["closed", 0]);
});

test("nothing becomes current when the connection ends between a reply and its processing", async () => {
  const { session, getState } = await createLoadedSession({ latencyMs: 0 });
  const failingCounts = [];

  // Without latency every step is a microtask, so each count ends the connection at another step of a reconnect.
  for (let microtaskCount = 0; microtaskCount < 400; microtaskCount += 1) {
    session.disconnect();
    session.connect();
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    session.disconnect();
    await advanceTime(100);

    const { collections, troubles } = getState();
    const hasCurrentData = troubles !== null || Object.values(collections).some(({ isCurrent }) => isCurrent);
    if (hasCurrentData) failingCounts.push(microtaskCount);
  }

  expect(failingCounts).toEqual([]);
});
