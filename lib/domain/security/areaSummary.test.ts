import type { Area } from "./area";
import { getAreaLabel, sortAreasByUrgency } from "./areaSummary";

function createArea(fields: Partial<Area>): Area {
  return {
    number: 1,
    name: "House",
    isEnabled: true,
    exitDelaySeconds: 60,
    entryDelaySeconds: 30,
    armState: "away",
    mode: "away",
    alarms: [],
    remainingExitSeconds: 0,
    remainingEntrySeconds: 0,
    countdownEndsAt: null,
    ...fields,
  };
}

test.each<[string, Partial<Area>]>([
  ["Armed Away", {}],
  ["Armed Day instant", { armState: "day", mode: "dayInstant" }],
  ["Arming Night", { armState: "arming", mode: "night", remainingExitSeconds: 60 }],
  ["Someone has entered", { remainingEntrySeconds: 30 }],
  ["Disarmed", { armState: "off", mode: "off" }],
  ["Fire alarm, Water alarm", { armState: "alarm", mode: "off", alarms: ["fire", "water"] }],
  ["Away mode", { armState: "houseMode" }],
  ["State unknown", { armState: "unknown", mode: "unknown" }],
])("labels an area %s", (expectedLabel, fields) => {
  expect(getAreaLabel(createArea(fields))).toBe(expectedLabel);
});

test("sorts an alarm first, and a disarmed area before an armed one", () => {
  const areas = [
    createArea({ number: 1 }),
    createArea({ number: 2, armState: "off", mode: "off" }),
    createArea({ number: 3, armState: "alarm", alarms: ["fire"] }),
  ];

  expect(sortAreasByUrgency(areas).map(({ number }) => number)).toEqual([3, 2, 1]);
});
