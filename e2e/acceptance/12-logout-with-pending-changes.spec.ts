import { expect, planAudit, startAudit, test } from "../support";
import {
  expectSignedOut,
  pressLogout,
  switchAutomaticSyncOff,
} from "../support/accountSteps";
import { answerQuestions } from "../support/auditSteps";

test("Sync and log out uploads pending changes before signing out", async ({
  company,
  openDevice,
}) => {
  await startAudit(company.planner, await planAudit(company));
  const listResults = async () =>
    (await company.planner.pull()).answers.map(({ result }) => result);
  const { page } = await openDevice(company.auditor);
  await expect(page.getByText("Workshop audit")).toBeVisible();
  await switchAutomaticSyncOff(page);
  await answerQuestions(page, 3);

  await pressLogout(page);
  await expect(page.getByText("3 unsent changes")).toBeVisible();
  expect(await listResults()).toEqual(["none", "none", "none"]);
  await page.getByRole("button", { name: "Sync and log out" }).click();

  await expectSignedOut(page);
  expect(await listResults()).toEqual(["positive", "positive", "positive"]);
});
