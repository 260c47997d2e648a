import * as fc from "fast-check";

import { buildChecklist } from "@/domain/checklist";
import {
  calculateProgress,
  calculateSectionStatistics,
  calculateStatistics,
} from "@/domain/progress";
import type { AnswerResult } from "@/domain/records";

import { SEEDED } from "../support/property";
import { buildQuestions } from "../support/recordBuilders";

const answeredQuestion = fc.record({
  result: fc.constantFrom<AnswerResult>("none", "positive", "negative", "na"),
  scorable: fc.boolean(),
  maxScore: fc.integer({ min: 1, max: 10 }),
  score: fc.nat(10),
});

const answeredChecklist = fc
  .array(fc.array(answeredQuestion, { minLength: 1 }), { minLength: 1 })
  .map((groups) => {
    const sections = groups.map((items, order) => ({
      id: `section-${order}`,
      title: "Section",
      order,
      questions: items.flatMap(({ scorable, maxScore }) =>
        buildQuestions(1, { scorable, maxScore }),
      ),
    }));
    const checklist = buildChecklist(sections);
    const answers = groups.flat().map((item, index) => ({
      questionId: checklist.questions[index]?.id ?? "",
      result: item.result,
      score:
        item.scorable && item.result !== "na"
          ? Math.min(item.score, item.maxScore)
          : null,
    }));
    return { checklist, answers };
  });

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

test("344 of 345 questions is 99%", () => {
  const counts = { positive: 344, negative: 0, na: 0 };

  expect(calculateProgress(345, counts).percent).toBe(99);
});

test("progress is 100% exactly when nothing is to do", async () => {
  await fc.assert(
    fc.property(answeredChecklist, ({ checklist, answers }) => {
      const { percent } = calculateStatistics(checklist, answers).progress;

      expect(percent === 100).toBe(answers.every((a) => a.result !== "none"));
    }),
    SEEDED,
  );
});

test("the score total is the sum of the scores and within the maximum", async () => {
  await fc.assert(
    fc.property(answeredChecklist, ({ checklist, answers }) => {
      const { score } = calculateStatistics(checklist, answers);

      expect(score.total).toBe(sum(answers.map((a) => a.score ?? 0)));
      expect(score.total).toBeLessThanOrEqual(score.max);
    }),
    SEEDED,
  );
});

test("section statistics add up to the audit's", async () => {
  await fc.assert(
    fc.property(answeredChecklist, ({ checklist, answers }) => {
      const { progress, score } = calculateStatistics(checklist, answers);
      const sections = calculateSectionStatistics(checklist, answers);

      expect(sum(sections.map((s) => s.progress.toDo))).toBe(progress.toDo);
      expect(sum(sections.map((s) => s.score.max))).toBe(score.max);
    }),
    SEEDED,
  );
});
