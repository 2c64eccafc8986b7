import { MEDIUM_FIXTURE, SMALL_FIXTURE, type InstallationFixture } from "@/dev/simulator";
import type { EventDetails } from "@/lib/domain/events/eventRecord";
import { advanceTime, createLoadedSession } from "@/tests/support/createSession";

const MINUTES_PER_DAY = 1_440;
const RESTART: EventDetails = { kind: "systemReset" };

async function openEventLog(changes: Partial<InstallationFixture> = {}) {
  const context = await createLoadedSession({ fixture: { ...SMALL_FIXTURE, ...changes } });
  context.session.setVisibleScreen("events");
  await advanceTime(1_000);
  return { ...context, getLog: () => context.getState().eventLog };
}

test("reads one page when the tab opens", async () => {
  const { getLog } = await openEventLog(MEDIUM_FIXTURE);

  expect([getLog().events.length, getLog().isComplete, getLog().isLoading]).toEqual([20, false, false]);
});

test("reads older records until the log ends", async () => {
  const { session, getLog } = await openEventLog(MEDIUM_FIXTURE);

  session.loadOlderEvents(1_000);
  await advanceTime(5_000);

  expect([getLog().events.length, getLog().isComplete]).toEqual([250, true]);
});

test("an empty log is complete", async () => {
  const { getLog } = await openEventLog({ events: [] });

  expect(getLog()).toMatchObject({ events: [], isComplete: true });
});

test("a refresh finds the first record of a log that was empty", async () => {
  const { session, installation, getLog } = await openEventLog({ events: [] });
  installation.addEvent(RESTART);

  session.refreshEvents();
  await advanceTime(1_000);

  expect(getLog().events.map(({ text }) => text)).toEqual(["Controller restarted"]);
});

test("a refresh costs one request per new record, plus one", async () => {
  const { session, installation, getLog } = await openEventLog(MEDIUM_FIXTURE);
  installation.addEvent(RESTART);
  installation.addEvent(RESTART);
  const { requestCount } = installation;

  session.refreshEvents();
  await advanceTime(1_000);

  expect([installation.requestCount - requestCount, getLog().events.length]).toEqual([3, 22]);
});

test("a refresh leaves no gap after the controller has overwritten every listed record", async () => {
  const { session, installation, getLog } = await openEventLog(MEDIUM_FIXTURE);
  Array.from({ length: 300 }).forEach(() => installation.addEvent(RESTART));

  session.refreshEvents();
  await advanceTime(1_000);

  expect(new Set(getLog().events.map(({ text }) => text))).toEqual(new Set(["Controller restarted"]));
});

test("keeps the controller's order where the record numbers wrap", async () => {
  const events = [3, 2, 1].map((minutesAgo) => ({ details: RESTART, minutesAgo }));

  const { getLog } = await openEventLog({ events, firstEventNumber: 65_534 });

  expect(getLog().events.map(({ number }) => number)).toEqual([1, 65_535, 65_534]);
});

test("infers the year across New Year and across a record without a time", async () => {
  const events = [20 * MINUTES_PER_DAY, null, 0].map((minutesAgo) => ({ details: RESTART, minutesAgo }));

  const { getLog } = await openEventLog({ events });

  expect(getLog().events.map(({ timestamp }) => timestamp?.year ?? null)).toEqual([2027, null, 2026]);
});

test("uses the names of the area and the user", async () => {
  const details: EventDetails = {
    kind: "areaModeSet",
    mode: "away",
    areaNumber: 1,
    actor: { kind: "user", userNumber: 1 },
  };

  const { getLog } = await openEventLog({ events: [{ details, minutesAgo: 0 }] });

  expect(getLog().events[0]).toMatchObject({ type: "arm", text: "House armed Away by Dana" });
});

test("words a duress zone's record neutrally", async () => {
  const { getLog } = await openEventLog({
    objects: { ...SMALL_FIXTURE.objects, zone: [{ number: 9, name: "Duress Button", category: "duress" }] },
    events: [{ details: { kind: "zoneTripped", zoneNumber: 9 }, minutesAgo: 0 }],
  });

  expect(getLog().events[0]).toMatchObject({
    type: "other",
    text: "System event",
    details: { kind: "undisclosed" },
  });
});

test("lists no record of a zone whose type is refused, since it may be a duress zone", async () => {
  const { getLog } = await openEventLog({
    objects: { ...SMALL_FIXTURE.objects, zone: [{ number: 9, category: "duress" }] },
    events: [{ details: { kind: "zoneTripped", zoneNumber: 9 }, minutesAgo: 0 }],
    options: { refusedObjectTypes: ["zone"] },
  });

  expect(getLog()).toMatchObject({ events: [], isRefused: true });
});

test("a refused read is not an empty log", async () => {
  const { getLog } = await openEventLog({ options: { refusedRequestTypes: ["eventLogPage"] } });

  expect(getLog()).toMatchObject({ isRefused: true, isComplete: false, isLoading: false });
});

test("reads the log of a controller that refuses to give its time", async () => {
  const { getLog } = await openEventLog({ options: { refusedRequestTypes: ["requestClock"] } });

  expect([getLog().events.length, getLog().isRefused]).toEqual([20, false]);
});
