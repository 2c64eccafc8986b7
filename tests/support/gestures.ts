import { fireEvent, screen, within } from "@testing-library/react-native";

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
