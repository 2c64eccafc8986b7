import { act, fireEvent, screen } from "@testing-library/react-native";
import * as eventAppearance from "@/components/events/eventAppearance";
import { Installation, SMALL_FIXTURE, type InstallationOptions } from "@/dev/simulator";
import { createEvents } from "@/dev/simulator/fixtures/builders";
import type { FixtureEvent } from "@/dev/simulator/InstallationState";
import { openProperty, openTab } from "@/tests/support/navigation";
import { advanceTime, renderApp } from "@/tests/support/renderApp";

const HOUR_MS = 3_600_000;
const RESTART = { kind: "systemReset" } as const;
const OLD_FIRE_ALARM: FixtureEvent = {
  details: { kind: "alarmActivated", alarmType: "fire", areaNumber: 1 },
  minutesAgo: 20_000,
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.clearAllTimers());

async function openEvents(events: FixtureEvent[], options: Partial<InstallationOptions> = {}) {
  const installation = new Installation({ ...SMALL_FIXTURE, events }, options);
  const { user } = await renderApp({ installation });
  await openProperty(user);
  await openTab(user, "Events");
  return { installation, user };
}

function createRestarts(eventCount: number): FixtureEvent[] {
  return Array.from({ length: eventCount }, (_, index) => ({
    details: RESTART,
    minutesAgo: eventCount - index,
  }));
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((text) => String(text.props.children).replace(/\s/g, " "));
}

function countRecordRequests(installation: Installation) {
  return installation.requests.filter(({ type }) => type === "eventLogPage").length;
}

async function pullToRefresh() {
  await act(async () => screen.getByTestId("event-list").props.refreshControl.props.onRefresh());
  await advanceTime(1_000);
}

/** React runs the effect that asks for a page only between two calls of `advanceTime`. */
async function advancePages(pageCount: number) {
  for (let index = 0; index < pageCount; index += 1) await advanceTime(1_000);
}

test("acceptance check 11: the Access filter shows only access events, newest first", async () => {
  const { user } = await openEvents(createEvents(20));

  await user.press(screen.getByRole("radio", { name: "Access" }));

  expect(listTexts(/^Access (granted|denied)$/)).toHaveLength(6);
  expect(listTexts(/^\d+:\d\d\s[AP]M$/)).toEqual([
    "10:13 AM",
    "5:22 AM",
    "2:08 AM",
    "6:03 PM",
    "1:12 PM",
    "9:58 AM",
  ]);
});

test("groups events under their day", async () => {
  await openEvents([2_880, 1_440, 5, 0].map((minutesAgo) => ({ details: RESTART, minutesAgo })));

  expect(listTexts(/^(Today|Yesterday|Friday, January 8)$/)).toEqual([
    "Today",
    "Yesterday",
    "Friday, January 8",
  ]);
});

test("O19: an event shows the controller's time, unconverted and marked as such", async () => {
  await openEvents([{ details: RESTART, minutesAgo: 55 }], { clockOffsetMs: 3 * HOUR_MS });

  expect(screen.getByText("2:05 PM")).toBeOnTheScreen();
  expect(screen.getByText("Controller time")).toBeOnTheScreen();
});

test("today is the controller's day, not the phone's", async () => {
  await openEvents([{ details: RESTART, minutesAgo: 120 }], { clockOffsetMs: 13 * HOUR_MS });

  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

test("a record without a time keeps its position and claims no day", async () => {
  await openEvents([10, null, 0].map((minutesAgo) => ({ details: RESTART, minutesAgo })));

  expect(listTexts(/^(Today|Date unknown|No time)$/)).toEqual(["Today", "Date unknown", "No time", "Today"]);
});

test("says when the controller's clock is not set", async () => {
  await openEvents(createRestarts(1), { clockOffsetMs: null });

  expect(screen.getByText("The controller’s clock is not set")).toBeOnTheScreen();
});

test("search finds events by a name in their sentence", async () => {
  const { user } = await openEvents(createEvents(10));

  await user.press(screen.getByRole("button", { name: "Search" }));
  fireEvent.changeText(screen.getByRole("searchbox"), " housekeeper ");

  expect(listTexts(/^\d+:\d\d\s[AP]M$/)).toHaveLength(1);
  expect(screen.getByText("Housekeeper · Front Door")).toBeOnTheScreen();
});

test("pull-to-refresh reads only the new records", async () => {
  const { installation } = await openEvents(createEvents(10));
  const requestCount = countRecordRequests(installation);
  installation.addEvent(RESTART);

  await pullToRefresh();

  expect(screen.getByText("Controller restarted")).toBeOnTheScreen();
  expect(countRecordRequests(installation) - requestCount).toBe(2);
});

test("reads older records only when the list is scrolled to its end", async () => {
  const { installation } = await openEvents(createRestarts(200));
  await advancePages(3);
  expect(countRecordRequests(installation)).toBe(40);

  fireEvent(screen.getByTestId("event-list"), "endReached");
  await advancePages(3);

  expect(countRecordRequests(installation)).toBe(80);
});

test("a filter keeps paging until it finds an old match", async () => {
  const { user } = await openEvents([OLD_FIRE_ALARM, ...createRestarts(150)]);

  await user.press(screen.getByRole("radio", { name: "Security" }));
  await advancePages(8);

  expect(screen.getByText("Fire alarm")).toBeOnTheScreen();
  expect(screen.getByText("No older events")).toBeOnTheScreen();
});

test("a filter shows its progress, not an empty state, while records remain", async () => {
  const { user } = await openEvents(createRestarts(150), { latencyMs: 10 });

  await user.press(screen.getByRole("radio", { name: "Security" }));

  expect(screen.getByText(/^\d+ checked, back to January 10$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^No /)).toBeNull();
});

test("a filter without a match does not claim that the log is empty", async () => {
  const { user } = await openEvents(createRestarts(3));

  await user.press(screen.getByRole("radio", { name: "Access" }));

  expect(screen.getByText("No matching events")).toBeOnTheScreen();
});

test("an empty log says so", async () => {
  await openEvents([]);

  expect(screen.getByText("No events recorded")).toBeOnTheScreen();
});

test("a refused read is an error that can be retried", async () => {
  const { installation, user } = await openEvents(createRestarts(1), {
    refusedRequestTypes: ["eventLogPage"],
  });
  expect(screen.queryByText("No events recorded")).toBeNull();
  installation.configure({ refusedRequestTypes: [] });

  await user.press(screen.getByRole("button", { name: "Try again" }));
  await advanceTime(1_000);

  expect(screen.getByText("Controller restarted")).toBeOnTheScreen();
});

test("an unread log is not called empty while offline", async () => {
  const installation = new Installation(SMALL_FIXTURE);
  const { user } = await renderApp({ installation });
  await openProperty(user);
  await act(async () => installation.stop());

  await openTab(user, "Events");

  expect(screen.getByText("Events need a connection")).toBeOnTheScreen();
});

test("appending a record renders only its row and the row whose corners it squares", async () => {
  const installation = new Installation({ ...SMALL_FIXTURE, events: createRestarts(12) });
  const { user } = await renderApp({ installation });
  await openProperty(user);
  installation.configure({ latencyMs: 1_000 });
  await openTab(user, "Events", 9_500);
  const rowCount = screen.getAllByText("Controller restarted").length;
  const rowRenderSpy = jest.spyOn(eventAppearance, "getEventAppearance");

  await advanceTime(1_000);

  expect(screen.getAllByText("Controller restarted")).toHaveLength(rowCount + 1);
  expect(rowRenderSpy).toHaveBeenCalledTimes(2);
});
