import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { fillField, pressButton } from "../support/interactions";
import { setWindowSize } from "../support/renderApp";
import { openAuditForm, openPrompt, openQuestionStep } from "./deviceScreens";

describe("rotation", () => {
  test.each([
    ["a form", openAuditForm, "Title"],
    ["the question step", openQuestionStep, "Note"],
  ])(
    "keeps the field of %s mounted with its text",
    async (_name, openScreen, label) => {
      await openScreen("phone");
      await fillField(label, "Line 2");
      const expectedField = screen.getByLabelText(label);

      await act(() => setWindowSize("phoneLandscape"));

      expect(screen.getByLabelText(label) === expectedField).toBe(true);
      expect(expectedField).toHaveDisplayValue("Line 2");
    },
  );

  test("keeps an audio recording running", async () => {
    const { media } = await openQuestionStep("phone");
    await pressButton("Record audio");
    await screen.findByRole("button", { name: "Stop and save" });

    await act(() => setWindowSize("phoneLandscape"));

    expect(
      screen.getByRole("button", { name: "Stop and save" }),
    ).toBeOnTheScreen();
    expect(media.microphone.isRecording).toBe(true);
  });
});

test.each([
  ["phone", 1, false],
  ["phone", 2, true],
  ["phoneLandscape", 1, true],
] as const)(
  "on %s at font scale %d, a dialog's buttons scroll with its content: %s",
  async (size, fontScale, expected) => {
    await openQuestionStep(size);
    await openPrompt();

    await act(() => setWindowSize(size, fontScale));

    const button = within(screen.getByTestId("pane-scroll-view")).queryByRole(
      "button",
      { name: "Confirm" },
    );
    expect(button !== null).toBe(expected);
  },
);

test("at font scale 2, the capture buttons use their short labels", async () => {
  await openQuestionStep();
  await fireEvent(screen.getByRole("button", { name: "Add photo" }), "layout", {
    nativeEvent: { layout: { width: 800, height: 48 } },
  });
  expect(screen.getByText("Add photo")).toBeOnTheScreen();

  await act(() => setWindowSize("tablet", 2));

  expect(screen.getByRole("button", { name: "Add photo" })).toHaveTextContent(
    /Photo$/,
  );
});
