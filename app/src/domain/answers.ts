import type { Answer, Question } from "./records";
import { assertRule } from "./RuleError";
import { parseText, TEXT_LIMITS } from "./text";

export type AnswerContent = Pick<
  Answer,
  "result" | "score" | "note" | "flagged"
>;

/** What progress, scores and lists need of an answer: all but its note. */
export type AnswerMark = Pick<
  Answer,
  "questionId" | "result" | "score" | "flagged"
>;

/** By question id. A question without a stored answer has no entry. */
export type AnswerMarks = ReadonlyMap<string, AnswerMark>;

export interface AnswerChange {
  questionId: string;
  before: AnswerContent;
  after: AnswerContent;
}

type AnswerRules = Pick<Question, "scorable" | "maxScore" | "allowNA">;

const BLANK_CONTENT: AnswerContent = {
  result: "none",
  score: null,
  note: "",
  flagged: false,
};

export function getAnswerId(auditId: string, questionId: string): string {
  return `${auditId}:${questionId}`;
}

export function createBlankAnswer(auditId: string, questionId: string): Answer {
  return {
    id: getAnswerId(auditId, questionId),
    auditId,
    questionId,
    ...BLANK_CONTENT,
    updatedBy: null,
    updatedAt: "1970-01-01T00:00:00.000Z",
    rev: 0,
  };
}

export function getAnswerContent(answer: AnswerContent): AnswerContent {
  const { result, score, note, flagged } = answer;
  return { result, score, note, flagged };
}

export function hasSameContent(
  left: AnswerContent,
  right: AnswerContent,
): boolean {
  return (
    left.result === right.result &&
    left.score === right.score &&
    left.note === right.note &&
    left.flagged === right.flagged
  );
}

export function getAnswerMark(answer: AnswerMark): AnswerMark {
  const { questionId, result, score, flagged } = answer;
  return { questionId, result, score, flagged };
}

export function isSameMark(left: AnswerMark, right?: AnswerMark): boolean {
  return (
    left.result === right?.result &&
    left.score === right.score &&
    left.flagged === right.flagged
  );
}

export function isBlankAnswer(answer: AnswerContent): boolean {
  return hasSameContent(answer, BLANK_CONTENT);
}

/** A question is flagged by a negative result or by hand. */
export function isFlagged(answer: Pick<Answer, "result" | "flagged">): boolean {
  return answer.result === "negative" || answer.flagged;
}

export function assertValidAnswer(
  question: AnswerRules,
  { result, score }: Pick<Answer, "result" | "score">,
): void {
  assertRule(
    result !== "na" || question.allowNA,
    "na_not_allowed",
    'result is "na" but allowNA is false',
  );
  if (score === null) {
    return;
  }
  assertRule(
    question.scorable && result !== "na",
    "score_not_allowed",
    `score is ${score} with scorable ${question.scorable} and result "${result}"`,
  );
  assertRule(
    Number.isInteger(score) && score >= 0 && score <= question.maxScore,
    "score_out_of_range",
    `score ${score} is not an integer from 0 to ${question.maxScore}`,
  );
}

/** Returns the valid content after `patch`. N/A clears the score. */
export function applyAnswerPatch(
  question: AnswerRules,
  current: AnswerContent,
  patch: Partial<AnswerContent>,
): AnswerContent {
  const score = patch.score === undefined ? current.score : patch.score;
  const content = {
    result: patch.result ?? current.result,
    score: patch.result === "na" ? null : score,
    note: parseText("note", patch.note ?? current.note, TEXT_LIMITS.longText),
    flagged: patch.flagged ?? current.flagged,
  };
  assertValidAnswer(question, content);
  return content;
}

export function indexByQuestionId<Item extends { questionId: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.questionId, item]));
}
