import { getLockStatusText, summarizeDoors } from "./accessPointText";

function createDoors(...lockStates: (boolean | null)[]) {
  return lockStates.map((locked, index) => ({
    number: index + 1,
    name: `Gate ${index + 1}`,
    locked,
    remainingSeconds: 0,
    countdownEndsAt: null,
  }));
}

test.each([
  [0, "Unlocked"],
  [252, "Unlocked · locks in 4:12"],
  [3_600, "Unlocked · locks in 1:00:00"],
])("an unlocked door with %i remaining seconds reads %s", (remainingSeconds, expected) => {
  expect(getLockStatusText(false, { isCurrent: true, remainingSeconds })).toBe(expected);
});

test("the summary names an unlocked door", () => {
  expect(summarizeDoors(createDoors(true, false), true)).toMatchObject({
    title: "1 unlocked",
    subtitle: "Gate 2",
  });
});

test("the summary does not call a door with an undefined state locked", () => {
  expect(summarizeDoors(createDoors(true, null), true).title).toBe("1 unknown");
});

test("the summary of an incomplete list does not call every door locked", () => {
  expect(summarizeDoors(createDoors(true), false).subtitle).toBe("Other doors unknown");
});
