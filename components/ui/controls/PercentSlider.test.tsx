import { fireEvent, render } from "@testing-library/react-native";
import { adjustControl, dragSlider, getNativeSlider } from "@/tests/support/gestures";
import { PercentSlider } from "./PercentSlider";

function renderSlider(props = {}) {
  const onCommit = jest.fn();
  const createSlider = (value) => (
    <PercentSlider label="Kitchen" value={value} onCommit={onCommit} {...props} />
  );
  const { rerender } = render(createSlider(80));
  return { onCommit, setValue: (value) => rerender(createSlider(value)) };
}

function dragWithoutRelease(value) {
  fireEvent(getNativeSlider("Kitchen"), "slidingStart", 80);
  fireEvent(getNativeSlider("Kitchen"), "valueChange", value);
}

test("commits nothing during a drag", () => {
  const { onCommit } = renderSlider();
  dragWithoutRelease(40);
  expect(onCommit).not.toHaveBeenCalled();
});

test("commits once on release", () => {
  const { onCommit } = renderSlider();
  dragSlider("Kitchen", 40);
  expect(onCommit.mock.calls).toEqual([[40]]);
});

test("commits nothing when released at the current value", () => {
  const { onCommit } = renderSlider();
  dragSlider("Kitchen", 80);
  expect(onCommit).not.toHaveBeenCalled();
});

test("keeps the thumb under the finger when the value changes during a drag", () => {
  const { setValue } = renderSlider();
  dragWithoutRelease(40);
  setValue(10);
  expect(getNativeSlider("Kitchen").props.value).toBe(40);
});

test("returns the thumb when the owner reverts the value", () => {
  const { setValue } = renderSlider();
  dragSlider("Kitchen", 40);
  setValue(40);
  setValue(80);
  expect(getNativeSlider("Kitchen").props.value).toBe(80);
});

test("returns the thumb when the owner ignores the commit", () => {
  renderSlider();
  dragSlider("Kitchen", 40);
  expect(getNativeSlider("Kitchen").props.value).toBe(80);
});

test("a screen reader adjusts the value by 10", () => {
  const { onCommit } = renderSlider();
  adjustControl("Kitchen", "decrement");
  expect(onCommit).toHaveBeenCalledWith(70);
});

test("a screen reader cannot adjust a disabled slider", () => {
  const { onCommit } = renderSlider({ isDisabled: true });
  adjustControl("Kitchen", "increment");
  expect(onCommit).not.toHaveBeenCalled();
});
