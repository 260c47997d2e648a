import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import { expect, planAudit, startAudit, test } from "./support";
import { openAuditChecklist } from "./support/auditSteps";
import { getButton } from "./support/controls";
import { createSidewaysPhoto, importPhotos } from "./support/evidenceSteps";
import { sharePdf } from "./support/pdf";
import { openReport } from "./support/reportSteps";

const GAUGE_PHOTO_PATH = path.join(__dirname, "../dev/seed/images/gauge.jpg");

async function addPhotos(
  page: Page,
  buffer: Buffer,
  count: number,
): Promise<void> {
  await importPhotos(page, buffer, count);
  await expect(page.getByText(`${count} saved`)).toBeVisible({
    timeout: 180_000,
  });
  await getButton(page, "Done").click();
}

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
  await openAuditChecklist(page, audit.title);
  await device.goOffline();
  await addPhotos(page, await readFile(GAUGE_PHOTO_PATH), 100);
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
  await openAuditChecklist(page, audit.title);
  await addPhotos(page, await createSidewaysPhoto(page), 1);
  await getButton(page, "Back").click();
  await openReport(page);

  const { images } = await sharePdf(page);

  expect(images).toEqual([{ width: 900, height: 1200 }]);
});
