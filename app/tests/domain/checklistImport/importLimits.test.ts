import { createXlsx, previewFile } from "../../support/spreadsheetFiles";
import { previewLines } from "./previewFixture";

it("refuses more text than one sync request holds", () => {
  const header = '<row><c t="str"><v>Question</v></c></row>';
  const row = '<row><c t="s"><v>0</v></c></row>';
  const bytes = createXlsx(header + row.repeat(1200), {
    sharedStrings: `<si><t>${"検".repeat(4000)}</t></si>`,
  });

  expect(previewFile(bytes).problem).toBe("tooMuchText");
});

const createQuestions = (length: number) =>
  Array.from({ length }, (_value, index) => `Is rack ${index} marked?`);

it.each([
  [0, "noQuestions"],
  [5000, null],
  [5001, "tooManyQuestions"],
])(
  "reports for %i questions the problem %s",
  (questionCount, expectedProblem) => {
    expect(
      previewLines("Question", ...createQuestions(questionCount)).problem,
    ).toBe(expectedProblem);
  },
);
