import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  TextInput,
} from "react-native";
import { Button } from "@/components/ui/controls/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { SheetHost } from "@/components/ui/sheet/SheetHost";
import { AppStoresProvider } from "@/lib/stores/AppStoresProvider";
import { useShowToast } from "@/lib/stores/hooks";
import { advanceTime } from "@/tests/support/renderApp";
import { setAppState } from "@/tests/support/setAppState";
import { createSeededServices } from "@/tests/support/startStores";
import { AppLockGate } from "./AppLockGate";

const HIDDEN = { includeHiddenElements: true };
const onDisarm = jest.fn();

function Content() {
  const [name, setName] = useState("");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showToast = useShowToast();
  return (
    <SheetHost>
      <TextInput aria-label="Name" value={name} onChangeText={setName} />
      <Button label="Disarm" onPress={onDisarm} />
      <Button label="Open sheet" onPress={() => setIsSheetOpen(true)} />
      <Button
        label="Fail later"
        onPress={() => setTimeout(() => showToast("error", "Front Door failed"), 40_000)}
      />
      <Sheet isOpen={isSheetOpen} title="Unlock Front Door?" onClose={() => setIsSheetOpen(false)} />
    </SheetHost>
  );
}

let services;
let user;

beforeEach(async () => {
  jest.useFakeTimers();
  user = userEvent.setup();
  services = await createSeededServices({ settings: { appLock: true } });
  render(
    <AppStoresProvider services={services}>
      <AppLockGate>
        <Content />
      </AppLockGate>
    </AppStoresProvider>,
  );
  await act(async () => {});
});

async function lockApp() {
  services.authenticator.result = "cancelled";
  await setAppState("background");
  await advanceTime(30_000);
  await setAppState("active");
}

test("hides the content in the background, before the timeout", async () => {
  await setAppState("background");

  expect(screen.getByText("Disarm")).not.toBeVisible();
});

test("hides an open sheet from sight and screen readers", async () => {
  await user.press(screen.getByRole("button", { name: "Open sheet" }));

  await lockApp();

  expect(screen.queryByText("Unlock Front Door?")).toBeNull();
  expect(screen.getByText("Unlock Front Door?", HIDDEN)).not.toBeVisible();
});

test("blocks touches", async () => {
  await lockApp();

  await user.press(screen.getByText("Disarm", HIDDEN));

  expect(onDisarm).not.toHaveBeenCalled();
});

test("neither shows nor announces a toast", async () => {
  await user.press(screen.getByRole("button", { name: "Fail later" }));
  await lockApp();

  await advanceTime(10_000);

  expect(screen.queryByText("Front Door failed", HIDDEN)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await lockApp();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("keeps typed input", async () => {
  await user.type(screen.getByLabelText("Name"), "Lake Cabin");
  await lockApp();

  services.authenticator.result = "authenticated";
  await user.press(screen.getByRole("button", { name: "Unlock" }));

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lake Cabin");
});

if (Platform.OS === "android") {
  test("the back button leaves the app and does not reach the content", async () => {
    await user.press(screen.getByRole("button", { name: "Open sheet" }));
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
    await lockApp();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await advanceTime(1_000);

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Unlock Front Door?", HIDDEN)).toBeOnTheScreen();
  });
}
