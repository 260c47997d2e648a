import { matchesSearch } from "@/common/format/matchesSearch";
import { isFlagged, type AnswerMarks } from "@/domain/answers";
import type {
  Checklist,
  ChecklistSection,
  NumberedQuestion,
} from "@/domain/checklist";

export type JumpListFilter = "all" | "toDo" | "flagged";

export type JumpListItem =
  | {
      kind: "section";
      id: string;
      section: ChecklistSection;
      isExpanded: boolean;
    }
  | { kind: "question"; id: string; question: NumberedQuestion };

export function filterQuestions(
  questions: NumberedQuestion[],
  answers: AnswerMarks,
  filter: JumpListFilter,
): NumberedQuestion[] {
  if (filter === "all") return questions;
  return questions.filter(({ id }) => {
    const answer = answers.get(id) ?? { result: "none", flagged: false };
    return filter === "toDo" ? answer.result === "none" : isFlagged(answer);
  });
}

/** Returns the first question to do after `current`, wrapping around. */
export function findNextToDo(
  checklist: Checklist,
  answers: AnswerMarks,
  current: NumberedQuestion,
): NumberedQuestion | undefined {
  const toDo = filterQuestions(checklist.questions, answers, "toDo");
  return (
    toDo.find(({ number }) => number > current.number) ??
    toDo.find(({ number }) => number < current.number)
  );
}

interface JumpListOptions {
  filter: JumpListFilter;
  search: string;
  isExpanded: (section: ChecklistSection) => boolean;
}

/** Leaves out the sections in which no question matches. */
export function buildJumpListItems(
  checklist: Checklist,
  answers: AnswerMarks,
  { filter, search, isExpanded }: JumpListOptions,
): JumpListItem[] {
  return checklist.sections.flatMap((section): JumpListItem[] => {
    const questions = filterQuestions(
      section.questions,
      answers,
      filter,
    ).filter(({ number, clause, text }) =>
      matchesSearch(`${number} ${clause} ${text}`, search),
    );
    if (questions.length === 0) return [];
    const header = {
      kind: "section",
      id: section.id,
      section,
      isExpanded: isExpanded(section),
    } as const;
    if (!header.isExpanded) return [header];
    return [
      header,
      ...questions.map(
        (question) =>
          ({ kind: "question", id: question.id, question }) as const,
      ),
    ];
  });
}
