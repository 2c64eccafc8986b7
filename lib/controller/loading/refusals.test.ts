import { isDashboardLoaded } from "@/dev/node/isDashboardLoaded";
import { MAXIMUM_FIXTURE, MEDIUM_FIXTURE } from "@/dev/simulator";
import { isFullyLoaded } from "@/lib/controller/loadProgress";
import {
  advanceTime,
  advanceUntil,
  advanceUntilSettled,
  createLoadedSession,
  createSession,
} from "@/tests/support/createSession";

test.each([
  "requestStatus",
  "requestCapacity",
  "requestProperties",
  "requestNotReadyZones",
  "requestTroubles",
  "enableNotifications",
] as const)("finishes loading when the controller refuses every %s", async (requestType) => {
  const { session, getState } = createSession({ model: "Model 99", refusedRequestTypes: [requestType] });

  session.connect();
  await advanceTime(4_000);

  const { collections } = getState();
  expect([isDashboardLoaded(collections), isFullyLoaded(collections)]).toEqual([true, true]);
});

test("the first area stays current when the controller refuses to report its capacity", async () => {
  const { session, getState } = createSession({
    model: "Model 99",
    refusedRequestTypes: ["requestCapacity"],
  });

  session.connect();
  await advanceTime(60_000);

  expect(getState().collections.area).toMatchObject({ numbers: [1], isCurrent: true });
});

test("retries a refused arming state after 5 seconds, although names are still loading", async () => {
  const { session, installation, getState } = createSession({
    fixture: MAXIMUM_FIXTURE,
    latencyMs: 100,
    refusedObjectTypes: ["area"],
  });
  session.connect();
  await advanceTime(1_000);

  installation.configure({ refusedObjectTypes: [] });
  await advanceTime(6_000);

  expect(getState().collections.area.isSummaryKnown).toBe(true);
});

test("a temporary refusal does not add requests to later refreshes", async () => {
  const { installation } = await createLoadedSession({ fixture: MEDIUM_FIXTURE });
  const countRequests = async (durationMs: number) => {
    const { requestCount } = installation;
    await advanceTime(durationMs);
    return installation.requestCount - requestCount;
  };
  const normalCount = await countRequests(45_000);
  installation.configure({ refusedObjectTypes: ["unit"] });
  await advanceTime(45_000);
  installation.configure({ refusedObjectTypes: [] });
  await advanceTime(45_000);

  expect(await countRequests(45_000)).toBeLessThanOrEqual(normalCount);
});

test("the zone check fails when the not-ready zones are refused and some names are missing", async () => {
  const { session, installation, getState } = createSession({ fixture: MEDIUM_FIXTURE });
  session.connect();
  await advanceUntil(() => getState().collections.zone.isSummaryKnown);

  installation.configure({ refusedRequestTypes: ["requestNotReadyZones"] });

  expect(await advanceUntilSettled(session.refreshZones())).toBe(false);
});

test("reads a door again after the read at the end of its countdown was refused", async () => {
  const { session, installation, getEntity } = await createLoadedSession({ notificationFormat: "none" });
  await advanceUntilSettled(
    session.sendCommand({ type: "setLocked", number: 1, value: false, durationSeconds: 10 }),
  );
  installation.configure({ refusedObjectTypes: ["accessPoint"] });
  await advanceTime(11_000);

  installation.configure({ refusedObjectTypes: [] });
  await advanceTime(6_000);

  expect(getEntity("accessPoint", 1)?.locked).toBe(true);
});

test("sends the heartbeat when the controller refuses to report its capacity", async () => {
  const { installation } = await createLoadedSession({
    model: "Model 99",
    refusedRequestTypes: ["requestCapacity"],
  });
  const { requestCount } = installation;

  await advanceTime(5_100);

  expect(installation.requests.slice(requestCount)).toContainEqual(
    expect.objectContaining({ type: "requestStatus", objectType: "area" }),
  );
});

describe("a controller that never answers requests about one object type", () => {
  test("loads the other types", async () => {
    const { session, getState } = createSession({ ignoredObjectTypes: ["accessPoint"] });

    session.connect();
    await advanceTime(30_000);

    expect(getState().collections).toMatchObject({
      accessPoint: { loadState: "refused" },
      zone: { loadState: "complete" },
    });
  });

  test("stays connected after two timeouts", async () => {
    const { session, installation } = createSession({ ignoredObjectTypes: ["accessPoint"] });

    session.connect();
    await advanceTime(240_000);

    expect(installation.requests.filter(({ type }) => type === "login")).toHaveLength(3);
  });

  test("is asked again after 10 minutes", async () => {
    const { session, installation, getState } = createSession({ ignoredObjectTypes: ["accessPoint"] });
    session.connect();
    await advanceTime(30_000);

    installation.configure({ ignoredObjectTypes: [] });
    await advanceTime(660_000);

    expect(getState().collections.accessPoint.loadState).toBe("complete");
  });
});
