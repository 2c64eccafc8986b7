import { formatDuration } from "./formatDuration";

test.each([
  [59, "59 s"],
  [61, "2 min"],
  [3_599, "1 h"],
  [4_800, "1 h 20 min"],
])("%i seconds read as %s", (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});
