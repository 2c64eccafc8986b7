import { createClimateRows } from "./dashboardRows";

function listThermostatRows(numbers: number[], isLoading: boolean, columnCount: number) {
  return createClimateRows(
    { numbers, isLoading, isRefused: false },
    { columnCount, isExpanded: false },
  ).flatMap((row) => (row.kind === "thermostats" ? [row.numbers] : []));
}

test.each([
  [[], [[null, null]]],
  [[1], [[1, null]]],
  [[1, 2], [[1, 2]]],
])("while loading, placeholders complete the row of thermostats %j", (numbers, expectedRows) => {
  expect(listThermostatRows(numbers, true, 2)).toEqual(expectedRows);
});

test("no placeholder remains after loading", () => {
  expect(listThermostatRows([1, 2, 5], false, 2)).toEqual([[1, 2], [5]]);
});

test("one column gives each thermostat its own row", () => {
  expect(listThermostatRows([1, 2], false, 1)).toEqual([[1], [2]]);
});
