import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import { type AnswerContent, isBlankAnswer } from "./answers";
import type { Evidence, EvidenceFile, Finding } from "./records";
import { compareStrings } from "./text";

export interface HashedContent {
  answers: readonly (AnswerContent & { questionId: string })[];
  findings: readonly Pick<
    Finding,
    "id" | "questionId" | "severity" | "description" | "deleted"
  >[];
  /** With each `findingId` as stored, also where that finding is deleted. */
  evidence: readonly (Pick<
    Evidence,
    | "id"
    | "questionId"
    | "findingId"
    | "actionId"
    | "kind"
    | "text"
    | "caption"
    | "deleted"
  > & { file: Pick<EvidenceFile, "sha256"> | null })[];
  conclusion: string;
  disagreements: string;
}

const encoder = new TextEncoder();

/** Most fields are ids and results, and encoding each is slow. */
function getByteLength(text: string): number {
  return /^[ -~]*$/.test(text) ? text.length : encoder.encode(text).length;
}

function listCanonicalFields(content: HashedContent): (string | null)[] {
  const answers = content.answers
    .filter((answer) => !isBlankAnswer(answer))
    .sort((left, right) => compareStrings(left.questionId, right.questionId))
    .flatMap((answer) => [
      "answer",
      answer.questionId,
      answer.result,
      answer.score?.toString() ?? null,
      answer.note,
      answer.flagged ? "1" : "0",
    ]);
  const findings = content.findings
    .filter((finding) => !finding.deleted)
    .sort((left, right) => compareStrings(left.id, right.id))
    .flatMap((finding) => [
      "finding",
      finding.id,
      finding.questionId,
      finding.severity,
      finding.description,
    ]);
  const evidence = content.evidence
    .filter((item) => !item.deleted && item.actionId === null)
    .sort((left, right) => compareStrings(left.id, right.id))
    .flatMap((item) => [
      "evidence",
      item.id,
      item.questionId,
      item.findingId,
      item.kind,
      item.text,
      item.caption,
      item.file?.sha256 ?? null,
    ]);
  return [
    "clausemark-content-v1",
    ...answers,
    ...findings,
    ...evidence,
    "conclusion",
    content.conclusion,
    "disagreements",
    content.disagreements,
  ];
}

/**
 * The SHA-256 that signatures and Close attest. Each field is hashed as
 * `<UTF-8 byte length>:<bytes>`, and null as the empty string.
 */
export function computeContentHash(content: HashedContent): string {
  const text = listCanonicalFields(content)
    .map((field) => field ?? "")
    .map((field) => `${getByteLength(field)}:${field}`)
    .join("");
  return bytesToHex(sha256(encoder.encode(text)));
}
