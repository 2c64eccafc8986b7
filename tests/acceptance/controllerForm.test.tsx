import { act, fireEvent, screen } from "@testing-library/react-native";
import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { getPropertyRow, openProperty } from "@/tests/support/navigation";
import { getButton } from "@/tests/support/queries";
import { advanceTime, renderApp, TEST_PROFILE } from "@/tests/support/renderApp";
import { startStores } from "@/tests/support/startStores";

beforeEach(() => jest.useFakeTimers());

const VALID_FIELDS = { Name: "Maple Street", Address: "127.0.0.1", "Encryption key": DEFAULT_KEY_HEX };

const readStoredProfiles = async (services) => (await startStores(services)).profiles.getState().profiles;

async function fillFields(user, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await user.paste(screen.getByLabelText(label), text);
}

async function renderFilledForm(fields = {}, options = {}) {
  const installation = new Installation(SMALL_FIXTURE, options);
  const app = await renderApp({ installation, profiles: [] });
  await app.user.press(getButton("Add controller"));
  await fillFields(app.user, { ...VALID_FIELDS, ...fields });
  return { ...app, installation };
}

async function renderEditForm(profiles) {
  const app = await renderApp({ installation: new Installation(SMALL_FIXTURE), profiles });
  await app.user.press(getButton("Options for Maple Street"));
  await app.user.press(getButton("Edit"));
  return app;
}

describe("saving", () => {
  test("acceptance check 2: a 30-character key blocks the save with an error on the key field", async () => {
    const { user, services } = await renderFilledForm({ "Encryption key": DEFAULT_KEY_HEX.slice(2) });

    await user.press(getButton("Save"));

    expect(screen.getByHintText("The key needs 32 characters. This one has 30.")).toBe(
      screen.getByLabelText("Encryption key"),
    );
    expect(await readStoredProfiles(services)).toEqual([]);
  });

  test("acceptance check 3: a saved controller with firmware 3.4 opens the Dashboard and becomes ok", async () => {
    const { user, services } = await renderFilledForm({}, { firmwareVersion: "3.4" });
    await user.press(getButton("Save"));

    await openProperty(user);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
    expect(await readStoredProfiles(services)).toMatchObject([{ lastState: "ok", firmwareVersion: "3.4" }]);
  });

  test("the key is masked", async () => {
    await renderFilledForm();

    expect(screen.getByLabelText("Encryption key")).toHaveProp("secureTextEntry", true);
  });

  test("a pasted URL fills the address and the port", async () => {
    await renderFilledForm({ Address: " http://LocalHost:4370/ " });

    expect(screen.getByLabelText("Address")).toHaveDisplayValue("localhost");
    expect(screen.getByLabelText("Port")).toHaveDisplayValue("4370");
  });

  test("a double tap saves once", async () => {
    const { services } = await renderFilledForm();
    const saveButton = getButton("Save");

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readStoredProfiles(services)).toHaveLength(1);
  });

  test("a failed save is shown, and a second try saves the same input", async () => {
    const { user, services } = await renderFilledForm();
    jest.spyOn(services.secureStorage, "setItem").mockRejectedValueOnce(new Error("disk full"));

    await user.press(getButton("Save"));
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    await user.press(getButton("Save"));

    expect(await readStoredProfiles(services)).toMatchObject([
      { name: "Maple Street", keyHex: DEFAULT_KEY_HEX },
    ]);
  });

  test("going back with unsaved input asks first", async () => {
    const { user } = await renderFilledForm();

    await user.press(getButton("Back"));
    await user.press(getButton("Keep editing"));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maple Street");
  });
});

describe("editing", () => {
  const CONNECTED_PROFILE = { ...TEST_PROFILE, lastState: "ok", lastConnectedAt: "2027-01-01T00:00:00Z" };
  const CABIN_PROFILE = { ...TEST_PROFILE, id: "cabin", name: "Lake Cabin", port: 4370 };

  test("the name of another controller is refused", async () => {
    const { user } = await renderEditForm([TEST_PROFILE, CABIN_PROFILE]);

    await fillFields(user, { Name: "lake  cabin " });
    await user.press(getButton("Save"));

    expect(screen.getByText("Another controller has this name.")).toBeOnTheScreen();
  });

  test("a new name keeps the status", async () => {
    const { user } = await renderEditForm([CONNECTED_PROFILE]);

    await fillFields(user, { Name: "Lodge" });
    await user.press(getButton("Save"));

    expect(getPropertyRow("Lodge")).toHaveAccessibleName(/Disarmed/);
  });

  test("a new address discards the status", async () => {
    const { user } = await renderEditForm([CONNECTED_PROFILE]);

    await fillFields(user, { Port: "4370" });
    await user.press(getButton("Save"));

    expect(getPropertyRow()).toHaveAccessibleName("Maple Street, Not connected yet, 127.0.0.1:4370");
  });

  test("a home address says why it is not used when another controller has the same key", async () => {
    await renderEditForm([
      { ...TEST_PROFILE, homeAddress: { host: "127.0.0.2", port: 4369 } },
      CABIN_PROFILE,
    ]);

    expect(screen.getByText(/^Lake Cabin has the same key/)).toBeOnTheScreen();
  });
});

describe("Test connection", () => {
  test.each([
    [{}, "OmniPro II, firmware 4.0b."],
    [{ firmwareVersion: "3.3" }, "OmniPro II, firmware 3.3. Firmware 3.4 or later is recommended."],
    [{ firmwareVersion: "3.1" }, "Controller firmware 3.2 or later required"],
    [{ keyHex: "ff".repeat(16) }, "Encryption key rejected"],
    [{ isSilent: true }, "Controller unreachable"],
  ])("with %j reports %j and leaves no session open", async (options, expectedText) => {
    const { user, installation } = await renderFilledForm({ Name: "" }, options);

    await user.press(getButton("Test connection"));
    await advanceTime(10_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(installation.openSessionCount).toBe(0);
  });

  test("says when only the home address answered", async () => {
    const { user } = await renderFilledForm({ Address: "127.0.0.2" });
    await user.press(getButton("Add a home Wi-Fi address"));
    await fillFields(user, { "Home Wi-Fi address": "127.0.0.1" });

    await user.press(getButton("Test connection"));

    expect(screen.getByText("Connection works on home Wi-Fi")).toBeOnTheScreen();
  });

  test("a field error from the test clears once the field is corrected", async () => {
    const { user } = await renderFilledForm({ Address: "999.1.1.1" });
    await user.press(getButton("Test connection"));
    expect(screen.getByText(/from 0 to 255/)).toBeOnTheScreen();

    await fillFields(user, { Address: "127.0.0.1" });

    expect(screen.queryByText(/from 0 to 255/)).toBeNull();
  });

  test("an edit clears the result", async () => {
    const { user } = await renderFilledForm();
    await user.press(getButton("Test connection"));

    await fillFields(user, { Port: "4370" });

    expect(screen.queryByText("Connection works")).toBeNull();
  });

  test("an edit cancels a running test", async () => {
    const { user } = await renderFilledForm({}, { latencyMs: 1_000 });
    await user.press(getButton("Test connection"));

    await fillFields(user, { Port: "4370" });
    await advanceTime(10_000);

    expect(screen.queryByText(/Connection works|unreachable|Testing/)).toBeNull();
  });

  test("leaving the form cancels a running test", async () => {
    const { user, installation } = await renderFilledForm({}, { isSilent: true });
    await user.press(getButton("Test connection"));
    expect(installation.connections.size).toBe(1);

    await user.press(getButton("Back"));
    await user.press(getButton("Discard"));

    expect(installation.connections.size).toBe(0);
  });

  test("a controller saved after a successful test shows its status in the list", async () => {
    const { user } = await renderFilledForm();
    await user.press(getButton("Test connection"));

    await user.press(getButton("Save"));
    await advanceTime(1_000);

    expect(getPropertyRow()).toHaveAccessibleName(/Disarmed/);
  });
});
