import { fireEvent, screen, within, type UserEventInstance } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

/** Presses the control, then advances the fake timers by `durationMs`. */
export async function pressControl(user: UserEventInstance, role, name: string | RegExp, durationMs = 100) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(durationMs);
}

export function pressButton(user: UserEventInstance, name: string | RegExp, durationMs = 200) {
  return pressControl(user, "button", name, durationMs);
}

export function getNativeSlider(name: string | RegExp) {
  const slider = screen.getByRole("adjustable", { name });
  return within(slider).getByTestId("native-slider", { includeHiddenElements: true });
}

/** Drags the PercentSlider labelled `name` to `value` and releases it. */
export function dragSlider(name: string | RegExp, value: number) {
  fireEvent(getNativeSlider(name), "slidingStart", getNativeSlider(name).props.value ?? 0);
  fireEvent(getNativeSlider(name), "valueChange", value);
  fireEvent(getNativeSlider(name), "slidingComplete", value);
}

/** Performs a screen reader's vertical swipe on the slider or stepper labelled `name`. */
export function adjustControl(name: string | RegExp, actionName: "increment" | "decrement") {
  fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", { nativeEvent: { actionName } });
}
