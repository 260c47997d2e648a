import type { Evidence, Records } from "@/domain/records";
import { loadReport } from "@/features/Report/services/loadReport";

import { openAuditFixture } from "../../support/auditFixture";
import {
  buildEvidence,
  buildFinding,
  buildPhotoFile,
  TIMESTAMP,
} from "../../support/recordBuilders";
import { seedRecords } from "../../support/testStore";

/** An audit with one finding, on its second question. */
async function openReportFixture() {
  const fixture = await openAuditFixture();
  const { store, auditId, getKey } = fixture;
  const finding = buildFinding(getKey(1));
  return {
    ...fixture,
    finding,
    buildPhoto: (questionIndex: number, fields: Partial<Evidence> = {}) =>
      buildEvidence({
        ...getKey(questionIndex),
        kind: "photo",
        text: null,
        file: buildPhotoFile(),
        ...fields,
      }),
    async loadWith(records: Partial<Records>) {
      const findings = [finding, ...(records.findings ?? [])];
      await seedRecords(store, { ...records, findings });
      const report = await loadReport(store, auditId);
      if (!report) throw new Error(`audit ${auditId} has no report`);
      const questions = report.sections.flatMap((item) => item.questions);
      return { ...report, questions };
    },
  };
}

test("photos are numbered in reading order, findings first", async () => {
  const { buildPhoto, loadWith, finding } = await openReportFixture();
  const checklistPhoto = buildPhoto(0);
  const findingPhoto = buildPhoto(1, { findingId: finding.id });

  const { photos } = await loadWith({
    evidence: [checklistPhoto, findingPhoto],
  });

  expect(photos).toMatchObject([
    { id: findingPhoto.id, photoNumber: 1 },
    { id: checklistPhoto.id, photoNumber: 2 },
  ]);
});

test("an annotated photo replaces its original", async () => {
  const { buildPhoto, loadWith } = await openReportFixture();
  const original = buildPhoto(0);
  const copy = buildPhoto(0, { annotatedOf: original.id });

  const { photos } = await loadWith({ evidence: [original, copy] });

  expect(photos).toMatchObject([{ id: copy.id }]);
});

test.each([
  { copyCaption: "", expected: "Oil leak" },
  { copyCaption: "Marked leak", expected: "Marked leak" },
])(
  "an annotated photo with caption '$copyCaption' is printed with '$expected'",
  async ({ copyCaption, expected }) => {
    const { buildPhoto, loadWith } = await openReportFixture();
    const original = buildPhoto(0, { caption: "Oil leak" });
    const copy = buildPhoto(0, {
      annotatedOf: original.id,
      caption: copyCaption,
    });

    const { photos } = await loadWith({ evidence: [original, copy] });

    expect(photos).toMatchObject([{ id: copy.id, caption: expected }]);
  },
);

test("a general finding shows only the evidence linked to it", async () => {
  const { auditId, loadWith } = await openReportFixture();
  const owner = { auditId, questionId: null };
  const finding = buildFinding(owner);
  const linked = buildEvidence({ ...owner, findingId: finding.id });

  const { findings } = await loadWith({
    findings: [finding],
    evidence: [linked, buildEvidence(owner)],
  });

  expect(findings.find(({ id }) => id === finding.id)?.evidence).toMatchObject([
    { id: linked.id },
  ]);
});

test("the checklist cites an unlinked photo that a finding shows", async () => {
  const { buildPhoto, loadWith } = await openReportFixture();

  const { questions } = await loadWith({ evidence: [buildPhoto(1)] });

  expect(questions[1]?.evidence).toMatchObject([
    { photoNumber: 1, shownWith: "F-2.1" },
  ]);
});

test("the photo of a deleted finding moves to the checklist", async () => {
  const { buildPhoto, loadWith, getKey } = await openReportFixture();
  const deletedFinding = buildFinding({ ...getKey(0), deleted: true });
  const photo = buildPhoto(0, { findingId: deletedFinding.id });

  const { questions } = await loadWith({
    findings: [deletedFinding],
    evidence: [photo],
  });

  expect(questions[0]?.evidence).toMatchObject([{ id: photo.id }]);
});

test("a recording linked to a finding is also in the checklist", async () => {
  const { buildPhoto, loadWith, finding } = await openReportFixture();
  const video = buildPhoto(1, { kind: "video", findingId: finding.id });

  const { questions } = await loadWith({ evidence: [video] });

  expect(questions[1]?.evidence).toMatchObject([{ id: video.id }]);
});

test("evidence without a question is kept as general evidence", async () => {
  const { buildPhoto, loadWith } = await openReportFixture();
  const photo = buildPhoto(0, { questionId: null });

  const { generalEvidence } = await loadWith({ evidence: [photo] });

  expect(generalEvidence).toMatchObject([{ id: photo.id }]);
});

test("a closed audit is a draft while the device holds other content", async () => {
  const { audit, loadWith } = await openReportFixture();

  const { isDraft } = await loadWith({
    audits: [{ ...audit, closedAt: TIMESTAMP, contentHash: "a".repeat(64) }],
  });

  expect(isDraft).toBe(true);
});

test.each([
  { deleted: false, isRepeat: true },
  { deleted: true, isRepeat: false },
])(
  "isRepeat is $isRepeat when the previous finding has deleted $deleted",
  async ({ deleted, isRepeat }) => {
    const { audit, store, loadWith, finding } = await openReportFixture();
    const previousId = store.createId();

    const { findings } = await loadWith({
      audits: [
        { ...audit, id: previousId, closedAt: TIMESTAMP },
        { ...audit, previousAuditId: previousId },
      ],
      findings: [
        { ...finding, id: store.createId(), auditId: previousId, deleted },
      ],
    });

    expect(findings).toMatchObject([{ id: finding.id, isRepeat }]);
  },
);
