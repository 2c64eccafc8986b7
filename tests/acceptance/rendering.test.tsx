import { fireEvent, screen, within } from "@testing-library/react-native";
import { AppText } from "@/components/ui/AppText";
import { Installation, MAXIMUM_FIXTURE } from "@/dev/simulator";
import { createProperties } from "@/tests/support/createProperties";
import { openProperty, openTab } from "@/tests/support/navigation";
import { startNotificationStorm } from "@/tests/support/notificationStorm";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";

// Every row, tile and header has an AppText, which is not memoized. Its calls therefore show what rendered.
jest.mock("@/components/ui/AppText", () => ({
  AppText: jest.fn(jest.requireActual("@/components/ui/AppText").AppText),
}));

// A phone keeps the content of the closed drawer mounted.
jest.mock("react-native-drawer-layout", () => ({
  Drawer: ({ renderDrawerContent, children }) => (
    <>
      {children}
      {renderDrawerContent()}
    </>
  ),
}));

const PUBLISH_INTERVAL_MS = 50;
const TABS = ["Home", "Lights", "Climate", "Security", "Audio", "Events", "Cameras"] as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openMaximum(tabs: readonly (typeof TABS)[number][]) {
  const installation = new Installation(MAXIMUM_FIXTURE);
  const { user } = await renderApp({ installation });
  await openProperty(user, TEST_PROFILE.name, 5_000);
  for (const tab of tabs) await openTab(user, tab);
  return { installation, user };
}

/** The text of each AppText render during `durationMs`. Short steps keep `act` from merging renders. */
async function recordRenderedTexts(durationMs: number) {
  jest.mocked(AppText).mockClear();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += PUBLISH_INTERVAL_MS) {
    await advanceTime(PUBLISH_INTERVAL_MS);
  }
  return jest.mocked(AppText).mock.calls.map(([{ children }]) => children);
}

/** The names of the rows that rendered, once for each render. */
function listRowNames(texts) {
  return texts.filter((text) => typeof text === "string" && /^[A-Z][\w ]+ \d{3}$/.test(text));
}

function changeOneOfEachType(installation: Installation) {
  installation.updateObject("unit", 2, { state: 1 });
  // The first zone stays first when it opens, so no other row moves.
  installation.openZone(1);
  installation.updateObject("thermostat", 2, { currentTemp: 30 });
  installation.updateObject("audioZone", 2, { volume: 55 });
}

describe("with the maximum controller loaded", () => {
  test.each([
    ["Home", ["Workroom 002"]],
    ["Lights", ["Wallwash 002"]],
    ["Climate", ["Workroom 002"]],
    ["Audio", ["Ballroom 002"]],
    ["Events", []],
  ] as const)("of a change to each type, %s renders only its affected row, once", async (tab, rowNames) => {
    const { installation } = await openMaximum([tab]);

    const texts = recordRenderedTexts(500);
    changeOneOfEachType(installation);

    expect(listRowNames(await texts)).toEqual(rowNames);
  });

  test("an opened zone renders its row and its area's summaries, and nothing else", async () => {
    const { installation, user } = await openMaximum(["Security"]);
    // Jest has no layout, so the list mounts only its first rows. The search makes those rows zones.
    await user.press(screen.getByRole("button", { name: "Search" }));
    fireEvent.changeText(screen.getByLabelText("Search zones and doors"), "Window");
    await advanceTime(1_000);

    const texts = recordRenderedTexts(500);
    changeOneOfEachType(installation);

    expect(await texts).toEqual([
      "Building 001 zones",
      "21 of 22 secure",
      "West Window 001",
      "Zone 1",
      "Not ready",
    ]);
  });

  test("during 200 notifications a second, each light renders once for its own change", async () => {
    const { installation } = await openMaximum(["Lights"]);
    const mountedNames = screen.getAllByText(/^Wallwash/).map(({ props }) => props.children);

    startNotificationStorm(installation);

    expect(listRowNames(await recordRenderedTexts(2_000))).toEqual(mountedNames.slice(1));
  });

  test("during 200 notifications a second, hidden tabs, the controller list and the closed drawer do not render", async () => {
    const { installation } = await openMaximum(TABS);

    startNotificationStorm(installation);

    expect(await recordRenderedTexts(6_000)).toEqual([]);
  });

  test("a hidden tab shows current data in the render that selects it again", async () => {
    const { installation } = await openMaximum(["Lights", "Cameras"]);
    installation.updateObject("unit", 2, { state: 140 });
    await advanceTime(500);

    fireEvent.press(screen.getByRole("tab", { name: "Lights" }));

    const row = screen.getByRole("button", { name: "Wallwash 002" });
    expect(within(row).getByText("40%")).toBeOnTheScreen();
  });

  test("the closed drawer keeps the arming state current, since a swipe shows it before it is open", async () => {
    const { installation } = await openMaximum(["Cameras"]);

    const texts = recordRenderedTexts(500);
    installation.updateObject("area", 1, { mode: "away" });

    expect(await texts).toContain("1 of 8 areas armed");
  });

  test("during 200 notifications a second, a command is written after at most 1 request", async () => {
    const { installation } = await openMaximum(["Lights"]);
    installation.configure({ latencyMs: 80 });
    startNotificationStorm(installation);
    await advanceTime(1_000);
    const { requestCount } = installation;

    fireEvent.press(screen.getByRole("switch", { name: "Wallwash 001" }));
    await advanceTime(200);

    const nextRequests = installation.requests.slice(requestCount, requestCount + 2);
    expect(nextRequests.map(({ type }) => type)).toContain("command");
  });
});

test.each(["Lights", "Security"] as const)(
  "while names load, the rows that %s already shows do not render again",
  async (tab) => {
    const installation = new Installation(MAXIMUM_FIXTURE, { latencyMs: 10 });
    const { user } = await renderApp({ installation });
    await openProperty(user, TEST_PROFILE.name, 100);
    await openTab(user, tab, 1_000);
    const { requestCount } = installation;

    const texts = await recordRenderedTexts(1_000);

    expect(installation.requestCount - requestCount).toBeGreaterThan(90);
    expect(listRowNames(texts)).toEqual([]);
  },
);

test("while 120 properties are checked, the controller list's header renders only when the checks end", async () => {
  const { profiles, installationsByAddress } = createProperties(Array(120).fill({ latencyMs: 20 }));
  await renderApp({ profiles, installations: installationsByAddress });

  const texts = await recordRenderedTexts(3_000);

  expect(texts).toContain("120 properties");
  expect(texts.filter((text) => text === "Controllers")).toHaveLength(1);
});
