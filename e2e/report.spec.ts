import {
  closeAudit,
  completeAudit,
  createAction,
  createPhotoEvidence,
  expect,
  planAudit,
  signAudit,
  test,
} from "./support";
import { openAudit } from "./support/auditSteps";
import { chooseOption, getButton, openTab } from "./support/controls";
import { sharePdf } from "./support/pdf";
import { openReportOffline } from "./support/reportSteps";

test("a closed audit becomes an A4 PDF offline", async ({
  company,
  openDevice,
}) => {
  const { auditor } = company;
  const audit = await planAudit(company, {
    scope: "The day shift",
    conclusion: "The system is effective.",
  });
  const findingId = await completeAudit(company, audit);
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
  await completeAudit(company, audit);
  const { page } = await openDevice(company.auditor);
  await openTab(page, "Settings");
  await chooseOption(page, /^Paper size/, "US Letter");
  await chooseOption(page, /^Language/, "Español");
  await page.getByRole("tab", { name: "Auditorías", exact: true }).click();
  await openAudit(page, audit.title);
  await getButton(page, "Informe").click();

  const pdf = await sharePdf(page, "Compartir PDF");

  expect(pdf.text).toContain("Informe de auditoría Borrador");
  expect(pdf.pageSize).toEqual([612, 792]);
});
