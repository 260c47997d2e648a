import * as fc from "fast-check";

import { checklistImport as english } from "@/common/translations/en/checklistImport";
import { checklistImport as spanish } from "@/common/translations/es/checklistImport";
import { exportChecklist } from "@/domain/checklistImport/exportChecklist";
import { normalizeCellText } from "@/domain/spreadsheet/workbook";

import { SEEDED } from "../../support/property";
import { previewFile } from "../../support/spreadsheetFiles";

const text = fc.oneof(
  fc.constantFrom(
    "",
    "Total",
    "total.",
    "Question",
    "Section",
    "1",
    "1.10",
    "=A1",
    "-",
    "No",
    'a\n"b"',
    "Note: x",
  ),
  fc.string({ unit: "grapheme" }).map(normalizeCellText),
);
const requiredText = text.filter((value) => value !== "");
const question = fc.record({
  clause: text,
  text: requiredText,
  guidance: text,
  maxScore: fc.option(fc.integer({ min: 1, max: 10 })),
  allowNA: fc.boolean(),
});
const sections = fc.array(
  fc.record({
    title: requiredText,
    questions: fc.array(question, { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4 },
);

it.each([
  ["English", english],
  ["Spanish", spanish],
])(
  "imports an export in %s back unchanged",
  async (_language, { fields, yes, no }) => {
    await fc.assert(
      fc.property(sections, (expected) => {
        const bytes = exportChecklist("Audit: 1/2", expected, {
          ...fields,
          yes,
          no,
        });

        expect(previewFile(bytes).sections).toEqual(expected);
      }),
      SEEDED,
    );
  },
);
