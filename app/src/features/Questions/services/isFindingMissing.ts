import type { LocalStore } from "@/database/LocalStore";
import { getAnswer, type AnswerKey } from "@/database/repositories/answers";
import { listFindings } from "@/database/repositories/findings";

/**
 * True when the user's own negative result has no finding. A colleague's does
 * not block the user: that finding may not have synced yet.
 */
export async function isFindingMissing(
  store: LocalStore,
  key: AnswerKey,
): Promise<boolean> {
  const { result, updatedBy } = await getAnswer(store, key);
  if (result !== "negative" || updatedBy !== store.userId) return false;
  const findings = await listFindings(store, key.auditId);
  return !findings.some(({ questionId }) => questionId === key.questionId);
}
