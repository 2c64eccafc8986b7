import { formatFrameAge } from "./frameAge";

test.each([
  [2_999, true, "Live"],
  [3_000, true, "3 s ago"],
  [-7_200_000, true, "2 h ago"],
  [0, false, "Just now"],
  [29_000, false, "29 s ago"],
  [125_000, false, "2 min ago"],
  [7_200_000, true, "2 h ago"],
])("ageMs=%i with isStreaming=%s reads %j", (ageMs, isStreaming, expected) => {
  expect(formatFrameAge(ageMs, isStreaming)).toBe(expected);
});
