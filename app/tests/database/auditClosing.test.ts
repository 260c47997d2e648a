import { createAction } from "@/database/repositories/actions";
import {
  closeAudit,
  getAuditContent,
  reopenAudit,
} from "@/database/repositories/auditClosing";
import { getAudit } from "@/database/repositories/auditQueries";
import { createEvidence } from "@/database/repositories/evidence";
import { saveFinding } from "@/database/repositories/findings";
import {
  applyLateChanges,
  listLateChanges,
} from "@/database/repositories/lateChanges";
import {
  addSignature,
  deleteSignature,
} from "@/database/repositories/signatures";

import { type AuditFixture, openAuditFixture } from "../support/auditFixture";
import {
  buildQuestions,
  buildSignature,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../support/recordBuilders";
import { seedRecords } from "../support/testStore";

async function readContent({ store, auditId }: AuditFixture) {
  const content = await getAuditContent(store, auditId);
  if (!content) throw new Error(`Audit ${auditId} is absent`);
  return content;
}

async function openSignedAudit() {
  const fixture = await openAuditFixture({ questions: buildQuestions(1) });
  const { store, auditId } = fixture;
  await fixture.saveAnswerAt(0, { result: "positive" });
  const findingId = await saveFinding(store, {
    auditId,
    questionId: null,
    description: "Labels are worn",
    severity: "observation",
  });
  const { contentHash } = await readContent(fixture);
  const review = { auditId, contentHash };
  const signatureId = await addSignature(store, buildSignature(review));
  return { ...fixture, findingId, signatureId, review };
}

test("the check lists what blocks Close", async () => {
  const fixture = await openAuditFixture();
  await fixture.saveAnswerAt(1, { result: "negative" });

  expect((await readContent(fixture)).closeCheck).toMatchObject({
    blockers: ["questions_to_do", "finding_missing", "signature_missing"],
    questionsToDo: [{ number: 1 }, { number: 3 }],
    negativesWithoutFinding: [{ number: 2 }],
  });
});

test("a signature made before an edit is outdated but does not block", async () => {
  const fixture = await openSignedAudit();

  await fixture.saveAnswerAt(0, { note: "Added later" });

  expect((await readContent(fixture)).closeCheck).toMatchObject({
    blockers: [],
    outdatedSignatureCount: 1,
  });
});

test("Close makes the audit read-only", async () => {
  const { store, auditId, review } = await openSignedAudit();

  await closeAudit(store, review);

  expect(await getAudit(store, auditId)).toMatchObject({
    status: "closed",
    contentHash: review.contentHash,
    isEditable: false,
  });
});

test("Close needs a live signature", async () => {
  const { store, signatureId, review } = await openSignedAudit();
  await deleteSignature(store, signatureId);

  await expect(closeAudit(store, review)).rejects.toMatchObject({
    code: "signature_missing",
  });
});

test("Close refuses content that changed after the review", async () => {
  const { store, review, saveAnswerAt } = await openSignedAudit();
  await saveAnswerAt(0, { score: 1 });

  await expect(closeAudit(store, review)).rejects.toMatchObject({
    code: "content_changed",
  });
});

test("a corrective action and its evidence leave the hash unchanged", async () => {
  const fixture = await openSignedAudit();
  const { store, auditId, findingId, review } = fixture;
  await closeAudit(store, review);

  const fields = { ownerId: store.userId, dueDate: "2027-03-01" };
  const actionId = await createAction(store, { findingId, fields });
  const note = { kind: "text", text: "Relabelled" } as const;
  await createEvidence(store, { auditId, questionId: null, actionId, ...note });

  expect((await readContent(fixture)).contentHash).toBe(review.contentHash);
});

test("reopening records the reason", async () => {
  const { store, auditId, review } = await openSignedAudit();
  await closeAudit(store, review);

  await reopenAudit(store, { auditId, reason: "Late photos" });

  expect(await getAudit(store, auditId)).toMatchObject({
    status: "completed",
    reopenings: [{ reason: "Late photos", reopenedBy: store.userId }],
  });
});

test("a late change can be applied only after reopening", async () => {
  const { store, auditId } = await openAuditFixture({ closedAt: TIMESTAMP });
  const lateChange = {
    id: store.createId(),
    auditId,
    changeJson: "{}",
    createdBy: COLLEAGUE_ID,
    receivedAt: TIMESTAMP,
    appliedAt: null,
  };
  await seedRecords(store, { lateChanges: [lateChange] });
  await expect(applyLateChanges(store, [lateChange.id])).rejects.toMatchObject({
    code: "audit_closed",
  });

  await reopenAudit(store, { auditId, reason: "Late work" });
  await applyLateChanges(store, [lateChange.id]);

  const [applied] = await listLateChanges(store, auditId);
  expect(applied?.appliedAt).toEqual(expect.any(String));
});
