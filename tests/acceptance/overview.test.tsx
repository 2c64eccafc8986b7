import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { countLogins, createProperties } from "@/tests/support/createProperties";
import { getPropertyRow, openProperty, openDrawerItem } from "@/tests/support/navigation";
import { getButton } from "@/tests/support/queries";
import { advanceTime, renderApp } from "@/tests/support/renderApp";
import { setAppState } from "@/tests/support/setAppState";

beforeEach(() => jest.useFakeTimers());

const OTHER_KEY_HEX = "ff".repeat(16);
const HOME_ADDRESS = { host: "127.0.0.2", port: 4369 };

const getList = () => screen.getByTestId("controller-list");
const listRowNames = () =>
  screen
    .getAllByRole("button", { name: /^Options for/ })
    .map((button) => button.props.accessibilityLabel.replace("Options for ", ""));

/** Renders the properties "House" and "Cabin". `prepare` runs before the app starts. */
async function renderProperties({ house = {}, cabin = {}, prepare = (_properties) => {} } = {}) {
  const { profiles, installations, installationsByAddress } = createProperties([
    { name: "House", ...house },
    { name: "Cabin", ...cabin },
  ]);
  const properties = { house: installations[0], cabin: installations[1], installationsByAddress };
  prepare(properties);
  const app = await renderApp({ profiles, installations: installationsByAddress });
  await advanceTime(100);
  return { ...app, ...properties };
}

async function pullToRefresh() {
  act(() => getList().props.refreshControl.props.onRefresh());
  await advanceTime(100);
}

async function switchProperty(user, name, loadTimeMs?) {
  await user.press(getButton("Open menu"));
  await openProperty(user, name, loadTimeMs);
}

describe("the overview", () => {
  const tripCabinAlarm = ({ cabin }) => cabin.tripAlarm(1, "water", 6);

  test("a row shows the arming state, a trouble, a temperature and the time of the check", async () => {
    await renderProperties({ prepare: ({ house }) => house.setTrouble("acPower", true) });

    expect(getPropertyRow("House")).toHaveAccessibleName(
      "House, Disarmed, Power is out, 68°, Just now, 127.0.0.1:5000",
    );
  });

  test.each([
    [{ mode: "off", alarms: ["fire"] }, /^House, Fire alarm/],
    [{ mode: "away" }, /^House, 1 of 2 areas armed/],
  ])("a second area with %j is part of the state", async (changes, expectedName) => {
    await renderProperties({
      prepare: ({ house }) => house.updateObject("area", 2, { isEnabled: true, ...changes }),
    });

    expect(getPropertyRow("House")).toHaveAccessibleName(expectedName);
  });

  test("a controller that has never connected is not checked", async () => {
    const { house } = await renderProperties({
      house: { profile: { lastState: "never", lastConnectedAt: null } },
    });

    expect(house.requestCount).toBe(0);
  });

  test("a silent property does not delay another", async () => {
    await renderProperties({ house: { isSilent: true } });

    expect(getPropertyRow("House")).toHaveAccessibleName(/Checking/);
    expect(getPropertyRow("Cabin")).toHaveAccessibleName(/Disarmed/);
  });

  test("a property that stops answering loses its state and shows its last connection", async () => {
    const { house } = await renderProperties();
    await advanceTime(300_000);
    house.stop();

    await pullToRefresh();

    expect(getPropertyRow("House")).toHaveAccessibleName(/^House, Unreachable, Connected 5 min ago/);
  });

  test("an old result is marked as past, with its age", async () => {
    await renderProperties();

    await advanceTime(190_000);

    expect(getPropertyRow("House")).toHaveAccessibleName(/^House, Was: Disarmed, 68°, 3 min ago/);
  });

  test("a result is marked as past at once on the return from a long suspension", async () => {
    const { house } = await renderProperties();
    await setAppState("background");
    house.configure({ isSilent: true });
    jest.setSystemTime(Date.now() + 3_600_000);

    await setAppState("active");

    expect(getPropertyRow("House")).toHaveAccessibleName(/^House, Was: Disarmed, 68°, 1 h ago/);
  });

  test("the return to the foreground checks again", async () => {
    const properties = await renderProperties();
    await setAppState("background");
    tripCabinAlarm(properties);
    await advanceTime(60_000);

    await setAppState("active");

    expect(getPropertyRow("Cabin")).toHaveAccessibleName(/Water alarm/);
  });

  test("the header counts a problem at once, and its row moves first once the list is idle", async () => {
    await renderProperties({ prepare: tripCabinAlarm });
    expect(screen.getByText("1 of 2 needs attention")).toBeOnTheScreen();
    expect(listRowNames()).toEqual(["House", "Cabin"]);

    await advanceTime(2_500);

    expect(listRowNames()).toEqual(["Cabin", "House"]);
  });

  test.each(["touchStart", "scrollBeginDrag", "momentumScrollBegin"])(
    "no row moves after %s",
    async (eventName) => {
      await renderProperties({ prepare: tripCabinAlarm });

      fireEvent(getList(), eventName, { nativeEvent: {} });
      await advanceTime(30_000);

      expect(listRowNames()).toEqual(["House", "Cabin"]);
    },
  );

  test("a tap just after a move opens no property", async () => {
    const { user } = await renderProperties({ prepare: tripCabinAlarm });
    await advanceTime(2_500);

    await openProperty(user, "Cabin");

    expect(screen.queryByRole("tab")).toBeNull();
  });

  test("a key that a check found rejected is not tried again", async () => {
    const { house } = await renderProperties({ house: { keyHex: OTHER_KEY_HEX } });

    await pullToRefresh();

    expect(getPropertyRow("House")).toHaveAccessibleName(/Key rejected/);
    expect(countLogins(house)).toBe(1);
  });

  test("a key that a session found rejected is not tried again", async () => {
    const { user, house } = await renderProperties();
    house.configure({ keyHex: OTHER_KEY_HEX });
    await openProperty(user, "House");
    const loginCount = countLogins(house);

    await openDrawerItem(user, "All controllers");
    await pullToRefresh();

    expect(countLogins(house)).toBe(loginCount);
  });

  test("a tap during a check connects to a controller that allows one session", async () => {
    const { user, house } = await renderProperties({ house: { sessionLimit: 1, latencyMs: 200 } });
    await advanceTime(500);
    expect(house.openSessionCount).toBe(1);

    await openProperty(user, "House");

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a property that was left shows its session's last state without another check", async () => {
    const { user, cabin } = await renderProperties();
    await openProperty(user, "Cabin");
    act(() => tripCabinAlarm({ cabin }));
    await advanceTime(1_000);
    const loginCount = countLogins(cabin);

    await openDrawerItem(user, "All controllers");

    expect(getPropertyRow("Cabin")).toHaveAccessibleName(/^Cabin, Water alarm, 68°, Just now/);
    expect(listRowNames()).toEqual(["Cabin", "House"]);
    expect(countLogins(cabin)).toBe(loginCount);
  });

  test("search finds a property in a list of 120, which renders only some rows", async () => {
    const { profiles, installationsByAddress } = createProperties(Array(120).fill({}));
    const { user } = await renderApp({ profiles, installations: installationsByAddress });
    expect(listRowNames().length).toBeLessThan(30);

    await user.paste(screen.getByLabelText("Search controllers"), "property 117");

    expect(listRowNames()).toEqual(["Property 117"]);
  });
});

describe("home addresses", () => {
  const AWAY_ONLY = { isSilent: true, profile: { homeAddress: HOME_ADDRESS } };
  const serveAtHome = (options) => (properties) => {
    const { keyHex } = properties.house.state.options;
    properties.installationsByAddress["127.0.0.2:4369"] = new Installation(SMALL_FIXTURE, {
      keyHex,
      ...options,
    });
  };

  test("the home address is used when the router does not loop back", async () => {
    const { user } = await renderProperties({ house: AWAY_ONLY, prepare: serveAtHome({}) });
    expect(getPropertyRow("House")).toHaveAccessibleName(/Disarmed/);

    await openProperty(user, "House");

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a stranger's controller at the home address is not a rejected key", async () => {
    await renderProperties({ house: AWAY_ONLY, prepare: serveAtHome({ keyHex: OTHER_KEY_HEX }) });

    await advanceTime(10_000);

    expect(getPropertyRow("House")).toHaveAccessibleName(/Unreachable/);
  });

  test("the home address of a profile that shares its key is never contacted", async () => {
    const { user, installationsByAddress } = await renderProperties({
      house: { isSilent: true, profile: { homeAddress: HOME_ADDRESS, keyHex: OTHER_KEY_HEX } },
      cabin: { profile: { keyHex: OTHER_KEY_HEX } },
      prepare: serveAtHome({ keyHex: OTHER_KEY_HEX }),
    });

    await openProperty(user, "House");

    expect(installationsByAddress["127.0.0.2:4369"].requestCount).toBe(0);
  });
});

describe("switching", () => {
  const getGarageSwitch = () => screen.getByRole("switch", { name: /^Garage/ });

  async function renderOpenHouse(cabinOptions = {}) {
    const profile = { favorites: [{ objectType: "unit", number: 4 }] };
    const properties = await renderProperties({ house: { profile }, cabin: { profile, ...cabinOptions } });
    await openProperty(properties.user, "House");
    expect(getGarageSwitch()).toBeChecked();
    return properties;
  }

  test("the drawer shows the open property live and the others with their age", async () => {
    const { user, house } = await renderProperties();
    await openProperty(user, "House", 70_000);
    await user.press(getButton("Open menu"));

    act(() => house.tripAlarm(1, "fire"));
    await advanceTime(100);

    expect(getPropertyRow("House")).toHaveAccessibleName("House, Fire alarm, open");
    expect(getPropertyRow("Cabin")).toHaveAccessibleName("Cabin, Disarmed, 1 min ago");
  });

  test("the drawer offers Controller details only while a property is open", async () => {
    const { user } = await renderProperties();
    await user.press(getButton("Open menu"));
    expect(screen.queryByRole("button", { name: "Controller details" })).toBeNull();

    await switchProperty(user, "House");
    await user.press(getButton("Open menu"));

    expect(getButton("Controller details")).toBeOnTheScreen();
  });

  test("the back button returns from a property to the list", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const { user } = await renderProperties();
    const [, handleBackPress] = addListener.mock.calls[0];
    await openProperty(user, "House");
    await switchProperty(user, "Cabin");

    await act(async () => void handleBackPress({} as never));

    expect(screen.getByRole("heading", { name: "Controllers" })).toBeOnTheScreen();
  });

  test("nothing of the previous property shows while the next one connects", async () => {
    const { user } = await renderOpenHouse({ isSilent: true });

    await switchProperty(user, "Cabin");

    expect(screen.getByText("Connecting to your controller")).toBeOnTheScreen();
    expect(screen.queryByText("Garage", { includeHiddenElements: true })).toBeNull();
  });

  test("a pending command and its late reply do not reach the next property", async () => {
    const { user, house, cabin } = await renderOpenHouse();
    house.configure({ latencyMs: 3_000 });
    await user.press(getGarageSwitch());

    await switchProperty(user, "Cabin");
    expect(getGarageSwitch()).not.toBeBusy();
    await advanceTime(10_000);

    expect(house.commands).toHaveLength(1);
    expect(getGarageSwitch()).toBeChecked();
    expect(cabin.commands).toEqual([]);
  });

  test("an open sheet does not reach the next property", async () => {
    const { user } = await renderOpenHouse();
    const menuButton = getButton("Open menu");
    await user.press(getButton("Arm"));
    expect(screen.getByText("Vacation")).toBeOnTheScreen();

    fireEvent.press(menuButton);
    await openProperty(user, "Cabin");

    expect(screen.queryByText("Vacation", { includeHiddenElements: true })).toBeNull();
  });

  test("switching back reads statuses and no names", async () => {
    const { user, house } = await renderOpenHouse();
    await switchProperty(user, "Cabin");
    house.requests.length = 0;

    await switchProperty(user, "House");

    const requestTypes = house.requests.map(({ type }) => type);
    expect(requestTypes).toContain("requestStatus");
    expect(requestTypes).not.toContain("requestProperties");
  });
});
