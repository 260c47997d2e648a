import { act, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { getAuditContent } from "@/database/repositories/auditClosing";
import { listSignatures } from "@/database/repositories/signatures";
import type { Audit } from "@/domain/records";

import { doubleTapButton } from "../../support/doubleTap";
import { fillField, pressButton } from "../../support/interactions";
import { TIMESTAMP } from "../../support/recordBuilders";
import { renderApp, setWindowSize } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit } from "../../support/testStore";

const EMPTY_PAD_MESSAGE = "Draw your signature before saving.";

async function renderSignature(fields: Partial<Audit> = {}) {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId } = await seedAudit(store, fields);
  await renderApp(device, {
    route: { name: "Signature", params: { auditId } },
  });
  await screen.findByRole("heading", { name: "Signature" });
  return { store, auditId };
}

async function fillSigner() {
  await fillField("Name", "Line Operator");
  await fillField("Role", "Production");
}

async function drawStroke() {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("drawing"), [
      { x: 100, y: 100 },
      { x: 200, y: 150 },
    ]);
    await Promise.resolve();
  });
}

async function saveSignature() {
  await pressButton("Save");
  await screen.findByRole("heading", { name: "Audit Plan" });
}

test("a signature stores the hash of the content on screen", async () => {
  const { store, auditId } = await renderSignature({ conclusion: "Effective" });
  await fillSigner();
  await drawStroke();

  await saveSignature();

  const content = await getAuditContent(store, auditId);
  expect(content?.signatures).toMatchObject([
    { operatorName: "Line Operator", contentHash: content?.contentHash },
  ]);
});

test("the signer sees the conclusion and the unfinished work", async () => {
  await renderSignature({ conclusion: "Effective" });

  expect(screen.getByText("Effective")).toBeOnTheScreen();
  expect(screen.getByText("3 questions are still to do.")).toBeOnTheScreen();
});

test("a cleared pad cannot be saved", async () => {
  const { store, auditId } = await renderSignature();
  await fillSigner();
  await drawStroke();

  await pressButton("Clear");
  await pressButton("Save");

  expect(await screen.findByText(EMPTY_PAD_MESSAGE)).toBeOnTheScreen();
  expect(await listSignatures(store, auditId)).toEqual([]);
});

test("a name and a role are required", async () => {
  await renderSignature();
  await drawStroke();

  await pressButton("Save");

  expect(await screen.findAllByText("Fill in this field.")).toHaveLength(2);
});

test("a change of layout keeps the strokes and the text", async () => {
  const { store, auditId } = await renderSignature();
  await fillSigner();
  await drawStroke();

  await act(() => setWindowSize("phone"));
  await saveSignature();

  expect(await listSignatures(store, auditId)).toHaveLength(1);
});

test("leaving with strokes asks first", async () => {
  await renderSignature();
  await drawStroke();

  await pressButton("Back");

  expect(await screen.findByText("Discard this signature?")).toBeOnTheScreen();
});

test("a closed audit has no pad", async () => {
  await renderSignature({ closedAt: TIMESTAMP });

  expect(screen.getByText("This audit cannot be signed")).toBeOnTheScreen();
});

test("a double tap saves one signature", async () => {
  const { store, auditId } = await renderSignature();
  await fillSigner();
  await drawStroke();

  await doubleTapButton("Save");

  await screen.findByRole("heading", { name: "Audit Plan" });
  expect(await listSignatures(store, auditId)).toHaveLength(1);
});
