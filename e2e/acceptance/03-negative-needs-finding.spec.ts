import { expect, planAudit, test } from "../support";
import {
  chooseResult,
  goToNextQuestion,
  openAuditChecklist,
} from "../support/auditSteps";
import { getButton } from "../support/controls";

test("a negative result blocks Next until its finding is saved", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAuditChecklist(page, audit.title);

  await chooseResult(page, "Negative");
  await getButton(page, "Next").click();

  await expect(page.getByRole("alert")).toContainText("needs a finding");
  await expect(
    page.getByRole("heading", { name: "Are gauges calibrated?" }),
  ).toBeVisible();

  await page.getByRole("radio", { name: "Major" }).click();
  await page
    .getByRole("textbox", { name: "Finding description" })
    .pressSequentially("Gauge 7 is past its due date", { delay: 40 });
  await goToNextQuestion(page, "Are work instructions current?");
  await getButton(page, "Findings 1").click();

  const finding = page.getByRole("button", { name: "F-1.1" });
  await expect(finding).toContainText("Gauge 7 is past its due date");
  await expect(finding).toContainText("Major");

  await finding.click();
  await expect(
    page.getByRole("heading", { name: "Are gauges calibrated?" }),
  ).toBeVisible();
});
