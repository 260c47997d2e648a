import type { Sheet } from "../spreadsheet/workbook";

import {
  getFraction,
  isInterrogative,
  isParentClause,
  isReference,
} from "./cellValues";
import {
  hasQuestionDetails,
  readSourceRows,
  repeatsHeader,
  type SourceRow,
} from "./sourceRows";
import type { Mapping, SkippedRow } from "./types";
import { GUIDANCE_LABELS, TOTAL_TERMS, normalizeTerm } from "./vocabulary";

const MAX_HEADING_LENGTH = 150;
const MAX_TOTAL_WORD_COUNT = 3;
const MAX_TOTAL_LABEL_LENGTH = 60;

export type ClassifiedRow = SourceRow &
  (
    | { kind: "question" }
    | { kind: "heading"; title: string }
    | { kind: "guidance"; text: string }
    | { kind: "skipped"; reason: SkippedRow["reason"] }
  );

/** What most question rows look like. A heading differs from it. */
interface QuestionStyle {
  hasSeveralCells: boolean;
  isInterrogative: boolean;
  isUpperCase: boolean;
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function detectQuestionStyle(rows: SourceRow[]): QuestionStyle {
  const textRows = rows.filter((row) => row.question !== "");
  const isCommon = (predicate: (row: SourceRow) => boolean): boolean =>
    getFraction(textRows, predicate) >= 0.5;
  return {
    hasSeveralCells: isCommon((row) => row.filledCells.length > 1),
    isInterrogative: isCommon((row) => isInterrogative(row.question)),
    isUpperCase: isCommon((row) => isUpperCase(row.question)),
  };
}

function isTotalRow(row: SourceRow): boolean {
  const [label = "", ...otherCells] = row.filledCells;
  const isLabelRow =
    row.allowNA === "" &&
    label.length <= MAX_TOTAL_LABEL_LENGTH &&
    otherCells.every((cell) => /^[\d\s.,%/+-]+$/.test(cell));
  if (!isLabelRow || isInterrogative(label)) return false;
  const term = normalizeTerm(label);
  if (TOTAL_TERMS.has(term)) return true;
  // "Total Storage" beside a number is a total; alone it may be a heading.
  const words = term.split(" ");
  const isSentence =
    row.question === label &&
    words.length > MAX_TOTAL_WORD_COUNT &&
    words[0] !== "subtotal";
  return (
    !isSentence &&
    otherCells.length > 0 &&
    [words[0], words.at(-1)].some((word = "") => TOTAL_TERMS.has(word))
  );
}

/** Whether `row` is a total that carries its section's name or reference. */
function isSectionTotalRow(row: SourceRow): boolean {
  return (
    row.guidance === "" &&
    row.allowNA === "" &&
    row.question.length <= MAX_TOTAL_LABEL_LENGTH &&
    !isInterrogative(row.question) &&
    TOTAL_TERMS.has(normalizeTerm(row.question))
  );
}

function isHeadingInQuestionColumn(
  row: SourceRow,
  nextRow: SourceRow | undefined,
  style: QuestionStyle,
): boolean {
  const text = row.question;
  const canBeHeading =
    row.guidance === "" &&
    row.allowNA === "" &&
    text.length <= MAX_HEADING_LENGTH &&
    !isInterrogative(text) &&
    !text.endsWith(".");
  if (!canBeHeading) return false;
  // A numbered heading may carry the total score of its questions.
  if (isParentClause(row.clause, nextRow?.clause ?? "")) return true;
  if (row.maxScore !== "") return false;
  if (isUpperCase(text) && !style.isUpperCase) return true;
  return (
    row.filledCells.length === 1 &&
    (style.hasSeveralCells || style.isInterrogative)
  );
}

/** Returns the title of a row without a question, such as "4 | Storage". */
function findHeadingTitle(
  row: SourceRow,
  mapping: Mapping,
): string | undefined {
  if (row.guidance !== "" || row.allowNA !== "") return undefined;
  const isAlone = row.filledCells.length === 1;
  const candidates = isAlone
    ? row.filledCells
    : row.cells.slice(0, mapping.columns.question ?? 0).filter(Boolean);
  // "Part 1" has the form of a reference, but has a word and a space.
  return candidates.find(
    (cell) =>
      cell.length <= MAX_HEADING_LENGTH &&
      /\p{L}{2}/u.test(cell) &&
      (!isReference(cell) || (isAlone && /^\p{L}{3,} \d+$/u.test(cell))),
  );
}

function classifyRowWithoutQuestion(
  row: SourceRow,
  mapping: Mapping,
): ClassifiedRow {
  if (!hasQuestionDetails(row) && row.section !== "" && row.clause === "") {
    return { ...row, kind: "heading", title: row.section };
  }
  if (row.guidance !== "" && row.filledCells.length === 1) {
    return { ...row, kind: "guidance", text: row.guidance };
  }
  const title = mapping.hasHeadingRows
    ? findHeadingTitle(row, mapping)
    : undefined;
  return title === undefined
    ? { ...row, kind: "skipped", reason: "noQuestion" }
    : { ...row, kind: "heading", title };
}

/** Whether the text of `row` starts with a label such as "Guidance:". */
export function hasGuidanceLabel(row: SourceRow): boolean {
  const label = /^([^:]{1,30}):/.exec(row.question)?.[1];
  return label !== undefined && GUIDANCE_LABELS.has(normalizeTerm(label));
}

function isGuidanceRow(row: SourceRow, previousRow?: ClassifiedRow): boolean {
  if (previousRow?.kind !== "question" && previousRow?.kind !== "guidance") {
    return false;
  }
  if (hasQuestionDetails(row)) return false;
  if (hasGuidanceLabel(row)) return true;
  if (previousRow.kind === "guidance") {
    return row.clause === "" && /[.;]$/.test(row.question);
  }
  return (
    previousRow.clause !== "" && [previousRow.clause, ""].includes(row.clause)
  );
}

/**
 * Returns the rows below the header. Where every table of the sheet has its own
 * header under a heading, the first table's heading is included.
 */
function selectTableRows(
  rows: SourceRow[],
  mapping: Mapping,
  header?: SourceRow,
): SourceRow[] {
  const headerRowNumber = (mapping.headerRowIndex ?? -1) + 1;
  const tableRows = rows.filter((row) => row.rowNumber > headerRowNumber);
  if (!header || !mapping.hasHeadingRows) return tableRows;
  const rowAbove = rows[rows.indexOf(header) - 1];
  const hasHeadingAboveHeader = tableRows.some(
    (row, index) =>
      repeatsHeader(row, header) &&
      tableRows[index - 1]?.filledCells.length === 1,
  );
  return hasHeadingAboveHeader && rowAbove?.filledCells.length === 1
    ? [rowAbove, ...tableRows]
    : tableRows;
}

/** Assigns a kind to every non-empty row of `sheet` except the header row. */
export function classifyRows(sheet: Sheet, mapping: Mapping): ClassifiedRow[] {
  const rows = readSourceRows(sheet, mapping);
  const header = rows.find(
    (row) => row.rowNumber - 1 === mapping.headerRowIndex,
  );
  const tableRows = selectTableRows(rows, mapping, header);
  const style = detectQuestionStyle(tableRows);
  const firstRowNumber = tableRows[0]?.rowNumber ?? Infinity;
  const classifiedRows = rows
    .filter((row) => row !== header && row.rowNumber < firstRowNumber)
    .map((row): ClassifiedRow => ({
      ...row,
      kind: "skipped",
      reason: "title",
    }));

  function classifyRow(row: SourceRow, nextRow?: SourceRow): ClassifiedRow {
    if (header && repeatsHeader(row, header)) {
      return { ...row, kind: "skipped", reason: "repeatedHeader" };
    }
    const isSectionTitle = row.section !== "" && row.filledCells.length === 1;
    if (!isSectionTitle && (isTotalRow(row) || isSectionTotalRow(row))) {
      return { ...row, kind: "skipped", reason: "total" };
    }
    if (row.question === "") return classifyRowWithoutQuestion(row, mapping);
    if (mapping.hasGuidanceRows && isGuidanceRow(row, classifiedRows.at(-1))) {
      return { ...row, kind: "guidance", text: row.question };
    }
    if (
      mapping.hasHeadingRows &&
      isHeadingInQuestionColumn(row, nextRow, style)
    ) {
      return { ...row, kind: "heading", title: row.question };
    }
    return { ...row, kind: "question" };
  }

  tableRows.forEach((row, index) => {
    classifiedRows.push(classifyRow(row, tableRows[index + 1]));
  });
  return classifiedRows;
}
