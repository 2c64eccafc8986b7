import { execFileSync } from "node:child_process";
import { describeClockOffset, formatDay } from "./controllerTimeText";

const NOW = { year: 2027, month: 1, day: 10, hour: 0, minute: 5 };

test.each([
  [{ ...NOW, minute: 0 }, "Today"],
  [{ ...NOW, day: 9, hour: 23 }, "Yesterday"],
  [{ ...NOW, day: 8, hour: 23 }, "Friday, January 8"],
  [{ ...NOW, year: 2026, month: 12, day: 31 }, "December 31, 2026"],
])("calls the day of %j %j", (time, expectedText) => {
  expect(formatDay(time, NOW)).toBe(expectedText);
});

test("gives only the month and day while the controller's date is unknown", () => {
  expect(formatDay(NOW, null)).toBe("January 10");
});

test("O19: a time in the phone's daylight saving gap is shown unchanged", () => {
  // A process takes its time zone at start-up. New York skips from 2:00 to 3:00 on this date.
  const script = `console.log(require("./lib/domain/system/controllerTimeText").formatTimeOfDay({ year: 2027, month: 3, day: 14, hour: 2, minute: 30 }))`;

  const output = execFileSync(process.execPath, [require.resolve("tsx/cli"), "--eval", script], {
    env: { ...process.env, TZ: "America/New_York" },
    encoding: "utf8",
  });

  expect(output).toMatch(/^2:30\sAM/);
});

test.each([
  [{ ...NOW, minute: 6 }, "Same as this phone"],
  [{ ...NOW, minute: 12 }, "7 min ahead of this phone"],
  [{ ...NOW, day: 9, hour: 21 }, "3 h behind this phone"],
  [{ ...NOW, hour: 5, minute: 35 }, "5 h 30 min ahead of this phone"],
  [{ ...NOW, day: 1 }, "9 days behind this phone"],
])("describes the offset of %j as %j", (controllerTime, expectedText) => {
  expect(describeClockOffset(controllerTime, NOW)).toBe(expectedText);
});
