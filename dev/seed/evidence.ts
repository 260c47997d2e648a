import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { v7 as createId } from "uuid";

import type { ApiClient, Schemas } from "./apiClient";
import type { SeededAudit } from "./audits";
import { createUpsert } from "./createUpsert";
import { getTimestamp } from "./dates";
import { getQuestion } from "./templates";

const PHOTO_PATH = path.join(__dirname, "images/gauge.jpg");
const PHOTO_TYPE = "image/jpeg";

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

/** Pushes a photo's record without its file and returns the evidence id. */
export async function createPhotoRecord(
  client: ApiClient,
  audit: SeededAudit,
  draft: EvidenceDraft,
): Promise<string> {
  const bytes = await readFile(PHOTO_PATH);
  return createEvidence(client, audit, draft, {
    kind: "photo",
    text: null,
    file: {
      mimeType: PHOTO_TYPE,
      byteSize: bytes.length,
      sha256: createHash("sha256").update(bytes).digest("hex"),
      width: 1024,
      height: 768,
    },
  });
}

/** Uploads a drawing of a pressure gauge and returns the evidence id. */
export async function createPhotoEvidence(
  client: ApiClient,
  audit: SeededAudit,
  draft: EvidenceDraft,
): Promise<string> {
  const evidenceId = await createPhotoRecord(client, audit, draft);
  const bytes = await readFile(PHOTO_PATH);
  const form = new FormData();
  form.set("auditId", audit.id);
  form.set("evidenceId", evidenceId);
  form.set("file", new File([bytes], "gauge.jpg", { type: PHOTO_TYPE }));
  await client.send("POST", "/media", form);
  return evidenceId;
}
