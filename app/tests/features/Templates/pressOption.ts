import { fireEvent, screen } from "@testing-library/react-native";

export async function pressOption(
  role: "radio" | "menuitem",
  name: string | RegExp,
) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
