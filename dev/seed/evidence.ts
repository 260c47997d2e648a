import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { v7 as createId } from "uuid";

import type { ApiClient, Schemas } from "./apiClient";
import type { SeededAudit } from "./audits";
import { createUpsert } from "./createUpsert";
import { getTimestamp } from "./dates";
import { getQuestion } from "./templates";

type EvidencePayload = Schemas["EvidencePayload"];

type EvidenceDraft = { questionNumber: number } & Partial<
  Pick<EvidencePayload, "caption" | "findingId" | "updatedAt">
>;

async function createEvidence(
  client: ApiClient,
  audit: SeededAudit,
  { questionNumber, ...values }: EvidenceDraft,
  content: Pick<EvidencePayload, "kind" | "text" | "file">,
): Promise<string> {
  const id = createId();
  await client.push([
    createUpsert("evidence", id, {
      id,
      auditId: audit.id,
      questionId: getQuestion(audit.template, questionNumber).id,
      revisionId: createId(),
      actionId: null,
      annotatedOf: null,
      durationSec: null,
      findingId: null,
      caption: "",
      updatedAt: getTimestamp(),
      ...values,
      ...content,
    }),
  ]);
  return id;
}

/** Returns the id of the new evidence record. */
export function createTextEvidence(
  client: ApiClient,
  audit: SeededAudit,
  { text, ...draft }: EvidenceDraft & { text: string },
): Promise<string> {
  return createEvidence(client, audit, draft, {
    kind: "text",
    text,
    file: null,
  });
}

/** Uploads a drawing of a pressure gauge and returns the evidence id. */
export async function createPhotoEvidence(
  client: ApiClient,
  audit: SeededAudit,
  draft: EvidenceDraft,
): Promise<string> {
  const mimeType = "image/jpeg";
  const bytes = await readFile(path.join(__dirname, "images/gauge.jpg"));
  const evidenceId = await createEvidence(client, audit, draft, {
    kind: "photo",
    text: null,
    file: {
      mimeType,
      byteSize: bytes.length,
      sha256: createHash("sha256").update(bytes).digest("hex"),
      width: 1024,
      height: 768,
    },
  });

  const form = new FormData();
  form.set("auditId", audit.id);
  form.set("evidenceId", evidenceId);
  form.set("file", new File([bytes], "gauge.jpg", { type: mimeType }));
  await client.send("POST", "/media", form);
  return evidenceId;
}
