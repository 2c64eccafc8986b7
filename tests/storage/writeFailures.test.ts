import {
  CABIN,
  createSeededServices,
  DOCK,
  DRIVEWAY,
  getUserData,
  HOUSE,
  startStores,
} from "@/tests/support/startStores";

const NEW_KEY = "c3".repeat(16);

const OPERATIONS = {
  "creating a profile": ({ profiles }) =>
    profiles
      .getState()
      .createProfile({ name: "Shop", host: "127.0.0.3", port: 1, keyHex: NEW_KEY, homeAddress: null }),
  "changing host and key": ({ profiles }) =>
    profiles.getState().updateProfile("house", { host: "127.0.0.9", keyHex: NEW_KEY }),
  "recording a connection": ({ profiles }) => profiles.getState().updateProfile("house", { lastState: "ok" }),
  "deleting a profile": ({ profiles }) => profiles.getState().deleteProfile("house"),
  "creating a camera": ({ cameras }) =>
    cameras.getState().createCamera({ ...DRIVEWAY, password: "new-password" }),
  "changing URL and password": ({ cameras }) =>
    cameras.getState().updateCamera("driveway", { streamUrl: "http://127.0.0.9/", password: "new-password" }),
  "removing a password": ({ cameras }) => cameras.getState().updateCamera("driveway", { password: null }),
  "deleting a camera": ({ cameras }) => cameras.getState().deleteCamera("driveway"),
  "changing a setting": ({ settings }) => settings.getState().updateSettings({ tempUnit: "C" }),
};

/** Calls `intercept(writeIndex, write)` in place of every write to any storage. */
function interceptWrites({ keyValueStorage, secureStorage, snapshotStorage }, intercept) {
  let writeCount = 0;
  const spies = [
    [keyValueStorage, "setItem"],
    [keyValueStorage, "removeItem"],
    [secureStorage, "setItem"],
    [secureStorage, "removeItem"],
    [snapshotStorage, "deleteCameraSnapshots"],
  ].map(([storage, methodName]) => {
    const write = storage[methodName].bind(storage);
    return jest
      .spyOn(storage, methodName)
      .mockImplementation((...args) => intercept(writeCount++, () => write(...args)));
  });
  return () => {
    spies.forEach((spy) => spy.mockRestore());
    return writeCount;
  };
}

async function runOperation(operation, intercept) {
  const services = await createSeededServices({
    profiles: [{ ...HOUSE, favorites: [{ objectType: "camera", cameraId: "driveway" }] }, CABIN],
    cameras: [DRIVEWAY, DOCK],
  });
  await services.snapshotStorage.saveSnapshot("driveway", 1, Uint8Array.of(1));
  const stores = await startStores(services);
  const before = describeData(stores);

  const restoreWrites = interceptWrites(services, intercept);
  const [{ status }] = await Promise.allSettled([operation(stores)]);
  const writeCount = restoreWrites();

  const restarted = await startStores(services);
  return { services, status, writeCount, before, inMemory: describeData(stores), restarted };
}

/** Omits the identifiers, which are random for new records. */
function describeData(stores) {
  const { profiles, cameras, settings } = getUserData(stores);
  const omitId = (record) => ({ ...record, id: undefined });
  return { profiles: profiles.map(omitId), cameras: cameras.map(omitId), settings };
}

async function runWithEachFailure(operation, failWrite) {
  const success = await runOperation(operation, (_, write) => write());
  expect(success.writeCount).toBeGreaterThan(0);
  const runs = [];
  for (let failingIndex = 0; failingIndex < success.writeCount; failingIndex += 1) {
    runs.push(await runOperation(operation, (index, write) => failWrite(index - failingIndex, write)));
  }
  return { after: success.inMemory, runs };
}

const rejectWrite = () => Promise.reject(new Error("The disk is full"));

// `offset` counts from the failing write.
const FAILURES = {
  "one write fails": (offset, write) => (offset === 0 ? rejectWrite() : write()),
  "the app is killed at a write": (offset, write) => (offset >= 0 ? rejectWrite() : write()),
};
const rejectAfterWrite = (offset, write) => (offset === 0 ? write().then(rejectWrite) : write());

describe.each(Object.entries(OPERATIONS))("%s", (_, operation) => {
  describe.each(Object.entries(FAILURES))("when %s", (_, failWrite) => {
    test("either resolves with the new data or rejects with the old data, also after a restart", async () => {
      const { after, runs } = await runWithEachFailure(operation, failWrite);

      for (const { status, before, inMemory, restarted } of runs) {
        const expected = status === "fulfilled" ? after : before;
        expect(inMemory).toEqual(expected);
        expect(describeData(restarted)).toEqual(expected);
        expect(restarted.storedData.getState().unreadableRecords).toEqual([]);
      }
    });

    test("leaves no orphaned secret, marker or snapshot after a restart", async () => {
      const { runs } = await runWithEachFailure(operation, failWrite);

      for (const { services, restarted } of runs) {
        const { profiles, cameras } = getUserData(restarted);
        const secrets = [
          ...profiles.map(({ keyHex }) => keyHex),
          ...cameras.map(({ password }) => password),
        ].filter(Boolean);
        const keys = (await services.keyValueStorage.getAllKeys()).filter((key) => key !== "settings");
        const snapshotCount = cameras.some(({ id }) => id === "driveway") ? 1 : 0;
        expect([...services.secureStorage.entries.values()].sort()).toEqual(secrets.sort());
        expect(keys).toHaveLength(profiles.length + cameras.length + secrets.length);
        expect(await services.snapshotStorage.listSnapshots("driveway")).toHaveLength(snapshotCount);
      }
    });
  });

  test("keeps the old or the new data whole when a rejected write reached the disk", async () => {
    const { after, runs } = await runWithEachFailure(operation, rejectAfterWrite);

    for (const { before, restarted } of runs) expect([before, after]).toContainEqual(describeData(restarted));
  });
});
