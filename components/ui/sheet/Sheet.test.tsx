import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createContext, use, useState } from "react";
import { BackHandler, Platform, Text } from "react-native";
import { Sheet } from "./Sheet";
import { SheetHost } from "./SheetHost";

const PropertyNameContext = createContext("No property");

function PropertyName() {
  return <Text>{use(PropertyNameContext)}</Text>;
}

function SheetOwner() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} title="Arm House" onClose={() => setIsOpen(false)}>
      <PropertyName />
    </Sheet>
  );
}

function TestScreen({ hasOwner = true }) {
  return (
    <PropertyNameContext value="Maple Street">
      <SheetHost>
        <Text>Screen content</Text>
        {hasOwner && <SheetOwner />}
      </SheetHost>
    </PropertyNameContext>
  );
}

const querySheetTitle = () => screen.queryByText("Arm House", { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

test("the content receives the contexts around the host", () => {
  render(<TestScreen />);
  expect(screen.getByText("Maple Street")).toBeOnTheScreen();
});

test("hides the screen from screen readers while open", () => {
  render(<TestScreen />);
  expect(screen.queryByText("Screen content")).toBeNull();
});

test("the dialog stays a native view, which VoiceOver's escape gesture needs", () => {
  render(<TestScreen />);
  expect(screen.getByLabelText("Arm House").props).toMatchObject({
    collapsable: false,
    accessibilityViewIsModal: true,
  });
});

test("closes on a press of the backdrop", () => {
  render(<TestScreen />);
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(querySheetTitle()).toBeNull();
});

test("closes when its owner unmounts", () => {
  render(<TestScreen />);
  screen.rerender(<TestScreen hasOwner={false} />);
  expect(querySheetTitle()).toBeNull();
});

test("the Android back button closes the sheet instead of the screen", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  render(<TestScreen />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  let isHandled;
  act(() => {
    isHandled = handleBackPress();
  });

  expect(isHandled).toBe(true);
  expect(querySheetTitle()).toBeNull();
});
