import { writeXlsx, type CellValue } from "../spreadsheet/writeXlsx";

import { getSectionKey } from "./cellValues";
import { FIELDS, type Field, type ImportedSection } from "./types";

const COLUMN_WIDTHS: Record<Field, number> = {
  section: 28,
  clause: 12,
  question: 70,
  guidance: 60,
  maxScore: 18,
  allowNA: 14,
};

/** The labels must be terms of the import vocabulary. */
export type ExportLabels = Record<Field | "yes" | "no", string>;

/** Writes an XLSX file that imports back to the same sections. */
export function exportChecklist(
  name: string,
  sections: ImportedSection[],
  labels: ExportLabels,
): Uint8Array {
  const sectionKeys = sections.map(({ title }) => getSectionKey(title));
  const rows = sections.flatMap(({ title, questions }, index) => {
    const questionRows = questions.map((question): CellValue[] => [
      title,
      question.clause,
      question.text,
      question.guidance,
      question.maxScore,
      question.allowNA ? labels.yes : labels.no,
    ]);
    // The import joins sections of equal title unless a heading row starts one.
    const isRepeated = sectionKeys.indexOf(getSectionKey(title)) < index;
    return isRepeated ? [[title], ...questionRows] : questionRows;
  });
  const columns = FIELDS.map((field) => ({
    header: labels[field],
    width: COLUMN_WIDTHS[field],
  }));
  return writeXlsx([{ name, columns, rows }]);
}
