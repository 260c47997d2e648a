import { act, screen } from "@testing-library/react-native";

export async function doubleTapButton(name: string) {
  const { onClick } = (await screen.findByRole("button", { name })).props as {
    onClick: () => void;
  };
  // One `act`, so that both taps arrive before the next render.
  await act(async () => {
    onClick();
    onClick();
    await Promise.resolve();
  });
}
