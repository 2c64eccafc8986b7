import {
  CABIN,
  createSeededServices,
  DOCK,
  DRIVEWAY,
  getUserData,
  HOUSE,
  startStores,
} from "@/tests/support/startStores";

const NEWER_RECORD = JSON.stringify({ version: 2, sites: [] });
const INVALID_RECORD = JSON.stringify({ version: 1, sortIndex: 1, secretKey: null, data: { id: "house" } });

async function startWithRecord(key, text) {
  const services = await createSeededServices({ profiles: [HOUSE, CABIN], cameras: [DRIVEWAY, DOCK] });
  services.keyValueStorage.entries.set(key, text);
  return { services, stores: await startStores(services) };
}

describe.each([
  ["truncated JSON", '{"version":1,"sortIn', "damaged"],
  ["an empty string", "", "damaged"],
  ["null", "null", "damaged"],
  ["missing fields", INVALID_RECORD, "damaged"],
  ["a newer version", NEWER_RECORD, "newerVersion"],
])("a record with %s", (_, text, failure) => {
  test("is reported and spares the other records", async () => {
    const { stores } = await startWithRecord("profile.house", text);

    expect(stores.storedData.getState().unreadableRecords).toEqual([{ key: "profile.house", failure }]);
    expect(getUserData(stores)).toMatchObject({ profiles: [CABIN], cameras: [DRIVEWAY, DOCK] });
  });

  test("keeps its text and secret through other writes", async () => {
    const { services, stores } = await startWithRecord("profile.house", text);

    await stores.profiles.getState().updateProfile("house", { name: "Renamed" });
    await stores.profiles.getState().deleteProfile("cabin");

    expect(services.keyValueStorage.entries.get("profile.house")).toBe(text);
    expect([...services.secureStorage.entries.values()]).toEqual([HOUSE.keyHex, DRIVEWAY.password]);
  });

  test("is not overwritten by a change of settings", async () => {
    const { services, stores } = await startWithRecord("settings", text);

    await expect(stores.settings.getState().updateSettings({ tempUnit: "C" })).rejects.toThrow(
      "areSettingsKnown",
    );

    expect(services.keyValueStorage.entries.get("settings")).toBe(text);
  });
});

test("discarding a damaged profile removes its cameras and secrets", async () => {
  const { services, stores } = await startWithRecord("profile.house", "{");

  await stores.storedData.getState().discardDamagedRecords();

  expect(stores.storedData.getState().unreadableRecords).toEqual([]);
  expect(getUserData(stores).cameras).toEqual([DOCK]);
  expect([...services.secureStorage.entries.values()]).toEqual([CABIN.keyHex, DOCK.password]);
});

test("discarding damaged settings leaves the lock on and crash reports off", async () => {
  const { services, stores } = await startWithRecord("settings", "{");

  await stores.storedData.getState().discardDamagedRecords();

  expect((await startStores(services)).settings.getState()).toMatchObject({
    areSettingsKnown: true,
    settings: { appLock: true, crashReports: false },
  });
});

test("discarding keeps a record of a newer version", async () => {
  const { services, stores } = await startWithRecord("profile.house", NEWER_RECORD);

  await stores.storedData.getState().discardDamagedRecords();

  expect(services.keyValueStorage.entries.get("profile.house")).toBe(NEWER_RECORD);
});

test("a damaged camera stays in the stored favorites", async () => {
  const favorites = [{ objectType: "camera", cameraId: "driveway" }];
  const services = await createSeededServices({ profiles: [{ ...HOUSE, favorites }], cameras: [DRIVEWAY] });
  services.keyValueStorage.entries.set("camera.house.driveway", "{");

  expect(getUserData(await startStores(services)).profiles[0].favorites).toEqual(favorites);
});

test("a profile whose key is missing opens with a null key, and takes a new one", async () => {
  const services = await createSeededServices({ profiles: [HOUSE] });
  services.secureStorage.entries.clear();
  const stores = await startStores(services);
  expect(getUserData(stores).profiles).toMatchObject([{ ...HOUSE, keyHex: null }]);

  await stores.profiles.getState().updateProfile("house", { keyHex: HOUSE.keyHex });

  expect(getUserData(await startStores(services)).profiles).toMatchObject([HOUSE]);
});

test("an unreadable secure store is not mistaken for a missing key", async () => {
  const services = await createSeededServices({ profiles: [HOUSE] });
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValueOnce(new Error("The keychain is locked"));

  const stores = await startStores(services);

  expect(getUserData(stores).profiles).toEqual([]);
  expect(stores.storedData.getState().unreadableRecords).toEqual([
    { key: "profile.house", failure: "unavailable" },
  ]);
});

test.each([
  ["secureStorage", "getItem"],
  ["keyValueStorage", "getItem"],
  ["keyValueStorage", "getAllKeys"],
])("a failed %s.%s is retried in the foreground", async (storageName, methodName) => {
  const services = await createSeededServices({ profiles: [HOUSE] });
  jest.spyOn(services[storageName], methodName).mockRejectedValueOnce(new Error("The phone is locked"));
  const stores = await startStores(services);
  expect(stores.storedData.getState().unreadableRecords).toHaveLength(1);

  stores.appLock.getState().setInForeground(false);
  stores.appLock.getState().setInForeground(true);
  await new Promise(setImmediate);

  expect(getUserData(stores).profiles).toMatchObject([HOUSE]);
  expect(stores.storedData.getState().unreadableRecords).toEqual([]);
});
