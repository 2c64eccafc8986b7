import { screen } from "@testing-library/react-native";
import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { openProperty, openTab } from "@/tests/support/navigation";
import { renderApp } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());

test("a row opens its property", async () => {
  const { user } = await renderApp({ installation: new Installation(SMALL_FIXTURE) });

  await openProperty(user);
  await openTab(user, "Lights");

  expect(screen.getByRole("tab", { name: "Lights" })).toBeSelected();
});
