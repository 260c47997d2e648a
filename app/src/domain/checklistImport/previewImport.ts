import { strToU8 } from "fflate";

import {
  getColumnName,
  type Sheet,
  type Workbook,
} from "../spreadsheet/workbook";
import { TEMPLATE_LIMITS } from "../templateVersion";

import { buildSections } from "./buildSections";
import { classifyRows, type ClassifiedRow } from "./classifyRows";
import { countColumns } from "./detectColumns";
import { MATCH, matchHeader, scoreHeaderRow } from "./detectHeader";
import { inspectQuestionRows } from "./inspectRows";
import { getHeaders } from "./proposeMapping";
import {
  FIELDS,
  type ImportedSection,
  type ImportPreview,
  type ImportProblem,
  type ImportWarning,
  type Mapping,
  type RowWarningCode,
} from "./types";

const MAX_LABEL_LENGTH = 40;
/** With its ids, a template must fit in one 16 MiB push. */
const MAX_CHECKLIST_BYTES = 12 * 1024 * 1024;

export interface ImportSource {
  workbook: Workbook;
  sheet: Sheet;
  mapping: Mapping;
}

/** Returns "C (Question)", or "C" for a column without a header. */
export function getColumnLabel(headers: string[], index: number): string {
  const header = headers[index]?.replace(/\s+/g, " ");
  const name = getColumnName(index);
  return header ? `${name} (${header.slice(0, MAX_LABEL_LENGTH)})` : name;
}

function listMappingWarnings(
  { workbook, sheet, mapping }: ImportSource,
  questionRows: ClassifiedRow[],
): ImportWarning[] {
  const warnings: ImportWarning[] = [];
  const headers = getHeaders(sheet, mapping.headerRowIndex);

  if (workbook.legacyEncoding) warnings.push({ code: "legacyEncoding" });
  const otherSheets = workbook.sheets.filter((other) => other !== sheet);
  if (otherSheets.length > 0) {
    const names = otherSheets.map(({ name }) => name);
    warnings.push({ code: "otherSheets", names });
  }
  if (mapping.headerRowIndex === null) warnings.push({ code: "noHeader" });
  else if (!scoreHeaderRow(headers)) warnings.push({ code: "guessedHeader" });

  for (const field of FIELDS) {
    const index = mapping.columns[field];
    if (index === null) continue;
    if (matchHeader(headers[index] ?? "", field) < MATCH.probable) {
      const columnLabel = getColumnLabel(headers, index);
      warnings.push({ code: "guessedColumn", field, columnLabel });
    }
  }

  const mappedIndexes = Object.values(mapping.columns);
  const unusedLabels = [...Array(countColumns(sheet.rows)).keys()]
    .filter((index) => !mappedIndexes.includes(index))
    .filter((index) => questionRows.some((row) => row.cells[index]))
    .map((index) => getColumnLabel(headers, index));
  if (unusedLabels.length > 0) {
    warnings.push({ code: "unusedColumns", names: unusedLabels });
  }
  return warnings;
}

function findProblem(
  mapping: Mapping,
  sections: ImportedSection[],
  questionCount: number,
): ImportProblem | null {
  if (mapping.columns.question === null) return "noQuestionColumn";
  if (questionCount === 0) return "noQuestions";
  if (questionCount > TEMPLATE_LIMITS.questionCount) return "tooManyQuestions";
  if (sections.length > TEMPLATE_LIMITS.sectionCount) return "tooManySections";
  const byteCount = strToU8(JSON.stringify(sections)).length;
  return byteCount > MAX_CHECKLIST_BYTES ? "tooMuchText" : null;
}

/** Builds the checklist, and reports every skipped row and every guess. */
export function previewImport(
  source: ImportSource,
  defaultSectionTitle: string,
): ImportPreview {
  const { sheet, mapping } = source;
  const rows = classifyRows(sheet, mapping);
  const questionRows = rows.filter((row) => row.kind === "question");
  const rowNumbersByCode = new Map<RowWarningCode, Set<number>>();

  function reportRow(code: RowWarningCode, rowNumber: number): void {
    const rowNumbers = rowNumbersByCode.get(code) ?? new Set();
    rowNumbersByCode.set(code, rowNumbers.add(rowNumber));
  }

  const { sections, skippedRows } = buildSections(rows, {
    mapping,
    defaultSectionTitle,
    reportRow,
  });
  const headers = getHeaders(sheet, mapping.headerRowIndex);
  const inspections = inspectQuestionRows(questionRows, sheet, headers);
  for (const [code, affectedRows] of inspections) {
    affectedRows.forEach((row) => reportRow(code, row.rowNumber));
  }

  return {
    sections,
    questionCount: questionRows.length,
    skippedRows,
    warnings: [
      ...listMappingWarnings(source, questionRows),
      ...[...rowNumbersByCode].map(([code, rowNumbers]) => ({
        code,
        rowNumbers: [...rowNumbers],
      })),
    ],
    problem: findProblem(mapping, sections, questionRows.length),
  };
}
