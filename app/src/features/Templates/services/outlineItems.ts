import { matchesSearch } from "@/common/format/matchesSearch";
import type { DraftQuestion, DraftSection } from "@/domain/templateDraft";

export type OutlineItem = { id: string } & (
  | { type: "section" | "addQuestion"; section: DraftSection }
  | { type: "question"; question: DraftQuestion; number: number }
);

/** Flattens the sections for a virtualized list, keeping matches of `search`. */
export function listOutlineItems(
  sections: DraftSection[],
  search: string,
): OutlineItem[] {
  let number = 0;
  return sections.flatMap((section): OutlineItem[] => {
    const heading = { type: "section", id: section.id, section } as const;
    const questionItems = section.questions.map(
      (question) =>
        ({
          type: "question",
          id: question.key,
          question,
          number: ++number,
        }) as const,
    );
    if (search === "") {
      return [
        heading,
        ...questionItems,
        { type: "addQuestion", id: `add:${section.id}`, section },
      ];
    }
    const matches = questionItems.filter(({ question }) =>
      matchesSearch(
        `${section.title} ${question.clause} ${question.text}`,
        search,
      ),
    );
    return matches.length > 0 ? [heading, ...matches] : [];
  });
}
