import type { ChecklistTemplate, Section } from "./records";
import { buildChecklist } from "./checklist";
import type { QuestionDraft } from "./templateVersion";

export const DEFAULT_MAX_SCORE = 5;

/** A new question has a `key` that no published version holds. */
export type DraftQuestion = Required<QuestionDraft>;

export interface DraftSection {
  id: string;
  title: string;
  questions: DraftQuestion[];
}

/** The unpublished state of a template. Every edit returns a new draft. */
export interface TemplateDraft {
  templateId: string;
  /** The newest version when the draft was started; null for a new template. */
  baseVersionId: string | null;
  name: string;
  sections: DraftSection[];
}

export interface QuestionPosition {
  section: DraftSection;
  question: DraftQuestion;
  sectionIndex: number;
  /** The index within `section`. */
  index: number;
  /** The 1-based position in the whole checklist. */
  number: number;
}

export type DraftProblem =
  | { code: "nameMissing" | "noQuestions"; itemId: null }
  | { code: "titleMissing" | "sectionEmpty" | "textMissing"; itemId: string };

export function toDraftSections(sections: Section[]): DraftSection[] {
  return buildChecklist(sections).sections.map(({ id, title, questions }) => ({
    id,
    title,
    questions: questions.map(
      ({ key, clause, text, guidance, scorable, maxScore, allowNA }) => ({
        key,
        clause,
        text,
        guidance,
        scorable,
        maxScore,
        allowNA,
      }),
    ),
  }));
}

/** Creates a blank question with the answer settings of `previous`. */
export function createQuestion(
  key: string,
  previous?: DraftQuestion,
): DraftQuestion {
  return {
    scorable: false,
    maxScore: DEFAULT_MAX_SCORE,
    allowNA: true,
    ...previous,
    key,
    clause: "",
    text: "",
    guidance: "",
  };
}

export function findQuestion(
  draft: TemplateDraft,
  key: string,
): QuestionPosition | null {
  let precedingCount = 0;
  for (const [sectionIndex, section] of draft.sections.entries()) {
    const index = section.questions.findIndex((other) => other.key === key);
    const question = section.questions[index];
    if (question) {
      return {
        section,
        question,
        sectionIndex,
        index,
        number: precedingCount + index + 1,
      };
    }
    precedingCount += section.questions.length;
  }
  return null;
}

function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function updateSection(
  draft: TemplateDraft,
  sectionId: string,
  changes: Partial<Omit<DraftSection, "id">>,
): TemplateDraft {
  const sections = draft.sections.map((section) =>
    section.id === sectionId ? { ...section, ...changes } : section,
  );
  return { ...draft, sections };
}

export function insertSection(
  draft: TemplateDraft,
  section: DraftSection,
  index: number,
): TemplateDraft {
  return { ...draft, sections: insertItem(draft.sections, index, section) };
}

export function removeSection(
  draft: TemplateDraft,
  sectionId: string,
): TemplateDraft {
  return {
    ...draft,
    sections: draft.sections.filter(({ id }) => id !== sectionId),
  };
}

export function moveSection(
  draft: TemplateDraft,
  sectionId: string,
  index: number,
): TemplateDraft {
  const section = draft.sections.find(({ id }) => id === sectionId);
  if (!section) return draft;
  return insertSection(removeSection(draft, sectionId), section, index);
}

export function updateQuestion(
  draft: TemplateDraft,
  key: string,
  changes: Partial<Omit<DraftQuestion, "key">>,
): TemplateDraft {
  const section = findQuestion(draft, key)?.section;
  if (!section) return draft;
  const questions = section.questions.map((question) =>
    question.key === key ? { ...question, ...changes } : question,
  );
  return updateSection(draft, section.id, { questions });
}

/** `index` may exceed the section's length, which appends the question. */
export interface QuestionTarget {
  sectionId: string;
  index: number;
}

export function insertQuestion(
  draft: TemplateDraft,
  question: DraftQuestion,
  { sectionId, index }: QuestionTarget,
): TemplateDraft {
  const section = draft.sections.find(({ id }) => id === sectionId);
  if (!section) throw new Error(`Unknown sectionId ${sectionId}`);
  const questions = insertItem(section.questions, index, question);
  return updateSection(draft, sectionId, { questions });
}

export function removeQuestion(
  draft: TemplateDraft,
  key: string,
): TemplateDraft {
  const section = findQuestion(draft, key)?.section;
  if (!section) return draft;
  const questions = section.questions.filter((other) => other.key !== key);
  return updateSection(draft, section.id, { questions });
}

export function moveQuestion(
  draft: TemplateDraft,
  key: string,
  target: QuestionTarget,
): TemplateDraft {
  const question = findQuestion(draft, key)?.question;
  if (!question) return draft;
  return insertQuestion(removeQuestion(draft, key), question, target);
}

/** Returns the position one step up or down, across sections; null at an end. */
export function getAdjacentTarget(
  draft: TemplateDraft,
  { section, sectionIndex, index }: QuestionPosition,
  step: -1 | 1,
): QuestionTarget | null {
  if (section.questions[index + step]) {
    return { sectionId: section.id, index: index + step };
  }
  const neighbor = draft.sections[sectionIndex + step];
  if (!neighbor) return null;
  return {
    sectionId: neighbor.id,
    index: step > 0 ? 0 : neighbor.questions.length,
  };
}

export function isBlankQuestion({
  clause,
  text,
  guidance,
}: DraftQuestion): boolean {
  return (clause + text + guidance).trim() === "";
}

/** Omits the questions and sections in which nothing was typed. */
export function getPublishableSections(draft: TemplateDraft): DraftSection[] {
  return draft.sections
    .map((section) => ({
      ...section,
      questions: section.questions.filter(
        (question) => !isBlankQuestion(question),
      ),
    }))
    .filter(
      ({ title, questions }) => title.trim() !== "" || questions.length > 0,
    );
}

/** Returns the first cause that prevents publishing, in display order. */
export function findDraftProblem(draft: TemplateDraft): DraftProblem | null {
  if (draft.name.trim() === "") return { code: "nameMissing", itemId: null };
  const sections = getPublishableSections(draft);
  if (sections.every(({ questions }) => questions.length === 0)) {
    return { code: "noQuestions", itemId: null };
  }
  for (const { id, title, questions } of sections) {
    if (title.trim() === "") return { code: "titleMissing", itemId: id };
    if (questions.length === 0) return { code: "sectionEmpty", itemId: id };
    const question = questions.find(({ text }) => text.trim() === "");
    if (question) return { code: "textMissing", itemId: question.key };
  }
  return null;
}

export function createDraftFromVersion(
  template: ChecklistTemplate,
): TemplateDraft {
  return {
    templateId: template.id,
    baseVersionId: template.versionId,
    name: template.name,
    sections: toDraftSections(template.sections),
  };
}

export function createEmptyDraft(
  sectionTitle: string,
  createId: () => string,
): TemplateDraft {
  return {
    templateId: createId(),
    baseVersionId: null,
    name: "",
    sections: [
      {
        id: createId(),
        title: sectionTitle,
        questions: [createQuestion(createId())],
      },
    ],
  };
}
