import { countLogins } from "@/tests/support/createProperties";
import { advanceTime } from "@/tests/support/createSession";
import { startPropertyStores } from "@/tests/support/startPropertyStores";

const HOME_ADDRESS = { host: "127.0.0.2", port: 4369 };

async function startOverview(properties) {
  const stores = await startPropertyStores(properties);
  const getEntry = (index = 0) => stores.overview.store.getState().entriesByProfileId[`property-${index}`];
  return { ...stores, getEntry };
}

test("a check of one area takes four requests after the login, and closes its session", async () => {
  const { overview, installations } = await startOverview([{}]);

  overview.refresh();
  await advanceTime(0);

  expect(installations[0].requests.slice(3).map(({ type }) => type)).toEqual([
    "requestProperties",
    "requestProperties",
    "requestTroubles",
    "requestStatus",
  ]);
  expect(installations[0].openSessionCount).toBe(0);
});

test("refused troubles and thermostats are unknown, and the areas are still reported", async () => {
  const { overview, getEntry } = await startOverview([
    { refusedRequestTypes: ["requestTroubles"], refusedObjectTypes: ["thermostat"] },
  ]);

  overview.refresh();
  await advanceTime(0);

  expect(getEntry()?.result?.status).toMatchObject({
    areas: [{ armState: "off" }],
    troubles: null,
    temperature: null,
  });
});

test("a result from before the clock was set back is checked again", async () => {
  const { overview, createControllerLink } = await startOverview([{}]);
  overview.refresh();
  await advanceTime(0);
  jest.setSystemTime(Date.now() - 3_600_000);

  overview.refresh(30_000);
  await advanceTime(0);

  expect(createControllerLink).toHaveBeenCalledTimes(2);
});

test("at most 22 connects are pending, counting home addresses", async () => {
  const { overview, createControllerLink } = await startOverview(
    Array.from({ length: 120 }, (_, index) => ({
      isSilent: true,
      profile: { homeAddress: HOME_ADDRESS, lastState: index % 2 === 0 ? "ok" : "failed" },
    })),
  );

  overview.refresh();
  await advanceTime(9_999);

  expect(createControllerLink).toHaveBeenCalledTimes(22);
});

test("cancelled connects count against the limit until their timeout", async () => {
  const { overview, activity, createControllerLink } = await startOverview(
    Array(12).fill({ isSilent: true }),
  );
  overview.refresh();
  await advanceTime(1_000);
  activity.getState().setInForeground(false);
  activity.getState().setInForeground(true);

  overview.refresh();
  await advanceTime(8_999);
  expect(createControllerLink).toHaveBeenCalledTimes(12);

  await advanceTime(2);
  expect(createControllerLink).toHaveBeenCalledTimes(24);
});

test("properties that were unreachable before do not delay a reachable one", async () => {
  const silentProperties = Array(40).fill({ isSilent: true, profile: { lastState: "failed" } });
  const { overview, getEntry } = await startOverview([...silentProperties, {}]);

  overview.refresh();
  await advanceTime(0);

  expect(getEntry(40)?.result?.errorCode).toBeNull();
});

test("silent home addresses delay no check", async () => {
  const { overview, getEntry } = await startOverview(
    Array(40).fill({ latencyMs: 10, profile: { homeAddress: HOME_ADDRESS } }),
  );

  overview.refresh();
  await advanceTime(500);

  expect(getEntry(39)?.result?.errorCode).toBeNull();
});

test("a refresh during a check does not start a second one", async () => {
  const { overview, installations } = await startOverview([{ latencyMs: 100 }]);

  overview.refresh();
  overview.refresh();
  await advanceTime(1_000);

  expect(countLogins(installations[0])).toBe(1);
});

test("nothing is checked while the app is locked", async () => {
  const { overview, activity, createControllerLink } = await startOverview([{}]);
  activity.getState().setUnlocked(false);

  overview.refresh();
  await advanceTime(1_000);

  expect(createControllerLink).not.toHaveBeenCalled();
});

test("a check that the background cancels closes its session and records no failure", async () => {
  const { overview, activity, profiles, installations, getEntry } = await startOverview([{ latencyMs: 100 }]);
  overview.refresh();
  await advanceTime(450);

  activity.getState().setInForeground(false);
  expect(installations[0].openSessionCount).toBe(0);
  await advanceTime(20_000);

  expect(getEntry()).toMatchObject({ state: "idle", result: null });
  expect(profiles.getState().profiles[0].lastState).toBe("ok");
});

test("a check of the previous address gives an edited profile no result", async () => {
  const { overview, profiles, getEntry } = await startOverview([{ latencyMs: 100 }]);
  overview.refresh();
  await advanceTime(450);

  await profiles.getState().updateProfile("property-0", { port: 6000 });
  await advanceTime(1_000);

  expect(getEntry()).toBeUndefined();
});

test("an edit of the open property discards its live result", async () => {
  const { sessions, profiles, getEntry } = await startOverview([{}]);
  sessions.openProperty("property-0");
  await advanceTime(1_000);

  await profiles.getState().updateProfile("property-0", { port: 6000 });

  expect(getEntry()).toMatchObject({ state: "checking", result: null });
});

test("a session's last result is dated at the last contact, not at the time of leaving", async () => {
  const { sessions, installations, getEntry } = await startOverview([{}]);
  const openedAt = Date.now();
  sessions.openProperty("property-0");
  await advanceTime(1_000);
  installations[0].configure({ isSilent: true });
  await advanceTime(8_000);

  sessions.closeProperty("property-0");

  expect(getEntry()).toMatchObject({ state: "idle", result: { checkedAt: openedAt, errorCode: null } });
});

test("a lost connection ends the live status", async () => {
  const { sessions, installations, getEntry } = await startOverview([{}]);
  sessions.openProperty("property-0");
  await advanceTime(1_000);

  installations[0].stop();
  await advanceTime(0);

  expect(getEntry()).toMatchObject({ state: "idle", result: { status: null, errorCode: "connectionLost" } });
});

test("a refused area refresh ends the live status", async () => {
  const { sessions, installations, getEntry } = await startOverview([{}]);
  sessions.openProperty("property-0");
  await advanceTime(1_000);

  installations[0].configure({ refusedObjectTypes: ["area"] });
  await advanceTime(60_000);

  expect(getEntry()?.state).toBe("idle");
});
