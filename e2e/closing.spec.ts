import {
  closeAudit,
  completeAudit,
  createFinding,
  expect,
  planAudit,
  signAudit,
  test,
} from "./support";
import { openAudit } from "./support/auditSteps";
import { getButton } from "./support/controls";
import { closeFromReport, openReportOffline } from "./support/reportSteps";

test("a Close that the server rejects is explained, and can be repeated", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await completeAudit(company, audit);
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

test("a planner sees a photo that was taken after Close", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await completeAudit(company, audit);
  await signAudit(company.planner, audit);
  const { page: auditorPage } = await openDevice(company.auditor);
  await openAudit(auditorPage, audit.title);
  await getButton(auditorPage, "Continue").click();
  await getButton(auditorPage, "Add photo").click();
  const closePulled = auditorPage.waitForResponse(
    async (response) =>
      response.url().includes("/sync?") &&
      (await response.text()).includes('"status":"closed"'),
  );
  await closeAudit(company.planner, audit);
  await closePulled;
  const uploaded = auditorPage.waitForResponse(
    (response) =>
      response.url().endsWith("/media") &&
      response.request().method() === "POST",
  );
  await getButton(auditorPage, "Take photo").click();
  await uploaded;

  const { page } = await openDevice(company.planner);
  await openAudit(page, audit.title);
  await getButton(page, "Review").click();
  await getButton(page, "Photo").click();

  await expect(
    page.getByRole("dialog").getByRole("img", { name: "Photo" }),
  ).toBeVisible();
});
