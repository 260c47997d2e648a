import { and, eq, isNull } from "drizzle-orm";

import { assertPlanner } from "@/domain/access";
import { checkClose, type CloseCheck } from "@/domain/closeCheck";
import type { Conflict } from "@/domain/conflicts";
import { computeContentHash } from "@/domain/contentHash";
import { assignReferences, type ReferencedFinding } from "@/domain/findings";
import type { Answer, Signature } from "@/domain/records";
import { assertRule, RuleError } from "@/domain/RuleError";
import { parseRequiredText, TEXT_LIMITS } from "@/domain/text";

import type { LocalStore } from "../LocalStore";
import { queueChange } from "../replica/queueChange";
import { changes, mediaFiles } from "../schema/local";
import { evidence } from "../schema/records";
import type { Transaction } from "../Transaction";
import { selectAnswers } from "./answers";
import { type AuditDetail, selectAuditDetail } from "./auditQueries";
import { matchCloseChanges } from "./closeRequests";
import { selectConflicts } from "./conflicts";
import { type EvidenceItem, selectEvidenceItems } from "./evidence";
import { selectAllFindings } from "./findings";
import { requireEditableAudit, requireLiveRecord } from "./guards";
import { isPendingMedia } from "./media";
import { selectSignatures } from "./signatures";

/** All that a report shows, read in one transaction with its hash. */
export interface AuditContent {
  audit: AuditDetail;
  /** In checklist order. */
  answers: Answer[];
  findings: ReferencedFinding[];
  /** Without the evidence of corrective actions. */
  evidence: EvidenceItem[];
  signatures: Signature[];
  unreviewedConflicts: Conflict[];
  contentHash: string;
  closeCheck: CloseCheck;
}

async function selectAuditContent(
  tx: Transaction,
  auditId: string,
): Promise<AuditContent | null> {
  const audit = await selectAuditDetail(tx, auditId);
  if (!audit) {
    return null;
  }
  const { checklist, conclusion, disagreements } = audit;
  const isAuditEvidence = and(
    eq(evidence.auditId, auditId),
    isNull(evidence.actionId),
  );
  const conflicts = await selectConflicts(tx, auditId);
  const content = {
    answers: await selectAnswers(tx, auditId, checklist),
    findings: assignReferences(checklist, await selectAllFindings(tx, auditId)),
    evidence: await selectEvidenceItems(tx, isAuditEvidence),
    signatures: await selectSignatures(tx, auditId),
    unreviewedConflicts: conflicts.filter((item) => item.reviewedAt === null),
  };
  const contentHash = computeContentHash({
    ...content,
    // The hash covers each stored `findingId`, which `EvidenceItem` may clear.
    evidence: await tx.db.select().from(evidence).where(isAuditEvidence),
    conclusion,
    disagreements,
  });
  const closeCheck = checkClose({
    ...content,
    checklist,
    contentHash,
    conclusion,
    unsentMediaCount: await tx.db.$count(
      mediaFiles,
      and(eq(mediaFiles.auditId, auditId), isPendingMedia),
    ),
  });
  return { audit, ...content, contentHash, closeCheck };
}

/** Null for an audit that is cancelled or not on the device. */
export function getAuditContent(
  store: LocalStore,
  auditId: string,
): Promise<AuditContent | null> {
  return store.read((tx) => selectAuditContent(tx, auditId));
}

/** Closes the audit if its content is still what `contentHash` attests. */
export function closeAudit(
  store: LocalStore,
  { auditId, contentHash }: { auditId: string; contentHash: string },
): Promise<void> {
  return store.write(async (tx) => {
    const audit = await requireEditableAudit(tx, auditId);
    const content = await selectAuditContent(tx, auditId);
    assertRule(
      content?.audit.template,
      "not_found",
      `the template version of audit ${auditId} is not on the device`,
    );
    const [blocker] = content.closeCheck.blockers;
    if (blocker) {
      throw new RuleError(blocker, `audit ${auditId} has blocker ${blocker}`);
    }
    assertRule(
      content.contentHash === contentHash,
      "content_changed",
      `contentHash of audit ${auditId} differs from the reviewed one`,
    );
    // This Close supersedes any that the server rejected.
    await tx.db
      .delete(changes)
      .where(and(eq(changes.state, "rejected"), matchCloseChanges(auditId)));
    await queueChange(tx, audit, {
      entity: "auditClose",
      entityId: auditId,
      op: "upsert",
      payload: { auditId, contentHash, closedAt: tx.timestamp },
    });
  });
}

export function reopenAudit(
  store: LocalStore,
  input: { auditId: string; reason: string },
): Promise<void> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    const { auditId } = input;
    const reason = parseRequiredText(
      "reason",
      input.reason,
      TEXT_LIMITS.reason,
    );
    const audit = await requireLiveRecord(tx, "audits", auditId);
    if (audit.closedAt !== null) {
      await queueChange(tx, audit, {
        entity: "auditReopen",
        entityId: auditId,
        op: "upsert",
        payload: { auditId, reason, reopenedAt: tx.timestamp },
      });
    }
  });
}
