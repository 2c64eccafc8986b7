import { MemoryStorage } from "@/dev/fakes/MemoryStorage";
// Phones hold this format. Never edit the fixture; add another for a new version.
import fixture from "@/tests/fixtures/storageVersion1.json";
import { createSeededServices, getUserData, startStores } from "@/tests/support/startStores";

test("opens every field of format version 1", async () => {
  const stores = await startStores({
    ...(await createSeededServices()),
    keyValueStorage: new MemoryStorage(fixture.keyValueStorage),
    secureStorage: new MemoryStorage(fixture.secureStorage),
  });

  expect(getUserData(stores)).toMatchObject({
    profiles: [
      {
        id: "pine",
        name: "Chalet Élan",
        host: "127.0.0.2",
        port: 65535,
        keyHex: "f0e0d0c0b0a090807060504030201000",
        homeAddress: null,
        firmwareVersion: null,
        lastConnectedAt: null,
        lastState: "never",
        favorites: [],
      },
      {
        id: "maple",
        name: "Maple Street",
        host: "localhost",
        port: 4369,
        keyHex: "000102030405060708090a0b0c0d0e0f",
        homeAddress: { host: "127.0.0.1", port: 4370 },
        firmwareVersion: "3.16",
        lastConnectedAt: "2027-01-09T18:30:00.000Z",
        lastState: "ok",
        favorites: [
          { objectType: "unit", number: 7 },
          { objectType: "camera", cameraId: "gate" },
          { objectType: "scene", number: 1 },
          { objectType: "accessPoint", number: 2 },
          { objectType: "audioZone", number: 3 },
        ],
        hiddenUnitNumbers: [4, 12],
        unitKindOverrides: { 1: "dimmer", 2: "switch", 385: "load" },
      },
    ],
    cameras: [
      {
        id: "gate",
        controllerId: "maple",
        name: "Side Gate",
        streamUrl: "http://127.0.0.1:88/stream?channel=1",
        mode: "mjpeg",
        username: "viewer",
        password: "p#ss@w%rd",
        loginParameterNames: { username: "usr", password: "pwd" },
        refreshSec: 1,
      },
      {
        id: "deck",
        controllerId: "pine",
        name: "Deck",
        streamUrl: "http://127.0.0.2/snapshot.jpg",
        mode: "snapshot",
        username: null,
        password: null,
        loginParameterNames: null,
        refreshSec: 30,
      },
    ],
    settings: { tempUnit: "C", keepAwake: false, appLock: true, crashReports: false },
  });
});
