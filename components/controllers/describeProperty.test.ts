import { buildProfile } from "@/lib/stores/profileStore";
import { describeProperty } from "./describeProperty";

const ADDRESS = { host: "127.0.0.1", port: 4369 };
const TARGET = { address: ADDRESS, homeAddress: null, keyHex: "a1".repeat(16) };
const PROFILE = buildProfile("house", {
  ...ADDRESS,
  name: "House",
  homeAddress: null,
  keyHex: TARGET.keyHex,
});
const AWAY = { armState: "away", mode: "away" };

function describeStatus(areaFields, troubles, nowMs = 0) {
  const areas = areaFields.map((fields, index) => ({
    number: index + 1,
    armState: "off",
    mode: "off",
    alarms: [],
    remainingEntrySeconds: 0,
    countdownEndsAt: null,
    ...fields,
  }));
  const result = { checkedAt: 0, errorCode: null, status: { areas, troubles, temperature: null } };
  return describeProperty(PROFILE, { target: TARGET, state: "idle", result }, nowMs);
}

test.each([
  ["Armed Away", [AWAY, AWAY]],
  ["All areas armed", [AWAY, { armState: "night", mode: "night" }]],
  ["1 of 3 areas armed", [AWAY, {}, {}]],
  [
    "Fire alarm, Water alarm",
    [AWAY, { armState: "alarm", alarms: ["fire"] }, { armState: "alarm", alarms: ["water"] }],
  ],
])("several areas are summarized as %s", (label, areas) => {
  expect(describeStatus(areas, []).label).toBe(label);
});

test("an exit delay is outdated as soon as it has ended", () => {
  const areas = [{ armState: "arming", mode: "away", countdownEndsAt: 30_000 }];

  expect(describeStatus(areas, [], 29_000).label).toBe("Arming Away");
  expect(describeStatus(areas, [], 31_000).label).toBe("Was: Arming Away");
});

test.each([
  [[], undefined],
  [["acPower", "batteryLow"], "2 troubles"],
  [null, "Troubles not read"],
])("troubles %j are shown as %s", (troubles, label) => {
  expect(describeStatus([{}], troubles).trouble?.label).toBe(label);
});
