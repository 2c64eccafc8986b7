import { isDashboardLoaded } from "@/dev/node/isDashboardLoaded";
import { MAXIMUM_FIXTURE, MEDIUM_FIXTURE } from "@/dev/simulator";
import { isFullyLoaded } from "@/lib/controller/loadProgress";
import type { Collections } from "@/lib/controller/sessionState";
import { advanceTime, advanceUntil, createLoadedSession, createSession } from "@/tests/support/createSession";

type Milestone = (collections: Collections) => boolean;

/** Counts the requests, the two of the handshake included, from `connect` until the store first shows `milestone`. */
async function countRequests(
  { session, installation }: ReturnType<typeof createSession>,
  milestone: Milestone,
) {
  const initialCount = installation.requestCount;
  let requestCount: number | undefined;
  session.store.subscribe(({ collections }) => {
    if (milestone(collections)) requestCount ??= installation.requestCount - initialCount;
  });
  session.connect();
  await advanceUntil(() => requestCount !== undefined);
  return requestCount;
}

async function createDisconnectedSession() {
  const context = await createLoadedSession({ fixture: MEDIUM_FIXTURE });
  context.session.disconnect();
  await advanceTime(100);
  return context;
}

test.each<[string, number, Milestone]>([
  ["the first area's state", 4, ({ area }) => area.numbers.length === 1],
  ["both areas' states", 6, ({ area }) => area.isSummaryKnown],
  ["the Dashboard", 90, isDashboardLoaded],
  ["every object and name", 270, isFullyLoaded],
])("loads %s of the medium controller within %i requests", async (_, limit, milestone) => {
  expect(await countRequests(createSession({ fixture: MEDIUM_FIXTURE }), milestone)).toBeLessThanOrEqual(
    limit,
  );
});

test("loads the first area's state of the maximum controller in 4 requests", async () => {
  const context = createSession({ fixture: MAXIMUM_FIXTURE });

  expect(await countRequests(context, ({ area }) => area.numbers.length > 0)).toBe(4);
});

test("reads the arming state in 4 requests after a reconnect", async () => {
  expect(await countRequests(await createDisconnectedSession(), ({ area }) => area.isCurrent)).toBe(4);
});

test("reads all states within 22 requests after a reconnect", async () => {
  const isEverythingCurrent: Milestone = (collections) =>
    Object.values(collections).every(({ isCurrent }) => isCurrent);

  expect(await countRequests(await createDisconnectedSession(), isEverythingCurrent)).toBeLessThanOrEqual(22);
});

test("writes a command during loading after at most 1 other request", async () => {
  const { session, installation } = createSession({ fixture: MEDIUM_FIXTURE });
  session.connect();
  await advanceTime(405);
  const { requestCount } = installation;

  void session.sendCommand({ type: "setUnitLevel", number: 1, value: 40 });
  await advanceTime(100);

  const nextRequestTypes = installation.requests
    .slice(requestCount, requestCount + 2)
    .map(({ type }) => type);
  expect(nextRequestTypes).toContain("command");
});
