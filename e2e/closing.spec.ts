import {
  completeAudit,
  createFinding,
  expect,
  planAudit,
  signAudit,
  test,
} from "./support";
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
