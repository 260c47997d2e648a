// Flattens records and changes to comparable values. A key names one thing
// that a user can edit, and the empty string means absent or blank.
import type { AnswerContent } from "@/domain/answers";
import type {
  ActionFields,
  Answer,
  AuditFields,
  Change,
  Records,
} from "@/domain/records";

export interface Entry {
  /** The record's entity and id, such as `finding/<id>`. */
  recordKey: string;
  /** `recordKey` plus the field. */
  key: string;
  value: string;
}

export function createEntry(
  entity: string,
  id: string,
  field: string,
  value: string,
): Entry {
  return {
    recordKey: `${entity}/${id}`,
    key: `${entity}/${id}/${field}`,
    value,
  };
}

export function createAnswerEntry(
  answer: AnswerContent & Pick<Answer, "auditId" | "questionId">,
): Entry {
  const { auditId, questionId, result, score, note, flagged } = answer;
  const isBlank = result === "none" && score === null && !note && !flagged;
  const value = isBlank ? "" : JSON.stringify([result, score, note, flagged]);
  return createEntry("answer", `${auditId}:${questionId}`, "content", value);
}

export function createDeleteEntry(entity: string, id: string): Entry {
  return createEntry(entity, id, "deleted", "true");
}

function listFieldEntries(
  entity: string,
  id: string,
  fields: Record<string, string | undefined>,
): Entry[] {
  return Object.entries(fields).flatMap(([field, value]) =>
    value === undefined ? [] : createEntry(entity, id, field, value),
  );
}

export function listAuditEntries(id: string, fields: AuditFields): Entry[] {
  const { title, conclusion } = fields;
  const auditorIds = fields.auditorIds?.toSorted().join();
  return listFieldEntries("audit", id, { title, conclusion, auditorIds });
}

export function listActionEntries(id: string, fields: ActionFields): Entry[] {
  const { ownerId, action, status } = fields;
  return listFieldEntries("action", id, { ownerId, action, status });
}

export function listChangeEntries(change: Change): Entry[] {
  const { entity, entityId: id } = change;
  if (change.op === "delete") return [createDeleteEntry(entity, id)];
  switch (change.entity) {
    case "answer":
      return [createAnswerEntry(change.payload)];
    case "audit":
      return listAuditEntries(id, change.payload.fields);
    case "action":
      return listActionEntries(id, change.payload.fields);
    case "finding":
      return [createEntry(entity, id, "text", change.payload.description)];
    case "evidence":
      return [createEntry(entity, id, "text", change.payload.caption)];
    case "signature":
      return [createEntry(entity, id, "text", change.payload.operatorName)];
    case "template":
      return [createEntry(entity, id, "text", change.payload.name)];
    default:
      return [];
  }
}

function listDeleteEntries(records: Records): Entry[] {
  return Object.entries({
    audit: records.audits,
    finding: records.findings,
    evidence: records.evidence,
    signature: records.signatures,
    action: records.actions,
  }).flatMap(([entity, items]) =>
    items.flatMap(({ id, deleted }) =>
      deleted ? createDeleteEntry(entity, id) : [],
    ),
  );
}

export function listCurrentEntries(records: Records): Entry[] {
  return [
    ...records.answers.map(createAnswerEntry),
    ...records.audits.flatMap((audit) => listAuditEntries(audit.id, audit)),
    ...records.actions.flatMap((item) => listActionEntries(item.id, item)),
    ...records.findings.map(({ id, description }) =>
      createEntry("finding", id, "text", description),
    ),
    ...records.evidence.map(({ id, caption }) =>
      createEntry("evidence", id, "text", caption),
    ),
    ...records.signatures.map(({ id, operatorName }) =>
      createEntry("signature", id, "text", operatorName),
    ),
    ...records.templates.map(({ versionId, name }) =>
      createEntry("template", versionId, "text", name),
    ),
    ...listDeleteEntries(records),
  ];
}

/** The versions in conflict snapshots and in revisions. */
export function listHistoryEntries(records: Records): Entry[] {
  return [
    ...records.snapshots.flatMap(({ answersJson }) =>
      (JSON.parse(answersJson) as Answer[]).map(createAnswerEntry),
    ),
    ...records.findings.flatMap(({ id, revisions }) =>
      revisions.map((it) => createEntry("finding", id, "text", it.description)),
    ),
    ...records.evidence.flatMap(({ id, revisions }) =>
      revisions.map((it) => createEntry("evidence", id, "text", it.caption)),
    ),
  ];
}

export function indexValues(records: Records): (key: string) => string {
  const values = new Map(
    listCurrentEntries(records).map(({ key, value }) => [key, value]),
  );
  return (key) => values.get(key) ?? "";
}

export function includesEntry(entries: Entry[], expected: Entry): boolean {
  return entries.some(
    ({ key, value }) => key === expected.key && value === expected.value,
  );
}

/** What a signer or a closer reviews, independent of the app's content hash. */
export function listReviewedContent(
  records: Records,
  auditId: string,
): string[] {
  const isLive = (record: { auditId: string; deleted?: boolean }): boolean =>
    record.auditId === auditId && !record.deleted;
  const audit = records.audits.find(({ id }) => id === auditId);
  return [
    ...records.answers
      .filter(isLive)
      .map(createAnswerEntry)
      .map(({ key, value }) => `${key} ${value}`),
    ...records.findings
      .filter(isLive)
      .map((it) => `finding ${it.id} ${it.severity} ${it.description}`),
    ...records.evidence
      .filter((it) => isLive(it) && it.actionId === null)
      .map((it) => `evidence ${it.id} ${it.caption}`),
    `conclusion ${audit?.conclusion}`,
  ].sort();
}
