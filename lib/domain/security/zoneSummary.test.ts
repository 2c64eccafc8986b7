import type { Zone } from "./zone";
import { getZoneSummaryText, isZoneBlockingArming, sortZonesByUrgency } from "./zoneSummary";
import { getZoneDetailText, joinZoneNames } from "./zoneText";

const SECURE_ZONE: Zone = {
  number: 1,
  name: "Front Door",
  areaNumber: 1,
  category: "entry",
  status: "secure",
  condition: "secure",
  latchedAlarm: "none",
  hasUnacknowledgedTrouble: false,
};

function createZones(...changes: Partial<Zone>[]): Zone[] {
  return changes.map((change, index) => ({ ...SECURE_ZONE, number: index + 1, ...change }));
}

test.each([
  ["none", "Checking zones…"],
  ["openZones", "No open zones"],
  ["refused", "Zones unavailable"],
  ["all", "All 2 zones secure"],
] as const)("secure zones with coverage %s read %s", (coverage, expected) => {
  expect(getZoneSummaryText(createZones({}, {}), coverage)).toBe(expected);
});

test("the summary counts each problem, most urgent first", () => {
  const zones = createZones({ status: "bypassed" }, { status: "notReady" }, { status: "notReady" }, {});

  expect(getZoneSummaryText(zones, "all")).toBe("2 zones not ready · 1 bypassed");
});

test("a zone with an undefined condition is never counted as secure", () => {
  expect(getZoneSummaryText(createZones({}, { status: "unknown" }), "all")).toBe("1 zone unknown");
});

test.each<[Partial<Zone>, boolean]>([
  [{}, false],
  [{ status: "notReady" }, true],
  [{ status: "trouble" }, true],
  [{ status: "unknown" }, true],
  [{ status: "bypassed", condition: "notReady" }, false],
  [{ status: "notReady", category: "automation" }, false],
])("a zone with %j blocks arming: %s", (changes, expected) => {
  expect(isZoneBlockingArming({ ...SECURE_ZONE, ...changes })).toBe(expected);
});

test("problems sort first and automation zones last", () => {
  const zones = createZones(
    { category: "automation", status: "notReady" },
    {},
    { hasUnacknowledgedTrouble: true },
    { status: "bypassed" },
    { status: "notReady" },
    { status: "trouble" },
    { latchedAlarm: "tripped" },
  );

  expect(sortZonesByUrgency(zones).map((zone) => zone.number)).toEqual([7, 6, 5, 4, 3, 2, 1]);
});

test.each<[Partial<Zone>, string]>([
  [{ status: "bypassed", condition: "notReady" }, "Zone 1 · Not ready"],
  [{ latchedAlarm: "tripped" }, "Zone 1 · Tripped"],
  [{ latchedAlarm: "trippedEarlier" }, "Zone 1 · Tripped earlier"],
  [{ hasUnacknowledgedTrouble: true }, "Zone 1 · Trouble not acknowledged"],
])("the detail of a zone with %j is %s", (changes, expected) => {
  expect(getZoneDetailText({ ...SECURE_ZONE, ...changes })).toBe(expected);
});

test("a list of zones does not repeat the number of an unnamed zone", () => {
  expect(joinZoneNames(createZones({}, { name: "Zone 2" }))).toBe("Front Door (zone 1), Zone 2");
});
