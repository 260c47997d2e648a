import { parseActionFields } from "../actions";
import { getAnswerContent, getAnswerId } from "../answers";
import { type NewAuditFields, OPTIONAL_AUDIT_FIELDS } from "../auditFields";
import type {
  Answer,
  Audit,
  Change,
  ChecklistTemplate,
  CorrectiveAction,
  Evidence,
  Finding,
  LateChange,
  PayloadOf,
  Snapshot,
  SyncedRecord,
} from "../records";

/** What the server adds to a change, as far as the device can predict it. */
export interface ChangeContext {
  userId: string;
  queuedAt: string;
  /** The number that a new template version is expected to get. */
  templateVersion: number | null;
}

function applyTemplate(
  payload: PayloadOf<"template">,
  { userId, templateVersion }: ChangeContext,
): ChecklistTemplate {
  return {
    ...payload,
    version: templateVersion ?? 1,
    createdBy: userId,
    deleted: false,
  };
}

function applyAuditFields(
  current: Audit | null,
  { id, fields, base }: PayloadOf<"audit">,
  { userId, queuedAt }: ChangeContext,
): Audit | null {
  if (current || base) {
    return current && { ...current, ...fields, updatedAt: queuedAt };
  }
  return {
    id,
    ...OPTIONAL_AUDIT_FIELDS,
    ...(fields as NewAuditFields),
    templateVersionId: null,
    templateVersion: null,
    status: "planned",
    startedAt: null,
    closedAt: null,
    closedBy: null,
    contentHash: null,
    reopenings: [],
    previousAuditId: null,
    createdBy: userId,
    updatedAt: queuedAt,
    deleted: false,
  };
}

function applyStart(
  current: Audit | null,
  { templateVersionId, startedAt }: PayloadOf<"auditStart">,
): Audit | null {
  if (!current || current.startedAt !== null) {
    return current;
  }
  return { ...current, templateVersionId, startedAt };
}

function applyClose(
  current: Audit | null,
  { contentHash, closedAt }: PayloadOf<"auditClose">,
  { userId }: ChangeContext,
): Audit | null {
  if (!current || current.closedAt !== null) {
    return current;
  }
  return { ...current, contentHash, closedAt, closedBy: userId };
}

function applyReopen(
  current: Audit | null,
  { reason, reopenedAt }: PayloadOf<"auditReopen">,
  { userId }: ChangeContext,
): Audit | null {
  if (!current || current.closedAt === null) {
    return current;
  }
  return {
    ...current,
    contentHash: null,
    closedAt: null,
    closedBy: null,
    reopenings: [
      ...current.reopenings,
      { reason, reopenedAt, reopenedBy: userId },
    ],
  };
}

/** The displayed rev stays the one that the author saw. */
function applyAnswer(
  payload: PayloadOf<"answer">,
  { userId }: ChangeContext,
): Answer {
  const { auditId, questionId, updatedAt, baseRev } = payload;
  return {
    id: getAnswerId(auditId, questionId),
    auditId,
    questionId,
    ...getAnswerContent(payload),
    updatedBy: userId,
    updatedAt,
    rev: baseRev,
  };
}

/** Makes `revision` the newest, replacing an earlier save of the same pass. */
function putRevision<Revision extends { id: string }>(
  revisions: Revision[] | undefined,
  revision: Revision,
): Revision[] {
  const others = revisions?.filter(({ id }) => id !== revision.id) ?? [];
  return [...others, revision];
}

function applyFinding(
  current: Finding | null,
  { revisionId, updatedAt, ...fields }: PayloadOf<"finding">,
  { userId }: ChangeContext,
): Finding {
  const authorship = { createdBy: userId, createdAt: updatedAt };
  const content = {
    description: fields.description,
    severity: fields.severity,
  };
  return {
    ...(current ?? { ...fields, ...authorship, ordinal: null, deleted: false }),
    ...content,
    revisions: putRevision(current?.revisions, {
      id: revisionId,
      ...content,
      ...authorship,
    }),
  };
}

function applyEvidence(
  current: Evidence | null,
  { revisionId, updatedAt, ...fields }: PayloadOf<"evidence">,
  { userId }: ChangeContext,
): Evidence {
  const authorship = { createdBy: userId, createdAt: updatedAt };
  const content = {
    text: fields.text,
    caption: fields.caption,
    findingId: fields.findingId,
  };
  return {
    ...(current ?? {
      ...fields,
      ...authorship,
      remoteKey: null,
      deleted: false,
    }),
    ...content,
    revisions: putRevision(current?.revisions, {
      id: revisionId,
      ...content,
      ...authorship,
    }),
  };
}

function createAction(
  { id, auditId, findingId, fields, updatedAt }: PayloadOf<"action">,
  { userId }: ChangeContext,
): CorrectiveAction {
  return {
    id,
    auditId,
    findingId,
    ...parseActionFields({ dueDate: "", ...fields }),
    doneBy: null,
    doneAt: null,
    verifiedBy: null,
    verifiedAt: null,
    createdBy: userId,
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
  };
}

function applyActionFields(
  current: CorrectiveAction | null,
  payload: PayloadOf<"action">,
  context: ChangeContext,
): CorrectiveAction | null {
  if (!current && payload.base) {
    return null;
  }
  const { fields, updatedAt } = payload;
  const action = { ...(current ?? createAction(payload, context)), ...fields };
  const isDone = action.status !== "open";
  const isVerified = action.status === "verified";
  return {
    ...action,
    updatedAt,
    doneBy: isDone ? (action.doneBy ?? context.userId) : null,
    doneAt: isDone ? (action.doneAt ?? updatedAt) : null,
    verifiedBy: isVerified ? (action.verifiedBy ?? context.userId) : null,
    verifiedAt: isVerified ? (action.verifiedAt ?? updatedAt) : null,
  };
}

/**
 * Returns the record that screens show while `change` is pending. `current` is
 * the record of `CHANGE_COLLECTIONS[change.entity]`, or null if there is none.
 */
export function applyChange(
  current: SyncedRecord | null,
  change: Change,
  context: ChangeContext,
): SyncedRecord | null {
  const { userId, queuedAt } = context;
  if (change.op === "delete") {
    return current && { ...current, deleted: true };
  }
  switch (change.entity) {
    case "system":
      return { deleted: false, ...current, ...change.payload };
    case "template":
      return current ?? applyTemplate(change.payload, context);
    case "audit":
      return applyAuditFields(current as Audit | null, change.payload, context);
    case "auditStart":
      return applyStart(current as Audit | null, change.payload);
    case "auditClose":
      return applyClose(current as Audit | null, change.payload, context);
    case "auditReopen":
      return applyReopen(current as Audit | null, change.payload, context);
    case "answer":
      return applyAnswer(change.payload, context);
    case "finding":
      return applyFinding(current as Finding | null, change.payload, context);
    case "evidence":
      return applyEvidence(current as Evidence | null, change.payload, context);
    case "signature":
      return (
        current ?? { ...change.payload, createdBy: userId, deleted: false }
      );
    case "snapshotReview":
      return (
        current && {
          ...(current as Snapshot),
          reviewedBy: userId,
          reviewedAt: queuedAt,
        }
      );
    case "action":
      return applyActionFields(
        current as CorrectiveAction | null,
        change.payload,
        context,
      );
    case "lateChangeApply":
      return current && { ...(current as LateChange), appliedAt: queuedAt };
  }
}
