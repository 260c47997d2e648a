import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import {
  closeAudit,
  createAction,
  createFinding,
  createPhotoEvidence,
  createSystem,
  createTextEvidence,
  type Device,
  expect,
  planAudit,
  saveAnswers,
  type SeededAudit,
  signAudit,
  startAudit,
  test,
  type TestCompany,
} from "./support";
import { getButton, openAudit, openChecklist } from "./support/auditSteps";
import { createSidewaysPhoto } from "./support/evidenceSteps";
import { sharePdf } from "./support/pdf";
import {
  closeFromReport,
  collectSignature,
  openReport,
} from "./support/reportSteps";

const GAUGE_PHOTO_PATH = path.join(__dirname, "../dev/seed/images/gauge.jpg");

/** Answers all three questions, the first one negatively with a finding. */
async function completeAudit(
  { auditor }: TestCompany,
  audit: SeededAudit,
  { description = "Gauge PG-204 is past its due date.", note = "Seen twice" },
): Promise<string> {
  await saveAnswers(auditor, audit, [
    { questionNumber: 1, result: "negative" },
    { questionNumber: 2, result: "positive", score: 4, note },
    { questionNumber: 3, result: "na" },
  ]);
  return createFinding(auditor, audit, {
    questionNumber: 1,
    severity: "major",
    description,
  });
}

/** Plans and completes an audit that has `text` in every free-text field. */
async function seedAuditWithText(
  company: TestCompany,
  text: string,
): Promise<SeededAudit> {
  const { planner, auditor } = company;
  const question = { text, clause: text, maxScore: 5 };
  const audit = await planAudit(company, {
    systemId: await createSystem(planner, text, "quality"),
    template: {
      name: text,
      sections: [{ title: text, questions: [question, question, question] }],
    },
    title: text,
    site: text,
    objectives: text,
    scope: text,
    criteria: text,
    participants: text,
    conclusion: text,
    disagreements: text,
  });
  const findingId = await completeAudit(company, audit, {
    description: text,
    note: text,
  });
  await createTextEvidence(auditor, audit, { questionNumber: 2, text });
  await createPhotoEvidence(auditor, audit, {
    questionNumber: 1,
    caption: text,
  });
  await createAction(auditor, audit, {
    findingId,
    correction: text,
    rootCause: text,
    action: text,
  });
  return audit;
}

/** 11 in the summary, 7 in the finding, 10 in the checklist, 3 at the end. */
const FREE_TEXT_OCCURRENCE_COUNT = 31;

async function openReportOffline(device: Device, title: string): Promise<void> {
  await openAudit(device.page, title);
  await expect(device.page.getByText("Ready on this device")).toBeVisible();
  await device.goOffline();
  await openReport(device.page);
}

async function importPhotos(
  page: Page,
  buffer: Buffer,
  count: number,
): Promise<void> {
  const file = { name: "gauge.jpg", mimeType: "image/jpeg", buffer };
  await getButton(page, "Add photo").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  await (await fileChooser).setFiles(Array.from({ length: count }, () => file));
  await expect(page.getByText(`${count} saved`)).toBeVisible({
    timeout: 180_000,
  });
  await getButton(page, "Done").click();
}

function countOccurrences(text: string, part: string): number {
  const removeSpaces = (value: string) => value.replaceAll(" ", "");
  return removeSpaces(text).split(removeSpaces(part)).length - 1;
}

test("a closed audit becomes an A4 PDF offline", async ({
  company,
  openDevice,
}) => {
  const { auditor } = company;
  const audit = await planAudit(company, {
    scope: "The day shift",
    conclusion: "The system is effective.",
  });
  const findingId = await completeAudit(company, audit, {});
  await createPhotoEvidence(auditor, audit, {
    questionNumber: 1,
    caption: "Expired label",
    findingId,
  });
  await createAction(auditor, audit, { findingId, action: "Recalibrate" });
  await signAudit(auditor, audit);
  await closeAudit(auditor, audit);
  const { audits } = await auditor.pull();
  const device = await openDevice(auditor);
  await openReportOffline(device, audit.title);

  const pdf = await sharePdf(device.page);

  for (const expectedText of [
    "Audit report Final Workshop audit",
    "Company Test Manufacturing",
    "Scope The day shift",
    "Conclusion The system is effective.",
    "Workshop 1 1 1 4 / 5",
    "F-1.1 Major Clause 7.1.5",
    "Gauge PG-204 is past its due date.",
    "Photo 1 Expired label",
    "Action Recalibrate",
    "Note Seen twice",
    "Site Manager Operations",
    "This audit examined a sample",
    `Content hash (SHA-256) ${audits[0]?.contentHash}`,
    "1 / 3",
  ]) {
    expect(pdf.text).toContain(expectedText);
  }
  expect(pdf.text).not.toContain("Draft");
  expect(pdf.pageSize).toEqual([595, 842]);
});

test("Spanish and Letter preferences shape the PDF", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await completeAudit(company, audit, {});
  const { page } = await openDevice(company.auditor);
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Paper size/ }).click();
  await page.getByRole("radio", { name: "US Letter" }).click();
  await page.getByRole("button", { name: /^Language/ }).click();
  await page.getByRole("radio", { name: "Español" }).click();
  await page.getByRole("tab", { name: "Auditorías", exact: true }).click();
  await openAudit(page, audit.title);
  await getButton(page, "Informe").click();

  const pdf = await sharePdf(page, "Compartir PDF");

  expect(pdf.text).toContain("Informe de auditoría Borrador");
  expect(pdf.pageSize).toEqual([612, 792]);
});

test("345 questions and 100 unsynced photos are all in the PDF", async ({
  company,
  openDevice,
}) => {
  test.slow();
  const sections = Array.from({ length: 15 }, (_, sectionIndex) => ({
    title: `Area ${sectionIndex + 1}`,
    questions: Array.from({ length: 23 }, (_, index) => ({
      text: `Is requirement ${sectionIndex * 23 + index + 1} met?`,
    })),
  }));
  const audit = await planAudit(company, {
    template: { name: "Full system", sections },
  });
  await startAudit(company.auditor, audit);
  const device = await openDevice(company.auditor);
  const { page } = device;
  await openAudit(page, audit.title);
  await openChecklist(page);
  await device.goOffline();
  await importPhotos(page, await readFile(GAUGE_PHOTO_PATH), 100);
  await getButton(page, "Back").click();
  await openReport(page);

  const pdf = await sharePdf(page);

  expect(pdf.text.match(/Is requirement \d+ met/g)).toHaveLength(345);
  expect(pdf.text.match(/Photo \d+/g)).toHaveLength(100);
  expect(pdf.images).toEqual(Array(100).fill({ width: 720, height: 540 }));
});

test("a photo with EXIF orientation 6 is upright in the PDF", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAudit(page, audit.title);
  await openChecklist(page);
  await importPhotos(page, await createSidewaysPhoto(page), 1);
  await getButton(page, "Back").click();
  await openReport(page);

  const { images } = await sharePdf(page);

  expect(images).toEqual([{ width: 900, height: 1200 }]);
});

test("a finding of 3,000 characters is printed whole", async ({
  company,
  openDevice,
}) => {
  const sentences = Array.from(
    { length: 70 },
    (_, index) => `Record ${100 + index} was released without approval.`,
  );
  const unbrokenWord = "W".repeat(130);
  const audit = await planAudit(company);
  await completeAudit(company, audit, {
    description: [...sentences, unbrokenWord].join(" "),
  });
  const device = await openDevice(company.auditor);
  await openReportOffline(device, audit.title);

  const { text } = await sharePdf(device.page);

  expect(text).toContain(sentences.join(" "));
  expect(countOccurrences(text, unbrokenWord)).toBe(1);
});

for (const [kind, text] of Object.entries({
  markup: `"</style></title><h1>x</h1><img src=x onerror=alert(1)>&amp; {{name}} $t(draft)`,
  "Korean and accented text":
    "교정 기록을 확인하고 담당자와 면담함: Señalización, überprüft, açúcar",
})) {
  test(`${kind} in every field is printed as typed`, async ({
    company,
    openDevice,
  }) => {
    const audit = await seedAuditWithText(company, text);
    const device = await openDevice(company.auditor);
    await openReportOffline(device, audit.title);
    await collectSignature(device.page, text);

    const pdf = await sharePdf(device.page);

    expect(countOccurrences(pdf.text, text)).toBe(FREE_TEXT_OCCURRENCE_COUNT);
  });
}

test("a Close that the server rejects is explained, and can be repeated", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await completeAudit(company, audit, {});
  await signAudit(company.auditor, audit);
  const device = await openDevice(company.auditor);
  const { page } = device;
  await openReportOffline(device, audit.title);
  await closeFromReport(page);
  await createFinding(company.secondAuditor, audit, {
    questionNumber: null,
    severity: "minor",
    description: "No management review was held.",
  });

  await device.goOnline();

  await expect(page.getByRole("alert")).toContainText(
    "The audit changed after you reviewed it.",
  );
  await expect(page.getByText("Signed before later changes")).toBeVisible();
  await closeFromReport(page);
  await expect
    .poll(() => company.planner.pull())
    .toMatchObject({ audits: [{ status: "closed" }] });
});
