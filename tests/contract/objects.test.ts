import { SAMPLE_PROPERTIES } from "@/dev/sampleProperties";
import { MAXIMUM_FIXTURE, MEDIUM_FIXTURE, SMALL_FIXTURE } from "@/dev/simulator";
import { describeProperties, describeStatus } from "@/dev/simulator/json/domainValues";
import { isStatusObjectType, UNUSED_OBJECT_BY_TYPE } from "@/dev/simulator/objects";
import { connectHarness, LINKS, readNamedObjects, requestStatusRange } from "./linkHarness";

const OBJECT_TYPES = Object.keys(UNUSED_OBJECT_BY_TYPE);

// Without running timers, a status does not change between its reply and the assertion.
const FIXTURES = [
  ["small", SMALL_FIXTURE],
  ["medium", MEDIUM_FIXTURE],
  ["maximum", MAXIMUM_FIXTURE],
  ...SAMPLE_PROPERTIES.filter(({ fixture }) => fixture !== null).map(({ name, fixture }) => [
    name,
    { ...fixture, initialCommands: [] },
  ]),
];

describe.each(LINKS)("%s", (_, serve) => {
  test.each(FIXTURES)("enumerates every named object of %s", async (_name, fixture) => {
    const { link, installation } = await connectHarness(serve, { fixture });

    for (const objectType of OBJECT_TYPES) {
      const expectedObjects = (fixture.objects[objectType] ?? []).map(({ number }) =>
        describeProperties(installation.state, objectType, number),
      );
      expect(await readNamedObjects(link, objectType)).toEqual(expectedObjects);
    }
    expect(installation.violations).toEqual([]);
  });

  test.each(FIXTURES)("reads the status of every object of %s", async (_name, fixture) => {
    const { link, installation, getLastStatus } = await connectHarness(serve, { fixture });

    for (const objectType of OBJECT_TYPES.filter(isStatusObjectType)) {
      const numbers = (fixture.objects[objectType] ?? []).map(({ number }) => number);
      await requestStatusRange(link, objectType, Math.max(0, ...numbers));
      expect(numbers.map((number) => getLastStatus(objectType, number))).toEqual(
        numbers.map((number) => describeStatus(installation.state, objectType, number, true)),
      );
    }
  });

  test("reports the status in a properties reply as solicited", async () => {
    const { link, updates } = await connectHarness(serve);

    await link.requestProperties("unit", 1);

    expect(updates).toMatchObject([{ objectType: "unit", isUnsolicited: false, statuses: [{ level: 80 }] }]);
  });

  test("reads an unnamed object by its number", async () => {
    const { link } = await connectHarness(serve);

    expect(await link.requestProperties("area", 2)).toMatchObject({ name: "", isEnabled: false });
  });

  test("reads no object beyond the capacity", async () => {
    const { link } = await connectHarness(serve);

    expect(await link.requestProperties("area", 9)).toBeNull();
  });

  test.each([
    ["OmniPro II", 511, 0],
    ["Model 99", 256, 1],
  ])("the unit capacity of %s is %d and takes %d requests", async (model, capacity, expectedCount) => {
    const { link, installation } = await connectHarness(serve, { model });

    expect([await link.getCapacity("unit"), await link.getCapacity("unit")]).toEqual([capacity, capacity]);
    expect(installation.requests.filter(({ type }) => type === "requestCapacity")).toHaveLength(
      expectedCount,
    );
  });

  test("covers the largest range that one reply holds", async () => {
    const { link } = await connectHarness(serve);

    const lastNumbers = await Promise.all(
      ["zone", "unit", "thermostat"].map((type) => link.requestStatus(type, 1, 64)),
    );

    expect(lastNumbers).toEqual([63, 50, 18]);
  });

  test("rejects when a range is refused", async () => {
    const { link } = await connectHarness(serve, { maximumStatusRangeSize: 25 });

    await expect(link.requestStatus("zone", 1, 48)).rejects.toMatchObject({ code: "requestRefused" });
  });

  test("resolves with the last number of a truncated reply", async () => {
    const { link } = await connectHarness(serve, { maximumStatusRangeSize: 25, oversizedRange: "truncate" });

    expect(await link.requestStatus("zone", 1, 48)).toBe(25);
  });

  test("rejects when a single object is refused", async () => {
    const { link } = await connectHarness(serve);

    await expect(link.requestStatus("area", 9, 9)).rejects.toMatchObject({ code: "requestRefused" });
  });

  test.each([
    ["unit", { state: 100 }, { isOn: false, level: 0 }],
    ["unit", { state: 1 }, { isOn: true, level: 100 }],
    ["unit", { state: 3 }, { isOn: true, level: null, sceneLetter: "B" }],
    ["unit", { state: 17 }, { isOn: true, level: null, sceneLetter: null }],
    ["unit", { state: 230 }, { isOn: null, level: null, flagValue: 230 }],
    ["zone", { condition: "unknown" }, { status: "unknown" }],
    ["zone", { condition: "trouble", bypassedBy: "system" }, { status: "bypassed", condition: "trouble" }],
    ["zone", { latchedAlarm: "trippedEarlier" }, { status: "secure", latchedAlarm: "trippedEarlier" }],
    ["zone", { hasUnacknowledgedTrouble: true }, { status: "secure", hasUnacknowledgedTrouble: true }],
    ["area", { mode: "unknown" }, { armState: "unknown", mode: "unknown" }],
    ["area", { mode: "nightDelayed" }, { armState: "night", mode: "nightDelayed" }],
    ["area", { alarms: ["water", "fire"] }, { armState: "alarm", mode: "off", alarms: ["fire", "water"] }],
    ["thermostat", { isResponding: false }, { isResponding: false, currentTemp: null }],
    ["thermostat", { currentTemp: null }, { isResponding: false, currentTemp: null }],
    ["thermostat", { mode: "emergencyHeat", fan: "cycle" }, { mode: "emergencyHeat", fan: "cycle" }],
    ["thermostat", { mode: "unknown", hold: "vacation" }, { mode: "unknown", hold: "vacation" }],
    ["accessPoint", { locked: null }, { locked: null }],
  ])("notifies a change of %s to %j", async (objectType, changes, expectedStatus) => {
    const { installation, updates, flushNotifications } = await connectHarness(serve);

    installation.updateObject(objectType, 1, changes);
    await flushNotifications();

    expect(updates).toMatchObject([{ objectType, isUnsolicited: true, statuses: [expectedStatus] }]);
  });

  test("lists the zones that are not ready", async () => {
    const { link } = await connectHarness(serve, { fixture: MEDIUM_FIXTURE });

    expect(await link.requestNotReadyZoneNumbers()).toEqual([3, 19]);
  });

  test("announces and lists a trouble", async () => {
    const { link, installation, listener } = await connectHarness(serve);

    installation.setTrouble("acPower", true);

    expect(await link.requestTroubles()).toEqual(["acPower"]);
    expect(listener.onTroublesChanged).toHaveBeenCalledTimes(1);
  });

  test.each(["previous", "requested"])(
    "reads audio metadata by the %s position",
    async (audioMetadataPosition) => {
      const { link } = await connectHarness(serve, { audioMetadataPosition });

      const fields = await Promise.all(
        [0, 1, 2, 3].map((position) => link.requestAudioMetadata(1, position)),
      );

      expect(fields.map((field) => field && field.text)).toEqual([
        "Blue in Green",
        "Miles Davis",
        "Kind of Blue",
        null,
      ]);
    },
  );
});
