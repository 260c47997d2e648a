import { expect, planAudit, test } from "./support";

test("the plan opens after a restart without a connection", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const device = await openDevice(company.auditor);
  await expect(device.page.getByText(audit.title)).toBeVisible();

  await device.goOffline();
  await device.restart();

  await expect(device.page.getByText(audit.title)).toBeVisible();
});
