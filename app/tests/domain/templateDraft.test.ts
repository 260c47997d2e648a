import {
  createQuestion,
  findDraftProblem,
  findQuestion,
  getAdjacentTarget,
  getPublishableSections,
  moveQuestion,
  moveSection,
  updateQuestion,
  type TemplateDraft,
} from "@/domain/templateDraft";

/** Builds a draft whose ids and keys equal the titles and texts. */
const createDraft = (
  outline: Record<string, string[]>,
  name = "Yard",
): TemplateDraft => ({
  templateId: "template",
  baseVersionId: null,
  name,
  sections: Object.entries(outline).map(([title, texts]) => ({
    id: title,
    title,
    questions: texts.map((text) => ({ ...createQuestion(text), text })),
  })),
});

const draft = createDraft({ A: ["a1", "a2"], B: ["b1"] });

function stepQuestion(key: string, step: -1 | 1) {
  const position = findQuestion(draft, key);
  const target = position && getAdjacentTarget(draft, position, step);
  return target && moveQuestion(draft, key, target);
}

it.each([
  ["a1", 1, { A: ["a2", "a1"], B: ["b1"] }],
  ["a2", 1, { A: ["a1"], B: ["a2", "b1"] }],
  ["b1", -1, { A: ["a1", "a2", "b1"], B: [] }],
] as [string, -1 | 1, Record<string, string[]>][])(
  "moves question %s by %i",
  (key, step, expected) => {
    expect(stepQuestion(key, step)).toEqual(createDraft(expected));
  },
);

it("does not move a question past either end", () => {
  expect([stepQuestion("a1", -1), stepQuestion("b1", 1)]).toEqual([null, null]);
});

it("numbers questions across sections after a section moves", () => {
  expect(findQuestion(moveSection(draft, "B", 0), "a2")?.number).toBe(3);
});

it("gives a new question the answer settings of the previous one", () => {
  const previous = {
    ...createQuestion("a"),
    text: "a",
    scorable: true,
    maxScore: 8,
  };

  expect(createQuestion("b", previous)).toMatchObject({
    key: "b",
    text: "",
    scorable: true,
    maxScore: 8,
  });
});

it("omits blank questions and sections from the published version", () => {
  expect(
    getPublishableSections(createDraft({ A: ["a1", " "], "": [""] })),
  ).toEqual(createDraft({ A: ["a1"] }).sections);
});

it.each([
  ["nameMissing", null, createDraft({ A: ["a1"] }, " ")],
  ["noQuestions", null, createDraft({ A: [""] })],
  ["titleMissing", " ", createDraft({ " ": ["a1"] })],
  ["sectionEmpty", "B", createDraft({ A: ["a1"], B: [] })],
  [
    "textMissing",
    "a2",
    updateQuestion(draft, "a2", { text: "", guidance: "Ask" }),
  ],
])("reports %s", (code, itemId, invalidDraft) => {
  expect(findDraftProblem(invalidDraft)).toEqual({ code, itemId });
});
