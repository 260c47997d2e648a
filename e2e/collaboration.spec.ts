import {
  closeAudit,
  createFinding,
  expect,
  getTimestamp,
  planAudit,
  saveAnswers,
  signAudit,
  startAudit,
  test,
} from "./support";
import {
  chooseResult,
  openAudit,
  openAuditChecklist,
  openChecklist,
} from "./support/auditSteps";
import { chooseMenuAction, getButton } from "./support/controls";

test("a colleague's finding appears without disturbing a note being typed", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.auditor);
  await openAuditChecklist(page, audit.title);
  const note = page.getByRole("textbox", { name: "Note" });

  const typing = note.pressSequentially(
    "Three gauges were compared with the register",
    { delay: 40 },
  );
  await createFinding(company.secondAuditor, audit, {
    questionNumber: 1,
    description: "Label missing",
    severity: "minor",
  });
  await typing;

  await expect(
    page.getByRole("textbox", { name: "Finding description" }),
  ).toHaveValue("Label missing");
  await expect(note).toHaveValue(
    "Three gauges were compared with the register",
  );
  await expect(note).toBeFocused();
});

test("keeping the replaced answer clears the conflict on both devices", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await startAudit(company.planner, audit);
  const first = await openDevice(company.auditor);
  const second = await openDevice(company.secondAuditor);
  for (const { page } of [first, second]) {
    await openAuditChecklist(page, audit.title);
  }
  await second.goOffline();
  // A day's gap keeps the winner independent of the devices' clock offsets.
  await saveAnswers(company.auditor, audit, [
    { questionNumber: 1, result: "positive", updatedAt: getTimestamp(-1) },
  ]);
  await chooseResult(second.page, "Negative");
  await second.goOnline();
  await expect(getButton(second.page, "Compare")).toBeVisible();

  await getButton(first.page, "Compare").click();
  await first.page
    .getByRole("group", { name: "Replaced answer" })
    .getByRole("button", { name: "Keep this answer" })
    .click();

  for (const { page } of [first, second]) {
    await expect(page.getByRole("radio", { name: "Positive" })).toBeChecked();
    await expect(getButton(page, "Compare")).toBeHidden();
  }
});

test("a note that arrives after Close is applied once a planner reopens", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await saveAnswers(
    company.auditor,
    audit,
    [1, 2, 3].map((questionNumber) => ({ questionNumber, result: "positive" })),
  );
  const auditor = await openDevice(company.auditor);
  await openAudit(auditor.page, audit.title);
  await auditor.goOffline();
  await openChecklist(auditor.page);
  await auditor.page
    .getByRole("textbox", { name: "Note" })
    .fill("Seen after the meeting");
  await getButton(auditor.page, "Back").click();
  await signAudit(company.planner, audit);
  await closeAudit(company.planner, audit);
  await auditor.goOnline();

  const { page } = await openDevice(company.planner);
  await openAudit(page, audit.title);
  await getButton(page, "Review").click();
  await expect(page.getByText("Seen after the meeting")).toBeVisible();
  await getButton(page, "Reopen audit").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("A late note");
  await getButton(page, "Reopen").click();
  await getButton(page, "Apply all").click();

  await openChecklist(auditor.page);
  await expect(auditor.page.getByRole("textbox", { name: "Note" })).toHaveValue(
    "Seen after the meeting",
  );
});

test("an unassigned auditor's offline work stays readable with its reason", async ({
  company,
  openDevice,
}) => {
  const audit = await planAudit(company);
  await startAudit(company.planner, audit);
  const auditor = await openDevice(company.auditor);
  await openAudit(auditor.page, audit.title);
  await auditor.goOffline();
  await openChecklist(auditor.page);
  await auditor.page
    .getByRole("textbox", { name: "Note" })
    .fill("Gauge 4 has no label");
  await getButton(auditor.page, "Back").click();

  const { page } = await openDevice(company.planner);
  await openAudit(page, audit.title);
  await chooseMenuAction(page, "Edit audit");
  await page.getByRole("checkbox", { name: "Quality Auditor" }).click();
  await getButton(page, "Save changes").click();
  await expect
    .poll(async () => (await company.auditor.pull()).audits)
    .toEqual([]);
  await auditor.goOnline();

  await expect(
    auditor.page.getByText("This audit is not available"),
  ).toBeVisible();
  await getButton(auditor.page, "Back").click();
  await getButton(auditor.page, "1 change needs attention").click();
  await expect(
    auditor.page.getByRole("group", { name: "Answer" }),
  ).toContainText(/Gauge 4 has no label.*You are not assigned/);
});
