import { fireEvent, screen } from "@testing-library/react-native";

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

/** Jest has no layout engine. Gives a size to each view that waits for one. */
export async function layOutViews() {
  const layout = { x: 0, y: 0, width: 400, height: 440 };
  const views = screen.container.queryAll(({ props }) =>
    Boolean(props.onLayout),
  );
  for (const view of views) {
    await fireEvent(view, "layout", { nativeEvent: { layout } });
  }
}
