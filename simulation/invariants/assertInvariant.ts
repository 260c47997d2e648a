import { isDeepStrictEqual } from "node:util";

/** `number` is the invariant's number in docs/sync.md. */
export function assertInvariant(
  number: number,
  condition: boolean,
  message: string,
  details?: unknown,
): void {
  if (!condition) {
    const suffix = details === undefined ? "" : `: ${JSON.stringify(details)}`;
    throw new Error(`Invariant ${number}: ${message}${suffix}`);
  }
}

export function assertInvariantEqual(
  number: number,
  actual: unknown,
  expected: unknown,
  message: string,
): void {
  const isEqual = isDeepStrictEqual(actual, expected);
  assertInvariant(number, isEqual, message, { actual, expected });
}
