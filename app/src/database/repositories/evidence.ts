import { and, eq, getTableColumns, isNull, not, type SQL } from "drizzle-orm";

import { getChangedFields } from "@/domain/fieldPatch";
import type { Evidence } from "@/domain/records";
import { assertRule, RuleError } from "@/domain/RuleError";
import { parseText, TEXT_LIMITS } from "@/domain/text";
import { getEditTimestamp } from "@/domain/time";

import type { LocalStore } from "../LocalStore";
import { queueChange, queueDelete } from "../replica/queueChange";
import { selectRecord } from "../replica/recordTables";
import { mediaFiles } from "../schema/local";
import { evidence, findings } from "../schema/records";
import { markChanged, type Transaction } from "../Transaction";
import { requireEditableAction } from "./actions";
import { prepareContentEdit } from "./audits";
import { requireLiveRecord } from "./guards";
import type { MediaFile } from "./media";

/** Its `findingId` is null if that finding is deleted. */
export interface EvidenceItem extends Evidence {
  /** Null when the device has no file for it. */
  media: MediaFile | null;
}

type EvidenceOwner = Pick<Evidence, "auditId" | "questionId" | "actionId">;
type RevisionContent = Pick<Evidence, "text" | "caption" | "findingId">;

export type NewEvidence = Pick<Evidence, "auditId" | "questionId" | "kind"> &
  Partial<RevisionContent> &
  Partial<
    Pick<Evidence, "id" | "actionId" | "file" | "annotatedOf" | "durationSec">
  > & { revisionId?: string };

export async function selectEvidenceItems(
  tx: Transaction,
  filter: SQL | undefined,
): Promise<EvidenceItem[]> {
  const rows = await tx.db
    .select({
      record: getTableColumns(evidence),
      media: getTableColumns(mediaFiles),
      isFindingDeleted: findings.deleted,
    })
    .from(evidence)
    .leftJoin(mediaFiles, eq(mediaFiles.evidenceId, evidence.id))
    .leftJoin(findings, eq(findings.id, evidence.findingId))
    .where(and(filter, not(evidence.deleted)))
    .orderBy(evidence.id);
  return rows.map(({ record, media, isFindingDeleted }) => ({
    ...record,
    findingId: isFindingDeleted ? null : record.findingId,
    media,
  }));
}

/**
 * Live evidence in creation order. An absent `questionId` or `actionId`
 * matches any value, and null matches only null.
 */
export function listEvidence(
  store: LocalStore,
  filter: Partial<EvidenceOwner> & { auditId: string },
): Promise<EvidenceItem[]> {
  const conditions = (["auditId", "questionId", "actionId"] as const).flatMap(
    (field) => {
      const value = filter[field];
      if (value === undefined) {
        return [];
      }
      return value === null
        ? isNull(evidence[field])
        : eq(evidence[field], value);
    },
  );
  return store.read((tx) => selectEvidenceItems(tx, and(...conditions)));
}

export async function getEvidence(
  store: LocalStore,
  id: string,
): Promise<EvidenceItem | null> {
  const [item] = await store.read((tx) =>
    selectEvidenceItems(tx, eq(evidence.id, id)),
  );
  return item ?? null;
}

/** Evidence of a corrective action stays editable after Close. */
async function prepareEvidenceEdit(
  tx: Transaction,
  {
    auditId,
    questionId,
    actionId = null,
  }: Pick<NewEvidence, keyof EvidenceOwner>,
): Promise<void> {
  if (actionId !== null) {
    await requireEditableAction(tx, actionId);
    return;
  }
  await prepareContentEdit(tx, auditId, questionId);
}

function parseRevision(
  kind: Evidence["kind"],
  { text = null, caption = "", findingId = null }: Partial<RevisionContent>,
): RevisionContent {
  assertRule(
    kind !== "text" || text !== null,
    "text_required",
    'text is null but kind is "text"',
  );
  return {
    text: text === null ? null : parseText("text", text, TEXT_LIMITS.longText),
    caption: parseText("caption", caption, TEXT_LIMITS.caption),
    findingId,
  };
}

async function queueNewEvidence(
  tx: Transaction,
  input: NewEvidence,
): Promise<string> {
  const { auditId, questionId, kind, actionId = null, file = null } = input;
  const id = input.id ?? tx.createId();
  assertRule(
    (kind === "text") === (file === null),
    "invalid_change",
    `file is ${file ? "set" : "null"} but kind is "${kind}"`,
  );
  assertRule(
    !(await selectRecord(tx, "evidence", id)),
    "invalid_change",
    `evidence ${id} already exists`,
  );
  await queueChange(tx, null, {
    entity: "evidence",
    entityId: id,
    op: "upsert",
    payload: {
      id,
      auditId,
      questionId,
      actionId,
      kind,
      file,
      annotatedOf: input.annotatedOf ?? null,
      durationSec: input.durationSec ?? null,
      revisionId: input.revisionId ?? tx.createId(),
      ...parseRevision(kind, input),
      updatedAt: tx.timestamp,
    },
  });
  if (file) {
    await tx.db.insert(mediaFiles).values({
      evidenceId: id,
      auditId,
      questionId,
      file,
      uploadState: "local",
    });
    markChanged(tx, "media", auditId);
  }
  return id;
}

/**
 * Returns the id of the new evidence. Its `file`, if any, must already be
 * stored on the device: the media row commits with the record.
 */
export function createEvidence(
  store: LocalStore,
  input: NewEvidence,
): Promise<string> {
  return store.write(async (tx) => {
    await prepareEvidenceEdit(tx, input);
    return queueNewEvidence(tx, input);
  });
}

/**
 * Like `createEvidence`, but also queues evidence whose audit or action stopped
 * being editable during the capture. The server then keeps it as a late change
 * or rejects it, and in both cases the queue keeps its file.
 */
export function createCapturedEvidence(
  store: LocalStore,
  input: NewEvidence,
): Promise<string> {
  return store.write(async (tx) => {
    await prepareEvidenceEdit(tx, input).catch((error: unknown) => {
      if (!(error instanceof RuleError)) throw error;
    });
    return queueNewEvidence(tx, input);
  });
}

/** Saves with the same `revisionId` replace one revision. */
export function reviseEvidence(
  store: LocalStore,
  input: Partial<RevisionContent> & { id: string; revisionId?: string },
): Promise<void> {
  return store.write(async (tx) => {
    const { id, text, caption, findingId } = input;
    const current = await requireLiveRecord(tx, "evidence", id);
    await prepareEvidenceEdit(tx, current);
    const patch = getChangedFields(current, { text, caption, findingId });
    if (Object.keys(patch).length === 0) {
      return;
    }
    await queueChange(tx, current, {
      entity: "evidence",
      entityId: id,
      op: "upsert",
      payload: {
        id,
        auditId: current.auditId,
        questionId: current.questionId,
        actionId: current.actionId,
        kind: current.kind,
        file: current.file,
        annotatedOf: current.annotatedOf,
        durationSec: current.durationSec,
        revisionId: input.revisionId ?? tx.createId(),
        ...parseRevision(current.kind, { ...current, ...patch }),
        updatedAt: getEditTimestamp(
          tx.timestamp,
          current.revisions.at(-1)?.createdAt,
        ),
      },
    });
  });
}

export function deleteEvidence(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    const current = await requireLiveRecord(tx, "evidence", id);
    await prepareEvidenceEdit(tx, current);
    await queueDelete(tx, "evidence", current, current.auditId);
  });
}
