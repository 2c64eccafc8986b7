import { decodeZoneProperties, decodeZoneStatus } from "./zone";

const decodeStatusByte = (statusByte) => decodeZoneStatus(Uint8Array.of(0, 1, statusByte, 147));

test("decodes every status byte", () => {
  const expectedStatuses = [];
  // From the most significant field to the least. Bit 7 is undefined, so the 128 statuses occur twice.
  for (const hasUnacknowledgedTrouble of [false, true, false, true]) {
    for (const isBypassed of [false, false, true, true]) {
      for (const latchedAlarm of ["none", "tripped", "trippedEarlier", "none"]) {
        for (const condition of ["secure", "notReady", "trouble", "unknown"]) {
          const status = isBypassed ? "bypassed" : condition;
          expectedStatuses.push({ number: 1, status, condition, latchedAlarm, hasUnacknowledgedTrouble });
        }
      }
    }
  }

  expect(Array.from({ length: 256 }, (_, statusByte) => decodeStatusByte(statusByte))).toEqual(
    expectedStatuses,
  );
});

test.each([
  ["entry", [0, 4, 5]],
  ["perimeter", [1, 6]],
  ["interior", [2, 3, 7, 8]],
  ["panic", [16, 17]],
  ["duress", [18]],
  ["tamper", [19, 20, 56]],
  ["fire", [32, 33]],
  ["gas", [34]],
  ["auxiliaryEmergency", [48]],
  ["trouble", [49]],
  ["freeze", [54]],
  ["water", [55]],
  ["automation", [64, 65]],
  ["sensor", [80, 81, 82, 83, 84, 85, 86, 87]],
  ["unknown", [9, 88, 255]],
])("the category %s has the zone types %j", (category, zoneTypes) => {
  for (const zoneType of zoneTypes) {
    expect(decodeZoneProperties({}, Uint8Array.of(1, 0, 1, 0, 0, zoneType, 2))).toEqual({
      category,
      areaNumber: 2,
    });
  }
});
