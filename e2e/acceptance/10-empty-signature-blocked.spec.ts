import { expect, planAudit, startAudit, test } from "../support";
import { openAudit } from "../support/auditSteps";
import { getButton } from "../support/controls";
import { drawSignature, fillSigner, openReport } from "../support/reportSteps";

test("an empty pad is blocked, and a drawn signature appears in the report", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await startAudit(company.auditor, audit);
  const { page } = await openDevice(company.auditor);
  await openAudit(page, audit.title);
  await openReport(page);
  await getButton(page, "Add signature").click();
  await fillSigner(page, "Line Operator");

  await getButton(page, "Save").click();
  await expect(
    page.getByText("Draw your signature before saving."),
  ).toBeVisible();

  await drawSignature(page);
  await getButton(page, "Save").click();

  await expect(
    page.getByRole("img", { name: "Signature of Line Operator" }),
  ).toBeVisible();
  await expect
    .poll(() => company.planner.pull())
    .toMatchObject({ signatures: [{ operatorName: "Line Operator" }] });
});
