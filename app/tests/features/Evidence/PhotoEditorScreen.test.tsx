import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { doubleTapButton } from "../../support/doubleTap";
import { fillField } from "../../support/interactions";
import {
  createEvidenceDevice,
  layOutStage,
  pressButton,
} from "./evidenceScreens";

async function waitForEditor() {
  await layOutStage("editor-stage");
  await screen.findByLabelText("Photo to annotate");
  await fireEvent(
    screen.getByTestId("export-photo", { includeHiddenElements: true }),
    "display",
  );
}

async function openEditor() {
  const device = await createEvidenceDevice();
  const originalId = await device.savePhoto();
  await device.openScreen("PhotoEditor", originalId);
  await waitForEditor();
  return { ...device, originalId };
}

async function dragOnPhoto() {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("drawing"), [
      { x: 100, y: 100 },
      { x: 200, y: 150 },
      { x: 300, y: 200 },
    ]);
    await Promise.resolve();
  });
}

async function typeLabel(text: string) {
  await userEvent.press(screen.getByRole("radio", { name: "Label" }));
  await dragOnPhoto();
  await fillField("Label text", text);
}

test("saving stores a copy at the photo's resolution", async () => {
  const device = await openEditor();
  await dragOnPhoto();

  await pressButton("Save");

  await screen.findByRole("heading", { name: "Audit Plan" });
  expect(await device.listStoredEvidence()).toMatchObject([
    { id: device.originalId, annotatedOf: null },
    { annotatedOf: device.originalId, file: { width: 2048, height: 1536 } },
  ]);
});

test("after Save, the viewer shows the annotated copy", async () => {
  const device = await createEvidenceDevice();
  await device.openScreen("EvidenceViewer", await device.savePhoto());
  await pressButton("Annotate");
  await waitForEditor();
  await dragOnPhoto();

  await pressButton("Save");

  expect(
    await screen.findByRole("heading", { name: "Annotated photo" }),
  ).toBeOnTheScreen();
});

test("Undo removes the mark, which leaves nothing to save", async () => {
  await openEditor();
  await dragOnPhoto();

  await pressButton("Undo");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("the label tool asks for its text and adds a mark", async () => {
  await openEditor();
  await typeLabel("Leak");
  await pressButton("Add label");

  expect(await screen.findByRole("button", { name: "Save" })).toBeEnabled();
});

test("leaving with marks asks first", async () => {
  await openEditor();
  await dragOnPhoto();

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(await screen.findByRole("button", { name: "Save" })).toBeEnabled();
});

test("a full disk keeps the editor open with its marks", async () => {
  const device = await openEditor();
  await dragOnPhoto();
  device.media.files.availableBytes = 0;

  await pressButton("Save");

  await screen.findByText(/not enough free space/);
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("a double tap saves one copy", async () => {
  const device = await openEditor();
  await dragOnPhoto();

  await doubleTapButton("Save");

  await screen.findByRole("heading", { name: "Audit Plan" });
  expect(await device.listStoredEvidence()).toHaveLength(2);
});

test("closing the label dialog with typed text asks first", async () => {
  await openEditor();
  await typeLabel("Leak");

  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
