import { act, screen } from "@testing-library/react-native";
import { Installation, SMALL_FIXTURE, type InstallationOptions } from "@/dev/simulator";
import { openProperty, openDrawerItem } from "@/tests/support/navigation";
import { advanceTime, renderApp } from "@/tests/support/renderApp";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12, 0, 40) }));
afterEach(() => jest.clearAllTimers());

async function openDetails(options: Partial<InstallationOptions> = {}) {
  const installation = new Installation(SMALL_FIXTURE, options);
  const { user } = await renderApp({ installation });
  await openProperty(user);
  await openDrawerItem(user, "Controller details");
  await advanceTime(1_000);
  return installation;
}

test("shows the model, the firmware and the address", async () => {
  await openDetails({ firmwareVersion: "3.11a" });

  for (const text of ["OmniPro II", "3.11a", "127.0.0.1:4369"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("recommends firmware 3.4 to an older controller", async () => {
  await openDetails({ firmwareVersion: "3.2" });

  expect(screen.getByText("3.2 (3.4 or later is recommended)")).toBeOnTheScreen();
});

test("O19: shows the controller's own clock and its offset from the phone", async () => {
  await openDetails({ clockOffsetMs: -3 * 3_600_000 });

  expect(screen.getByText("9:00 AM · January 10, 2027")).toBeOnTheScreen();
  expect(screen.getByText("3 h behind this phone")).toBeOnTheScreen();
});

test("the clock's minute changes when the controller's does", async () => {
  await openDetails();

  await advanceTime(20_000);

  expect(screen.getByText("12:01 PM · January 10, 2027")).toBeOnTheScreen();
});

test.each<[string, Partial<InstallationOptions>]>([
  ["The clock is not set", { clockOffsetMs: null }],
  ["The controller did not give its time", { refusedRequestTypes: ["requestClock"] }],
])("says %j in place of a time", async (text, options) => {
  await openDetails(options);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a trouble replaces “No troubles”", async () => {
  const installation = await openDetails();
  expect(screen.getByText("No troubles")).toBeOnTheScreen();

  installation.setTrouble("acPower", true);
  await advanceTime(1_000);

  expect(screen.getByText("Power is out")).toBeOnTheScreen();
  expect(screen.queryByText("No troubles")).toBeNull();
});

test("claims neither a time nor an absence of troubles while offline", async () => {
  const installation = await openDetails();

  await act(async () => installation.stop());

  expect(screen.getAllByText("Unknown while offline")).toHaveLength(2);
});
