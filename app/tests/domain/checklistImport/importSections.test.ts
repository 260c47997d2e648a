import { getOutline, OUTLINE, previewLines } from "./previewFixture";

it.each([
  [
    "a column that is filled once",
    [
      "Section,Question",
      "Workshop,Are guards fitted?",
      ",Is the floor dry?",
      "Yard,Is the gate locked?",
    ],
  ],
  [
    "titles in varying case",
    [
      "Section,Question",
      "Workshop,Are guards fitted?",
      "WORKSHOP.,Is the floor dry?",
      "Yard,Is the gate locked?",
    ],
  ],
  [
    "unsorted rows",
    [
      "Question,Area",
      "Are guards fitted?,Workshop",
      "Is the gate locked?,Yard",
      "Is the floor dry?,Workshop",
    ],
  ],
  [
    "headings in the clause column",
    [
      "No.,Question",
      "Workshop,",
      "1,Are guards fitted?",
      "2,Is the floor dry?",
      "Yard,",
      "3,Is the gate locked?",
    ],
  ],
  [
    "headings beside another column",
    [
      "No.,Question,Site",
      "Workshop,,North",
      "1,Are guards fitted?,North",
      "2,Is the floor dry?,North",
      "Yard,,North",
      "3,Is the gate locked?,North",
    ],
  ],
  [
    "numbered headings",
    [
      "Ref,Question",
      "1,Workshop",
      "1.1,Are guards fitted?",
      "1.2,Is the floor dry?",
      "2.0,Yard",
      "2.1,Is the gate locked?",
    ],
  ],
  [
    "headings with a total score",
    [
      "No,Question,Max",
      "1,Workshop,10",
      "1.1,Are guards fitted?,5",
      "1.2,Is the floor dry?,5",
      "2,Yard,3",
      "2.1,Is the gate locked?,3",
    ],
  ],
  [
    "headings in a single column",
    [
      "Question",
      "Workshop",
      "Are guards fitted?",
      "Is the floor dry?",
      "Yard",
      "Is the gate locked?",
    ],
  ],
  [
    "a table per section",
    [
      "Workshop,",
      "Ref,Question",
      "1,Are guards fitted?",
      "2,Is the floor dry?",
      "",
      "Yard,",
      "Ref,Question",
      "1,Is the gate locked?",
    ],
  ],
])("reads %s", (_name, lines) => {
  expect(getOutline(previewLines(...lines))).toEqual(OUTLINE);
});

it("reads lettered headings in capitals", () => {
  const preview = previewLines(
    "Item,Description",
    "A,FIRE",
    "1,Exits are clear",
    "2,Hoses are tested",
    "B,POWER",
    "1,Panels are closed",
  );

  expect(getOutline(preview)).toEqual([
    ["FIRE", "Exits are clear", "Hoses are tested"],
    ["POWER", "Panels are closed"],
  ]);
});

it("warns of numbered headings beside a section column", () => {
  const preview = previewLines(
    "Section,Clause,Question",
    "Site,4,Yard",
    "Site,4.1,Is the gate locked?",
  );

  expect(preview.warnings).toEqual([
    { code: "parentClauses", rowNumbers: [2] },
  ]);
});

it("does not read a question without a clause as a heading", () => {
  const preview = previewLines(
    "Clause,Question",
    "7.1,Guards fitted",
    ",Floor dry",
    "7.2,Gate locked",
  );

  expect(preview.questionCount).toBe(3);
  expect(preview.warnings).toEqual([
    { code: "missingClause", rowNumbers: [3] },
  ]);
});
