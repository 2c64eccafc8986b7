import { isDashboardLoaded } from "@/dev/node/isDashboardLoaded";
import { MEDIUM_FIXTURE, SMALL_FIXTURE, type InstallationFixture } from "@/dev/simulator";
import { getLoadPercent, isFullyLoaded } from "@/lib/controller/loadProgress";
import { listEntities } from "@/lib/controller/sessionState";
import { advanceTime, advanceUntil, createLoadedSession, createSession } from "@/tests/support/createSession";

function createFixture(objects: InstallationFixture["objects"]): InstallationFixture {
  return { ...SMALL_FIXTURE, objects: { ...SMALL_FIXTURE.objects, ...objects } };
}

test("loads every object of the medium controller", async () => {
  const { getState } = await createLoadedSession({ fixture: MEDIUM_FIXTURE });

  const counts = Object.entries(getState().collections).map(([type, { numbers }]) => [type, numbers.length]);

  expect(Object.fromEntries(counts)).toEqual({
    area: 2,
    zone: 48,
    unit: 96,
    thermostat: 4,
    sensor: 0,
    accessPoint: 4,
    audioZone: 8,
    audioSource: 6,
    scene: 12,
  });
});

test("knows every unit that is on when the Dashboard is loaded", async () => {
  const { session, getState } = createSession({ fixture: MEDIUM_FIXTURE });

  session.connect();
  await advanceUntil(() => isDashboardLoaded(getState().collections));

  expect(listEntities(getState().collections.unit).filter(({ isOn }) => isOn)).toHaveLength(48);
});

test("loads the visible screen before the Dashboard", async () => {
  const { session, getState } = createSession({ fixture: MEDIUM_FIXTURE });
  session.setVisibleScreen("audio");

  session.connect();
  await advanceUntil(() => getState().collections.audioZone.loadState === "complete");

  expect(getState().collections.unit.numbers).toEqual([]);
});

test("the Lights tab gets its first row before the status of all units is read", async () => {
  const { session, installation, getEntity } = createSession({ fixture: MEDIUM_FIXTURE, latencyMs: 80 });
  session.setVisibleScreen("lights");

  session.connect();
  await advanceUntil(() => getEntity("unit", 1) !== undefined);

  expect(installation.requests).not.toContainEqual(
    expect.objectContaining({ type: "requestStatus", objectType: "unit" }),
  );
});

test("loads favorites before the thermostats and lights", async () => {
  const { session, getState, getEntity } = createSession({ fixture: MEDIUM_FIXTURE, latencyMs: 80 });
  session.setFavorites([{ objectType: "scene", number: 12 }]);

  session.connect();
  await advanceUntil(() => getEntity("scene", 12) !== undefined);

  expect(getState().collections.thermostat.numbers).toEqual([]);
});

test("continues an interrupted enumeration after a reconnect", async () => {
  const { session, installation, getState } = createSession({ fixture: MEDIUM_FIXTURE });
  session.connect();
  await advanceUntil(() => getState().collections.unit.enumeratedThroughNumber > 200);

  installation.dropSessions();
  await advanceUntil(() => isFullyLoaded(getState().collections));

  expect(getState().collections.unit.numbers).toHaveLength(96);
  expect(installation.requestCount).toBeLessThan(300);
});

test("O15: loads 300 units at 100 ms a request, with rising progress", async () => {
  const unit = Array.from({ length: 300 }, (_, index) => ({ number: index + 1, name: `Lamp ${index + 1}` }));
  const { session, getState } = createSession({ fixture: createFixture({ unit }), latencyMs: 100 });
  const percents: number[] = [];
  session.store.subscribe(({ collections }) => percents.push(getLoadPercent(collections)));

  session.connect();
  await advanceTime(40_000);

  expect(getState().collections.unit.numbers).toHaveLength(300);
  expect(percents).toEqual([...percents].sort((first, second) => first - second));
  expect(new Set(percents).size).toBeGreaterThan(30);
});

test("O9: lists an enabled area without a name as Area 1", async () => {
  const { listNames } = await createLoadedSession({
    fixture: createFixture({ area: [{ number: 1, name: "", isEnabled: true }] }),
  });

  expect(listNames("area")).toEqual(["Area 1"]);
});

test("lists a named area that follows a disabled one", async () => {
  const area = [1, 4].map((number) => ({ number, name: `Wing ${number}`, isEnabled: true }));

  const { listNames } = await createLoadedSession({ fixture: createFixture({ area }) });

  expect(listNames("area")).toEqual(["Wing 1", "Wing 4"]);
});

test.each([
  ["not ready", { condition: "notReady" }],
  ["bypassed", { bypassedBy: "user" }],
] as const)("lists an unnamed zone that is %s", async (_, fields) => {
  const fixture = createFixture({ zone: [{ number: 90, category: "perimeter", ...fields }] });

  const { listNames } = await createLoadedSession({ fixture });

  expect(listNames("zone")).toEqual(["Zone 90"]);
});

test("lists an unnamed zone once the controller notifies about it", async () => {
  const { installation, listNames } = await createLoadedSession({
    fixture: createFixture({ zone: [{ number: 90, category: "perimeter" }] }),
  });

  installation.openZone(90);
  await advanceTime(200);

  expect(listNames("zone")).toEqual(["Zone 90"]);
});

test.each(["duress", "sensor"] as const)("never lists a %s zone", async (category) => {
  const fixture = createFixture({ zone: [{ number: 13, name: "Hidden", category, condition: "notReady" }] });

  const { listNames } = await createLoadedSession({ fixture });

  expect(listNames("zone")).toEqual([]);
});

test("knows the zone that tripped an alarm with the Dashboard, although it is secure again", async () => {
  const { session, installation, getState, getEntity } = createSession({ fixture: MEDIUM_FIXTURE });
  installation.tripAlarm(1, "burglary", 40);
  installation.closeZone(40);

  session.connect();
  await advanceUntil(() => isDashboardLoaded(getState().collections));

  expect(getEntity("zone", 40)?.latchedAlarm).toBe("tripped");
});

test("lists an unnamed thermostat that is in use", async () => {
  const thermostat = [{ number: 40, type: "heatOnly" as const, currentTemp: 20, heatSetpoint: 21 }];

  const { listNames } = await createLoadedSession({ fixture: createFixture({ thermostat }) });

  expect(listNames("thermostat")).toEqual(["Thermostat 40"]);
});

test("O13: a flag's value is never a level", async () => {
  const unit = [{ number: 86, name: "Counter", kind: "flag" as const, state: 150 }];

  const { getEntity } = await createLoadedSession({ fixture: createFixture({ unit }) });

  expect(getEntity("unit", 86)).toMatchObject({ kind: "flag", level: null, flagValue: 150 });
});

test("a switch that has reported an intermediate level stays a dimmer", async () => {
  const { installation, getEntity } = await createLoadedSession();

  installation.updateObject("unit", 4, { state: 140 });
  installation.updateObject("unit", 4, { state: 0 });
  await advanceTime(200);

  expect(getEntity("unit", 4)).toMatchObject({ kind: "dimmer", level: 0 });
});

test.each(["thermostat", "audioZone", "scene", "unit", "zone"] as const)(
  "finishes loading when the controller refuses every %s request",
  async (objectType) => {
    const { getState } = await createLoadedSession({ refusedObjectTypes: [objectType] });

    expect(getState().collections[objectType]).toMatchObject({ loadState: "refused", numbers: [] });
  },
);

test("loads every unit when the controller refuses large status ranges", async () => {
  const { getState } = await createLoadedSession({ fixture: MEDIUM_FIXTURE, maximumStatusRangeSize: 10 });

  expect(listEntities(getState().collections.unit).filter(({ isOn }) => isOn)).toHaveLength(48);
});
