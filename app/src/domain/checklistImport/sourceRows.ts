import type { Sheet } from "../spreadsheet/workbook";

import { FIELDS, type Field, type Mapping } from "./types";

/** A non-empty row of the sheet, with the text of each mapped field. */
export interface SourceRow extends Record<Field, string> {
  rowNumber: number;
  cells: string[];
  filledCells: string[];
}

/** A merged cell of these fields applies to each question that it spans. */
const MERGEABLE_FIELDS = ["clause", "guidance", "maxScore", "allowNA"] as const;

function applyMerges(sheet: Sheet, mapping: Mapping, rows: SourceRow[]): void {
  for (const field of MERGEABLE_FIELDS) {
    const lastRowIndexes = new Map(
      sheet.merges
        .filter((merge) => merge.columnIndex === mapping.columns[field])
        .filter((merge) => merge.firstRowIndex !== mapping.headerRowIndex)
        .map((merge) => [merge.firstRowIndex, merge.lastRowIndex]),
    );
    let merge = { value: "", lastRowIndex: -1 };
    rows.forEach((row, rowIndex) => {
      const lastRowIndex = lastRowIndexes.get(rowIndex);
      if (lastRowIndex !== undefined) {
        merge = { value: row[field], lastRowIndex };
      } else if (rowIndex <= merge.lastRowIndex && row.question !== "") {
        row[field] = merge.value;
      }
    });
  }
}

export function readSourceRows(sheet: Sheet, mapping: Mapping): SourceRow[] {
  const { columns } = mapping;
  const rows = sheet.rows.map((cells, rowIndex): SourceRow => {
    const getText = (field: Field): string => cells[columns[field] ?? -1] ?? "";
    return {
      rowNumber: rowIndex + 1,
      cells,
      filledCells: cells.filter(Boolean),
      section: getText("section"),
      clause: getText("clause"),
      question: getText("question"),
      guidance: getText("guidance"),
      maxScore: getText("maxScore"),
      allowNA: getText("allowNA"),
    };
  });
  applyMerges(sheet, mapping, rows);
  return rows.filter((row) => row.cells.length > 0);
}

/** Whether `row` has a value that only a question can have. */
export function hasQuestionDetails(row: SourceRow): boolean {
  return row.guidance !== "" || row.maxScore !== "" || row.allowNA !== "";
}

export function repeatsHeader(row: SourceRow, header: SourceRow): boolean {
  return FIELDS.every(
    (field) => row[field].toLowerCase() === header[field].toLowerCase(),
  );
}
