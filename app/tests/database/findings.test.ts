import {
  createEvidence,
  deleteEvidence,
  getEvidence,
  listEvidence,
  reviseEvidence,
} from "@/database/repositories/evidence";
import {
  deleteFinding,
  listFindings,
  saveFinding,
} from "@/database/repositories/findings";
import { listPendingMedia } from "@/database/repositories/media";

import { openAuditFixture } from "../support/auditFixture";
import { buildFinding, buildPhotoFile } from "../support/recordBuilders";
import { seedRecords } from "../support/testStore";

const content = { description: "No record", severity: "minor" } as const;
const photo = { kind: "photo", file: buildPhotoFile() } as const;

describe("findings", () => {
  test("are listed in checklist order with their references", async () => {
    const { store, auditId, getKey } = await openAuditFixture();

    await saveFinding(store, { auditId, questionId: null, ...content });
    for (const index of [2, 0, 2]) {
      await saveFinding(store, { ...getKey(index), ...content });
    }

    const findings = await listFindings(store, auditId);
    expect(findings.map((it) => it.reference)).toEqual([
      "F-1.1",
      "F-3.1",
      "F-3.2",
      "F-G.1",
    ]);
  });

  test("get one revision for each editing pass", async () => {
    const { store, auditId, getKey } = await openAuditFixture();
    const finding = { ...getKey(0), ...content, id: store.createId() };
    const revisionId = store.createId();

    await saveFinding(store, { ...finding, revisionId, description: "No" });
    await saveFinding(store, { ...finding, revisionId });
    await saveFinding(store, { ...finding, severity: "major" });

    expect(await listFindings(store, auditId)).toMatchObject([
      { severity: "major", revisions: [content, { severity: "major" }] },
    ]);
  });

  test("stay deleted when a colleague's delete meets a pending edit", async () => {
    const { store, auditId, getKey } = await openAuditFixture();
    const finding = buildFinding(getKey(0));
    await seedRecords(store, { findings: [finding] });
    await saveFinding(store, { ...finding, description: "Reworded" });

    await seedRecords(store, { findings: [{ ...finding, deleted: true }] });

    expect(await listFindings(store, auditId)).toEqual([]);
  });

  test("need a question of the audit's checklist", async () => {
    const { store, auditId } = await openAuditFixture();
    const input = { auditId, questionId: store.createId(), ...content };

    await expect(saveFinding(store, input)).rejects.toMatchObject({
      code: "question_changed",
    });
  });
});

describe("evidence", () => {
  test("stays on the question when its finding is deleted", async () => {
    const { store, getKey } = await openAuditFixture();
    const findingId = await saveFinding(store, { ...getKey(0), ...content });
    await createEvidence(store, { ...getKey(0), ...photo, findingId });

    await deleteFinding(store, findingId);

    expect(await listEvidence(store, getKey(0))).toMatchObject([
      { findingId: null },
    ]);
  });

  test("keeps its file when its caption is revised", async () => {
    const { store, getKey } = await openAuditFixture();
    const id = await createEvidence(store, { ...getKey(0), ...photo });

    await reviseEvidence(store, { id, caption: "Gauge" });

    expect(await getEvidence(store, id)).toMatchObject({
      file: photo.file,
      media: { uploadState: "local" },
      revisions: [{ caption: "" }, { caption: "Gauge" }],
    });
  });

  test("counts its unsent file as pending until it is deleted", async () => {
    const { store, getKey } = await openAuditFixture();

    const id = await createEvidence(store, { ...getKey(0), ...photo });
    expect(await listPendingMedia(store)).toHaveLength(1);

    await deleteEvidence(store, id);
    expect(await listPendingMedia(store)).toHaveLength(0);
  });

  test("of kind photo needs a file", async () => {
    const { store, getKey } = await openAuditFixture();

    await expect(
      createEvidence(store, { ...getKey(0), kind: "photo" }),
    ).rejects.toMatchObject({ code: "invalid_change" });
  });
});
