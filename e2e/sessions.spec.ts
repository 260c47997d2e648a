import { expect, planAudit, startAudit, test } from "./support";
import { expectSignedOut, pressLogout } from "./support/accountSteps";
import { answerQuestions } from "./support/auditSteps";

test("a first sign-in needs a connection", async ({ company, openDevice }) => {
  const device = await openDevice(null);
  await expectSignedOut(device.page);
  await device.goOffline();

  await device.submitSignIn(company.auditor);

  await expect(device.page.getByRole("alert")).toContainText(
    "Connection needed for first sign-in",
  );
});

test("work kept at an offline logout syncs after an offline sign-in", async ({
  company,
  openDevice,
}) => {
  await startAudit(company.planner, await planAudit(company));
  const device = await openDevice(company.auditor);
  const { page } = device;
  await expect(page.getByText("Workshop audit")).toBeVisible();
  await device.goOffline();
  await answerQuestions(page, 2);
  await pressLogout(page);
  await page.getByRole("button", { name: "Log out, keep on device" }).click();
  await expectSignedOut(page);

  await device.restart();
  await device.signIn(company.auditor);
  await expect(page.getByText("2 of 3")).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => {
      const { answers } = await company.planner.pull();
      return answers.filter(({ result }) => result === "positive").length;
    })
    .toBe(2);
});

test("a removed member is told that their unsent work is kept", async ({
  company,
  openDevice,
}) => {
  await startAudit(company.planner, await planAudit(company));
  const device = await openDevice(company.auditor);
  const { page } = device;
  await expect(page.getByText("Workshop audit")).toBeVisible();
  await device.goOffline();
  await answerQuestions(page, 2);

  await company.planner.send(
    "DELETE",
    `/team/members/${company.auditor.userId}`,
  );
  await device.goOnline();

  await expect(
    page.getByText("You are no longer a member of Test Manufacturing."),
  ).toBeVisible();
  await expect(page.getByText("Your 2 unsent changes stay")).toBeVisible();

  await device.restart();
  await expect(page.getByText("Your 2 unsent changes stay")).toBeVisible();
});
