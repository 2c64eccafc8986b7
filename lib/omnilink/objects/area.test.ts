import { decodeAreaStatus } from "./area";

function decodeArea({ mode = 0, alarms = 0, entryTimer = 0, exitTimer = 0, family = "omni" }) {
  return decodeAreaStatus(Uint8Array.of(0, 1, mode, alarms, entryTimer, exitTimer), family);
}

describe.each([
  [1, "day", "day", "home"],
  [2, "night", "night", "sleep"],
  [3, "away", "away", "away"],
  [4, "vacation", "vacation", "vacation"],
  [5, "dayInstant", "day", "party"],
  [6, "nightDelayed", "night", "special"],
])("mode %i", (modeByte, mode, armState, houseMode) => {
  test(`is ${mode}`, () => {
    expect(decodeArea({ mode: modeByte })).toMatchObject({ armState, mode });
  });

  test("is arming with bit 3 set", () => {
    expect(decodeArea({ mode: modeByte + 8 })).toMatchObject({ armState: "arming", mode });
  });

  test("is arming while the exit timer runs", () => {
    expect(decodeArea({ mode: modeByte, exitTimer: 45 })).toMatchObject({
      armState: "arming",
      mode,
      remainingExitSeconds: 45,
    });
  });

  test("stays armed while the entry timer runs", () => {
    expect(decodeArea({ mode: modeByte, entryTimer: 20 })).toMatchObject({
      armState,
      remainingEntrySeconds: 20,
    });
  });

  test.each([0, 8])(`plus %i is the house mode ${houseMode} on Lumina`, (offset) => {
    expect(decodeArea({ mode: modeByte + offset, exitTimer: 45, family: "lumina" })).toMatchObject({
      armState: "houseMode",
      mode: houseMode,
    });
  });
});

test.each([0, 45])("mode 0 is off with an exit timer of %i", (exitTimer) => {
  expect(decodeArea({ mode: 0, exitTimer })).toMatchObject({ armState: "off", mode: "off" });
});

test("mode 0 is not off on Lumina", () => {
  expect(decodeArea({ mode: 0, family: "lumina" })).toMatchObject({ armState: "houseMode", mode: "unknown" });
});

test("every undefined mode is unknown, never off", () => {
  for (const mode of [7, 8, ...Array.from({ length: 241 }, (_, index) => 15 + index)]) {
    expect(decodeArea({ mode, exitTimer: 5 })).toMatchObject({ armState: "unknown", mode: "unknown" });
  }
});

test.each([
  [0, "burglary"],
  [1, "fire"],
  [2, "gas"],
  [3, "auxiliary"],
  [4, "freeze"],
  [5, "water"],
  [7, "temperature"],
])("alarm bit %i is %s, also while disarmed", (bit, alarmType) => {
  expect(decodeArea({ alarms: 1 << bit })).toMatchObject({
    armState: "alarm",
    mode: "off",
    alarms: [alarmType],
  });
});

test("the duress bit leaves no trace", () => {
  expect(decodeArea({ alarms: 1 << 6 })).toEqual(decodeArea({}));
});

test("an alarm takes precedence over the exit delay", () => {
  expect(decodeArea({ mode: 11, alarms: 0b11 })).toMatchObject({
    armState: "alarm",
    alarms: ["burglary", "fire"],
  });
});

test("Lumina has only the freeze, water and temperature alarms", () => {
  expect(decodeArea({ mode: 1, alarms: 0xff, family: "lumina" })).toMatchObject({
    armState: "alarm",
    alarms: ["freeze", "water", "temperature"],
  });
});
