import type { Sheet, Workbook } from "../spreadsheet/workbook";

import { isInterrogative } from "./cellValues";
import { classifyRows, hasGuidanceLabel } from "./classifyRows";
import { detectColumns } from "./detectColumns";
import { detectHeaderRow, matchHeader } from "./detectHeader";
import { hasQuestionDetails } from "./sourceRows";
import { FIELDS, type ColumnIndexes, type Field, type Mapping } from "./types";

export function getHeaders(sheet: Sheet, rowIndex: number | null): string[] {
  return sheet.rows[rowIndex ?? -1] ?? [];
}

/** A sheet with heading rows starts with one, or has one in its own column. */
function detectHeadingRows(sheet: Sheet, mapping: Mapping): boolean {
  if (mapping.columns.section !== null) return false;
  const rows = classifyRows(sheet, { ...mapping, hasHeadingRows: true }).filter(
    (row) => row.kind !== "skipped",
  );
  return rows.some(
    (row, index) =>
      row.kind === "heading" &&
      (index === 0 ||
        (row.question === "" && rows[index + 1]?.kind === "question")),
  );
}

/** Guidance rows are labelled, or follow many questions and have no clause. */
function detectGuidanceRows(sheet: Sheet, mapping: Mapping): boolean {
  const rows = classifyRows(sheet, mapping).filter(
    (row) => row.kind === "question",
  );
  const guidanceRowCount = rows.filter((row, index) => {
    if (hasQuestionDetails(row) || row.clause !== "") return false;
    const followsClause = Boolean(rows[index - 1]?.clause);
    return (
      hasGuidanceLabel(row) || (followsClause && !isInterrogative(row.question))
    );
  }).length;
  return guidanceRowCount >= Math.max(2, rows.length / 4);
}

/** Proposes the columns and the row layout below the given header row. */
export function proposeMapping(
  sheet: Sheet,
  headerRowIndex: number | null = detectHeaderRow(sheet.rows),
): Mapping {
  const mapping: Mapping = {
    headerRowIndex,
    columns: detectColumns(
      getHeaders(sheet, headerRowIndex),
      sheet.rows.slice((headerRowIndex ?? -1) + 1),
    ),
    hasHeadingRows: false,
    hasGuidanceRows: false,
  };
  mapping.hasHeadingRows = detectHeadingRows(sheet, mapping);
  mapping.hasGuidanceRows = detectGuidanceRows(sheet, mapping);
  return mapping;
}

/** Scores a sheet mainly by its headers, then by its number of questions. */
function scoreSheet(sheet: Sheet): number {
  const headerRowIndex = detectHeaderRow(sheet.rows);
  const headers = getHeaders(sheet, headerRowIndex);
  const dataRows = sheet.rows.slice((headerRowIndex ?? -1) + 1);
  const columns = detectColumns(headers, dataRows);
  const questionIndex = columns.question ?? -1;
  const questionCount = dataRows.filter((row) => row[questionIndex]).length;
  const headerScore = FIELDS.reduce(
    (total, field) =>
      total + matchHeader(headers[columns[field] ?? -1] ?? "", field),
    1,
  );
  return (headerScore * Math.log1p(questionCount)) / (sheet.isHidden ? 100 : 1);
}

/** Returns the sheet that most resembles a checklist. */
export function proposeSheet({ sheets }: Workbook): Sheet {
  if (sheets.length === 1 && sheets[0]) return sheets[0];
  return sheets
    .map((sheet) => ({ sheet, score: scoreSheet(sheet) }))
    .reduce((best, other) => (other.score > best.score ? other : best)).sheet;
}

/** Assigns a column to `field` and releases it from any other field. */
export function assignColumn(
  columns: ColumnIndexes,
  field: Field,
  columnIndex: number | null,
): ColumnIndexes {
  const assignedColumns = { ...columns };
  for (const otherField of FIELDS) {
    if (columns[otherField] === columnIndex) assignedColumns[otherField] = null;
  }
  return { ...assignedColumns, [field]: columnIndex };
}
