import { expect, planAudit, test } from "./support";
import {
  goToNextQuestion,
  openAudit,
  openAuditChecklist,
  openChecklist,
} from "./support/auditSteps";

test("a note survives a kill, and Continue returns to its question", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const device = await openDevice(company.auditor);
  const { page } = device;
  await openAudit(page, audit.title);
  await device.goOffline();
  await openChecklist(page);
  await goToNextQuestion(page, "Are work instructions current?");
  const note = page.getByRole("textbox", { name: "Note" });

  await note.fill("Revision 4 is posted at line 2");
  await expect(page.getByText(/^Saved today/)).toBeVisible();
  await device.restart();

  await openAuditChecklist(page, audit.title);
  await expect(
    page.getByRole("heading", { name: "Are work instructions current?" }),
  ).toBeVisible();
  await expect(note).toHaveValue("Revision 4 is posted at line 2");
});
