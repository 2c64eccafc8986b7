jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock("react-native-drawer-layout", () => require("./drawerLayoutMock"));
jest.mock("react-native-sortables", () => require("./sortablesMock"));
