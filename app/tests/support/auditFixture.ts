import type { LocalStoreOptions } from "@/database/LocalStore";
import { getAnswer, saveAnswer } from "@/database/repositories/answers";
import { listQueue } from "@/database/repositories/queue";
import type { AnswerContent } from "@/domain/answers";
import type { Answer } from "@/domain/records";

import { buildAnswer, COLLEAGUE_ID } from "./recordBuilders";
import { openTestStore, seedAudit } from "./testStore";

/** A store with one audit, and shorthands that name a question by its index. */
export async function openAuditFixture(
  auditOptions?: Parameters<typeof seedAudit>[1],
  storeOptions?: Partial<LocalStoreOptions>,
) {
  const store = await openTestStore(storeOptions);
  const seeded = await seedAudit(store, auditOptions);
  const getKey = (index: number) => ({
    auditId: seeded.auditId,
    questionId: seeded.getQuestionId(index),
  });
  return {
    ...seeded,
    store,
    getKey,
    saveAnswerAt: (index: number, patch: Partial<AnswerContent>) =>
      saveAnswer(store, { ...getKey(index), patch }),
    getAnswerAt: (index: number) => getAnswer(store, getKey(index)),
    buildColleagueAnswer: (index: number, fields: Partial<Answer> = {}) =>
      buildAnswer({ ...getKey(index), updatedBy: COLLEAGUE_ID, ...fields }),
    listChanges: async () => (await listQueue(store)).map((it) => it.change),
  };
}

export type AuditFixture = Awaited<ReturnType<typeof openAuditFixture>>;
