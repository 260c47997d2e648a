import { createXlsx, previewFile } from "../../support/spreadsheetFiles";
import { listQuestions, previewLines } from "./previewFixture";

it("lists every skipped row with its reason", () => {
  const preview = previewLines(
    "Site inspection;;;",
    "",
    "No.;Question;Max score;Allow N/A",
    "Workshop;;;",
    "1.1;Are guards fitted?;5;no",
    "1.2;;5;no",
    ";Subtotal;10;",
    "No.;Question;Max score;Allow N/A",
    "Total Workshop;;10;",
    "Signature;;;",
  );

  expect(
    preview.skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason]),
  ).toEqual([
    [1, "title"],
    [6, "noQuestion"],
    [7, "total"],
    [8, "repeatedHeader"],
    [9, "total"],
    [10, "emptySection"],
  ]);
});

it("keeps a question that starts with the word total", () => {
  const preview = previewLines(
    "Question,Max score",
    "Are guards fitted?,5",
    "Total waste is recorded,5",
  );

  expect(preview.questionCount).toBe(2);
});

it("joins guidance rows to the question above", () => {
  const preview = previewLines(
    "name,ref_id,description",
    "Workshop,,",
    ",1.1,Fit guards to machines.",
    ",,Fixed guards need a tool to remove.",
    ",1.2,Keep the floor dry.",
    ",,Look below the coolant lines.",
  );

  expect(listQuestions(preview).map(({ guidance }) => guidance)).toEqual([
    "Fixed guards need a tool to remove.",
    "Look below the coolant lines.",
  ]);
  expect(preview.warnings).toContainEqual({
    code: "guidanceRows",
    rowNumbers: [4, 6],
  });
});

it("applies a merged clause to each question that it spans", () => {
  const rows = [
    ["Clause", "Question"],
    ["7.1", "Is it dry?"],
    ["", "Is it lit?"],
    ["", "Is it locked?"],
  ]
    .map(
      (cells) =>
        `<row>${cells.map((cell) => `<c t="str"><v>${cell}</v></c>`).join("")}</row>`,
    )
    .join("");

  const preview = previewFile(createXlsx(`${rows}<mergeCell ref="A2:A3"/>`));

  expect(listQuestions(preview).map(({ clause }) => clause)).toEqual([
    "7.1",
    "7.1",
    "",
  ]);
});

it.each([
  ["invalidMaxScore", "1.10,Is it lit?,2.5,no"],
  ["invalidMaxScore", "1.10,Is it lit?,20,no"],
  ["invalidAllowNA", "1.10,Is it lit?,5,perhaps"],
  ["alteredClause", "1.1,Is it lit?,5,no"],
  ["alteredClause", "08/04/2002,Is it lit?,5,no"],
  ["duplicateQuestions", "1.9,Is it dry?,5,no"],
  ["extraCells", "1.10,Is it lit, marked?,5,no"],
  ["suspiciousText", "1.10,#REF!,5,no"],
  ["truncatedText", `1.10,${"a".repeat(4001)},5,no`],
])("warns of %s in row %#", (code, line) => {
  const preview = previewLines(
    "Clause,Question,Max score,Allow N/A",
    "1.9,Is it dry?,5,no",
    line,
  );

  expect(preview.warnings).toContainEqual({ code, rowNumbers: [3] });
});
