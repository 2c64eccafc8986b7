import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { Installation, MAXIMUM_FIXTURE, SMALL_FIXTURE } from "@/dev/simulator";
import type { Favorite } from "@/lib/domain/profile/profile";
import { TEST_CAMERA } from "@/tests/support/cameraApp";
import { pressControl } from "@/tests/support/gestures";
import { openProperty, openTab } from "@/tests/support/navigation";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";

const KITCHEN: Favorite = { objectType: "unit", number: 1 };
const WATER_HEATER: Favorite = { objectType: "unit", number: 6 };
const MOVIE_NIGHT: Favorite = { objectType: "scene", number: 1 };
const SIDE_GATE: Favorite = { objectType: "accessPoint", number: 2 };
const PATIO_AUDIO: Favorite = { objectType: "audioZone", number: 2 };
const CAMERA: Favorite = { objectType: "camera", cameraId: TEST_CAMERA.id };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openFavorites(favorites: Favorite[], installation = new Installation(SMALL_FIXTURE)) {
  const app = await renderApp({
    installation,
    profiles: [{ ...TEST_PROFILE, favorites }],
    cameras: [TEST_CAMERA],
  });
  await openProperty(app.user);
  const press = (role: string, name: string | RegExp) => pressControl(app.user, role, name, 500);
  return { ...app, installation, press };
}

function listSwitchLabels() {
  return screen.queryAllByRole("switch").map((tile) => tile.props.accessibilityLabel);
}

describe("tiles", () => {
  test.each([
    ["light", KITCHEN, "switch", "Kitchen, 80%", { type: "setUnitPower", number: 1, value: false }],
    ["load", WATER_HEATER, "switch", "Water Heater, On", { type: "setUnitPower", number: 6, value: false }],
    ["audio zone", PATIO_AUDIO, "switch", "Patio, Off", { type: "setAudioPower", number: 2, value: true }],
    ["scene", MOVIE_NIGHT, "button", "Movie Night, Scene", { type: "runScene", number: 1, value: null }],
  ])("a tap on a %s sends its command", async (_, favorite, role, name, command) => {
    const { installation, press } = await openFavorites([favorite]);

    await press(role, name);

    expect(installation.commands).toEqual([command]);
  });

  test("an unacknowledged tap is pending, keeps the stored status, and reverts with a toast", async () => {
    const { press } = await openFavorites(
      [KITCHEN],
      new Installation(SMALL_FIXTURE, { ignoresCommands: true }),
    );

    await press("switch", "Kitchen, 80%");

    expect(screen.getByRole("switch", { name: "Kitchen, 80%" })).toBeBusy();
    await advanceTime(5_000);
    expect(screen.getByRole("switch", { name: "Kitchen, 80%" })).toBeChecked();
    expect(screen.getByText("Kitchen did not respond.")).toBeOnTheScreen();
  });

  test("a door unlocks only after its confirmation", async () => {
    const { installation, press } = await openFavorites([SIDE_GATE]);

    await press("button", "Side Gate, Locked");

    expect(installation.commands).toEqual([]);
    await press("button", "Unlock");
    expect(installation.commands).toMatchObject([{ type: "setLocked", number: 2, value: false }]);
  });

  test("a favorite that the controller no longer has says so only once that is known", async () => {
    await openFavorites(
      [{ objectType: "unit", number: 99 }],
      new Installation(SMALL_FIXTURE, { latencyMs: 100 }),
    );

    expect(screen.getByRole("progressbar", { name: "Loading favorite" })).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByText("No longer on the controller")).toBeOnTheScreen();
  });

  describe("a camera", () => {
    /** Returns the requests to a camera that never answers. */
    async function openCameraFavorite() {
      const signals: AbortSignal[] = [];
      const { user } = await renderApp({
        installation: new Installation(SMALL_FIXTURE),
        profiles: [{ ...TEST_PROFILE, favorites: [CAMERA] }],
        cameras: [TEST_CAMERA],
        services: { fetchCamera: (_url, { signal }) => new Promise(() => signals.push(signal)) },
      });
      await openProperty(user);
      return { user, countOpenRequests: () => signals.filter((signal) => !signal.aborted).length };
    }

    async function scrollCameraIntoView() {
      jest
        .spyOn(View.prototype, "measureInWindow")
        .mockImplementationOnce((callback) => callback(0, 300, 358, 200));
      fireEvent(screen.getByTestId("dashboard-list"), "contentSizeChange", 390, 900);
      await advanceTime(500);
    }

    test("connects only when it is scrolled into view", async () => {
      const { countOpenRequests } = await openCameraFavorite();
      expect(countOpenRequests()).toBe(0);

      await scrollCameraIntoView();

      expect(countOpenRequests()).toBe(1);
    });

    test("disconnects when another tab is selected", async () => {
      const { user, countOpenRequests } = await openCameraFavorite();
      await scrollCameraIntoView();

      await openTab(user, "Events", 3_000);

      expect(countOpenRequests()).toBe(0);
    });
  });
});

describe("editor", () => {
  test("the empty state leads to pinning a first favorite", async () => {
    const { press } = await openFavorites([]);

    await press("button", /^Add your favorites/);
    await press("checkbox", "Water Heater, Load");
    await press("button", "Back");

    expect(listSwitchLabels()).toEqual(["Water Heater, On"]);
  });

  test("unpins a favorite", async () => {
    const { press } = await openFavorites([KITCHEN, WATER_HEATER]);

    await press("button", "Edit favorites");
    await press("button", /^Kitchen/);
    await press("button", "Remove from favorites");
    await press("button", "Back");

    expect(listSwitchLabels()).toEqual(["Water Heater, On"]);
  });

  test("an order set without a gesture survives a restart", async () => {
    const { press, services, unmount } = await openFavorites([KITCHEN, WATER_HEATER]);
    await press("button", "Edit favorites");

    await press("button", /^Water Heater/);
    await press("button", "Move up");

    unmount();
    await openProperty((await renderApp({ services })).user);
    expect(listSwitchLabels()).toEqual(["Water Heater, On", "Kitchen, 80%"]);
  });

  test("renders few of 511 units, and search finds the last one", async () => {
    const { press } = await openFavorites([], new Installation(MAXIMUM_FIXTURE));
    await press("button", /^Add your favorites/);
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(50);

    fireEvent.changeText(screen.getByRole("searchbox"), "wallwash 511");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Wallwash 511, Light");
  });

  test("a failed save is shown and pins nothing", async () => {
    const { press, services } = await openFavorites([]);
    await press("button", /^Add your favorites/);
    jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("The disk is full"));

    await press("checkbox", "Kitchen, Light");

    expect(screen.getByText("Couldn’t save your favorites. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Kitchen, Light" })).not.toBeChecked();
  });
});
