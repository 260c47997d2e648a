import { assertRule } from "./RuleError";

/** The API's limits, in Unicode code points. */
export const TEXT_LIMITS = {
  name: 200,
  clause: 200,
  email: 254,
  caption: 500,
  sectionTitle: 500,
  reason: 2000,
  questionText: 4000,
  longText: 10_000,
} as const;

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/**
 * Removes U+0000, which PostgreSQL refuses, and replaces each lone surrogate,
 * which has no UTF-8 form, with U+FFFD.
 */
export function sanitizeText(text: string): string {
  return text
    .replaceAll("\0", "")
    .replace(SURROGATES, (match) => (match.length === 2 ? match : "\uFFFD"));
}

/** Returns `text` sanitized. Throws if it has over `limit` code points. */
export function parseText(field: string, text: string, limit: number): string {
  const sanitized = sanitizeText(text);
  assertRule(
    sanitized.length <= limit || Array.from(sanitized).length <= limit,
    "text_too_long",
    `${field} exceeds ${limit} code points`,
  );
  return sanitized;
}

/** Like `parseText`, but trims `text` and throws if nothing remains. */
export function parseRequiredText(
  field: string,
  text: string,
  limit: number,
): string {
  const trimmed = parseText(field, sanitizeText(text).trim(), limit);
  assertRule(trimmed !== "", "text_required", `${field} is empty`);
  return trimmed;
}

/** Orders ids, dates and timestamps as the server does, without a locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
