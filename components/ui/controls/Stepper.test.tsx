import { fireEvent, render, screen } from "@testing-library/react-native";
import { adjustControl } from "@/tests/support/gestures";
import { Stepper } from "./Stepper";

function renderStepper(value, step = 1) {
  const onChange = jest.fn();
  render(
    <Stepper
      label="Heat to"
      value={value}
      valueText={`${value}°`}
      minimum={40}
      maximum={72}
      step={step}
      onChange={onChange}
    />,
  );
  return onChange;
}

test.each([
  ["Increase Heat to", 70.5],
  ["Decrease Heat to", 69.5],
])("%s changes the value by one step", (name, expectedValue) => {
  const onChange = renderStepper(70, 0.5);
  fireEvent.press(screen.getByRole("button", { name }));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test("disables the increase button at the maximum", () => {
  renderStepper(72);
  expect(screen.getByRole("button", { name: "Increase Heat to" })).toBeDisabled();
});

test("a step ends at the maximum", () => {
  const onChange = renderStepper(70, 5);
  adjustControl("Heat to", "increment");
  expect(onChange).toHaveBeenCalledWith(72);
});

test("a screen reader cannot go below the minimum", () => {
  const onChange = renderStepper(40);
  adjustControl("Heat to", "decrement");
  expect(onChange).not.toHaveBeenCalled();
});
