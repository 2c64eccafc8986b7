import { MAXIMUM_FIXTURE } from "@/dev/simulator";
import { ObjectCache } from "@/lib/controller/cache/ObjectCache";
import { advanceTime, advanceUntil, createLoadedSession, createSession } from "@/tests/support/createSession";

/** The Lights tab then needs two minutes for the names of its units. */
async function openLightsOfSlowController() {
  const context = createSession({ fixture: MAXIMUM_FIXTURE, latencyMs: 250, notificationFormat: "none" });
  context.session.setVisibleScreen("security");
  context.session.connect();
  await advanceUntil(() => context.getState().collections.accessPoint.loadState === "complete");
  context.session.setVisibleScreen("lights");
  await advanceTime(2_000);
  return context;
}

test("O5: corrects a door within 60 seconds while the visible screen loads its names", async () => {
  const { installation, getEntity } = await openLightsOfSlowController();

  installation.updateObject("accessPoint", 1, { locked: false });
  await advanceTime(60_000);

  expect(getEntity("accessPoint", 1)?.locked).toBe(false);
});

test("after a reconnect, the doors are current before the visible screen loads more names", async () => {
  const { installation, getState } = await openLightsOfSlowController();

  installation.dropSessions();
  await advanceTime(10_000);

  expect(getState().collections.accessPoint.isCurrent).toBe(true);
});

test("after a reconnect, finds an arming that preceded the start of notifications", async () => {
  const { session, installation, getState, getEntity } = await openLightsOfSlowController();
  installation.updateObject("area", 1, { mode: "off" });
  session.disconnect();
  session.connect();
  await advanceUntil(() => getState().collections.area.isCurrent);

  installation.updateObject("area", 1, { mode: "vacation" });
  await advanceTime(10_000);

  expect(getEntity("area", 1)?.mode).toBe("vacation");
});

test("a type that a short connection did not read keeps the time of the connection before", async () => {
  const { session, getState } = await createLoadedSession();
  session.disconnect();
  const disconnectedAt = Date.now();
  await advanceTime(3_600_000);
  session.connect();
  await advanceUntil(() => getState().collections.area.isCurrent);

  session.disconnect();

  expect(getState().collections.accessPoint.lastCurrentAt).toBeLessThanOrEqual(disconnectedAt);
});

test.each([0, 600])("a reported zone with the impossible number %i needs no properties request", (number) => {
  const { zone } = new ObjectCache(() => undefined).tables;

  zone.markReported(number);

  expect(zone.listUnidentifiedNumbers()).toEqual([]);
});
