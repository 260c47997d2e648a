import {
  getFraction,
  isInterrogative,
  isReference,
  parseBoolean,
  parseNumber,
} from "./cellValues";
import { MATCH, isResultHeader, matchHeader } from "./detectHeader";
import { FIELDS, type ColumnIndexes, type Field } from "./types";

const SAMPLE_ROW_COUNT = 400;

/** Earlier fields choose their column first. */
const ASSIGNMENT_ORDER: Field[] = [
  "question",
  "allowNA",
  "maxScore",
  "section",
  "clause",
  "guidance",
];

interface ColumnProfile {
  index: number;
  header: string;
  /** The non-empty cells in the sample. */
  values: string[];
  distinctCount: number;
  /** The number of runs of equal values. */
  runCount: number;
  /** The fraction of the sampled rows with a value. */
  density: number;
  averageLength: number;
  isReference: boolean;
  isNumeric: boolean;
  isBoolean: boolean;
  isText: boolean;
}

function profileColumn(
  rows: string[][],
  header: string,
  index: number,
): ColumnProfile {
  const values = rows
    .map((row) => row[index] ?? "")
    .filter((value) => value !== "" && value !== header);
  const isMostly = (predicate: (value: string) => boolean): boolean =>
    getFraction(values, predicate) >= 0.5;
  const hasReferences = isMostly(isReference);
  const isBoolean = isMostly((value) => parseBoolean(value) !== undefined);
  return {
    index,
    header,
    values,
    distinctCount: new Set(values).size,
    runCount: values.filter(
      (value, valueIndex) => value !== values[valueIndex - 1],
    ).length,
    density: values.length / Math.max(rows.length, 1),
    averageLength: values.join("").length / Math.max(values.length, 1),
    isReference: hasReferences,
    isNumeric: isMostly((value) => parseNumber(value) !== undefined),
    isBoolean,
    isText: values.length > 0 && !hasReferences && !isBoolean,
  };
}

/** Whether the values of `column` can be those of `field`. */
function fitsField(column: ColumnProfile, field: Field): boolean {
  switch (field) {
    case "question":
      return (
        column.isText &&
        column.density >= 0.25 &&
        column.distinctCount >= column.values.length * 0.3
      );
    case "section":
    case "guidance":
      return column.isText;
    case "clause":
      return column.isReference;
    case "maxScore":
      return column.isNumeric;
    case "allowNA":
      return column.isBoolean;
  }
}

/** Scores a column for `field` from 0 to 1 by its values, to break ties. */
function scoreContent(column: ColumnProfile, field: Field): number {
  if (field === "question") {
    const lengthScore = column.averageLength / (column.averageLength + 40);
    const uniqueness = column.distinctCount / Math.max(column.values.length, 1);
    const questionFraction = getFraction(column.values, isInterrogative);
    return (lengthScore * uniqueness * column.density + questionFraction) / 2;
  }
  if (field === "clause") {
    const levelFraction = getFraction(column.values, (value) =>
      /\w[.-]\d/.test(value),
    );
    return (levelFraction * 2 + column.distinctCount / SAMPLE_ROW_COUNT) / 3;
  }
  return 0;
}

/** Whether the values alone suggest `field`, for a column of unknown header. */
function suggestsField(
  column: ColumnProfile,
  field: Field,
  questionIndex: number | null,
): boolean {
  if (isResultHeader(column.header)) return false;
  const precedesQuestion = column.index < (questionIndex ?? 0);
  if (field === "section") {
    const isGrouped =
      column.runCount === column.distinctCount &&
      column.distinctCount <= (column.values.length / column.density) * 0.6;
    return precedesQuestion && isGrouped;
  }
  if (field === "clause") {
    return precedesQuestion && scoreContent(column, field) >= 0.35;
  }
  return field === "question";
}

function scoreColumn(
  column: ColumnProfile,
  field: Field,
  questionIndex: number | null,
): number {
  const match = matchHeader(column.header, field);
  if (!fitsField(column, field)) {
    // A certain header still wins if no other column is named for the field.
    return match === MATCH.certain ? MATCH.probable - 0.1 : 0;
  }
  const isSuggested = suggestsField(column, field, questionIndex);
  if (match === MATCH.none && !isSuggested) return 0;
  const isScattered = column.runCount > column.distinctCount;
  if (field === "section" && match < MATCH.probable && isScattered) return 0;
  // Dotted references identify a clause as well as an ambiguous header does.
  const baseScore =
    field === "clause" && isSuggested ? Math.max(match, MATCH.possible) : match;
  return 0.1 + baseScore + scoreContent(column, field) * 0.7;
}

function isReservedForOtherField(header: string, field: Field): boolean {
  return FIELDS.some(
    (other) => other !== field && matchHeader(header, other) === MATCH.certain,
  );
}

export function countColumns(rows: string[][]): number {
  return rows.reduce((count, row) => Math.max(count, row.length), 0);
}

/** Proposes a column for each field from the headers and the values. */
export function detectColumns(
  headers: string[],
  dataRows: string[][],
): ColumnIndexes {
  const sample = dataRows
    .filter((row) => row.length > 0)
    .slice(0, SAMPLE_ROW_COUNT);
  let unassigned = Array.from(
    { length: countColumns([headers, ...sample]) },
    (_value, index) => profileColumn(sample, headers[index] ?? "", index),
  );
  const columns: ColumnIndexes = {
    section: null,
    clause: null,
    question: null,
    guidance: null,
    maxScore: null,
    allowNA: null,
  };
  // Beside a "Result" or "Yes" column, "Score" and "N/A" hold an audit's answers.
  const hasResults = headers.some(isResultHeader);

  for (const field of ASSIGNMENT_ORDER) {
    const needsClearHeader =
      hasResults && (field === "maxScore" || field === "allowNA");
    const minimumScore = needsClearHeader ? MATCH.probable - 0.5 : 0;
    const scores = unassigned.map((column) =>
      isReservedForOtherField(column.header, field)
        ? 0
        : scoreColumn(column, field, columns.question),
    );
    const bestScore = Math.max(0, ...scores);
    if (bestScore <= minimumScore) continue;
    const bestColumn = unassigned[scores.indexOf(bestScore)];
    columns[field] = bestColumn?.index ?? null;
    unassigned = unassigned.filter((column) => column !== bestColumn);
  }
  return columns;
}
