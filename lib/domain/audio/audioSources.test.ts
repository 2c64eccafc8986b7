import { getSourceName, listSourceNumbers } from "./audioSources";

test("an unnamed current source is offered among the named ones", () => {
  expect(listSourceNumbers([1, 4], 2)).toEqual([1, 2, 4]);
});

test("every source is offered when none is named", () => {
  expect(listSourceNumbers([], 0)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test.each([
  [0, "None"],
  [1, "Tuner"],
  [2, "Source 2"],
])("source %i is named %s", (sourceNumber, expectedName) => {
  expect(getSourceName(sourceNumber, { 1: { number: 1, name: "Tuner" } })).toBe(expectedName);
});
