import { screen } from "@testing-library/react-native";
import { openSettings } from "@/tests/support/navigation";
import { renderApp } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());

async function renderSettings() {
  const { user } = await renderApp();
  await openSettings(user);
  return user;
}

test("the drawer opens Settings", async () => {
  await renderSettings();

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("the header's back button leaves a screen", async () => {
  const user = await renderSettings();

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(screen.queryByRole("heading", { name: "Settings" })).toBeNull();
});
