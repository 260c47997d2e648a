import {
  getBOMEncoding,
  legacyHookDecode,
} from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";

import {
  SpreadsheetError,
  setCellText,
  type LegacyEncoding,
  type Workbook,
} from "./workbook";

const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 200_000;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
/** Excel's notation for text that must not be read as a number: ="1.10". */
const TEXT_FORMULA = /^="([^"]*)"$/;
/** Binary data, PDF, RTF, JSON, or markup such as HTML saved as ".xls". */
const OTHER_FORMAT =
  /\0|^\s*(%PDF-|\{\\rtf|\[?\s*\{\s*"|<(\?xml|!doctype|html|table))/i;

function decodeText(
  bytes: Uint8Array,
  legacyEncoding: LegacyEncoding,
): { text: string; isLegacy: boolean } {
  const text = legacyHookDecode(bytes, "utf-8");
  if (getBOMEncoding(bytes) || !text.includes("\uFFFD")) {
    return { text, isLegacy: false };
  }
  return { text: legacyHookDecode(bytes, legacyEncoding), isLegacy: true };
}

/** Scores how much of `sample` forms a table when split at `delimiter`. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data: rows, errors } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: "\n",
    skipEmptyLines: true,
    preview: SAMPLE_ROW_COUNT,
  });
  const splitRows = rows.filter((row) => row.length > 1);
  const alignedRowCount = Math.max(
    0,
    ...splitRows.map(
      ({ length }) => splitRows.filter((row) => row.length === length).length,
    ),
  );
  const isPunctuation =
    alignedRowCount <= rows.length / 2 &&
    splitRows.every((row) => row.slice(1).every((cell) => cell[0] === " "));
  if (isPunctuation) return 0;
  return (splitRows.length + alignedRowCount) / (errors.length > 0 ? 2 : 1);
}

// Papa Parse's own detection reads ten rows and prefers equal field counts, so
// title rows above the table mislead it.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) =>
    scoreDelimiter(sample, delimiter),
  );
  const bestScore = Math.max(...scores);
  const bestDelimiter = bestScore > 0 && DELIMITERS[scores.indexOf(bestScore)];
  // The unit separator does not occur in text, so it yields a single column.
  return bestDelimiter || Papa.UNIT_SEP;
}

function parseRows(text: string): string[][] {
  const declaredDelimiter = SEPARATOR_LINE.exec(text)?.[1];
  const body = text.replace(SEPARATOR_LINE, "");
  const rows: string[][] = [];
  let rowIndex = 0;
  Papa.parse<string[]>(body, {
    delimiter: declaredDelimiter ?? detectDelimiter(body),
    newline: "\n",
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        throw new SpreadsheetError("invalidQuotes", rowIndex + 1);
      }
      cells.forEach((cell, columnIndex) => {
        const cellText = cell.replace(TEXT_FORMULA, "$1");
        setCellText(rows, rowIndex, columnIndex, cellText);
      });
      rowIndex += 1;
    },
  });
  return rows;
}

export function readDelimitedText(
  bytes: Uint8Array,
  legacyEncoding: LegacyEncoding,
): Workbook {
  const { text, isLegacy } = decodeText(bytes, legacyEncoding);
  if (OTHER_FORMAT.test(text)) throw new SpreadsheetError("unsupported");
  const rows = parseRows(text.replace(/\r+\n?/g, "\n"));
  return {
    sheets: [
      {
        name: "",
        rows,
        isHidden: false,
        hiddenRowIndexes: new Set(),
        merges: [],
      },
    ],
    legacyEncoding: isLegacy ? legacyEncoding : null,
  };
}
