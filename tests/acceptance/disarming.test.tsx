import { screen } from "@testing-library/react-native";
import { USER_CODES, type Installation } from "@/dev/simulator";
import { pressButton } from "@/tests/support/gestures";
import { advanceTime } from "@/tests/support/renderApp";
import {
  changeAtProperty,
  createArmedHouse,
  createHouse,
  getCodeInput,
  openSecurity,
  typeCode,
} from "@/tests/support/security";

beforeEach(() => jest.useFakeTimers());

async function openDisarmSheet(installation: Installation) {
  const { user } = await openSecurity(installation);
  await pressButton(user, "Disarm, House");
  return user;
}

test("acceptance check 8: a rejected code shows Code not accepted and the area stays armed", async () => {
  const user = await openDisarmSheet(createArmedHouse());

  await typeCode(USER_CODES.invalid);
  expect(screen.getByText("Code not accepted")).toBeOnTheScreen();

  await pressButton(user, "Close");
  expect(screen.getByText("Armed Away")).toBeOnTheScreen();
});

test("O3: 0000 sends no command, and 0482 then disarms with code number 7", async () => {
  const installation = createArmedHouse();
  installation.updateObject("user", 7, { code: "0482" });
  await openDisarmSheet(installation);

  await typeCode("0000");
  expect(installation.commands).toEqual([]);

  await typeCode("0482");
  expect(installation.commands).toEqual([{ type: "setAreaMode", number: 1, value: "off", codeNumber: 7 }]);
});

test("the code is cleared after an attempt", async () => {
  await openDisarmSheet(createArmedHouse());

  await typeCode(USER_CODES.invalid);

  expect(getCodeInput()).toHaveDisplayValue("");
});

test("disarming sends the code and the command before any other request", async () => {
  const installation = createArmedHouse();
  const { user } = await openSecurity(installation);
  const { requestCount } = installation;

  await pressButton(user, "Disarm, House");
  await typeCode();

  const requestTypes = installation.requests.slice(requestCount).map((request) => request.type);
  expect(requestTypes.slice(0, 2)).toEqual(["validateUserCode", "command"]);
});

test("the sheet still disarms after someone else has disarmed the area", async () => {
  const installation = createArmedHouse();
  await openDisarmSheet(installation);
  await changeAtProperty(() => installation.updateObject("area", 1, { mode: "off" }));

  await typeCode();

  expect(installation.commands.map((command) => command.value)).toEqual(["off"]);
});

test("an alarm that begins while the code is typed keeps the typed digits", async () => {
  const installation = createArmedHouse();
  await openDisarmSheet(installation);
  await typeCode("12");

  await changeAtProperty(() => installation.tripAlarm(1, "burglary", 1));

  expect(getCodeInput()).toHaveDisplayValue("12");
});

test("an alarm that outlasts the disarm is reported", async () => {
  const installation = createHouse({ executesCommands: false });
  installation.tripAlarm(1, "water", 6);
  const { user } = await openSecurity(installation);
  await pressButton(user, "Disarm and silence, House");

  await typeCode();
  await advanceTime(3_000);

  expect(screen.getByText("The alarm is still on")).toBeOnTheScreen();
});

test("the duress code leaves the same text on screen as any valid code", async () => {
  async function getTextsAfterDisarming(userCode: string) {
    const { user, unmount } = await openSecurity(createArmedHouse());
    await pressButton(user, "Disarm, House");
    await typeCode(userCode);
    await advanceTime(2_000);
    const texts = screen.getAllByText(/./).map((element) => String(element.props.children));
    unmount();
    return texts;
  }

  const duressTexts = await getTextsAfterDisarming(USER_CODES.duress);

  expect(duressTexts).toContain("Disarmed");
  expect(duressTexts).toEqual(await getTextsAfterDisarming(USER_CODES.owner));
});
