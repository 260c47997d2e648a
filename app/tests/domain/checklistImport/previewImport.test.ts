import type { ImportPreview } from "@/domain/checklistImport/types";
import { writeXlsx } from "@/domain/spreadsheet/writeXlsx";

import {
  createXlsx,
  encodeLines,
  previewFile,
} from "../../support/spreadsheetFiles";

const previewLines = (...lines: string[]) => previewFile(encodeLines(...lines));

const getOutline = ({ sections }: ImportPreview) =>
  sections.map(({ title, questions }) => [
    title,
    ...questions.map(({ text }) => text),
  ]);

const listQuestions = ({ sections }: ImportPreview) =>
  sections.flatMap(({ questions }) => questions);

const OUTLINE = [
  ["Workshop", "Are guards fitted?", "Is the floor dry?"],
  ["Yard", "Is the gate locked?"],
];

describe("columns", () => {
  it.each([
    "Section;Clause;Question;Guidance;Max score;Allow N/A",
    "SECTION;CLAUSE;QUESTION;GUIDANCE;MAX_SCORE;ALLOW_NA",
    "Sección;Cláusula;Pregunta;Guía;Puntuación máxima;Permite N/A",
    "Chapitre;Réf.;Exigence;Conseils;Note maximale;N/A autorisé",
    "Kapitel;Nr.;Prüffrage;Hinweise;Max. Punkte;N/A erlaubt",
    "Sezione;Rif.;Domanda;Guida;Punteggio massimo;N/A consentito",
    "Hoofdstuk;Nr;Vraag;Toelichting;Maximale score;N.v.t. toegestaan",
  ])("maps the header %s", (header) => {
    const preview = previewLines(
      header,
      "Yard;1.10;Is it locked?;Try the gate;5,0;no",
    );

    expect(preview.sections).toEqual([
      {
        title: "Yard",
        questions: [
          {
            clause: "1.10",
            text: "Is it locked?",
            guidance: "Try the gate",
            maxScore: 5,
            allowNA: false,
          },
        ],
      },
    ]);
    expect(preview.warnings).toEqual([]);
  });

  it("tells identifiers from names and text", () => {
    const preview = previewLines(
      "section_id,section_name,question_no,question_text",
      "S1,Workshop,S1.1,Are guards fitted?",
      "S1,Workshop,S1.2,Is the floor dry?",
      "S2,Yard,S2.1,Is the gate locked?",
    );

    expect(getOutline(preview)).toEqual(OUTLINE);
    expect(listQuestions(preview)[1]?.clause).toBe("S1.2");
  });

  it("maps an unknown language by content and reports the guess", () => {
    const preview = previewLines(
      "Osio,Kohta,Kysymys",
      "Workshop,1.1,Are guards fitted?",
      "Workshop,1.2,Is the floor dry?",
      "Yard,2.1,Is the gate locked?",
      "Yard,2.2,Is the fence intact?",
    );

    expect(preview.sections.map(({ title }) => title)).toEqual([
      "Workshop",
      "Yard",
    ]);
    expect(preview.warnings).toContainEqual({ code: "guessedHeader" });
  });

  it("keeps the first question of a file without a header", () => {
    const preview = previewLines(
      "Is the control room locked?,no",
      "Is the floor dry?,yes",
    );

    expect(preview.questionCount).toBe(2);
    expect(preview.warnings).toContainEqual({ code: "noHeader" });
  });

  it("does not read an audit's answers as question settings", () => {
    const preview = previewLines(
      "Question,Yes,No,N/A,Score",
      "Is it dry?,x,,,3",
      "Is it lit?,,,x,",
    );

    expect(listQuestions(preview)[0]).toMatchObject({
      maxScore: null,
      allowNA: true,
    });
  });

  it("chooses the checklist among several sheets", () => {
    const createSheet = (
      name: string,
      headers: string[],
      rows: string[][],
    ) => ({
      name,
      columns: headers.map((header) => ({ header, width: 10 })),
      rows,
    });
    const preview = previewFile(
      writeXlsx([
        createSheet(
          "Changes",
          ["Version", "Description"],
          [
            ["1.0", "First issue"],
            ["1.1", "Typing errors"],
          ],
        ),
        createSheet(
          "Audit",
          ["Section", "Question"],
          [["Yard", "Is the gate locked?"]],
        ),
      ]),
    );

    expect(getOutline(preview)).toEqual([OUTLINE[1]]);
    expect(preview.warnings).toEqual([
      { code: "otherSheets", names: ["Changes"] },
    ]);
  });
});

describe("sections", () => {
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
});

describe("rows", () => {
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
});

describe("limits", () => {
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
});
