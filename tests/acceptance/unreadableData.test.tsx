import { screen } from "@testing-library/react-native";
import { MemoryStorage } from "@/dev/fakes/MemoryStorage";
import { openSettings } from "@/tests/support/navigation";
import { renderApp, TEST_PROFILE } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers());

const NOTICE_TITLE = "Some saved data didn’t open";
const renderWithRecords = (records) =>
  renderApp({ services: { keyValueStorage: new MemoryStorage(records) } });

test("the controller list has no notice when everything was read", async () => {
  await renderApp({ profiles: [TEST_PROFILE] });

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test("the controller list counts what is damaged", async () => {
  await renderWithRecords({ "profile.a": "{", "profile.b": "{", "camera.a.c": "{", settings: "{" });

  expect(
    screen.getByText("The saved data of 2 controllers, 1 camera and your settings is damaged."),
  ).toBeOnTheScreen();
});

test("damaged data is removed only after a confirmation", async () => {
  const { user, services } = await renderWithRecords({ "profile.a": "{" });
  await user.press(screen.getByRole("button", { name: "Remove damaged data" }));
  expect(await services.keyValueStorage.getAllKeys()).toEqual(["profile.a"]);

  await user.press(screen.getByRole("button", { name: "Remove" }));

  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test("data of a newer version asks for an update and cannot be removed", async () => {
  await renderWithRecords({ "profile.a": '{"version":2}' });

  expect(
    screen.getByText("Update Porchlight to open 1 controller, saved by a newer version."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Remove damaged data" })).toBeNull();
});

test("Try again reads what the secure store refused", async () => {
  const secureStorage = new MemoryStorage();
  jest.spyOn(secureStorage, "getItem").mockRejectedValueOnce(new Error("The keychain is locked"));
  const { user } = await renderApp({ profiles: [TEST_PROFILE], services: { secureStorage } });

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test("unreadable settings cannot be changed, and Settings says why", async () => {
  const { user } = await renderWithRecords({ settings: '{"version":2}' });

  await openSettings(user);

  expect(screen.getByText(/Update Porchlight to open your settings/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "App lock" })).toBeDisabled();
});
