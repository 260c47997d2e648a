import { expect, planAudit, startAudit, test } from "../support";
import { chooseResult, openAuditChecklist } from "../support/auditSteps";
import { getButton } from "../support/controls";

test("the newer result wins, both devices warn, and History holds the other", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await startAudit(company.planner, audit);
  const { page: first } = await openDevice(company.auditor);
  const { page: second } = await openDevice(company.secondAuditor);
  for (const page of [first, second]) {
    await openAuditChecklist(page, audit.title);
  }
  await expect(
    first.getByText("Environment Auditor has this question open"),
  ).toBeVisible();

  await chooseResult(first, "Negative");
  await expect(second.getByRole("radio", { name: "Negative" })).toBeChecked();
  await chooseResult(second, "Positive");

  await expect(first.getByRole("radio", { name: "Positive" })).toBeChecked();
  await expect(
    first.getByText("Environment Auditor also answered this question."),
  ).toBeVisible();
  await expect(
    second.getByText("Quality Auditor also answered this question."),
  ).toBeVisible();
  await getButton(second, "Back").click();
  await getButton(second, "History").click();
  await expect(
    second.getByRole("button", { name: "replaced answer" }),
  ).toContainText(/Quality Auditor.*Negative/);
});
