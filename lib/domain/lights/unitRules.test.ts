import { formatUnitStatus, getUnitKind } from "./unitRules";

const UNIT = { number: 1, kind: "dimmer", isOn: true, level: 40, sceneLetter: null, flagValue: 140 };

test.each([
  ["40%", "dimmer", {}],
  ["On", "load", {}],
  ["On", "dimmer", { level: null }],
  ["Off", "dimmer", { isOn: false, level: 0 }],
  ["Scene C", "room", { level: null, sceneLetter: "C" }],
  ["State unknown", "switch", { isOn: null, level: null }],
  ["Value 140", "flag", {}],
  ["On", "flag", { flagValue: 1 }],
])("%s is the status of a %s with %j", (expectedText, kind, fields) => {
  expect(formatUnitStatus({ ...UNIT, ...fields }, kind)).toBe(expectedText);
});

test.each([
  ["dimmer", "switch"],
  ["flag", "flag"],
  ["room", "room"],
])("a %s overridden as a switch is a %s", (kind, expectedKind) => {
  const preferences = { hiddenUnitNumbers: [], unitKindOverrides: { 1: "switch" } };
  expect(getUnitKind({ ...UNIT, kind }, preferences)).toBe(expectedKind);
});
