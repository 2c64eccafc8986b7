import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Button } from "@/components/ui/controls/Button";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { SheetHost } from "@/components/ui/sheet/SheetHost";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <ScreenFrame navigationButton="menu" title="List" />;
}

function EditedFormScreen() {
  const { discardSheet, leaveForm } = useDiscardConfirmation(true);
  return (
    <ScreenFrame navigationButton="back" title="Form">
      <Button label="Save" onPress={leaveForm} />
      {discardSheet}
    </ScreenFrame>
  );
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [["Back"], "Discard changes?"],
  [["Back", "Keep editing"], "Form"],
  [["Back", "Discard"], "List"],
  [["Save"], "List"],
])("pressing %j on an edited form shows %s", async (buttonNames, expectedHeading) => {
  render(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: "List" }, { name: "Form" }] }}>
      <Stack.Navigator screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={EditedFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  for (const name of buttonNames) await userEvent.press(screen.getByRole("button", { name }));

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
