import {
  CABIN,
  createSeededServices,
  DOCK,
  DRIVEWAY,
  getUserData,
  HOUSE,
  startStores,
} from "@/tests/support/startStores";
import { createAppStores } from "./appStores";

async function startWithTwoProperties() {
  const favorites = [
    { objectType: "camera", cameraId: "driveway" },
    { objectType: "unit", number: 7 },
  ];
  const services = await createSeededServices({
    profiles: [{ ...HOUSE, favorites }, CABIN],
    cameras: [DRIVEWAY, DOCK],
  });
  await services.snapshotStorage.saveSnapshot("driveway", 1, Uint8Array.of(1));
  await services.snapshotStorage.saveSnapshot("dock", 1, Uint8Array.of(1));
  return { services, stores: await startStores(services) };
}

describe("profiles and cameras", () => {
  test("keeps keys and passwords out of the key-value storage", async () => {
    const { services } = await startWithTwoProperties();

    const text = JSON.stringify([...services.keyValueStorage.entries]);

    expect(text).not.toContain(HOUSE.keyHex);
    expect(text).not.toContain(DRIVEWAY.password);
  });

  test("applies concurrent updates of one profile in turn", async () => {
    const { services, stores } = await startWithTwoProperties();
    const { updateProfile } = stores.profiles.getState();
    const hideUnit = (unitNumber) =>
      updateProfile("house", ({ hiddenUnitNumbers }) => ({
        hiddenUnitNumbers: [...hiddenUnitNumbers, unitNumber],
      }));

    await Promise.all([hideUnit(1), updateProfile("house", { lastState: "ok" }), hideUnit(2)]);

    const [profile] = getUserData(await startStores(services)).profiles;
    expect(profile).toMatchObject({ hiddenUnitNumbers: [1, 2], lastState: "ok" });
  });

  test("does not resurrect a deleted profile or its camera", async () => {
    const { services, stores } = await startWithTwoProperties();

    await Promise.all([
      stores.profiles.getState().deleteProfile("house"),
      stores.profiles.getState().updateProfile("house", { lastState: "failed" }),
      stores.cameras.getState().updateCamera("driveway", { name: "Renamed" }),
    ]);

    expect(getUserData(await startStores(services))).toMatchObject({ profiles: [CABIN], cameras: [DOCK] });
  });

  test("rejects a camera for a deleted profile", async () => {
    const { stores } = await startWithTwoProperties();
    await stores.profiles.getState().deleteProfile("house");

    await expect(stores.cameras.getState().createCamera(DRIVEWAY)).rejects.toThrow("controllerId=house");
  });

  test("rejects a value that could not be read back", async () => {
    const { services, stores } = await startWithTwoProperties();

    await expect(stores.profiles.getState().updateProfile("house", { port: NaN })).rejects.toThrow("port");

    expect(getUserData(await startStores(services)).profiles).toMatchObject([HOUSE, CABIN]);
  });

  test("deleting a controller deletes only its cameras, secrets and snapshots", async () => {
    const { services, stores } = await startWithTwoProperties();

    await stores.profiles.getState().deleteProfile("house");

    expect(getUserData(stores).cameras).toEqual([DOCK]);
    expect([...services.secureStorage.entries.values()]).toEqual([CABIN.keyHex, DOCK.password]);
    expect(await services.snapshotStorage.listSnapshots("driveway")).toHaveLength(0);
    expect(await services.snapshotStorage.listSnapshots("dock")).toHaveLength(1);
  });

  test("deleting a camera removes it from the favorites, also after a restart", async () => {
    const { services, stores } = await startWithTwoProperties();

    await stores.cameras.getState().deleteCamera("driveway");

    const expected = [{ objectType: "unit", number: 7 }];
    expect(getUserData(stores).profiles[0].favorites).toEqual(expected);
    expect(getUserData(await startStores(services)).profiles[0].favorites).toEqual(expected);
  });

  test("keeps the order of creation through edits and restarts", async () => {
    const { services } = await startWithTwoProperties();
    const { profiles } = await startStores(services);
    await profiles.getState().createProfile({ ...HOUSE, name: "Annex", homeAddress: null });
    await profiles.getState().updateProfile("house", { lastState: "ok" });
    const keys = await services.keyValueStorage.getAllKeys();
    jest.spyOn(services.keyValueStorage, "getAllKeys").mockResolvedValue(keys.reverse());

    const names = getUserData(await startStores(services)).profiles.map(({ name }) => name);

    expect(names).toEqual(["Maple Street", "Lake Cabin", "Annex"]);
  });

  test("requests the keys of 120 profiles without waiting for any of them", async () => {
    const profiles = Array.from({ length: 120 }, (_, index) => ({ ...HOUSE, id: `profile${index}` }));
    const services = await createSeededServices({ profiles });
    const getSecret = jest.spyOn(services.secureStorage, "getItem").mockReturnValue(new Promise(() => {}));

    void startStores(services);
    await new Promise(setImmediate);

    expect(getSecret).toHaveBeenCalledTimes(120);
  });
});

describe("settings", () => {
  test("the temperature unit follows the locale on a fresh install", async () => {
    const stores = await startStores({
      ...(await createSeededServices()),
      getLocaleTemperatureUnit: () => "C",
    });

    expect(getUserData(stores).settings.tempUnit).toBe("C");
  });

  test("crash reports start only once the stored settings are known", async () => {
    const services = await createSeededServices();
    const stores = createAppStores(services);
    expect(services.crashReporter.isEnabled).toBe(false);

    await stores.storedData.getState().loadStoredData();

    expect(services.crashReporter.isEnabled).toBe(true);
  });

  test("crash reports never start when they are stored as off", async () => {
    const services = await createSeededServices({ settings: { crashReports: false } });
    const setEnabled = jest.spyOn(services.crashReporter, "setEnabled");

    await startStores(services);

    expect(setEnabled).not.toHaveBeenCalledWith(true);
  });

  test("crash reports stay off when the settings are unreadable", async () => {
    const services = await createSeededServices();
    services.keyValueStorage.entries.set("settings", "{");

    await startStores(services);

    expect(services.crashReporter.isEnabled).toBe(false);
  });
});
