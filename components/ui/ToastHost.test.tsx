import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createToastStore } from "@/lib/stores/toastStore";
import { TOAST_DURATION_MS, ToastHost } from "./ToastHost";

let mockToastStore;
jest.mock("@/lib/stores/hooks", () => ({ useAppStores: () => ({ toast: mockToastStore }) }));

const showToast = (message) => act(() => mockToastStore.getState().showToast("error", message));
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  mockToastStore = createToastStore();
  render(<ToastHost />);
});

test("announces the message", () => {
  showToast("Porch did not respond");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Porch did not respond");
});

test("dismisses the toast after its duration", () => {
  showToast("Porch did not respond");
  advanceTimers(TOAST_DURATION_MS);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a replacing toast gets its full duration", () => {
  showToast("Porch did not respond");
  advanceTimers(TOAST_DURATION_MS - 1);
  showToast("Garage did not respond");
  advanceTimers(TOAST_DURATION_MS - 1);
  expect(screen.getByRole("alert", { name: "Garage did not respond" })).toBeOnTheScreen();
});

test("a press dismisses the toast", () => {
  showToast("Porch did not respond");
  fireEvent.press(screen.getByRole("alert"));
  expect(screen.queryByRole("alert")).toBeNull();
});
