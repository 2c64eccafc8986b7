import { decodeUnitProperties, decodeUnitStatus } from "./unit";

test.each([
  [0, false, 0, null],
  [1, true, 100, null],
  [2, true, null, "A"],
  [13, true, null, "L"],
  [14, null, null, null],
  [17, true, null, null],
  [25, true, null, null],
  [26, null, null, null],
  [33, true, null, null],
  [41, true, null, null],
  [99, null, null, null],
  [100, false, 0, null],
  [101, true, 1, null],
  [200, true, 100, null],
  [201, null, null, null],
])("state %i has isOn %p, level %p and scene %p", (state, isOn, level, sceneLetter) => {
  expect(decodeUnitStatus(Uint8Array.of(1, 255, state, 1, 44))).toEqual({
    number: 511,
    isOn,
    level,
    sceneLetter,
    flagValue: state,
    remainingSeconds: 300,
  });
});

test.each([
  ["switch", [0, 1, 3, 16]],
  ["dimmer", [2, 4, 6, 8, 9, 11]],
  ["room", [5, 10]],
  ["flag", [12]],
  ["load", [13]],
  ["internal", [7, 14, 15]],
])("the kind %s has the unit types %j", (kind, unitTypes) => {
  for (const unitType of unitTypes) {
    expect(decodeUnitProperties({}, Uint8Array.of(2, 0, 1, 0, 0, 0, unitType))).toEqual({ kind });
  }
});
