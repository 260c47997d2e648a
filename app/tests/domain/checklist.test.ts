import { buildChecklist } from "@/domain/checklist";

import { buildQuestions } from "../support/recordBuilders";

test("questions are numbered by section order, then question order", () => {
  const [first, second, third] = buildQuestions(3);
  const pick = (...items: (typeof first)[]) => items.filter((it) => !!it);

  const { questions } = buildChecklist([
    { id: "b", title: "B", order: 1, questions: pick(third) },
    { id: "a", title: "A", order: 0, questions: pick(second, first) },
  ]);

  expect(questions.map(({ number, text }) => [number, text])).toEqual([
    [1, "Question 1"],
    [2, "Question 2"],
    [3, "Question 3"],
  ]);
});
