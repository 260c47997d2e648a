import type { Section } from "../records";
import { DEFAULT_MAX_SCORE, toDraftSections } from "../templateDraft";
import type { SectionDraft } from "../templateVersion";

import type { ImportedSection } from "./types";

export function toSectionDrafts(sections: ImportedSection[]): SectionDraft[] {
  return sections.map(({ title, questions }) => ({
    title,
    questions: questions.map(({ maxScore, ...question }) => ({
      ...question,
      scorable: maxScore !== null,
      maxScore: maxScore ?? DEFAULT_MAX_SCORE,
    })),
  }));
}

export function toImportedSections(sections: Section[]): ImportedSection[] {
  return toDraftSections(sections).map(({ title, questions }) => ({
    title,
    questions: questions.map(({ key, scorable, maxScore, ...question }) => ({
      ...question,
      maxScore: scorable ? maxScore : null,
    })),
  }));
}
