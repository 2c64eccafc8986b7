// Props that only native views act on, so no browser test can check their effect.
import { screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { Drawer } from "react-native-drawer-layout";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { ScreenStackItem } from "react-native-screens";
import { openCameras } from "@/tests/support/cameraApp";
import { createCamera } from "@/tests/support/cameraFeeds";
import { renderApp, TEST_PROFILE } from "@/tests/support/renderApp";
import { renderTab } from "@/tests/support/renderTab";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("the drawer starts below the status bar", async () => {
  jest.replaceProperty(initialWindowMetrics.insets, "top", 59);
  await renderApp();

  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Drawer).props.drawerStyle).top).toBe(59);
});

test("the controller list keeps rows attached while they move", async () => {
  await renderApp({ profiles: [TEST_PROFILE] });

  expect(screen.getByTestId("controller-list")).toHaveProp("removeClippedSubviews", false);
});

test("only iOS receives the tabbar role, which crashes Android", async () => {
  await renderTab("Home");

  expect(screen.UNSAFE_queryAllByProps({ accessibilityRole: "tabbar" }).length > 0).toBe(
    Platform.OS === "ios",
  );
});

test("panning the full-screen view does not go back", async () => {
  const { pressButton } = await openCameras(createCamera());
  await pressButton(/^Porch,/);

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
});
