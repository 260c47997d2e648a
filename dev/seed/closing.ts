import { readFile } from "node:fs/promises";
import path from "node:path";

import { v7 as createId } from "uuid";

import { computeContentHash } from "@/domain/contentHash";

import type { ApiClient } from "./apiClient";
import type { SeededAudit } from "./audits";
import { createUpsert } from "./createUpsert";
import { getTimestamp } from "./dates";

async function fetchContentHash(
  client: ApiClient,
  auditId: string,
): Promise<string> {
  const { audits, answers, findings, evidence } = await client.pull();
  const audit = audits.find(({ id }) => id === auditId);
  if (!audit) throw new Error(`GET /sync did not return audit ${auditId}.`);

  const isInAudit = (record: { auditId: string }) => record.auditId === auditId;
  return computeContentHash({
    answers: answers.filter(isInAudit),
    findings: findings.filter(isInAudit),
    evidence: evidence.filter(isInAudit),
    conclusion: audit.conclusion,
    disagreements: audit.disagreements,
  });
}

/** Adds a signature that attests the audit's current content. */
export async function signAudit(
  client: ApiClient,
  audit: SeededAudit,
  signedAt = getTimestamp(),
): Promise<void> {
  const id = createId();
  await client.push([
    createUpsert("signature", id, {
      id,
      auditId: audit.id,
      operatorName: "Site Manager",
      operatorRole: "Operations",
      imagePngBase64: await readFile(
        path.join(__dirname, "images/signature.png"),
        "base64",
      ),
      contentHash: await fetchContentHash(client, audit.id),
      signedAt,
    }),
  ]);
}

/** Needs every question answered, a finding per negative, and a signature. */
export async function closeAudit(
  client: ApiClient,
  audit: SeededAudit,
  closedAt = getTimestamp(),
): Promise<void> {
  await client.push([
    createUpsert("auditClose", audit.id, {
      auditId: audit.id,
      contentHash: await fetchContentHash(client, audit.id),
      closedAt,
    }),
  ]);
}
