import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { renderApp } from "../support/renderApp";
import { createTestSession } from "../support/testSession";
import { openAuditForm, openPrompt } from "./deviceScreens";

const INSETS = { top: 24, bottom: 21, left: 59, right: 47 };
const SIDE_PADDING = { paddingLeft: 59, paddingRight: 47 };

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
});

test("a page is clear of the status bar and both sides", async () => {
  await openAuditForm("phoneLandscape");

  const scrollView = screen.getByTestId("form-scroll-view");
  expect(scrollView.parent?.parent).toHaveStyle({ paddingTop: 24 });
  expect(
    StyleSheet.flatten(scrollView.props.contentContainerStyle),
  ).toMatchObject(SIDE_PADDING);
});

test("a footer is clear of the home bar and both sides", async () => {
  await openAuditForm("phoneLandscape");

  const footer = screen.getByTestId("form-footer");
  expect(footer.children[0]).toHaveStyle(SIDE_PADDING);
  expect(footer.parent?.parent?.children.at(-1)).toHaveStyle({ height: 21 });
});

test("the tab bar is clear of the home bar and both sides", async () => {
  await renderApp(await createTestSession(), { size: "phoneLandscape" });

  const tab = await screen.findByRole("tab", { name: "Settings" });
  expect(tab.parent).toHaveStyle({ ...SIDE_PADDING, paddingBottom: 21 });
});

test("a dialog is inside all four insets", async () => {
  await openAuditForm("phoneLandscape");

  await openPrompt();

  expect(screen.getByTestId("modal-wrapper")).toHaveStyle({
    marginTop: 24,
    marginBottom: 21,
    marginLeft: 59,
    marginRight: 47,
  });
});
