import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { PaneScrollView } from "@/common/components/PaneScrollView";
import { TextField } from "@/common/components/TextField";
import { showMessage } from "@/common/feedback/messages";

import {
  openAuditForm,
  openPrompt,
  openQuestionStep,
  queryViewsWithProp,
} from "./deviceScreens";

function setHeight(testId: string, height: number) {
  return fireEvent(screen.getByTestId(testId), "layout", {
    nativeEvent: { layout: { width: 390, height } },
  });
}

describe.each([
  ["a form", openAuditForm, "Schedule audit"],
  ["the question step", openQuestionStep, "Next"],
])("%s", (_name, openScreen, buttonName) => {
  test(`moves ${buttonName} up with the keyboard`, async () => {
    await openScreen("phone");

    expect(
      within(screen.getByTestId("form-footer")).getByRole("button", {
        name: buttonName,
      }),
    ).toBeOnTheScreen();
  });

  test("keeps the caret above a footer that has wrapped", async () => {
    await openScreen("phone");

    await setHeight("form-footer", 190);

    expect(screen.getByTestId("form-scroll-view")).toHaveProp(
      "bottomOffset",
      230,
    );
  });

  test("makes room for the keyboard only once", async () => {
    await openScreen();

    for (const avoidingView of queryViewsWithProp("automaticOffset")) {
      expect(within(avoidingView).queryByTestId("form-scroll-view")).toBeNull();
    }
    expect(screen.getByTestId("form-scroll-view")).toBeOnTheScreen();
  });
});

describe("a pane with a focused field from 400 to 450", () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo");

  beforeEach(async () => {
    scrollTo.mockClear();
    const { measureLayout } = View.prototype as { measureLayout: jest.Mock };
    measureLayout.mockImplementation(
      (_ancestor, onSuccess: (...layout: number[]) => void) =>
        onSuccess(0, 400, 300, 50),
    );
    await render(
      <PaneScrollView>
        <TextField label="Caption" />
      </PaneScrollView>,
    );
    await fireEvent(screen.getByLabelText("Caption"), "focus");
  });

  test("scrolls when the keyboard shrinks it past the field", async () => {
    await setHeight("pane-scroll-view", 300);

    expect(scrollTo).toHaveBeenCalledWith({ y: 166, animated: false });
  });

  test("stays in position while the field is visible", async () => {
    await setHeight("pane-scroll-view", 500);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test("a dialog takes the keyboard from the field behind it", async () => {
  await openQuestionStep();
  const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();

  await openPrompt();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a message shows above the keyboard", async () => {
  await openQuestionStep();
  jest.mocked(useKeyboardState).mockReturnValue(300);

  await act(() => showMessage("The note was not saved."));

  const [wrapper] = screen.container.queryAll(
    ({ props }) => StyleSheet.flatten(props.style as ViewStyle)?.bottom === 376,
  );
  expect(wrapper).toHaveTextContent("The note was not saved.");
});
