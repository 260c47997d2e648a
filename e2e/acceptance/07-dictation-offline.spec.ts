import { expect, planAudit, test } from "../support";
import { openAuditChecklist } from "../support/auditSteps";
import { getButton } from "../support/controls";
import { getThumbnails, waitForUploads } from "../support/evidenceSteps";

test("offline, Dictate explains itself and Record audio still saves", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const device = await openDevice(company.auditor);
  const { page } = device;
  await openAuditChecklist(page, audit.title);
  await device.goOffline();
  const message = page.getByText("Voice recognition needs a connection");
  await expect(message).toBeVisible();

  await getButton(page, "Dictate").click();
  await expect(message).toHaveCount(2);
  await expect(page.getByRole("dialog")).toBeHidden();

  await getButton(page, "Record audio").click();
  await expect(page.getByRole("timer")).toHaveText(/0:0[1-9] \/ 10:00/);
  await getButton(page, "Stop and save").click();
  await expect(getThumbnails(page)).toHaveAccessibleName(
    /^Audio, 0:\d\d, Not sent yet$/,
  );

  await device.goOnline();
  expect(await waitForUploads(company.planner, 1)).toMatchObject([
    { kind: "audio" },
  ]);
});
