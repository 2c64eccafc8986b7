import { screen } from "@testing-library/react-native";

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function getSwitch(name: string | RegExp) {
  return screen.getByRole("switch", { name });
}
