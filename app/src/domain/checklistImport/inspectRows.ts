import type { Sheet } from "../spreadsheet/workbook";

import { getFraction, isInterrogative, isParentClause } from "./cellValues";
import type { ClassifiedRow } from "./classifyRows";
import { hasQuestionDetails } from "./sourceRows";
import type { RowWarningCode } from "./types";

const MIN_PAIR_COUNT = 5;
const DATE = /^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/\d{2,4}|\d\d?[-. ]+\p{L}{3}\b)/u;
/** A formula error, a lost character, or UTF-8 decoded as Windows-1252. */
const SUSPICIOUS_TEXT =
  /^#(REF!|NAME\?|VALUE!|DIV\/0!|N\/A)$|\uFFFD|Ã[\u00A0-\u00BF]|â€|Â[¿¡]/;

/** Whether a spreadsheet turned "1.10" into "1.1", or a clause into a date. */
function isAlteredClause(clause: string, previousClause: string): boolean {
  if (DATE.test(clause)) return true;
  const [, prefix, tens] = /^(\d+[.,])(\d?)9$/.exec(previousClause) ?? [];
  return prefix !== undefined && clause === `${prefix}${Number(tens) + 1}`;
}

/** Finds the second rows of a sheet in which every clause has two rows. */
function findPairedRows(rows: ClassifiedRow[]): ClassifiedRow[] {
  const secondRows = rows.filter(
    (row, index) =>
      row.clause !== "" &&
      !hasQuestionDetails(row) &&
      row.clause === rows[index - 1]?.clause &&
      row.clause !== rows[index - 2]?.clause,
  );
  const minimumCount = Math.max(MIN_PAIR_COUNT, rows.length * 0.45);
  return secondRows.length >= minimumCount ? secondRows : [];
}

function findDuplicateRows(rows: ClassifiedRow[]): ClassifiedRow[] {
  const seenKeys = new Set<string>();
  return rows.filter((row) => {
    const key = `${row.section}\n${row.clause}\n${row.question}`;
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

/** Finds question rows that were imported as written but may be wrong. */
export function inspectQuestionRows(
  rows: ClassifiedRow[],
  sheet: Sheet,
  headers: string[],
): [RowWarningCode, ClassifiedRow[]][] {
  const hasClauses = getFraction(rows, (row) => row.clause !== "") >= 0.25;
  return [
    [
      "extraCells",
      rows.filter(
        (row) => headers.length > 0 && row.cells.length > headers.length,
      ),
    ],
    [
      "missingClause",
      rows.filter(
        (row) => hasClauses && row.clause === "" && !hasQuestionDetails(row),
      ),
    ],
    [
      "alteredClause",
      rows.filter((row, index) =>
        isAlteredClause(row.clause, rows[index - 1]?.clause ?? ""),
      ),
    ],
    [
      "parentClauses",
      rows.filter(
        (row, index) =>
          row.allowNA === "" &&
          !isInterrogative(row.question) &&
          isParentClause(row.clause, rows[index + 1]?.clause ?? ""),
      ),
    ],
    ["pairedClauses", findPairedRows(rows)],
    ["duplicateQuestions", findDuplicateRows(rows)],
    [
      "suspiciousText",
      rows.filter((row) =>
        [row.section, row.clause, row.question, row.guidance].some((text) =>
          SUSPICIOUS_TEXT.test(text),
        ),
      ),
    ],
    [
      "hiddenRows",
      rows.filter((row) => sheet.hiddenRowIndexes.has(row.rowNumber - 1)),
    ],
  ];
}
