export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 256;

/** The code pages that Excel uses for CSV files in Europe. */
export const LEGACY_ENCODINGS = [
  "windows-1252",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "windows-1257",
  "macintosh",
] as const;
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];

/** Cells of one column that are merged. The first row holds their value. */
export interface VerticalMerge {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  /** Trimmed cell text as displayed. Rows have no trailing empty cells. */
  rows: string[][];
  isHidden: boolean;
  hiddenRowIndexes: Set<number>;
  merges: VerticalMerge[];
}

export interface Workbook {
  sheets: Sheet[];
  /** The code page that was assumed for a text file that is not Unicode. */
  legacyEncoding: LegacyEncoding | null;
}

export type SpreadsheetErrorCode =
  | "empty"
  | "tooLarge"
  | "unpackedTooLarge"
  | "tooManyRows"
  | "tooManyColumns"
  | "legacyExcel"
  | "encrypted"
  | "openDocument"
  | "unsupported"
  | "damaged"
  | "invalidQuotes";

export class SpreadsheetError extends Error {
  constructor(
    readonly code: SpreadsheetErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Cannot read spreadsheet: code=${code}, rowNumber=${rowNumber}`);
    this.name = "SpreadsheetError";
  }
}

/** Converts line ends to LF, removes other control characters and trims. */
export function normalizeCellText(text: string): string {
  return text
    .replace(/\r\n?|\v/g, "\n")
    .replace(/[^\P{Cc}\t\n]/gu, "")
    .trim();
}

/** Stores non-empty `text` in `rows`, within the row and column limits. */
export function setCellText(
  rows: string[][],
  rowIndex: number,
  columnIndex: number,
  text: string,
): void {
  const normalizedText = normalizeCellText(text);
  if (normalizedText === "") return;
  if (rowIndex >= MAX_ROW_COUNT) throw new SpreadsheetError("tooManyRows");
  if (columnIndex >= MAX_COLUMN_COUNT) {
    throw new SpreadsheetError("tooManyColumns");
  }
  while (rows.length < rowIndex) rows.push([]);
  const row = (rows[rowIndex] ??= []);
  while (row.length < columnIndex) row.push("");
  row[columnIndex] = normalizedText;
}

/** Returns the letters of a column: 0 is "A" and 26 is "AA". */
export function getColumnName(columnIndex: number): string {
  const prefix =
    columnIndex < 26 ? "" : getColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
