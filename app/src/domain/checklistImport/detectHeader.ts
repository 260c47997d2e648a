import { getFraction, isInterrogative, parseNumber } from "./cellValues";
import { FIELDS, type Field } from "./types";
import { HEADER_TERMS, RESULT_TERMS, normalizeTerm } from "./vocabulary";

export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 80;
const MAX_UNKNOWN_HEADER_LENGTH = 30;

export const MATCH = { none: 0, possible: 1, probable: 2, certain: 3 };

function containsTerm(text: string, terms: Set<string>): boolean {
  return [...terms].some((term) => ` ${text} `.includes(` ${term} `));
}

function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return "";
  return normalizeTerm(header.replace(/(?!^)\(.*\)/, ""));
}

/**
 * Returns how surely `header` names `field`, as a `MATCH` value. A header that
 * only contains a term ("Audit question") scores less than the term alone.
 */
export function matchHeader(header: string, field: Field): number {
  const text = normalizeHeader(header);
  const { certain, probable, possible } = HEADER_TERMS[field];
  if (certain.has(text)) return MATCH.certain;
  if (containsTerm(text, certain)) return MATCH.probable + 0.5;
  if (probable.has(text)) return MATCH.probable + 0.25;
  if (containsTerm(text, probable)) return MATCH.probable;
  if (possible.has(text)) return MATCH.possible;
  return containsTerm(text, possible) ? MATCH.possible - 0.25 : MATCH.none;
}

export function isResultHeader(header: string): boolean {
  return containsTerm(normalizeHeader(header), RESULT_TERMS);
}

function isKnownHeader(header: string): boolean {
  const text = normalizeHeader(header);
  return (
    RESULT_TERMS.has(text) ||
    Object.values(HEADER_TERMS).some(({ certain, probable, possible }) =>
      [certain, probable, possible].some((terms) => terms.has(text)),
    )
  );
}

/** Scores the cells that name a field. Zero means that `row` is no header. */
export function scoreHeaderRow(row: string[]): number {
  const cells = row.filter(Boolean);
  const scores = FIELDS.map((field) =>
    Math.max(0, ...cells.map((cell) => matchHeader(cell, field))),
  );
  const labels = cells.filter((cell) => !isInterrogative(cell));
  // A lone "No" or "N/A" is an answer in a data row.
  const hasKnownHeader = labels.some(
    (cell) => isKnownHeader(cell) && !/^(no?|yes|n\/?a|s[ií]|ja)$/i.test(cell),
  );
  const namedLabelCount = labels.filter(
    (cell) =>
      !/\d/.test(cell) && FIELDS.some((field) => matchHeader(cell, field) > 0),
  ).length;
  const hasData = cells.some((cell) => /^\d+([.,]\d+)+$/.test(cell));
  if (hasData || (!hasKnownHeader && namedLabelCount < 3)) return 0;
  return scores.reduce((total, score) => total + score, 0);
}

/** Finds a header in an unknown language: short labels above longer text. */
function findUnknownHeader(rows: string[][]): number | null {
  const width = Math.max(...rows.map((row) => row.filter(Boolean).length));
  const index = rows.findIndex((row) => row.filter(Boolean).length >= width);
  const labels = (rows[index] ?? []).filter(Boolean);
  const labelLength = Math.max(...labels.map((label) => label.length));
  const areLabels = labels.every(
    (label) =>
      parseNumber(label) === undefined && !/[?]|\d\.\d|\.$/.test(label),
  );
  const longerRowFraction = getFraction(
    rows.slice(index + 1).filter((row) => row.length > 0),
    (row) => row.some((cell) => cell.length > labelLength * 1.5),
  );
  const isHeader =
    areLabels &&
    labelLength <= MAX_UNKNOWN_HEADER_LENGTH &&
    longerRowFraction > 0.5;
  return isHeader ? index : null;
}

/** Returns the index of the header row, or null if there is none. */
export function detectHeaderRow(rows: string[][]): number | null {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = candidates.map(scoreHeaderRow);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0
    ? scores.indexOf(bestScore)
    : findUnknownHeader(candidates);
}
