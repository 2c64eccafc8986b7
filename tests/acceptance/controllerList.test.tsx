import { screen } from "@testing-library/react-native";
import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { getPropertyRow, openProperty } from "@/tests/support/navigation";
import { getButton } from "@/tests/support/queries";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";
import { DRIVEWAY } from "@/tests/support/startStores";

beforeEach(() => jest.useFakeTimers());

const renderController = (options) => renderApp({ installation: new Installation(SMALL_FIXTURE, options) });

async function openDeleteConfirmation(user) {
  await user.press(getButton("Options for Maple Street"));
  await user.press(getButton("Delete"));
  await advanceTime(500);
}

describe("the list", () => {
  test("acceptance check 1: a fresh install offers Add controller", async () => {
    await renderApp();

    expect(screen.getByText("No controllers yet")).toBeOnTheScreen();
    expect(getButton("Add controller")).toBeOnTheScreen();
  });

  test("a row shows the name, the address and the last connection state", async () => {
    await renderApp({ profiles: [TEST_PROFILE] });

    expect(getPropertyRow()).toHaveAccessibleName("Maple Street, Not connected yet, 127.0.0.1:4369");
  });

  test("a long press offers Edit", async () => {
    const { user } = await renderApp({ profiles: [TEST_PROFILE] });

    await user.longPress(getPropertyRow());
    await user.press(getButton("Edit"));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maple Street");
  });

  test("Delete asks first, and says what else is deleted", async () => {
    const { user } = await renderApp({ profiles: [TEST_PROFILE] });

    await openDeleteConfirmation(user);
    expect(screen.getByText(/cameras, saved logins and snapshots are deleted/)).toBeOnTheScreen();
    await user.press(getButton("Cancel"));

    expect(getPropertyRow()).toBeOnTheScreen();
  });

  test("a confirmed deletion removes the controller with its key and camera logins", async () => {
    const cameras = [{ ...DRIVEWAY, controllerId: TEST_PROFILE.id }];
    const { user, services } = await renderApp({ profiles: [TEST_PROFILE], cameras });

    await openDeleteConfirmation(user);
    await user.press(getButton("Delete controller"));

    expect(screen.getByText("No controllers yet")).toBeOnTheScreen();
    expect(services.secureStorage).toHaveProperty("entries", new Map());
  });

  test("a failed deletion is shown", async () => {
    const { user, services } = await renderApp({ profiles: [TEST_PROFILE] });
    jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("I/O error"));

    await openDeleteConfirmation(user);
    await user.press(getButton("Delete controller"));

    expect(screen.getByText("Couldn’t delete Maple Street. Try again.")).toBeOnTheScreen();
  });

  test("a controller without a key asks for it, and connects once it is saved", async () => {
    const installation = new Installation(SMALL_FIXTURE);
    const { user } = await renderApp({ installation, profiles: [{ ...TEST_PROFILE, keyHex: null }] });
    expect(getPropertyRow()).toHaveAccessibleName(/Key needed/);

    await openProperty(user);
    await user.press(getButton("Enter key"));
    await user.paste(screen.getByLabelText("Encryption key"), TEST_PROFILE.keyHex!);
    await user.press(getButton("Save"));
    await advanceTime(1_000);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });
});

describe("a failed connection", () => {
  test("acceptance check 4: firmware 3.1 shows the firmware error and no Dashboard", async () => {
    const { user } = await renderController({ firmwareVersion: "3.1" });

    await openProperty(user);

    expect(screen.getByText("Controller firmware 3.2 or later required")).toBeOnTheScreen();
    expect(screen.queryByRole("tab")).toBeNull();
  });

  test.each([
    ["Encryption key rejected", { keyHex: "ff".repeat(16) }],
    ["Controller is busy", { sessionLimit: 0 }],
  ])("shows %s", async (title, options) => {
    const { user } = await renderController(options);

    await openProperty(user);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  test("a silent controller is unreachable after 10 seconds, with the port forwarding hint", async () => {
    const { user } = await renderController({ isSilent: true });
    await openProperty(user, "Maple Street", 9_000);
    expect(screen.queryByText("Controller unreachable")).toBeNull();

    await advanceTime(1_000);

    expect(screen.getByText("Controller unreachable")).toBeOnTheScreen();
    expect(screen.getByText(/port forwarding/)).toBeOnTheScreen();
  });

  test("the cameras of an unreachable controller can be viewed", async () => {
    const { user } = await renderController({ isSilent: true });
    await openProperty(user, "Maple Street", 10_000);

    await user.press(getButton("View cameras"));

    expect(screen.getByRole("tab", { name: "Cameras" })).toBeSelected();
  });
});
