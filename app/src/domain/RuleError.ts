import type { RejectionReason } from "./records";

export type RuleErrorCode =
  | RejectionReason
  | "na_not_allowed"
  | "score_not_allowed"
  | "score_out_of_range"
  | "text_required"
  | "text_too_long"
  | "invalid_dates";

/** An edit that the rules refuse. Nothing was written. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = "RuleError";
    this.code = code;
  }
}

export function assertRule(
  condition: unknown,
  code: RuleErrorCode,
  message: string,
): asserts condition {
  if (!condition) {
    throw new RuleError(code, message);
  }
}
