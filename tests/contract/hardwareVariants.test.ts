import { MEDIUM_FIXTURE } from "@/dev/simulator";
import { connectHarness, LINKS, readNamedObjects, requestStatusRange } from "./linkHarness";

const VARIANTS = [
  {},
  { streamWrites: "perByte" },
  { streamWrites: "coalesced" },
  { streamWrites: "coalesced", interleavesNotifications: true },
  { notificationFormat: "basic" },
  { notificationOrder: "beforeReply" },
  { recordLayout: "vendor" },
  { maximumStatusRangeSize: 7 },
  { maximumStatusRangeSize: 7, oversizedRange: "truncate" },
  { setsExitDelayModeBit: true },
  { malformedMessage: "ignore" },
];

describe.each(LINKS)("%s", (_, serve) => {
  describe.each(VARIANTS)("with %j", (options) => {
    test("reads every unit's name and status", async () => {
      const { link, installation, getLastStatus } = await connectHarness(serve, {
        fixture: MEDIUM_FIXTURE,
        ...options,
      });

      const units = await readNamedObjects(link, "unit");
      await requestStatusRange(link, "unit", 511);

      expect(units.map(({ name }) => name)).toEqual(MEDIUM_FIXTURE.objects.unit.map(({ name }) => name));
      expect(units.filter(({ number }) => getLastStatus("unit", number).isOn)).toHaveLength(48);
      expect(installation.violations).toEqual([]);
    });

    test("follows commands through notifications", async () => {
      const { sendCommand, flushNotifications, getLastStatus } = await connectHarness(serve, options);

      await sendCommand({ type: "setUnitLevel", number: 3, value: 40 });
      await sendCommand({ type: "setCoolSetpoint", number: 2, value: 26 });
      await sendCommand({ type: "setAreaMode", number: 1, value: "away", codeNumber: 1 });
      await flushNotifications();

      expect(getLastStatus("unit", 3)).toMatchObject({ level: 40 });
      expect(getLastStatus("thermostat", 2)).toMatchObject({ coolSetpoint: 26, isResponding: true });
      expect(getLastStatus("area", 1)).toMatchObject({ armState: "arming", mode: "away" });
    });
  });

  test("a basic thermostat notification has no humidity field", async () => {
    const harness = await connectHarness(serve, { notificationFormat: "basic" });

    harness.installation.updateObject("thermostat", 1, { currentTemp: 22 });
    await harness.flushNotifications();

    expect(harness.getLastStatus("thermostat", 1)).toMatchObject({ currentTemp: 22 });
    expect(harness.getLastStatus("thermostat", 1)).not.toHaveProperty("humidity");
  });

  test("without notifications, only a status request reveals a command's result", async () => {
    const harness = await connectHarness(serve, { notificationFormat: "none" });

    await harness.sendCommand({ type: "setUnitLevel", number: 3, value: 40 });
    await harness.link.requestStatus("unit", 3, 3);

    expect(harness.updates).toMatchObject([{ isUnsolicited: false, statuses: [{ level: 40 }] }]);
  });
});
