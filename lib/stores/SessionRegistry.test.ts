import { countLogins } from "@/tests/support/createProperties";
import { advanceTime } from "@/tests/support/createSession";
import { startPropertyStores } from "@/tests/support/startPropertyStores";

async function openFirstProperty(options = {}) {
  const stores = await startPropertyStores([options, {}]);
  stores.sessions.openProperty("property-0");
  await advanceTime(1_000);
  const getSession = () => stores.sessions.store.getState().entriesByProfileId["property-0"]?.session;
  return { ...stores, installation: stores.installations[0], getSession };
}

test("only the open property has a connection", async () => {
  const { sessions, installations } = await openFirstProperty();

  sessions.openProperty("property-1");
  await advanceTime(1_000);

  expect(installations.map(({ openSessionCount }) => openSessionCount)).toEqual([0, 1]);
});

test("closing a property that is not open leaves the open one connected", async () => {
  const { sessions, installation } = await openFirstProperty();

  sessions.closeProperty("property-1");

  expect(installation.openSessionCount).toBe(1);
});

test("the background closes the connection and makes no retry", async () => {
  const { activity, installation } = await openFirstProperty();

  activity.getState().setInForeground(false);
  await advanceTime(60_000);

  expect([installation.openSessionCount, countLogins(installation)]).toEqual([0, 1]);
});

test("the foreground reconnects at once", async () => {
  const { activity, installation } = await openFirstProperty();
  activity.getState().setInForeground(false);

  activity.getState().setInForeground(true);
  await advanceTime(0);

  expect(installation.openSessionCount).toBe(1);
});

test("the foreground does not try a rejected key again", async () => {
  const { activity, installation } = await openFirstProperty({ keyHex: "ff".repeat(16) });
  activity.getState().setInForeground(false);

  activity.getState().setInForeground(true);
  await advanceTime(60_000);

  expect(countLogins(installation)).toBe(1);
});

test("a corrected key connects without a further action", async () => {
  const { profiles, installation } = await openFirstProperty({ keyHex: "ff".repeat(16) });

  await profiles.getState().updateProfile("property-0", { keyHex: "ff".repeat(16) });
  await advanceTime(1_000);

  expect(installation.openSessionCount).toBe(1);
});

test("a new name keeps the connection", async () => {
  const { profiles, installation } = await openFirstProperty();

  await profiles.getState().updateProfile("property-0", { name: "Lodge" });
  await advanceTime(1_000);

  expect([installation.openSessionCount, countLogins(installation)]).toEqual([1, 1]);
});

test("a new address closes the connection and discards the loaded names", async () => {
  const { profiles, installation, getSession } = await openFirstProperty();

  await profiles.getState().updateProfile("property-0", { port: 6000 });

  expect(installation.openSessionCount).toBe(0);
  expect(getSession()?.store.getState().collections.unit.numbers).toEqual([]);
});

test("deleting the open property ends and removes its session", async () => {
  const { profiles, installation, getSession } = await openFirstProperty();

  await profiles.getState().deleteProfile("property-0");

  expect([installation.openSessionCount, getSession()]).toEqual([0, undefined]);
});

test("a failed login is stored as the last state", async () => {
  const { profiles } = await openFirstProperty({ sessionLimit: 0 });

  expect(profiles.getState().profiles[0].lastState).toBe("failed");
});
