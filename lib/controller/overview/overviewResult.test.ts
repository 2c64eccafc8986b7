import { isResultOutdated } from "./overviewResult";

test("a result from before the clock was set back is outdated", () => {
  const status = { areas: [], troubles: [], temperature: null };
  expect(isResultOutdated({ checkedAt: 3_600_000, status, errorCode: null }, 0)).toBe(true);
});
