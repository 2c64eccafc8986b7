import { matchesSearch } from "./search";

test.each(["", "  ", "office", " OFFICE ", "office dana", "dana’s", "óffice"])(
  "%j finds Dana's Office",
  (searchText) => {
    expect(matchesSearch("Dana's Office", searchText)).toBe(true);
  },
);

test.each(["kitchen", "office kitchen", ".*"])("%j does not find Dana's Office", (searchText) => {
  expect(matchesSearch("Dana's Office", searchText)).toBe(false);
});
