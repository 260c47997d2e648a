import type { Question } from "@/domain/records";

import type { ApiClient } from "../seed/apiClient";
import {
  type AnswerDraft,
  saveAnswers,
  type SeededAudit,
  startAudit,
} from "../seed/audits";
import { closeAudit, signAudit } from "../seed/closing";
import { getCalendarDate, getTimestamp } from "../seed/dates";
import { createPhotoEvidence, createTextEvidence } from "../seed/evidence";
import { createAction, createFinding } from "../seed/findings";
import type { DemoUserKey } from "./accounts";
import type { DemoAudit, DemoFinding } from "./demoTypes";

type DemoResults = NonNullable<DemoAudit["results"]>;

export type GetClient = (user: DemoUserKey) => ApiClient;

const findingScores = { major: 1, minor: 2, observation: 3 };

function buildAnswer(
  question: Question,
  questionNumber: number,
  results: DemoResults,
): Pick<AnswerDraft, "result" | "score"> {
  if (results.toDo?.includes(questionNumber)) return { result: "none" };
  if (results.notApplicable?.includes(questionNumber)) return { result: "na" };

  const finding = results.findings.find(
    (candidate) => candidate.questionNumber === questionNumber,
  );
  // Every third positive answer scores one below the maximum.
  const positiveScore = question.maxScore - (questionNumber % 3 === 0 ? 1 : 0);
  const score = finding ? findingScores[finding.severity] : positiveScore;
  return {
    result: finding ? "negative" : "positive",
    score: question.scorable ? score : null,
  };
}

async function loadFinding(
  getClient: GetClient,
  audit: SeededAudit,
  { auditors, startOffset }: DemoAudit,
  { textEvidence, photoCaption, action, ...finding }: DemoFinding,
): Promise<void> {
  const client = getClient(auditors[0]);
  const updatedAt = getTimestamp(startOffset);
  const findingId = await createFinding(client, audit, {
    ...finding,
    updatedAt,
  });

  const link = { questionNumber: finding.questionNumber, findingId, updatedAt };
  if (photoCaption) {
    await createPhotoEvidence(client, audit, {
      ...link,
      caption: photoCaption,
    });
  }
  if (textEvidence) {
    await createTextEvidence(client, audit, { ...link, text: textEvidence });
  }
  if (action) {
    const { owner, dueAfterDays, ...fields } = action;
    const dueOffset = startOffset + dueAfterDays;
    await createAction(client, audit, {
      ...fields,
      findingId,
      ownerId: getClient(owner).userId,
      dueDate: getCalendarDate(dueOffset),
      updatedAt: fields.status === "open" ? updatedAt : getTimestamp(dueOffset),
    });
  }
}

/** Starts the audit, enters its results, and closes it if it has a conclusion. */
export async function loadResults(
  getClient: GetClient,
  audit: SeededAudit,
  demo: DemoAudit,
  results: DemoResults,
): Promise<void> {
  const client = getClient(demo.auditors[0]);
  const startedAt = getTimestamp(demo.startOffset);
  await startAudit(client, audit, startedAt);

  const answers = audit.template.questions.map((question, index) => ({
    ...buildAnswer(question, index + 1, results),
    questionNumber: index + 1,
    flagged: results.flagged?.includes(index + 1) ?? false,
    updatedAt: startedAt,
  }));
  await saveAnswers(
    client,
    audit,
    answers.filter(({ result, flagged }) => result !== "none" || flagged),
  );
  for (const finding of results.findings) {
    await loadFinding(getClient, audit, demo, finding);
  }

  if (demo.conclusion) {
    const closedAt = getTimestamp(demo.startOffset + 1);
    await signAudit(client, audit, closedAt);
    await closeAudit(client, audit, closedAt);
  }
}
