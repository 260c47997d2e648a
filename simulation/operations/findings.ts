import { deleteFinding, saveFinding } from "@/database/repositories/findings";
import type { Finding } from "@/domain/records";

import { createDeleteEntry, createEntry } from "../values";
import type { Operation, OperationContext } from "./Operation";

export function writeFinding(
  context: OperationContext,
  { id, auditId, questionId }: Pick<Finding, "id" | "auditId" | "questionId">,
): Promise<void> {
  const description = context.createText();
  return context.recordEdit(async () => {
    await saveFinding(context.store, {
      id,
      auditId,
      questionId,
      description,
      revisionId: context.pickRevisionId(id),
      severity: context.random.pickItem(["minor", "major"] as const),
    });
    return [createEntry("finding", id, "text", description)];
  });
}

export const addFinding: Operation = async (context) => {
  const audit = await context.pickOpenAudit();
  const questionIds = audit.checklist.questions.map(({ id }) => id);
  await writeFinding(context, {
    id: context.store.createId(),
    auditId: audit.id,
    questionId: context.random.pickItem([...questionIds, null]),
  });
};

export const reviseFinding: Operation = (context) =>
  writeFinding(
    context,
    context.pickLiveRecord(context.device.records.findings),
  );

export const removeFinding: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = context.pickLiveRecord(context.device.records.findings);
    await deleteFinding(context.store, id);
    return [createDeleteEntry("finding", id)];
  });
