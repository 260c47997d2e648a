import { expect, planAudit, startAudit, test } from "../support";
import { switchAutomaticSyncOff } from "../support/accountSteps";
import {
  chooseResult,
  expectStatistic,
  goToNextQuestion,
  openAudit,
  openAuditChecklist,
} from "../support/auditSteps";
import { getButton } from "../support/controls";

test("answers given offline reach a second device after Sync", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await startAudit(company.planner, audit);
  const device = await openDevice(company.auditor);
  const { page } = device;
  await expect(page.getByRole("button", { name: audit.title })).toBeVisible();
  await switchAutomaticSyncOff(page);

  await device.goOffline();
  await openAuditChecklist(page, audit.title);
  await chooseResult(page, "Positive");
  await goToNextQuestion(page, "Are work instructions current?");
  await chooseResult(page, "N/A");
  await getButton(page, "Back").click();
  await expectStatistic(page, "To do: 1");
  await getButton(page, "Back").click();
  await expect(getButton(page, "2 changes to send")).toBeVisible();

  await device.goOnline();
  await getButton(page, "Sync").click();

  await expect(
    page.getByRole("button", { name: /changes? to send/ }),
  ).toBeHidden();
  const second = await openDevice(company.secondAuditor);
  await openAudit(second.page, audit.title);
  await expectStatistic(second.page, "Positive: 1");
  await expectStatistic(second.page, "N/A: 1");
});
