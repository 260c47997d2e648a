import {
  type AuditContent,
  closeAudit,
  getAuditContent,
  reopenAudit,
} from "@/database/repositories/auditClosing";
import {
  applyLateChanges,
  listLateChanges,
} from "@/database/repositories/lateChanges";
import {
  addSignature,
  deleteSignature,
} from "@/database/repositories/signatures";

import { buildSignature } from "../../app/tests/support/recordBuilders";
import { createDeleteEntry, createEntry, listReviewedContent } from "../values";
import { patchAnswer } from "./answers";
import { writeFinding } from "./findings";
import type { Operation, OperationContext } from "./Operation";

async function readContent(
  { store }: OperationContext,
  auditId: string,
): Promise<AuditContent> {
  const content = await getAuditContent(store, auditId);
  if (!content) throw new Error(`Live audit ${auditId} has no content.`);
  return content;
}

/** Answers what is left, adds the missing findings, signs and closes. */
export const finishAudit: Operation = async (context) => {
  const { store, device, simulation } = context;
  const { id: auditId } = await context.pickOpenAudit();
  const { closeCheck } = await readContent(context, auditId);
  for (const { id: questionId } of closeCheck.questionsToDo) {
    await patchAnswer(context, { auditId, questionId }, { result: "positive" });
  }
  for (const { id: questionId } of closeCheck.negativesWithoutFinding) {
    await writeFinding(context, { id: store.createId(), auditId, questionId });
  }

  const { contentHash } = await readContent(context, auditId);
  await context.recordEdit(async () => {
    const operatorName = context.createText();
    const signature = buildSignature({ auditId, contentHash, operatorName });
    const id = await addSignature(store, signature);
    return [createEntry("signature", id, "text", operatorName)];
  });
  await context.recordEdit(async () => {
    await closeAudit(store, { auditId, contentHash });
    const content = listReviewedContent(device.records, auditId);
    simulation.journal.reviewedContents.set(
      `${auditId}:${contentHash}`,
      content,
    );
  });
};

export const removeSignature: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = context.pickLiveRecord(context.device.records.signatures);
    await deleteSignature(context.store, id);
    return [createDeleteEntry("signature", id)];
  });

export const reopenClosedAudit: Operation = (context) =>
  context.recordEdit(async () => {
    const { id: auditId } = context.random.pickItem(
      context.device.records.audits.filter(({ closedAt }) => closedAt),
    );
    await reopenAudit(context.store, { auditId, reason: "Late work" });
  });

export const applyLateWork: Operation = (context) =>
  context.recordEdit(async () => {
    const { random, store, device } = context;
    const { auditId } = random.pickItem(
      device.records.lateChanges.filter(({ appliedAt }) => !appliedAt),
    );
    const ids = (await listLateChanges(store, auditId)).map(({ id }) => id);
    await applyLateChanges(
      store,
      ids.filter(() => random.nextBoolean(80)),
    );
  });
