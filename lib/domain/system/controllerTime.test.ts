import { getControllerNow, inferYear } from "./controllerTime";
import type { ControllerTime } from "./system";

function createNoon(year: number, month: number, day: number): ControllerTime {
  return { year, month, day, hour: 12, minute: 0 };
}

test.each([
  ["earlier in the same year", createNoon(2027, 3, 1), createNoon(2027, 6, 15)],
  ["before New Year", createNoon(2026, 12, 31), createNoon(2027, 1, 2)],
  ["eleven months earlier", createNoon(2026, 7, 15), createNoon(2027, 6, 15)],
  ["a day later, after a clock correction", createNoon(2027, 6, 16), createNoon(2027, 6, 15)],
  ["after a clock correction across New Year", createNoon(2028, 1, 1), createNoon(2027, 12, 31)],
  ["on a leap day", createNoon(2028, 2, 29), createNoon(2029, 3, 5)],
])("infers the year of a record %s", (_, expectedTime, newerTime) => {
  const { month, day, hour, minute } = expectedTime;

  expect(inferYear({ month, day, hour, minute }, newerTime)).toEqual(expectedTime);
});

test("the controller's clock runs on from the second at which it was read", () => {
  const time = { year: 2026, month: 12, day: 31, hour: 23, minute: 59, second: 50 };

  const controllerNow = getControllerNow({ time, readAt: 1_000, isRefused: false }, 11_000);

  expect(controllerNow).toEqual({ year: 2027, month: 1, day: 1, hour: 0, minute: 0 });
});

test("a clock that is not set has no current time", () => {
  expect(getControllerNow({ time: null, readAt: 0, isRefused: false }, 1_000)).toBeNull();
});
