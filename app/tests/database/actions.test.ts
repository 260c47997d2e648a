import {
  createAction,
  deleteAction,
  getAction,
  listActions,
  updateAction,
} from "@/database/repositories/actions";
import type { Role } from "@/domain/records";

import { openAuditFixture } from "../support/auditFixture";
import {
  buildAction,
  buildFinding,
  COLLEAGUE_ID,
  TIMESTAMP,
} from "../support/recordBuilders";
import { seedAudit, seedRecords } from "../support/testStore";

/** The user owns the action but is not assigned to its closed audit. */
async function openActionFixture(role: Role) {
  const { store, auditId } = await openAuditFixture(
    { auditorIds: [COLLEAGUE_ID], closedAt: TIMESTAMP },
    { role },
  );
  const finding = buildFinding({ auditId });
  const action = buildAction({ auditId, findingId: finding.id });
  await seedRecords(store, { findings: [finding], actions: [action] });
  return { store, auditId, id: action.id, findingId: finding.id };
}

test("an owner marks the action done, with who and when", async () => {
  const { store, id } = await openActionFixture("auditor");

  await updateAction(store, { id, fields: { status: "done" } });

  const action = await getAction(store, id);
  expect(action).toMatchObject({ doneBy: store.userId, verifiedBy: null });
  expect(action?.doneAt).toBe(action?.updatedAt);
});

test("a user who is only the owner cannot verify", async () => {
  const { store, id } = await openActionFixture("auditor");

  await expect(
    updateAction(store, { id, fields: { status: "verified" } }),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("a user who is only the owner cannot undo a verification", async () => {
  const { store, auditId, id, findingId } = await openActionFixture("auditor");
  const verified = buildAction({ id, auditId, findingId, status: "verified" });
  await seedRecords(store, { actions: [verified] });

  await expect(
    updateAction(store, { id, fields: { status: "open" } }),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("a verified action refuses an edit", async () => {
  const { store, id } = await openActionFixture("planner");
  await updateAction(store, { id, fields: { status: "verified" } });

  await expect(
    updateAction(store, { id, fields: { rootCause: "No training" } }),
  ).rejects.toMatchObject({ code: "action_verified" });
});

test("a reopened action is editable again", async () => {
  const { store, id } = await openActionFixture("planner");
  await updateAction(store, { id, fields: { status: "verified" } });
  await updateAction(store, { id, fields: { status: "open" } });

  await updateAction(store, { id, fields: { rootCause: "No training" } });

  expect((await getAction(store, id))?.rootCause).toBe("No training");
});

test("an auditor of the following audit can verify", async () => {
  const { store, auditId, id } = await openActionFixture("auditor");
  await seedAudit(store, { previousAuditId: auditId });

  await updateAction(store, { id, fields: { status: "verified" } });

  expect((await getAction(store, id))?.verifiedBy).toBe(store.userId);
});

test("reopening an action clears its completion", async () => {
  const { store, id } = await openActionFixture("planner");
  await updateAction(store, { id, fields: { status: "verified" } });

  await updateAction(store, { id, fields: { status: "open" } });

  expect(await getAction(store, id)).toMatchObject({
    doneAt: null,
    verifiedAt: null,
  });
});

test("an owner without an account needs an e-mail address", async () => {
  const { store, findingId } = await openActionFixture("planner");
  const fields = { ownerName: "Stores Manager", dueDate: "2027-03-01" };

  await expect(createAction(store, { findingId, fields })).rejects.toThrow(
    "ownerEmail",
  );
});

test("a deleted action leaves the list", async () => {
  const { store, id } = await openActionFixture("planner");

  await deleteAction(store, id);

  expect(await listActions(store)).toEqual([]);
});
