import { screen } from "@testing-library/react-native";
import { pressButton } from "@/tests/support/gestures";
import { openProperty } from "@/tests/support/navigation";
import { advanceTime, renderApp } from "@/tests/support/renderApp";
import { changeAtProperty, createHouse, openSecurity } from "@/tests/support/security";

beforeEach(() => jest.useFakeTimers());

test("O14: lock notifications show Unlocked and then Locked", async () => {
  const installation = createHouse();
  await openSecurity(installation);

  await changeAtProperty(() => installation.updateObject("accessPoint", 2, { locked: false }));
  expect(screen.getByText("Unlocked")).toBeOnTheScreen();

  await advanceTime(13_000);
  await changeAtProperty(() => installation.updateObject("accessPoint", 2, { locked: true }));
  expect(screen.getAllByText("Locked")).toHaveLength(2);
});

test("unlocking first asks, naming the door and the property", async () => {
  const installation = createHouse();
  const { user } = await openSecurity(installation);

  await pressButton(user, "Unlock Side Gate");

  expect(screen.getByRole("heading", { name: "Unlock Side Gate?" })).toBeOnTheScreen();
  expect(screen.getByText("Maple Street")).toBeOnTheScreen();
  expect(installation.commands).toEqual([]);
});

test("an unlock is timed by default and shows its countdown", async () => {
  const { user } = await openSecurity(createHouse());

  await pressButton(user, "Unlock Side Gate");
  await pressButton(user, "Unlock");
  await advanceTime(10_000);

  expect(screen.getByText("Unlocked · locks in 0:20")).toBeOnTheScreen();
});

test("No limit sends an unlock without a duration", async () => {
  const installation = createHouse();
  const { user } = await openSecurity(installation);

  await pressButton(user, "Unlock Side Gate");
  await user.press(screen.getByRole("radio", { name: "No limit" }));
  await pressButton(user, "Unlock");

  expect(installation.commands).toEqual([{ type: "setLocked", number: 2, value: false }]);
});

test("the lock confirmation still locks after the door has locked itself", async () => {
  const installation = createHouse();
  installation.updateObject("accessPoint", 2, { locked: false });
  const { user } = await openSecurity(installation);
  await pressButton(user, "Lock Side Gate");
  await changeAtProperty(() => installation.updateObject("accessPoint", 2, { locked: true }));

  await pressButton(user, "Lock");

  expect(installation.commands).toEqual([{ type: "setLocked", number: 2, value: true }]);
});

test("an acknowledged unlock without effect stays Locked and shows an error", async () => {
  const { user } = await openSecurity(createHouse({ executesCommands: false }));

  await pressButton(user, "Unlock Side Gate");
  await pressButton(user, "Unlock", 5_000);

  expect(screen.getAllByText("Locked")).toHaveLength(2);
  expect(screen.getByText("The change to Side Gate did not apply.")).toBeOnTheScreen();
});

test("offline, a door shows its past state without a countdown and is disabled", async () => {
  const installation = createHouse();
  installation.executeCommand({ type: "setLocked", number: 2, value: false, durationSeconds: 300 });
  await openSecurity(installation);

  await changeAtProperty(() => installation.stop());

  expect(screen.getByText("Was unlocked")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Lock Side Gate" })).toBeDisabled();
});

test("the Dashboard's doors tile opens Security", async () => {
  const { user } = await renderApp({ installation: createHouse() });
  await openProperty(user);

  await pressButton(user, "Doors locked, 2 of 2");

  expect(screen.getByRole("tab", { name: "Security" })).toBeSelected();
});
