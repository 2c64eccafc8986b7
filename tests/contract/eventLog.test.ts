import { MAXIMUM_FIXTURE, SMALL_FIXTURE } from "@/dev/simulator";
import { connectHarness, LINKS, readEventLog } from "./linkHarness";

const USER = { kind: "user", userNumber: 7 };

describe.each(LINKS)("%s", (_, serve) => {
  test("reads a full log newest first, across the wraparound of its numbers", async () => {
    const { link, installation } = await connectHarness(serve, { fixture: MAXIMUM_FIXTURE });

    const records = await readEventLog(link);

    expect(records).toEqual(installation.state.events.toReversed());
    expect(records.slice(13, 15).map(({ number }) => number)).toEqual([1, 65535]);
  });

  test("reads no record from an empty log", async () => {
    const { link } = await connectHarness(serve, { fixture: { ...SMALL_FIXTURE, events: [] } });

    expect(await link.requestEventRecord({ direction: "newest" })).toBeNull();
  });

  test("finds a newer record only after something happens", async () => {
    const { link, installation } = await connectHarness(serve);
    const cursor = { direction: "newer", eventNumber: 20 };

    expect(await link.requestEventRecord(cursor)).toBeNull();
    installation.presentCard(2, 1);
    expect(await link.requestEventRecord(cursor)).toMatchObject({
      number: 21,
      details: { kind: "accessGranted" },
    });
  });

  test("reports no times when the clock was never set", async () => {
    const { link } = await connectHarness(serve, { clockOffsetMs: null });

    expect(await link.requestClock()).toBeNull();
    expect(await link.requestEventRecord({ direction: "newest" })).toMatchObject({ time: null });
  });

  test.each([
    { kind: "areaModeSet", mode: "dayInstant", areaNumber: null, actor: { kind: "quickArm" } },
    { kind: "areaModeSet", mode: "off", areaNumber: 1, actor: { kind: "unspecified" } },
    { kind: "allZonesRestored", areaNumber: 2, actor: { kind: "program" } },
    { kind: "zoneBypassed", zoneNumber: 176, actor: { kind: "keyswitch" } },
    { kind: "zoneTripped", zoneNumber: 3 },
    { kind: "zoneTrouble", zoneNumber: 3 },
    { kind: "zoneTroubleCleared", zoneNumber: 3 },
    { kind: "zoneAutoBypassed", zoneNumber: 3 },
    { kind: "zoneShutDown", zoneNumber: 3 },
    { kind: "alarmActivated", alarmType: "temperature", areaNumber: 1 },
    { kind: "alarmReset", alarmType: "unknown", areaNumber: 1 },
    { kind: "accessDenied", accessPointNumber: 2, actor: USER },
    { kind: "pcAccessLogin", actor: { kind: "pcAccess" } },
    { kind: "messageLogged", messageNumber: 4 },
    { kind: "remotePhoneLockout" },
    { kind: "systemReset" },
    { kind: "undisclosed" },
    { kind: "unknown", typeNumber: 200 },
  ])("reads the record %j", async (details) => {
    const { link, installation } = await connectHarness(serve);

    installation.addEvent(details);

    expect((await link.requestEventRecord({ direction: "newest" })).details).toEqual(details);
  });
});
