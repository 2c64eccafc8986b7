import { screen } from "@testing-library/react-native";
import { Installation, MAXIMUM_FIXTURE, USER_CODES } from "@/dev/simulator";
import { PINE_STUDIO_FIXTURE } from "@/dev/simulator/samples/pineStudio";
import { pressButton } from "@/tests/support/gestures";
import {
  changeAtProperty,
  createArmedHouse,
  createHouse,
  openSecurity,
  submitCode,
  typeCode,
} from "@/tests/support/security";

beforeEach(() => jest.useFakeTimers());

function getListedZoneDetails() {
  return screen.getAllByText(/^Zone \d+/).map((element) => element.props.children);
}

test("a zone that opens moves to the top", async () => {
  const installation = createHouse();
  await openSecurity(installation);

  await changeAtProperty(() => installation.openZone(3));

  expect(getListedZoneDetails()[0]).toBe("Zone 3");
  expect(screen.getByText("5 of 6 secure")).toBeOnTheScreen();
});

test("an unnamed zone appears once the controller notifies about it", async () => {
  const installation = createHouse();
  await openSecurity(installation);

  await changeAtProperty(() =>
    installation.updateObject("zone", 9, { category: "entry", condition: "notReady" }),
  );

  expect(screen.getByRole("button", { name: "Zone 9" })).toHaveTextContent(/Not ready/);
});

test("an open duress zone is neither listed nor counted", async () => {
  const installation = createHouse();
  installation.updateObject("zone", 7, { name: "Desk Button", category: "duress" });
  await openSecurity(installation);

  await changeAtProperty(() => installation.tripAlarm(1, "duress", 7));

  expect(screen.queryByText(/Desk Button|Zone 7|alarm/i)).toBeNull();
  expect(screen.getByText("All 6 zones secure")).toBeOnTheScreen();
});

test("an active automation zone is listed but not counted", async () => {
  const installation = createHouse();
  installation.updateObject("zone", 5, { category: "automation", condition: "notReady" });

  await openSecurity(installation);

  expect(screen.getByText("Active")).toBeOnTheScreen();
  expect(screen.getByText("All 5 zones secure")).toBeOnTheScreen();
});

test("a zone is bypassed with a code", async () => {
  const { user } = await openSecurity(createHouse());

  await pressButton(user, "Kitchen Window");
  await submitCode(user, "Bypass zone");

  expect(screen.getByRole("button", { name: "Kitchen Window" })).toHaveTextContent(/Bypassed/);
});

test("a bypassed zone is restored with a code", async () => {
  const installation = createHouse();
  installation.updateObject("zone", 3, { bypassedBy: "user" });
  const { user } = await openSecurity(installation);

  await pressButton(user, "Kitchen Window");
  await submitCode(user, "Restore zone");

  expect(screen.getByText("All 6 zones secure")).toBeOnTheScreen();
});

test("a rejected code does not bypass the zone", async () => {
  const installation = createHouse();
  const { user } = await openSecurity(installation);
  await pressButton(user, "Kitchen Window");

  await typeCode(USER_CODES.invalid);
  await pressButton(user, "Bypass zone");

  expect(screen.getByText("Code not accepted")).toBeOnTheScreen();
  expect(installation.commands).toEqual([]);
});

test("restoring an open zone of an armed area warns of the alarm", async () => {
  const installation = createArmedHouse();
  installation.updateObject("zone", 3, { bypassedBy: "user", condition: "notReady" });
  const { user } = await openSecurity(installation);

  await pressButton(user, "Kitchen Window");

  expect(screen.getByText("Restoring it may set off the alarm.")).toBeOnTheScreen();
});

test("the sheet keeps its zone and action when the rows change", async () => {
  const installation = createHouse();
  const { user } = await openSecurity(installation);
  await pressButton(user, /^Front Door/);

  await changeAtProperty(() => {
    installation.openZone(3);
    installation.updateObject("zone", 1, { bypassedBy: "user" });
  });

  expect(screen.getByRole("heading", { name: "Bypass Front Door" })).toBeOnTheScreen();
});

test("a Lumina zone cannot be bypassed", async () => {
  await openSecurity(new Installation(PINE_STUDIO_FIXTURE));

  expect(screen.getByText("Sink Leak")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Sink Leak/ })).toBeNull();
});

test("offline, the zones are disabled and their count is withheld", async () => {
  const installation = createHouse();
  await openSecurity(installation);

  await changeAtProperty(() => installation.stop());

  expect(screen.getByRole("button", { name: "Kitchen Window" })).toBeDisabled();
  expect(screen.queryByText(/6 secure|zones secure/)).toBeNull();
});

test("refused zones are an error, not an empty list", async () => {
  await openSecurity(createHouse({ refusedObjectTypes: ["zone"] }));

  expect(screen.getByText("Couldn’t load the zones")).toBeOnTheScreen();
});

test("a search for a status finds the one open zone among 176", async () => {
  const installation = new Installation(MAXIMUM_FIXTURE);
  installation.openZone(170);
  const { user } = await openSecurity(installation);

  await pressButton(user, "Search");
  await user.paste(screen.getByRole("searchbox"), "not ready");

  expect(getListedZoneDetails()).toEqual(["Zone 170"]);
});
