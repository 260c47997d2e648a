// Checked after every write to the server.
import type { Audit, AuditStatus, Change, Records } from "@/domain/records";

import type { Journal } from "../Journal";
import {
  createDeleteEntry,
  includesEntry,
  listReviewedContent,
} from "../values";
import { assertInvariant, assertInvariantEqual } from "./assertInvariant";

export interface Delivery {
  change: Change;
  status: string | undefined;
}

function deriveStatus(audit: Audit, records: Records): AuditStatus {
  if (audit.closedAt) return "closed";
  if (!audit.startedAt) return "planned";
  const hasQuestionToDo = records.answers.some(
    ({ auditId, result }) => auditId === audit.id && result === "none",
  );
  return hasQuestionToDo ? "in_progress" : "completed";
}

function checkAudit(audit: Audit, records: Records, journal: Journal): void {
  const version = records.templates.find(
    ({ versionId }) => versionId === audit.templateVersionId,
  );
  const questions = version?.sections.flatMap((it) => it.questions) ?? [];
  const answers = records.answers.filter((it) => it.auditId === audit.id);
  assertInvariantEqual(
    6,
    answers.map(({ questionId }) => questionId).sort(),
    questions.map(({ id }) => id).sort(),
    `the answers of audit ${audit.id} differ from its frozen version`,
  );
  assertInvariantEqual(
    8,
    audit.status,
    deriveStatus(audit, records),
    `audit ${audit.id} has the wrong status`,
  );
  if (audit.closedAt) {
    assertInvariantEqual(
      8,
      listReviewedContent(records, audit.id),
      journal.reviewedContents.get(`${audit.id}:${audit.contentHash}`),
      `closed audit ${audit.id} differs from what the closer reviewed`,
    );
  }
}

export function checkServerRecords(
  records: Records,
  timeMs: number,
  journal: Journal,
): void {
  records.audits.forEach((audit) => checkAudit(audit, records, journal));

  const revisions = [...records.findings, ...records.evidence].flatMap((item) =>
    item.revisions.map(({ id, createdAt }) => ({ id, updatedAt: createdAt })),
  );
  const { answers, audits, actions } = records;
  for (const item of [...answers, ...audits, ...actions, ...revisions]) {
    const isPast = Date.parse(item.updatedAt) <= timeMs;
    assertInvariant(5, isPast, "updatedAt is in the future", item);
  }

  for (const { id } of records.findings.filter(({ deleted }) => deleted)) {
    const wasDeleted = includesEntry(
      journal.edits,
      createDeleteEntry("finding", id),
    );
    assertInvariant(7, wasDeleted, `no user deleted finding ${id}`);
  }
}

/** Compares two states of one epoch. */
export function checkServerTransition(before: Records, after: Records): void {
  for (const answer of before.answers) {
    const next = after.answers.find(({ id }) => id === answer.id);
    if ((next?.rev ?? 0) <= answer.rev) {
      assertInvariantEqual(4, next, answer, "an answer changed without a save");
    }
  }
  for (const { id, templateVersionId } of before.audits) {
    if (templateVersionId) {
      assertInvariantEqual(
        6,
        after.audits.find((audit) => audit.id === id)?.templateVersionId,
        templateVersionId,
        `the frozen version of audit ${id} changed`,
      );
    }
  }
  for (const { id, deleted } of before.findings) {
    const next = after.findings.find((finding) => finding.id === id);
    assertInvariant(7, next !== undefined, `finding ${id} is missing`);
    const hasReturned = deleted && !next?.deleted;
    assertInvariant(7, !hasReturned, `deleted finding ${id} returned`);
  }
}

/** `before` and `after` are the server's records around one push. */
export function checkRepeatedChanges(
  earlierDeliveries: ReadonlyMap<string, Delivery>,
  deliveries: Delivery[],
  before: Records,
  after: Records,
): void {
  const isRepeated = ({ change }: Delivery): boolean =>
    earlierDeliveries.has(change.id);
  for (const delivery of deliveries.filter(isRepeated)) {
    assertInvariantEqual(
      3,
      delivery,
      earlierDeliveries.get(delivery.change.id),
      "a repeated change id has another payload or result",
    );
  }
  if (deliveries.every(isRepeated)) {
    assertInvariantEqual(
      3,
      { ...after, serverTime: null },
      { ...before, serverTime: null },
      "a repeated push changed the records",
    );
  }
}
