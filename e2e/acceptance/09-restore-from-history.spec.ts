import { expect, planAudit, test } from "../support";
import {
  chooseResult,
  expectStatistic,
  goToNextQuestion,
  openAuditChecklist,
} from "../support/auditSteps";
import { getButton } from "../support/controls";

test("restoring the second of four snapshots brings its answers back", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAuditChecklist(page, audit.title);
  await chooseResult(page, "Positive");
  await goToNextQuestion(page, "Are work instructions current?");
  await chooseResult(page, "Positive");
  await chooseResult(page, "N/A");
  await goToNextQuestion(page, "Are batches traceable?");
  await chooseResult(page, "Positive");
  await getButton(page, "Finish").click();
  await expectStatistic(page, "To do: 0");

  await getButton(page, "History").click();
  const snapshots = page.getByRole("button", { name: /Question \d saved/ });
  await expect(snapshots).toHaveCount(4);
  await snapshots.filter({ hasText: /Question 2 saved.*Positive/ }).click();
  await getButton(page, "Restore").click();

  await expect(
    page.getByRole("button", { name: "Before a restore" }),
  ).toBeVisible();
  await getButton(page, "Back").click();
  await expectStatistic(page, "Positive: 2");
  await expectStatistic(page, "N/A: 0");
  await expectStatistic(page, "To do: 1");
});
