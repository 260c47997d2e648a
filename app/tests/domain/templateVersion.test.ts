import { v7 as createId } from "uuid";

import {
  buildVersionSections,
  type QuestionDraft,
} from "@/domain/templateVersion";

import { buildQuestions, buildTemplate } from "../support/recordBuilders";

const questions = buildQuestions(1, { id: "old-id", key: "old-key" });
const { sections } = buildTemplate({ questions });

function buildNextQuestions(...edits: Partial<QuestionDraft>[]) {
  const drafts = edits.flatMap((edit) =>
    questions.map((question) => ({ ...question, ...edit })),
  );
  return buildVersionSections(
    [{ title: "Operations", questions: drafts }],
    sections,
    createId,
  ).flatMap((section) => section.questions);
}

test.each([{}, { guidance: "Ask for the log" }, { clause: "7.1" }])(
  "a question keeps its id after the edit %j",
  (edit) => {
    expect(buildNextQuestions(edit)).toMatchObject([
      { id: "old-id", key: "old-key" },
    ]);
  },
);

test.each([
  { text: "Reworded" },
  { maxScore: 10 },
  { scorable: false },
  { allowNA: false },
])("a question gets a new id and keeps its key after the edit %j", (edit) => {
  const [question] = buildNextQuestions(edit);

  expect(question?.key).toBe("old-key");
  expect(question?.id).not.toBe("old-id");
});

test("a duplicated question gets its own id and key", () => {
  const [, copy] = buildNextQuestions({}, {});

  expect(copy?.id).not.toBe("old-id");
  expect(copy?.key).not.toBe("old-key");
});

test("a section without questions is refused", () => {
  expect(() => buildNextQuestions()).toThrow("without questions");
});

test("a maximum score above 10 is refused", () => {
  expect(() => buildNextQuestions({ maxScore: 11 })).toThrow("maxScore 11");
});
