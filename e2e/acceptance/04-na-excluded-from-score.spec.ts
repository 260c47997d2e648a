import { expect, planAudit, test } from "../support";
import {
  chooseResult,
  expectStatistic,
  goToNextQuestion,
  openAudit,
  openChecklist,
} from "../support/auditSteps";
import { getButton } from "../support/controls";

test("N/A clears the score and leaves the maximum", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAudit(page, audit.title);
  await expectStatistic(page, "Score: 0 / 15");
  await openChecklist(page);
  await goToNextQuestion(page, "Are work instructions current?");
  await getButton(page, "Increase score").click();
  await expect(page.getByText("1 / 5")).toBeVisible();

  await chooseResult(page, "N/A");

  await expect(page.getByText("– / 5")).toBeVisible();
  await getButton(page, "Back").click();
  await expectStatistic(page, "N/A: 1");
  await expectStatistic(page, "Score: 0 / 10");
});
