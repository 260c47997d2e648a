import { writeXlsx } from "@/domain/spreadsheet/writeXlsx";

import { previewFile } from "../../support/spreadsheetFiles";
import {
  getOutline,
  listQuestions,
  OUTLINE,
  previewLines,
} from "./previewFixture";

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
  const createSheet = (name: string, headers: string[], rows: string[][]) => ({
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
