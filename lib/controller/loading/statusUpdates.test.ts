import { advanceTime, advanceUntil, createLoadedSession } from "@/tests/support/createSession";

test("a notification changes its object and keeps the identity of the others", async () => {
  const { installation, getEntity } = await createLoadedSession();
  const otherUnit = getEntity("unit", 2);

  installation.updateObject("unit", 1, { state: 130 });
  await advanceTime(100);

  expect(getEntity("unit", 1)?.level).toBe(30);
  expect(getEntity("unit", 2)).toBe(otherUnit);
});

test("a refresh that finds no change keeps the identity of each collection", async () => {
  const { getState } = await createLoadedSession();
  await advanceTime(100);
  const { unit } = getState().collections;

  await advanceTime(60_000);

  expect(getState().collections.unit).toBe(unit);
});

test("O5: corrects a zone within 60 seconds when no notification is sent", async () => {
  const { installation, getEntity } = await createLoadedSession({ notificationFormat: "none" });

  installation.openZone(2);
  await advanceTime(60_000);

  expect(getEntity("zone", 2)?.status).toBe("notReady");
});

test("O5: reads the zones again on return to the foreground", async () => {
  const { session, installation, getEntity } = await createLoadedSession();
  session.disconnect();
  installation.openZone(2);

  session.connect();
  await advanceTime(200);

  expect(getEntity("zone", 2)?.status).toBe("notReady");
});

test("O5: refreshZones finds a zone that opened without a notification", async () => {
  const { session, installation, getEntity } = await createLoadedSession({ notificationFormat: "none" });
  installation.openZone(2);

  void session.refreshZones();
  await advanceTime(30);

  expect(getEntity("zone", 2)?.status).toBe("notReady");
});

test("reads an object again when its countdown ends", async () => {
  const { session, getEntity } = await createLoadedSession({ notificationFormat: "none" });
  void session.sendCommand({ type: "setLocked", number: 1, value: false, durationSeconds: 10 });
  await advanceUntil(() => getEntity("accessPoint", 1)?.locked === false);

  await advanceTime(11_000);

  expect(getEntity("accessPoint", 1)?.locked).toBe(true);
});

test("reads the troubles when the controller announces one", async () => {
  const { installation, getState } = await createLoadedSession();

  installation.setTrouble("acPower", true);
  await advanceTime(100);

  expect(getState().troubles).toEqual(["acPower"]);
});

test("a basic thermostat notification leaves the humidity unchanged", async () => {
  const { installation, getEntity } = await createLoadedSession({ notificationFormat: "basic" });

  installation.updateObject("thermostat", 1, { currentTemp: 25 });
  await advanceTime(100);

  expect(getEntity("thermostat", 1)).toMatchObject({ currentTemp: 25, humidity: 42 });
});

test("statuses are not current while the controller refuses to refresh them", async () => {
  const { installation, getState } = await createLoadedSession();

  installation.configure({ refusedObjectTypes: ["accessPoint"] });
  await advanceTime(60_000);

  expect(getState().collections.accessPoint.isCurrent).toBe(false);
});

test("reads the now-playing text while the Audio tab is visible", async () => {
  const { session, getState } = await createLoadedSession();

  session.setVisibleScreen("audio");
  await advanceTime(200);

  expect(getState().nowPlayingBySourceNumber).toEqual({ 1: "Blue in Green · Miles Davis · Kind of Blue" });
});

test("stops reading the now-playing text when another tab is visible", async () => {
  const { session, installation } = await createLoadedSession();
  session.setVisibleScreen("audio");
  await advanceTime(200);
  const { requestCount } = installation;

  session.setVisibleScreen("lights");
  await advanceTime(60_000);

  expect(installation.requests.slice(requestCount).map(({ type }) => type)).not.toContain(
    "requestAudioMetadata",
  );
});
