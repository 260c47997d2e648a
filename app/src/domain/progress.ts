import { indexByQuestionId } from "./answers";
import type { Checklist, ChecklistSection } from "./checklist";
import type { Answer, Question } from "./records";

export interface ResultCounts {
  positive: number;
  negative: number;
  na: number;
}

export interface Progress extends ResultCounts {
  total: number;
  toDo: number;
  /** A whole percentage, rounded down: 100 only when nothing is to do. */
  percent: number;
}

export interface Score {
  total: number;
  max: number;
}

export interface Statistics {
  progress: Progress;
  score: Score;
}

export interface SectionStatistics extends Statistics {
  section: ChecklistSection;
}

type ScoredAnswer = Pick<Answer, "questionId" | "result" | "score">;

export function calculateProgress(
  total: number,
  { positive, negative, na }: ResultCounts,
): Progress {
  const toDo = Math.max(0, total - positive - negative - na);
  const percent = total === 0 ? 0 : Math.floor(((total - toDo) * 100) / total);
  return { total, toDo, positive, negative, na, percent };
}

function summarizeQuestions(
  questions: readonly Question[],
  answersByQuestionId: ReadonlyMap<string, ScoredAnswer>,
): Statistics {
  const counts = { none: 0, positive: 0, negative: 0, na: 0 };
  const score = { total: 0, max: 0 };
  for (const question of questions) {
    const answer = answersByQuestionId.get(question.id);
    counts[answer?.result ?? "none"] += 1;
    if (question.scorable && answer?.result !== "na") {
      score.total += answer?.score ?? 0;
      score.max += question.maxScore;
    }
  }
  return { progress: calculateProgress(questions.length, counts), score };
}

/** A question without an answer is to do. Other answers are ignored. */
export function calculateStatistics(
  checklist: Checklist,
  answers: readonly ScoredAnswer[],
): Statistics {
  return summarizeQuestions(checklist.questions, indexByQuestionId(answers));
}

export function calculateSectionStatistics(
  checklist: Checklist,
  answers: readonly ScoredAnswer[],
): SectionStatistics[] {
  const answersByQuestionId = indexByQuestionId(answers);
  return checklist.sections.map((section) => ({
    section,
    ...summarizeQuestions(section.questions, answersByQuestionId),
  }));
}
