import { countQuestions } from "./checklist";
import type { Question, Section } from "./records";
import { assertRule } from "./RuleError";
import { parseRequiredText, parseText, TEXT_LIMITS } from "./text";

export const TEMPLATE_LIMITS = {
  sectionCount: 1000,
  questionCount: 5000,
  maxScore: 10,
} as const;

type QuestionContent = Omit<Question, "id" | "key" | "order">;

/** `key` names the question of an earlier version that this one edits. */
export type QuestionDraft = QuestionContent & { key?: string };

/** Sections and questions are in display order. */
export interface SectionDraft {
  id?: string;
  title: string;
  questions: QuestionDraft[];
}

function parseQuestion(draft: QuestionDraft): QuestionContent {
  const { scorable, maxScore, allowNA } = draft;
  assertRule(
    Number.isInteger(maxScore) &&
      maxScore >= 1 &&
      maxScore <= TEMPLATE_LIMITS.maxScore,
    "score_out_of_range",
    `maxScore ${maxScore} is not an integer from 1 to ${TEMPLATE_LIMITS.maxScore}`,
  );
  return {
    clause: parseText("clause", draft.clause.trim(), TEXT_LIMITS.clause),
    text: parseRequiredText("text", draft.text, TEXT_LIMITS.questionText),
    guidance: parseText("guidance", draft.guidance, TEXT_LIMITS.longText),
    scorable,
    maxScore,
    allowNA,
  };
}

/** True when an answer to `previous` means the same for `next`. */
function acceptsSameAnswers(
  previous: QuestionContent,
  next: QuestionContent,
): boolean {
  return (
    previous.text === next.text &&
    previous.scorable === next.scorable &&
    previous.maxScore === next.maxScore &&
    previous.allowNA === next.allowNA
  );
}

function assertTemplateSize(drafts: SectionDraft[]): void {
  const questionCount = countQuestions(drafts);
  assertRule(
    drafts.length > 0 && drafts.every(({ questions }) => questions.length > 0),
    "invalid_change",
    "sections is empty or has a section without questions",
  );
  assertRule(
    drafts.length <= TEMPLATE_LIMITS.sectionCount &&
      questionCount <= TEMPLATE_LIMITS.questionCount,
    "invalid_change",
    `${drafts.length} sections with ${questionCount} questions exceed TEMPLATE_LIMITS`,
  );
}

/**
 * Builds the sections of a new version. A reworded or rescored question keeps
 * its `key` and gets a new `id`. A question whose `key` is absent, unknown or
 * repeated is new. `publishedSections` holds those of every earlier version,
 * oldest first, so a question that returns after its deletion keeps its `key`.
 */
export function buildVersionSections(
  drafts: SectionDraft[],
  publishedSections: Section[],
  createId: () => string,
): Section[] {
  assertTemplateSize(drafts);
  const unusedSectionIds = new Set(publishedSections.map(({ id }) => id));
  const unusedQuestions = new Map(
    publishedSections.flatMap(({ questions }) =>
      questions.map((question) => [question.key, question] as const),
    ),
  );

  function buildQuestion(draft: QuestionDraft, order: number): Question {
    const content = parseQuestion(draft);
    const previous = unusedQuestions.get(draft.key ?? "");
    if (!previous) {
      return { id: createId(), key: createId(), order, ...content };
    }
    unusedQuestions.delete(previous.key);
    const id = acceptsSameAnswers(previous, content) ? previous.id : createId();
    return { id, key: previous.key, order, ...content };
  }

  return drafts.map(({ id = "", title, questions }, order) => ({
    id: unusedSectionIds.delete(id) ? id : createId(),
    title: parseRequiredText("title", title, TEXT_LIMITS.sectionTitle),
    order,
    questions: questions.map(buildQuestion),
  }));
}
