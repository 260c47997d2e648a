import { TEMPLATE_LIMITS } from "../templateVersion";

import { NO_TERMS, YES_TERMS, normalizeTerm } from "./vocabulary";

const MAX_REFERENCE_LENGTH = 30;
const MAX_KEYWORD_LENGTH = 20;
const NUMBER = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const DASH = /^[-–—]$/;
const CHECK_MARK = /^[✓✔☑✅☒]\uFE0F?$/u;
const CROSS_MARK = /^[✗✘☐❌]\uFE0F?$/u;

/** Whether `text` looks like "4", "8.4.2", "V1.2", "AC-2(1)" or "7.1.5 b)". */
export function isReference(text: string): boolean {
  return (
    text.length <= MAX_REFERENCE_LENGTH &&
    /\d/.test(text) &&
    !/\p{L}{5}|\p{L}{2}\s\p{L}{2}/u.test(text)
  );
}

export function isInterrogative(text: string): boolean {
  return text.includes("?");
}

/** Parses a number with a decimal point or comma. */
export function parseNumber(text: string): number | undefined {
  const numberText = text.normalize("NFKC").replace(",", ".");
  return NUMBER.test(numberText) ? Number(numberText) : undefined;
}

/** Returns undefined if `text` is neither a yes nor a no. Empty text is a no. */
export function parseBoolean(text: string): boolean | undefined {
  if (text === "" || DASH.test(text) || CROSS_MARK.test(text)) return false;
  if (CHECK_MARK.test(text)) return true;
  if (text.length > MAX_KEYWORD_LENGTH) return undefined;
  const term = normalizeTerm(text);
  if (YES_TERMS.has(term)) return true;
  return NO_TERMS.has(term) ? false : undefined;
}

/** Returns null for "not scorable" and undefined for an invalid score. */
export function parseMaxScore(text: string): number | null | undefined {
  if (text === "" || DASH.test(text) || /^n\/?a$/i.test(text)) return null;
  const score = parseNumber(text.replace(/\s*(pts?|points?)\.?$/i, ""));
  if (score === undefined || !Number.isInteger(score)) return undefined;
  if (score === 0) return null;
  return score > 0 && score <= TEMPLATE_LIMITS.maxScore ? score : undefined;
}

/** Titles that differ only in case, spacing or a final period share a key. */
export function getSectionKey(title: string): string {
  return title
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+|[.:]$/g, "");
}

/** Returns the fraction of `items` that satisfy `predicate`; 0 if empty. */
export function getFraction<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / Math.max(items.length, 1);
}

/** Whether `parent` is "4", "4." or "4.0" and `child` is "4.1". */
export function isParentClause(parent: string, child: string): boolean {
  const prefix = parent.replace(/\.0?$/, "");
  return parent !== "" && parent !== child && child.startsWith(`${prefix}.`);
}
