import { readFileSync } from "node:fs";
import path from "node:path";

import { assertValidAnswer } from "@/domain/answers";
import { deriveStatus } from "@/domain/auditStatus";
import { computeContentHash, type HashedContent } from "@/domain/contentHash";
import { isValidEmail } from "@/domain/email";
import { assignOrdinals } from "@/domain/findings";
import { findPreviousAuditId } from "@/domain/previousAudit";
import type { Answer, Audit, Finding, Question } from "@/domain/records";
import { RuleError } from "@/domain/RuleError";

/** The server's tests read the same files. */
function readVectors<Input>(fileName: string) {
  const file = path.join(__dirname, "../../../server/api/vectors", fileName);
  return JSON.parse(readFileSync(file, "utf8")) as (Input & {
    name: string;
    expected: unknown;
  })[];
}

function isValidAnswer(question: Question, answer: Answer) {
  try {
    assertValidAnswer(question, answer);
    return true;
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
}

test.each(readVectors<Audit & { toDoCount: number }>("status.json"))(
  "status: $name",
  (vector) => {
    expect(deriveStatus(vector, vector.toDoCount)).toBe(vector.expected);
  },
);

test.each(
  readVectors<{ question: Question; answer: Answer }>("answer-validity.json"),
)("answer validity: $name", ({ question, answer, expected }) => {
  expect(isValidAnswer(question, answer)).toBe(expected);
});

test.each(readVectors<HashedContent>("content-hash.json"))(
  "content hash: $name",
  (vector) => {
    expect(computeContentHash(vector)).toBe(vector.expected);
  },
);

test.each(readVectors<{ findings: Finding[] }>("finding-ordinals.json"))(
  "finding ordinals: $name",
  ({ findings, expected }) => {
    const ordinals = assignOrdinals(findings).map((it) => [it.id, it.ordinal]);

    expect(Object.fromEntries(ordinals)).toEqual(expected);
  },
);

test.each(
  readVectors<{ audit: Audit; audits: Audit[] }>("previous-audit.json"),
)("previous audit: $name", ({ audit, audits, expected }) => {
  expect(findPreviousAuditId(audit, audits)).toBe(expected);
});

test.each(readVectors<{ email: string }>("email-validity.json"))(
  "e-mail validity: $name",
  ({ email, expected }) => {
    expect(isValidEmail(email)).toBe(expected);
  },
);
