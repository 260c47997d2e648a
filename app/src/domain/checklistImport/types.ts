export const FIELDS = [
  "section",
  "clause",
  "question",
  "guidance",
  "maxScore",
  "allowNA",
] as const;
export type Field = (typeof FIELDS)[number];

/** The index of the column that holds each field, or null if none does. */
export type ColumnIndexes = Record<Field, number | null>;

export interface Mapping {
  /** Null if the sheet has no header row. */
  headerRowIndex: number | null;
  columns: ColumnIndexes;
  /** Whether section titles are rows between the questions. */
  hasHeadingRows: boolean;
  /** Whether guidance is written in the question column, below its question. */
  hasGuidanceRows: boolean;
}

export interface ImportedQuestion {
  clause: string;
  text: string;
  guidance: string;
  /** Null if the question is not scorable. */
  maxScore: number | null;
  allowNA: boolean;
}

export interface ImportedSection {
  title: string;
  questions: ImportedQuestion[];
}

export interface SkippedRow {
  /** One-based, as a spreadsheet program displays it. */
  rowNumber: number;
  reason: "title" | "repeatedHeader" | "total" | "noQuestion" | "emptySection";
  text: string;
}

export type RowWarningCode =
  | "guessedHeadings"
  | "guidanceRows"
  | "regroupedSections"
  | "missingSection"
  | "missingClause"
  | "alteredClause"
  | "parentClauses"
  | "pairedClauses"
  | "invalidMaxScore"
  | "invalidAllowNA"
  | "truncatedText"
  | "duplicateQuestions"
  | "suspiciousText"
  | "extraCells"
  | "hiddenRows";

export type ImportWarning =
  | { code: RowWarningCode; rowNumbers: number[] }
  | { code: "otherSheets" | "unusedColumns"; names: string[] }
  | { code: "guessedColumn"; field: Field; columnLabel: string }
  | { code: "legacyEncoding" | "noHeader" | "guessedHeader" };

/** A cause that prevents saving the checklist. */
export type ImportProblem =
  | "noQuestionColumn"
  | "noQuestions"
  | "tooManyQuestions"
  | "tooManySections"
  | "tooMuchText";

export interface ImportPreview {
  sections: ImportedSection[];
  questionCount: number;
  skippedRows: SkippedRow[];
  warnings: ImportWarning[];
  problem: ImportProblem | null;
}
