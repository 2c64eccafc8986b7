import { getAsOfText } from "./asOfText";

test("a status from an earlier day includes its date", () => {
  const lastContactAt = new Date(2027, 0, 9, 21, 38).getTime();

  expect(getAsOfText(lastContactAt, new Date(2027, 0, 10, 8, 0).getTime())).toBe("As of Jan 9, 9:38 PM");
});
