import { screen, type UserEventInstance } from "@testing-library/react-native";
import { escapeRegExp } from "es-toolkit/string";
import type { PropertyTabParamList } from "@/components/navigation/routes";
import { getButton } from "./queries";
import { advanceTime, TEST_PROFILE } from "./renderApp";

/** The property's row in the controller list, or in the drawer while that is open. */
export function getPropertyRow(name = TEST_PROFILE.name) {
  return screen.getAllByRole("button", { name: new RegExp(`^${escapeRegExp(name)},`) }).at(-1)!;
}

/** Taps the property's row, then advances the fake timers by `loadTimeMs`. */
export async function openProperty(user: UserEventInstance, name = TEST_PROFILE.name, loadTimeMs = 1_000) {
  await user.press(getPropertyRow(name));
  await advanceTime(loadTimeMs);
}

/** Taps the tab, then advances the fake timers by `loadTimeMs`. */
export async function openTab(user: UserEventInstance, name: keyof PropertyTabParamList, loadTimeMs = 1_000) {
  await user.press(screen.getByRole("tab", { name }));
  await advanceTime(loadTimeMs);
}

export async function openDrawerItem(user: UserEventInstance, name: string) {
  await user.press(getButton("Open menu"));
  await user.press(getButton(name));
}

export function openSettings(user: UserEventInstance) {
  return openDrawerItem(user, "Settings");
}
