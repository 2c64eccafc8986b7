import { screen } from "@testing-library/react-native";
import { renderApp } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());

async function openSettings() {
  const { user } = await renderApp();
  await user.press(screen.getByRole("button", { name: "Open menu" }));
  await user.press(screen.getByRole("button", { name: "Settings" }));
  return user;
}

test("the drawer opens Settings", async () => {
  await openSettings();

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("the header's back button leaves a screen", async () => {
  const user = await openSettings();

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(screen.queryByRole("heading", { name: "Settings" })).toBeNull();
});
