import { getAnswer, saveAnswer } from "@/database/repositories/answers";
import { resolveConflict } from "@/database/repositories/conflicts";
import {
  listHistory,
  previewSnapshot,
  restoreSnapshot,
} from "@/database/repositories/history";
import type { AnswerContent } from "@/domain/answers";
import type { Answer } from "@/domain/records";

import { createAnswerEntry } from "../values";
import type { Operation, OperationContext } from "./Operation";

export function patchAnswer(
  context: OperationContext,
  key: Pick<Answer, "auditId" | "questionId">,
  patch: Partial<AnswerContent>,
): Promise<void> {
  return context.recordEdit(async () => {
    const displayed = await getAnswer(context.store, key);
    await saveAnswer(context.store, { ...key, patch });
    return [createAnswerEntry({ ...displayed, ...patch })];
  });
}

export const editAnswer: Operation = async (context) => {
  const { random } = context;
  const audit = await context.pickOpenAudit();
  const question = random.pickItem(audit.checklist.questions);
  const note = context.createText();
  const patch = random.pickItem<Partial<AnswerContent>>([
    { note },
    { note, result: "positive", score: random.nextInteger(0, 5) },
    { note, result: "negative", flagged: random.nextBoolean() },
    { note, result: "na", score: null },
    { result: random.pickItem(["none", "positive", "negative"] as const) },
  ]);
  await patchAnswer(
    context,
    { auditId: audit.id, questionId: question.id },
    patch,
  );
};

export const restoreHistory: Operation = async (context) => {
  const { random, store } = context;
  const { id: auditId } = await context.pickOpenAudit();
  const { id: snapshotId } = random.pickItem(await listHistory(store, auditId));
  const confirmed = (
    await previewSnapshot(store, { auditId, snapshotId })
  ).filter(
    (item) =>
      item.isDifferent && (!item.isColleagueAnswer || random.nextBoolean()),
  );
  const colleagueQuestionIds = confirmed.map(({ question }) => question.id);
  await context.recordEdit(async () => {
    await restoreSnapshot(store, { auditId, snapshotId, colleagueQuestionIds });
    return confirmed.map(({ current, restored }) =>
      createAnswerEntry({ ...current, ...restored }),
    );
  });
};

export const reviewConflict: Operation = async (context) => {
  const { random, store, device } = context;
  const { id: snapshotId, answersJson } = random.pickItem(
    device.records.snapshots.filter(({ reviewedAt }) => reviewedAt === null),
  );
  const keep = random.pickItem(["current", "displaced"] as const);
  await context.recordEdit(async () => {
    await resolveConflict(store, { snapshotId, keep });
    const displaced = JSON.parse(answersJson) as Answer[];
    return keep === "displaced" ? displaced.map(createAnswerEntry) : [];
  });
};
