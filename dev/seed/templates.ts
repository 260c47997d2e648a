import { v7 as createId } from "uuid";

import type { Question, SystemCategory } from "@/domain/records";

import type { ApiClient } from "./apiClient";
import { createUpsert } from "./createUpsert";
import { getTimestamp } from "./dates";

/** A question with a `maxScore` is scorable. N/A is allowed by default. */
export type QuestionDraft = Pick<Question, "text"> &
  Partial<Pick<Question, "clause" | "guidance" | "maxScore" | "allowNA">>;

export interface TemplateDraft {
  name: string;
  sections: { title: string; questions: QuestionDraft[] }[];
}

export interface SeededTemplate {
  id: string;
  versionId: string;
  name: string;
  /** The questions of all sections, in checklist order. */
  questions: Question[];
}

/** Returns the id of the new management system. */
export async function createSystem(
  planner: ApiClient,
  name: string,
  category: SystemCategory,
): Promise<string> {
  const id = createId();
  await planner.push([createUpsert("system", id, { id, name, category })]);
  return id;
}

function buildQuestion(draft: QuestionDraft, order: number): Question {
  return {
    id: createId(),
    key: createId(),
    order,
    clause: "",
    guidance: "",
    scorable: draft.maxScore !== undefined,
    maxScore: 5,
    allowNA: true,
    ...draft,
  };
}

export async function createTemplate(
  planner: ApiClient,
  draft: TemplateDraft,
  createdAt = getTimestamp(),
): Promise<SeededTemplate> {
  const identity = { id: createId(), versionId: createId(), name: draft.name };
  const sections = draft.sections.map(({ title, questions }, order) => ({
    id: createId(),
    title,
    order,
    questions: questions.map(buildQuestion),
  }));
  await planner.push([
    createUpsert("template", identity.id, { ...identity, sections, createdAt }),
  ]);
  return {
    ...identity,
    questions: sections.flatMap((section) => section.questions),
  };
}

/** Returns the question with the 1-based number that the app displays. */
export function getQuestion(
  template: SeededTemplate,
  questionNumber: number,
): Question {
  const question = template.questions[questionNumber - 1];
  if (!question) {
    throw new Error(`"${template.name}" has no question ${questionNumber}.`);
  }
  return question;
}
