import { v7 as createId } from "uuid";

import type { ActionFields, Severity } from "@/domain/records";

import type { ApiClient } from "./apiClient";
import type { SeededAudit } from "./audits";
import { createUpsert } from "./createUpsert";
import { getCalendarDate, getTimestamp } from "./dates";
import { getQuestion } from "./templates";

export interface FindingDraft {
  /** Null for a general finding. */
  questionNumber: number | null;
  description: string;
  severity: Severity;
  updatedAt?: string;
}

export type ActionDraft = ActionFields & {
  findingId: string;
  updatedAt?: string;
};

/** Returns the id of the new finding. */
export async function createFinding(
  client: ApiClient,
  audit: SeededAudit,
  { questionNumber, ...values }: FindingDraft,
): Promise<string> {
  const id = createId();
  await client.push([
    createUpsert("finding", id, {
      id,
      auditId: audit.id,
      questionId:
        questionNumber === null
          ? null
          : getQuestion(audit.template, questionNumber).id,
      revisionId: createId(),
      updatedAt: getTimestamp(),
      ...values,
    }),
  ]);
  return id;
}

/** Returns the id of the new corrective action, which `client` owns by default. */
export async function createAction(
  client: ApiClient,
  audit: SeededAudit,
  { findingId, updatedAt = getTimestamp(), ...fields }: ActionDraft,
): Promise<string> {
  const id = createId();
  await client.push([
    createUpsert("action", id, {
      id,
      auditId: audit.id,
      findingId,
      fields: {
        ownerId: client.userId,
        dueDate: getCalendarDate(14),
        ...fields,
      },
      updatedAt,
    }),
  ]);
  return id;
}
