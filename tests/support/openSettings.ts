import { screen, type UserEventInstance } from "@testing-library/react-native";

export async function openSettings(user: UserEventInstance) {
  await user.press(screen.getByRole("button", { name: "Open menu" }));
  await user.press(screen.getByRole("button", { name: "Settings" }));
}
