import { act, screen } from "@testing-library/react-native";

import { askConfirmation } from "@/common/feedback/prompts";

import { renderApp } from "../support/renderApp";
import { createTestSession } from "../support/testSession";
import { seedAudit } from "../support/testStore";

type Size = "tablet" | "phone" | "phoneLandscape";

export async function openQuestionStep(size: Size = "tablet") {
  const device = await createTestSession();
  const { auditId, getQuestionId } = await seedAudit(device.workspace.store);
  const params = { auditId, questionId: getQuestionId(0) };
  await renderApp(device, { route: { name: "QuestionStep", params }, size });
  await screen.findByRole("radio", { name: "Positive" });
  return { ...device, ...params };
}

export async function openAuditForm(size: Size = "tablet") {
  const device = await createTestSession();
  await seedAudit(device.workspace.store);
  await renderApp(device, { route: { name: "AuditForm" }, size });
  await screen.findByLabelText("Title");
  return device;
}

export async function openPrompt() {
  await act(() => {
    void askConfirmation({
      title: "Delete the record?",
      message: "This cannot be undone.",
      confirmLabel: "Confirm",
    });
  });
  await screen.findByRole("heading", { name: "Delete the record?" });
}

/** Finds host views that have no role or text, such as a native screen. */
export function queryViewsWithProp(propName: string) {
  return screen.container.queryAll(({ props }) => propName in props);
}
