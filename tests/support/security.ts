import { act, fireEvent, screen, type UserEventInstance } from "@testing-library/react-native";
import { Installation, SMALL_FIXTURE, USER_CODES, type InstallationOptions } from "@/dev/simulator";
import { pressButton } from "./gestures";
import { openProperty, openTab } from "./navigation";
import { advanceTime, renderApp } from "./renderApp";

export function createHouse(options: Partial<InstallationOptions> = {}) {
  return new Installation(SMALL_FIXTURE, options);
}

export function createArmedHouse(options: Partial<InstallationOptions> = {}) {
  const installation = createHouse(options);
  installation.updateObject("area", 1, { mode: "away" });
  return installation;
}

/** Starts the app and opens the Security tab of `installation`. */
export async function openSecurity(installation: Installation) {
  const app = await renderApp({ installation });
  await openProperty(app.user);
  await openTab(app.user, "Security");
  return app;
}

export function getCodeInput() {
  return screen.getByLabelText("User code");
}

/** `userEvent.type` reads the input after the last digit, which can have closed the sheet. */
export async function typeCode(userCode: string = USER_CODES.owner) {
  for (const digit of userCode) fireEvent.changeText(getCodeInput(), getCodeInput().props.value + digit);
  await advanceTime(200);
}

/** Types the owner's code and presses the open sheet's button. */
export async function submitCode(user: UserEventInstance, buttonName: string, durationMs?: number) {
  await typeCode();
  await pressButton(user, buttonName, durationMs);
}

/** Applies `change` to the installation and waits for its notification. */
export async function changeAtProperty(change: () => void) {
  await act(async () => change());
  await advanceTime(500);
}
