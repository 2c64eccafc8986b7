import { extractUserCode } from "./userCode";

test.each([
  ["0042", "0042"],
  [" 12 34\n", "1234"],
  ["1,2.", "12"],
  ["12345", "1234"],
])("the input %j gives the code %j", (text, expected) => {
  expect(extractUserCode(text)).toBe(expected);
});
