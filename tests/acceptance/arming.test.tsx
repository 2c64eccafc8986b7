import { screen } from "@testing-library/react-native";
import { Installation } from "@/dev/simulator";
import { HARBOR_OFFICE_FIXTURE } from "@/dev/simulator/samples/harborOffice";
import { PINE_STUDIO_FIXTURE } from "@/dev/simulator/samples/pineStudio";
import { pressButton } from "@/tests/support/gestures";
import { advanceTime } from "@/tests/support/renderApp";
import {
  changeAtProperty,
  createArmedHouse,
  createHouse,
  getCodeInput,
  openSecurity,
  submitCode,
  typeCode,
} from "@/tests/support/security";
import { setAppState } from "@/tests/support/setAppState";

beforeEach(() => jest.useFakeTimers());

async function openArmSheet(installation: Installation) {
  const { user } = await openSecurity(installation);
  await pressButton(user, "Arm, House");
  return user;
}

test("acceptance check 7: arming Away with zone 3 not ready shows a warning that names it", async () => {
  const installation = createHouse();
  installation.openZone(3);

  await openArmSheet(installation);

  expect(screen.getByRole("radio", { name: "Away" })).toBeChecked();
  expect(screen.getByText("Kitchen Window (zone 3)")).toBeOnTheScreen();
  expect(screen.getByText("is not ready")).toBeOnTheScreen();
});

test("O5: the sheet finds a zone that opened without a notification", async () => {
  const installation = createHouse({ notificationFormat: "none" });
  const { user } = await openSecurity(installation);
  installation.openZone(3);

  await pressButton(user, "Arm, House");

  expect(screen.getByText("Kitchen Window (zone 3)")).toBeOnTheScreen();
});

test("O2: an acknowledged command that does not arm names the zone within 5 seconds", async () => {
  const installation = createHouse({ armingWhenNotReady: "acknowledgeOnly" });
  installation.updateObject("zone", 4, { name: "Study Window", condition: "notReady" });
  const user = await openArmSheet(installation);

  await submitCode(user, "Arm Away", 0);
  for (let stepIndex = 0; stepIndex < 9; stepIndex += 1) {
    await advanceTime(500);
    expect(screen.queryByText(/Arming|Armed/, { includeHiddenElements: true })).toBeNull();
  }

  expect(screen.getByText("House did not arm")).toBeOnTheScreen();
  expect(screen.getByText("Study Window (zone 4) was not ready.")).toBeOnTheScreen();
});

test("O7: the exit delay shows the target mode and the seconds, then the armed mode", async () => {
  const installation = createHouse({ setsExitDelayModeBit: true });
  installation.updateObject("area", 1, { exitDelaySeconds: 60 });
  const user = await openArmSheet(installation);
  await user.press(screen.getByRole("radio", { name: "Night" }));

  await submitCode(user, "Arm Night");
  await advanceTime(10_000);
  expect(screen.getByText("Arming Night")).toBeOnTheScreen();
  expect(screen.getByText("50 seconds to leave")).toBeOnTheScreen();

  await advanceTime(51_000);
  expect(screen.getByText("Armed Night")).toBeOnTheScreen();
});

test("O8: arming the second area sends its number", async () => {
  const installation = new Installation(HARBOR_OFFICE_FIXTURE);
  const { user } = await openSecurity(installation);

  await pressButton(user, "Arm, Warehouse");
  await submitCode(user, "Arm Away");

  expect(installation.commands).toEqual([{ type: "setAreaMode", number: 2, value: "away", codeNumber: 1 }]);
});

test("O9: an unnamed area is listed as Area 1 and can be armed and disarmed", async () => {
  const installation = createHouse();
  installation.updateObject("area", 1, { name: "" });
  const { user } = await openSecurity(installation);

  await pressButton(user, "Arm, Area 1");
  await submitCode(user, "Arm Away");
  await pressButton(user, "Cancel, Area 1");
  await typeCode();

  expect(installation.commands.map((command) => command.value)).toEqual(["away", "off"]);
});

test("O17: a temperature sensor that reads as not ready is neither counted nor named", async () => {
  const installation = createHouse();
  installation.updateObject("zone", 13, { name: "Outdoor", category: "sensor", condition: "notReady" });
  const { user } = await openSecurity(installation);
  expect(screen.getByText("All 6 zones secure")).toBeOnTheScreen();

  await pressButton(user, "Arm, House");

  expect(screen.getByText("Ready to arm")).toBeOnTheScreen();
});

test("More modes offers Night delayed", async () => {
  const installation = createHouse();
  const user = await openArmSheet(installation);

  await pressButton(user, "More modes");
  await user.press(screen.getByRole("radio", { name: "Night delayed" }));
  await submitCode(user, "Arm Night delayed");

  expect(installation.getObject("area", 1).mode).toBe("nightDelayed");
});

test("an armed area changes mode without being disarmed", async () => {
  const installation = createArmedHouse();
  const { user } = await openSecurity(installation);

  await pressButton(user, "Change mode, House");
  await user.press(screen.getByRole("radio", { name: "Day" }));
  await submitCode(user, "Arm Day");

  expect(installation.commands.map((command) => command.value)).toEqual(["day"]);
});

test("a refused mode change does not say that the armed area did not arm", async () => {
  const installation = createArmedHouse({ executesCommands: false });
  const { user } = await openSecurity(installation);

  await pressButton(user, "Change mode, House");
  await user.press(screen.getByRole("radio", { name: "Day" }));
  await submitCode(user, "Arm Day", 5_000);

  expect(screen.getByText("House did not change mode")).toBeOnTheScreen();
});

test("a Lumina offers its six modes and sets one", async () => {
  const { user } = await openSecurity(new Installation(PINE_STUDIO_FIXTURE));
  await pressButton(user, "Change mode, Studio");
  expect(screen.getAllByRole("radio")).toHaveLength(6);

  await user.press(screen.getByRole("radio", { name: "Away" }));
  await submitCode(user, "Set Away mode");

  expect(screen.getByText("Away mode")).toBeOnTheScreen();
});

describe("bypassing from the sheet", () => {
  async function approveBypassOfZone3(installation: Installation) {
    installation.openZone(3);
    const user = await openArmSheet(installation);
    await user.press(screen.getByRole("switch", { name: "Bypass" }));
    return user;
  }

  test("bypasses the listed zone and then arms", async () => {
    const installation = createHouse();
    const user = await approveBypassOfZone3(installation);

    await submitCode(user, "Bypass and arm Away");

    expect(installation.commands).toMatchObject([
      { type: "setZoneBypass", number: 3, value: true },
      { type: "setAreaMode", value: "away" },
    ]);
  });

  test("a zone that opens after the approval turns the switch off", async () => {
    const installation = createHouse();
    await approveBypassOfZone3(installation);

    await changeAtProperty(() => installation.openZone(4));

    expect(screen.getByRole("switch", { name: "Bypass" })).not.toBeChecked();
  });

  test("an approved zone that has closed is not bypassed", async () => {
    const installation = createHouse();
    const user = await approveBypassOfZone3(installation);
    await changeAtProperty(() => installation.closeZone(3));

    await submitCode(user, "Arm Away");

    expect(installation.commands).toMatchObject([{ type: "setAreaMode" }]);
  });

  test("a refusal names the zone that opened unseen and restores the bypassed one", async () => {
    const installation = createHouse({ notificationFormat: "none" });
    const user = await approveBypassOfZone3(installation);
    installation.openZone(4);

    await submitCode(user, "Bypass and arm Away", 2_000);

    expect(screen.getByText("Back Door (zone 4) was not ready.")).toBeOnTheScreen();
    expect(installation.getObject("zone", 3).bypassedBy).toBeNull();
  });

  test("a zone whose bypass got no answer is named as possibly bypassed", async () => {
    const user = await approveBypassOfZone3(createHouse({ ignoresCommands: true }));

    await submitCode(user, "Bypass and arm Away", 11_000);

    expect(screen.getByText(/Kitchen Window \(zone 3\) may still be bypassed\./)).toBeOnTheScreen();
  });
});

test("the sheet cannot submit until the zones have been read", async () => {
  const installation = createHouse();
  const { user } = await openSecurity(installation);
  installation.configure({ latencyMs: 1_000 });

  await pressButton(user, "Arm, House");
  await typeCode();
  expect(screen.getByRole("button", { name: "Arm Away" })).toBeDisabled();

  await advanceTime(4_000);
  expect(screen.getByRole("button", { name: "Arm Away" })).toBeEnabled();
});

test("the sheet says so when the zones cannot be read", async () => {
  const installation = createHouse();
  const { user } = await openSecurity(installation);
  installation.configure({ refusedObjectTypes: ["zone"] });

  await pressButton(user, "Arm, House");

  expect(screen.getByText("Zones could not be checked")).toBeOnTheScreen();
});

test("a timeout is reported as an unknown outcome", async () => {
  const user = await openArmSheet(createHouse({ ignoresCommands: true }));

  await submitCode(user, "Arm Away", 5_000);

  expect(screen.getByText("House may not have armed")).toBeOnTheScreen();
});

test("a failure after the sheet has closed appears as a toast", async () => {
  const user = await openArmSheet(createHouse({ executesCommands: false }));
  await submitCode(user, "Arm Away");

  await pressButton(user, "Close", 3_000);

  expect(screen.getByRole("alert", { name: /^House did not arm\./ })).toBeOnTheScreen();
});

test("a success after the sheet has closed appears as a toast", async () => {
  const installation = createHouse();
  const user = await openArmSheet(installation);
  installation.configure({ latencyMs: 500 });
  await submitCode(user, "Arm Away");

  await pressButton(user, "Close", 3_000);

  expect(screen.getByRole("alert", { name: "House: Arming Away" })).toBeOnTheScreen();
});

test("the sheet still arms after someone else has armed the area", async () => {
  const installation = createHouse();
  const user = await openArmSheet(installation);
  await changeAtProperty(() => installation.updateObject("area", 1, { mode: "day" }));

  await submitCode(user, "Arm Away");

  expect(installation.commands.map((command) => command.value)).toEqual(["away"]);
});

test("the sheet cannot submit while offline", async () => {
  const installation = createHouse();
  await openArmSheet(installation);
  await typeCode();

  await changeAtProperty(() => installation.stop());

  expect(screen.getByRole("button", { name: "Arm Away" })).toBeDisabled();
});

describe("the code", () => {
  test("is masked, on the number pad and excluded from autofill", async () => {
    await openArmSheet(createHouse());

    expect(getCodeInput().props).toMatchObject({
      secureTextEntry: true,
      inputMode: "numeric",
      importantForAutofill: "no",
      textContentType: "none",
    });
  });

  test("is cleared when the sheet closes", async () => {
    const user = await openArmSheet(createHouse());
    await typeCode("12");

    await pressButton(user, "Close");
    await pressButton(user, "Arm, House");

    expect(getCodeInput()).toHaveDisplayValue("");
  });

  test("is cleared in the background", async () => {
    await openArmSheet(createHouse());
    await typeCode("12");

    await setAppState("background");
    await setAppState("active");
    await advanceTime(1_000);

    expect(getCodeInput()).toHaveDisplayValue("");
  });
});

test("the sheet withdraws Ready to arm once the zones are no longer current", async () => {
  const installation = createHouse();
  await openArmSheet(installation);

  installation.configure({ refusedObjectTypes: ["zone"] });
  await advanceTime(50_000);

  expect(screen.queryByText("Ready to arm")).not.toBeOnTheScreen();
  expect(screen.getByText("Zones could not be checked")).toBeOnTheScreen();
});
