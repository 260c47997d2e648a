import type { Question, Section } from "./records";
import { assertRule } from "./RuleError";

export interface NumberedQuestion extends Question {
  /** The 1-based position in the whole checklist. */
  number: number;
  sectionId: string;
  sectionTitle: string;
}

export interface ChecklistSection {
  id: string;
  title: string;
  questions: NumberedQuestion[];
}

/** A template version in display order. */
export interface Checklist {
  sections: ChecklistSection[];
  questions: NumberedQuestion[];
  questionsById: ReadonlyMap<string, NumberedQuestion>;
}

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => left.order - right.order);
}

export function buildChecklist(templateSections: Section[]): Checklist {
  let questionCount = 0;
  const sections = sortByOrder(templateSections).map((section) => ({
    id: section.id,
    title: section.title,
    questions: sortByOrder(section.questions).map((question) => ({
      ...question,
      number: ++questionCount,
      sectionId: section.id,
      sectionTitle: section.title,
    })),
  }));
  const questions = sections.flatMap((section) => section.questions);
  return {
    sections,
    questions,
    questionsById: new Map(
      questions.map((question) => [question.id, question]),
    ),
  };
}

export function countQuestions(sections: { questions: unknown[] }[]): number {
  return sections.reduce((sum, section) => sum + section.questions.length, 0);
}

export function requireQuestion(
  checklist: Checklist,
  questionId: string,
): NumberedQuestion {
  const question = checklist.questionsById.get(questionId);
  assertRule(
    question,
    "question_changed",
    `question ${questionId} is not in the audit's template version`,
  );
  return question;
}
