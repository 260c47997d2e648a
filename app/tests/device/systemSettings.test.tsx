import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { showMessage } from "@/common/feedback/messages";

import { layOutViews, pressButton } from "../support/interactions";
import {
  openAuditForm,
  openPrompt,
  openQuestionStep,
  queryViewsWithProp,
} from "./deviceScreens";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual<object>("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

describe("reduced motion", () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));
  afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  test("turns off screen transitions", async () => {
    await openQuestionStep();

    expect(queryViewsWithProp("stackAnimation").at(-1)).toHaveProp(
      "stackAnimation",
      "none",
    );
  });

  test("opens a dialog without sliding", async () => {
    await openQuestionStep();

    await openPrompt();

    expect(screen.getByLabelText("Delete the record?")).toHaveStyle({
      transform: [{ translateY: 0 }],
    });
  });
});

describe("a screen reader", () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    "announceForAccessibilityWithOptions",
  );
  beforeEach(() => announce.mockClear());

  /** iOS is told explicitly, and Android reads a live region. */
  function listAnnouncements() {
    return Platform.OS === "ios"
      ? announce.mock.calls.map(([message]) => message)
      : screen.container
          .queryAll(
            ({ props }) =>
              (props["aria-live"] ?? props.accessibilityLiveRegion) ===
              "polite",
          )
          .flatMap((region) => region.queryAll(({ type }) => type === "Text"))
          .flatMap(({ children }) => children);
  }

  test("cannot reach the screen behind a dialog", async () => {
    await openQuestionStep();

    await openPrompt();

    expect(screen.queryByRole("radio", { name: "Positive" })).toBeNull();
  });

  test("cannot reach a dialog behind another", async () => {
    await openQuestionStep("phone");
    await pressButton("All questions");
    await screen.findByRole("radio", { name: "All" });

    await openPrompt();

    expect(screen.queryByRole("radio", { name: "All" })).toBeNull();
  });

  test("announces a field's error", async () => {
    await openAuditForm();

    await pressButton("Schedule audit");

    const [alert] = await screen.findAllByRole("alert");
    expect(listAnnouncements()).toContain(alert?.children[0]);
  });

  test("announces the whole date that is chosen in the calendar", async () => {
    await openAuditForm();
    await pressButton(/^Start date/);
    await layOutViews();

    // The calendar renders the previous, current and next month.
    const [, day] = await screen.findAllByRole("button", { name: "15" });
    if (day) await fireEvent.press(day);

    expect(listAnnouncements()).toContainEqual(
      expect.stringMatching(/[A-Z][a-z]{2} 15, \d{4}$/),
    );
  });

  test("announces a message", async () => {
    await openQuestionStep();

    await act(() => showMessage("Audio saved"));

    expect(listAnnouncements()).toContain("Audio saved");
  });
});

test("the theme preference reaches the system's keyboard and pickers", async () => {
  const { session, core } = await openQuestionStep();

  await act(() => session.preferences.update({ theme: "dark" }));

  expect(core.systemThemes).toEqual(["system", "dark"]);
});
