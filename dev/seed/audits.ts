import { v7 as createId } from "uuid";

import type { Answer, AuditFields } from "@/domain/records";

import type { ApiClient } from "./apiClient";
import { createUpsert } from "./createUpsert";
import { getCalendarDate, getTimestamp } from "./dates";
import { getQuestion, type SeededTemplate } from "./templates";

export type AuditDraft = AuditFields &
  Required<Pick<AuditFields, "systemId" | "title" | "site" | "auditorIds">>;

export interface SeededAudit {
  id: string;
  title: string;
  template: SeededTemplate;
}

export type AnswerDraft = Partial<
  Pick<Answer, "result" | "score" | "note" | "flagged">
> & { questionNumber: number; baseRev?: number; updatedAt?: string };

export async function createAudit(
  planner: ApiClient,
  template: SeededTemplate,
  draft: AuditDraft,
): Promise<SeededAudit> {
  const id = createId();
  const startDate = draft.startDate ?? getCalendarDate();
  const fields = {
    templateId: template.id,
    startDate,
    endDate: startDate,
    ...draft,
  };
  await planner.push([createUpsert("audit", id, { id, fields })]);
  return { id, title: draft.title, template };
}

export async function startAudit(
  client: ApiClient,
  audit: SeededAudit,
  startedAt = getTimestamp(),
): Promise<void> {
  await client.push([
    createUpsert("auditStart", audit.id, {
      auditId: audit.id,
      templateVersionId: audit.template.versionId,
      startedAt,
    }),
  ]);
}

export async function saveAnswers(
  client: ApiClient,
  audit: SeededAudit,
  drafts: AnswerDraft[],
): Promise<void> {
  await client.push(
    drafts.map(({ questionNumber, ...values }) => {
      const questionId = getQuestion(audit.template, questionNumber).id;
      return createUpsert("answer", `${audit.id}:${questionId}`, {
        auditId: audit.id,
        questionId,
        templateVersionId: audit.template.versionId,
        result: "none",
        score: null,
        note: "",
        flagged: false,
        baseRev: 0,
        updatedAt: getTimestamp(),
        ...values,
      });
    }),
  );
}
